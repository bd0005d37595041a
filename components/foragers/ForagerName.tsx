import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FORMER_FORAGER, type Forager } from "@/core/api/foragers";
import { TOUCH_SIZE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { Avatar } from "./Avatar";

interface ForagerNameProps {
  /** Null for a deleted account, which has no profile to open. */
  forager: Forager | null;
  /** Follows the handle, such as a rank or an age. */
  detail?: string;
  avatarSize?: number;
}

/** A forager's avatar and handle with what they wear. It opens their profile. */
export function ForagerName({ forager, detail, avatarSize = 32 }: ForagerNameProps): ReactNode {
  const content = (
    <Row gap={12} style={styles.row}>
      <Avatar forager={forager} size={avatarSize} />
      <AppText variant="strong">{forager ? `@${forager.handle}` : FORMER_FORAGER}</AppText>
      <AppText variant="secondary" color="softInk">
        {detail}
      </AppText>
    </Row>
  );
  if (!forager) return content;
  return (
    <Touchable role="link" onPress={() => router.push(`/forager/${forager.id}`)} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, minHeight: TOUCH_SIZE } });
