import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { HarvestYear } from "@/core/api/harvests";
import { t } from "@/core/i18n";
import { glyphOf } from "@/core/plants/glyphs";
import { spotTitle } from "@/core/snacks";
import { formatTotal } from "@/lib/format/quantity";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { glyphColors } from "@/lib/theme/glyphColors";
import { useColors } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { ShareBar } from "./ShareBar";

function YearTotal({
  year,
  total,
}: {
  year: number;
  total: HarvestYear["totals"][number];
}): ReactNode {
  const colors = useColors();
  const units = usePreferences((preferences) => preferences.units);
  const title = spotTitle(total);
  const most = Math.max(total.quantity, total.yearBefore);
  const bars = [
    { label: year, quantity: total.quantity, color: glyphColors[glyphOf(total)], ink: "ink" },
    { label: year - 1, quantity: total.yearBefore, color: colors.muted, ink: "softInk" },
  ] as const;
  return (
    <Row gap={space.sm} role="group" aria-label={title}>
      <GlyphTile {...total} size={44} />
      <View style={styles.figures}>
        <AppText variant="control">{title}</AppText>
        {bars.map(({ label, quantity, color, ink }) => (
          <Row key={label} gap={8}>
            <AppText variant="caption" color="softInk" style={styles.year}>
              {label}
            </AppText>
            <ShareBar share={quantity / most} color={color} />
            <AppText variant="strong" color={ink} style={styles.amount}>
              {quantity > 0 ? formatTotal({ quantity, unit: total.unit }, units) : t("Nothing")}
            </AppText>
          </Row>
        ))}
      </View>
    </Row>
  );
}

export function YearTotals({
  year,
  entryCount,
  entryCountYearBefore,
  totals,
}: HarvestYear): ReactNode {
  return (
    <Card>
      <Field
        label={t("By plant")}
        summary={t(
          "{count, plural, one {# entry} other {# entries}}, against {before, number} the year before",
          { count: entryCount, before: entryCountYearBefore },
        )}
        style={styles.totals}
      >
        {totals.map((total) => (
          <YearTotal
            key={`${total.snackType} ${total.plantId} ${total.unit}`}
            year={year}
            total={total}
          />
        ))}
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 14 },
  figures: { flex: 1, gap: 1 },
  year: { minWidth: 32 },
  amount: { minWidth: 72, textAlign: "right" },
});
