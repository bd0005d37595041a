import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { SNACK_TYPES, snackLabel, type SnackType } from "@/core/snacks";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";
import { setFilters, toggleType, useMapFilters } from "@/lib/map/mapFilters";
import { space } from "@/lib/theme/tokens";
import { SnackGlyph } from "../spots/SnackGlyph";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";

const GLYPH_SIZE = 16;

export function SnackChip({ snackType }: { snackType: SnackType }): ReactNode {
  // Fourteen glyphs are slow to build, so they come a frame after their chips.
  const hasGlyph = useIsPastFirstFrame();
  return (
    <Chip
      label={snackLabel(snackType)}
      leading={
        <View style={styles.glyph}>
          {hasGlyph && <SnackGlyph snackType={snackType} size={GLYPH_SIZE} />}
        </View>
      }
      isChosen={useMapFilters(({ types }) => types.includes(snackType))}
      onPress={() => toggleType(snackType)}
    />
  );
}

function SeasonChip(): ReactNode {
  const isInSeason = useMapFilters((filters) => filters.isInSeason);
  return (
    <Chip
      label={t("In season now")}
      leading={<Icon name="sunny-outline" size={16} color="action" />}
      isChosen={isInSeason}
      onPress={() => setFilters({ isInSeason: !isInSeason })}
    />
  );
}

export function FilterChips(): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <SeasonChip />
      {SNACK_TYPES.map((snackType) => (
        <SnackChip key={snackType} snackType={snackType} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: 4, marginHorizontal: -space.md },
  glyph: { width: GLYPH_SIZE, height: GLYPH_SIZE },
  chips: { gap: space.xs, paddingHorizontal: space.md },
});
