import type { ReactNode } from "react";
import { View } from "react-native";
import type { Correction } from "@/core/api/corrections";
import { t } from "@/core/i18n";
import { compareCorrection } from "@/lib/corrections/comparison";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

export function OldAndNew({ correction }: { correction: Correction }): ReactNode {
  const styles = useStyles();
  const lines = compareCorrection(correction);
  if (lines.length === 0) {
    return (
      <AppText variant="secondary" color="softInk">
        {t("The spot already says what this proposes.")}
      </AppText>
    );
  }
  return lines.map((line) => (
    <View
      key={line.label}
      accessible
      role="group"
      aria-label={t("{label}: now {old}, proposed {proposed}", line)}
      style={styles.line}
    >
      <AppText variant="pill" color="softInk">
        {line.label}
      </AppText>
      <Row gap={4}>
        <AppText variant="secondary" color="softInk" style={styles.side}>
          {line.old}
        </AppText>
        <Icon name="arrow-forward" size={16} color="softInk" />
        <AppText variant="strong" color="action" style={[styles.side, styles.proposed]}>
          {line.proposed}
        </AppText>
      </Row>
    </View>
  ));
}

const useStyles = themedStyles((colors) => ({
  line: { gap: 4 },
  side: {
    flex: 1,
    alignSelf: "stretch",
    paddingVertical: 8,
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  proposed: { backgroundColor: colors.actionTint },
}));
