import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatNumber, t } from "@/core/i18n";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { Snackberries } from "../foragers/Snackberries";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";

interface ProfileFiguresProps {
  id: string;
  balance: number;
  /** Left out until they are known. */
  followerCount?: number;
  followingCount?: number;
}

export function ProfileFigures({
  id,
  balance,
  followerCount,
  followingCount,
}: ProfileFiguresProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const lists = [
    { label: t("Followers"), count: followerCount, screen: "Followers" },
    { label: t("Following"), count: followingCount, screen: "Following" },
  ] as const;
  return (
    <Row gap={0} wraps style={styles.strip}>
      <View style={styles.figure}>
        <Snackberries amount={balance} variant="panelTitle" />
        <AppText aria-hidden variant="caption" color="softInk">
          {t("Snackberries")}
        </AppText>
      </View>
      {lists.map(({ label, count, screen }) => (
        <Touchable
          key={label}
          onPress={() => navigation.navigate(screen, { id })}
          style={styles.figure}
        >
          <AppText variant="panelTitle">{count === undefined ? "–" : formatNumber(count)}</AppText>
          <AppText variant="caption" color="softInk">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    marginBottom: -space.xs,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  figure: { flexGrow: 1, minWidth: "33%", alignItems: "center", justifyContent: "center" },
}));
