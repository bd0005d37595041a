import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { type Forager } from "@/core/api/foragers";
import { t } from "@/core/i18n";
import { TOUCH_SIZE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { Avatar } from "./Avatar";
import { WornBadges } from "./WornBadges";
import { WornTitle } from "./WornTitle";

interface ForagerNameProps {
  /** Null for a deleted account, which has no profile to open. */
  forager: Forager | null;
  /** Follows the handle, such as a rank or an age. */
  detail?: string;
  avatarSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A forager's avatar and handle with what they wear. It opens their profile. */
export function ForagerName({
  forager,
  detail,
  avatarSize = 32,
  style,
}: ForagerNameProps): ReactNode {
  const navigation = useNavigation();
  const content = (
    <>
      <Avatar forager={forager} size={avatarSize} />
      <View style={styles.words}>
        <Row wraps>
          <AppText
            variant="strong"
            color={forager ? "ink" : "softInk"}
            numberOfLines={1}
            style={styles.handle}
          >
            {forager ? `@${forager.handle}` : t("former forager")}
          </AppText>
          {forager && <WornBadges badgeIds={forager.badgeIds} size={17} />}
          {detail ? (
            <AppText variant="secondary" color="softInk">
              {detail}
            </AppText>
          ) : null}
        </Row>
        {forager && <WornTitle titleId={forager.titleId} />}
      </View>
    </>
  );
  if (!forager) return <View style={[styles.name, style]}>{content}</View>;
  return (
    <Touchable
      onPress={() => navigation.navigate("Forager", { id: forager.id })}
      style={[styles.name, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: {
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  words: { flexShrink: 1, gap: 1 },
  handle: { maxWidth: "100%" },
});
