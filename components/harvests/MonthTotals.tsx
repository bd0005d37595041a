import type { ReactNode } from "react";
import { View } from "react-native";
import type { HarvestStats } from "@/core/api/harvests";
import { t } from "@/core/i18n";
import type { Amount } from "@/core/quantities";
import { snackLabel } from "@/core/snacks";
import { monthNameOf } from "@/lib/format/calendar";
import { formatTotal } from "@/lib/format/quantity";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { themedStyles } from "@/lib/theme/theme";
import { radii, snackColors, space } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";

/** Weights, pieces and cups can't be compared, so each bar is a share of its own unit's largest. */
function percentOfLargest({ quantity, unit }: Amount, totals: Amount[]): number {
  return (
    (100 * quantity) /
    Math.max(...totals.filter((total) => total.unit === unit).map((total) => total.quantity))
  );
}

export function MonthTotals({ month, stats }: { month: string; stats: HarvestStats }): ReactNode {
  const styles = useStyles();
  const units = usePreferences((preferences) => preferences.units);
  const title = t("Picked in {month}", { month: monthNameOf(month) });
  return (
    <Card role="group" aria-label={title}>
      <Field
        label={title}
        summary={t("{count, plural, one {# entry} other {# entries}}", { count: stats.entryCount })}
        style={styles.totals}
      >
        {stats.totals.map((total) => (
          <Row key={total.snackType + total.unit} gap={space.sm}>
            <GlyphTile snackType={total.snackType} size={36} />
            <View style={styles.figure}>
              <Row spreads wraps>
                <AppText variant="control">{snackLabel(total.snackType)}</AppText>
                <AppText variant="strong">{formatTotal(total, units)}</AppText>
              </Row>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${percentOfLargest(total, stats.totals)}%`,
                      backgroundColor: snackColors[total.snackType],
                    },
                  ]}
                />
              </View>
            </View>
          </Row>
        ))}
      </Field>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  totals: { gap: 12 },
  figure: { flex: 1, gap: 5 },
  track: { borderRadius: radii.pill, backgroundColor: colors.page },
  bar: { minWidth: 8, height: 8, borderRadius: radii.pill },
}));
