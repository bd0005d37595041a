import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CollectionEntry } from "@/core/api/collections";
import { t } from "@/core/i18n";
import { space } from "@/lib/theme/tokens";
import { GlyphMosaic } from "../spots/GlyphMosaic";
import { SpotRow } from "../spots/SpotRow";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";

export function EntryRow({
  entry,
  trailing,
}: {
  entry: CollectionEntry;
  trailing: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.card}>
      {entry.spot ? (
        <SpotRow spot={entry.spot} trailing={trailing} />
      ) : (
        <Row gap={0} style={styles.unavailable}>
          <GlyphMosaic snackTypes={[]} emptyIcon="eye-off-outline" />
          <View style={styles.text}>
            <AppText variant="label">{t("Spot unavailable")}</AppText>
            <AppText variant="secondary" color="softInk">
              {t("Deleted, or no longer shared with you")}
            </AppText>
          </View>
          {trailing}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: space.sm },
  unavailable: { paddingVertical: space.sm },
  text: { flex: 1, marginLeft: 12 },
});
