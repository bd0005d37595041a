import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { monthName } from "@/core/seasons";
import { SNACK_TYPES, snackLabel, type SnackType } from "@/core/snacks";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";
import { useUser } from "@/hooks/use-user";
import { setInSeason, toggleFlag, toggleType, useMapFilters } from "@/lib/map/mapFilters";
import { space } from "@/lib/theme/tokens";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { PlantChip } from "../plants/PlantChip";
import { SnackGlyph } from "../spots/SnackGlyph";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";

const GLYPH_SIZE = 16;

interface SnackChipProps {
  snackType: SnackType;
  onToggle?: (snackType: SnackType) => void;
}

export function SnackChip({ snackType, onToggle = toggleType }: SnackChipProps): ReactNode {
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
      onPress={() => onToggle(snackType)}
    />
  );
}

function SeasonChip(): ReactNode {
  const isInSeason = useMapFilters((filters) => filters.isInSeason);
  const month = useMapFilters((filters) => filters.month);
  const isChosen = isInSeason || month !== undefined;
  return (
    <Chip
      label={month ? t("In season in {month}", { month: monthName(month) }) : t("In season now")}
      leading={<Icon name="sunny-outline" size={GLYPH_SIZE} color="action" />}
      isChosen={isChosen}
      onPress={() => setInSeason(!isChosen)}
    />
  );
}

function RipeChip(): ReactNode {
  return (
    <Chip
      label={t("Seen ripe")}
      leading={<Icon name={VISIT_LOOKS.ripe.icon} size={GLYPH_SIZE} color="ripe" />}
      isChosen={useMapFilters(({ ripe }) => ripe === true)}
      onPress={() => toggleFlag("ripe")}
    />
  );
}

/** A guest has no spots, and so no chip. */
function MineChip(): ReactNode {
  const isChosen = useMapFilters(({ mine }) => mine === true);
  if (!useUser()) return null;
  return (
    <Chip
      label={t("Mine")}
      leading={<Icon name="person-outline" size={GLYPH_SIZE} color="action" />}
      isChosen={isChosen}
      onPress={() => toggleFlag("mine")}
    />
  );
}

export function FilterChips(): ReactNode {
  const plant = useMapFilters((filters) => filters.plant);
  const types = useMapFilters((filters) => filters.types);
  // Types chosen elsewhere come to the front. One tapped here stays under the finger.
  const [{ known, leading }, setOrder] = useState({ known: types, leading: types });
  if (types !== known) setOrder({ known: types, leading: types });
  const toggleInPlace = (snackType: SnackType): void => {
    toggleType(snackType);
    setOrder({ known: useMapFilters.getState().types, leading });
  };
  const chipOf = (snackType: SnackType): ReactNode => (
    <SnackChip key={snackType} snackType={snackType} onToggle={toggleInPlace} />
  );
  const strip = useRef<ScrollView>(null);
  useEffect(() => void strip.current?.scrollTo({ x: 0, animated: false }), [plant, leading]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <PlantChip />
      {leading.map(chipOf)}
      <SeasonChip />
      <RipeChip />
      <MineChip />
      {SNACK_TYPES.filter((snackType) => !leading.includes(snackType)).map(chipOf)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: 4, marginHorizontal: -space.md },
  glyph: { width: GLYPH_SIZE, height: GLYPH_SIZE },
  chips: { gap: space.xs, paddingHorizontal: space.md },
});
