import type { ReactNode } from "react";
import { View } from "react-native";
import type { Group } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";

interface GroupSummaryProps {
  /** An invite tells only the name and the number of members. */
  group: Pick<Group, "name" | "memberCount"> & Partial<Group>;
  isHeading?: boolean;
  trailing?: ReactNode;
}

export function GroupSummary({ group, isHeading, trailing }: GroupSummaryProps): ReactNode {
  const styles = useStyles();
  const { name, memberCount, spotCount, role, reportedSpotCount = 0 } = group;
  return (
    <Row gap={12}>
      <View style={styles.tile}>
        <Icon name="people" size={28} color="action" />
      </View>
      <View style={styles.words}>
        <AppText
          role={isHeading ? "heading" : undefined}
          variant={isHeading ? "cardTitle" : "label"}
        >
          {name}
        </AppText>
        <Row wraps>
          <AppText variant="secondary" color="softInk">
            {t("{count, plural, one {# member} other {# members}}", { count: memberCount })}
            {spotCount !== undefined &&
              ` · ${t("{count, plural, one {# spot} other {# spots}}", { count: spotCount })}`}
          </AppText>
          {role === "owner" && <Pill label={t("Owner")} />}
          {reportedSpotCount > 0 && (
            <Pill
              label={t("{count, plural, one {# spot reported} other {# spots reported}}", {
                count: reportedSpotCount,
              })}
              tone="caution"
              icon="flag"
            />
          )}
        </Row>
      </View>
      {trailing}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.floating,
    backgroundColor: colors.actionTint,
  },
  words: { flex: 1, gap: 2 },
}));
