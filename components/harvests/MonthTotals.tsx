import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { HarvestStats } from "@/core/api/harvests";
import { addUpByPlant } from "@/core/harvestStats";
import { t } from "@/core/i18n";
import type { Amount } from "@/core/quantities";
import { snackLabel, spotTitle } from "@/core/snacks";
import { monthNameOf } from "@/lib/format/calendar";
import { formatTotal } from "@/lib/format/quantity";
import type { ShownHarvest } from "@/lib/harvests/shownHarvests";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { snackColors, space } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { ShareBar } from "./ShareBar";

/** Weights, pieces and cups can't be compared, so each bar is a share of its own unit's largest. */
function shareOfLargest({ quantity, unit }: Amount, totals: Amount[]): number {
  return (
    quantity /
    Math.max(...totals.filter((total) => total.unit === unit).map((total) => total.quantity))
  );
}

interface MonthTotalsProps {
  month: string;
  stats: HarvestStats;
  entries: ShownHarvest[];
}

export function MonthTotals({ month, stats, entries }: MonthTotalsProps): ReactNode {
  const plantTotals = addUpByPlant(entries).filter(({ plantId }) => plantId);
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
          <Row key={total.snackType + total.unit} gap={space.sm} style={styles.total}>
            <GlyphTile snackType={total.snackType} size={36} />
            <View style={styles.figure}>
              <Row spreads wraps>
                <AppText variant="control">{snackLabel(total.snackType)}</AppText>
                <AppText variant="strong">{formatTotal(total, units)}</AppText>
              </Row>
              <ShareBar
                share={shareOfLargest(total, stats.totals)}
                color={snackColors[total.snackType]}
              />
              {plantTotals
                .filter(
                  ({ snackType, unit }) => snackType === total.snackType && unit === total.unit,
                )
                .map((part) => (
                  <Row key={part.plantId} spreads wraps>
                    <AppText variant="secondary" color="softInk">
                      {spotTitle(part)}
                    </AppText>
                    <AppText variant="secondary" color="softInk">
                      {formatTotal(part, units)}
                    </AppText>
                  </Row>
                ))}
            </View>
          </Row>
        ))}
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 12 },
  total: { alignItems: "flex-start" },
  figure: { flex: 1, gap: 5, paddingTop: 2 },
});
