import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { addUpByPlant } from "@/core/harvestStats";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { formatTotal } from "@/lib/format/quantity";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import type { Arrival } from "@/lib/routes/guidedTrip";
import { space } from "@/lib/theme/tokens";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";

export function Basket({ arrivals }: { arrivals: Arrival[] }): ReactNode {
  const units = usePreferences((preferences) => preferences.units);
  const totals = addUpByPlant(arrivals.flatMap(({ picked }) => picked ?? []));
  const title = t("Your basket");
  return (
    <Card role="group" aria-label={title}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {totals.map((total) => (
        <Row key={[total.snackType, total.plantId, total.unit].join()} gap={space.sm}>
          <GlyphTile {...total} size={40} />
          <AppText variant="control" style={styles.name}>
            {spotTitle(total)}
          </AppText>
          <AppText variant="label">{formatTotal(total, units)}</AppText>
        </Row>
      ))}
      <AppText variant="secondary" color="softInk">
        {totals.length > 0 ? t("It is all in your harvest log.") : t("Nothing picked this time.")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
