import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { SNACK_TYPES, snackLabel, type SnackType } from "@/core/snacks";
import { space } from "@/lib/theme/tokens";
import { SnackGlyph } from "../spots/SnackGlyph";
import { AppText } from "../ui/AppText";
import { ChoiceTile, TILE_MARGIN } from "../ui/ChoiceTile";
import { Field } from "../ui/Field";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";

interface SnackTypePickerProps {
  value: SnackType | null | undefined;
  onChange: (snackType: SnackType) => void;
  error?: string;
}

/** A strip of tiles that runs to the edges of a parent padded by `space.md`, and a grid of them all. */
export function SnackTypePicker({ value, onChange, error }: SnackTypePickerProps): ReactNode {
  const [isGridOpen, setIsGridOpen] = useState(false);
  // A type that was not chosen in the strip leads it, so that the choice is in view.
  const [leader, setLeader] = useState(value);
  const [inView, setInView] = useState(value);
  const [tapped, setTapped] = useState<SnackType>();
  if (value !== inView) {
    setInView(value);
    if (value !== tapped) setLeader(value);
  }
  const stripOrder = leader
    ? [leader, ...SNACK_TYPES.filter((type) => type !== leader)]
    : SNACK_TYPES;

  const chooseInGrid = (snackType: SnackType): void => {
    setIsGridOpen(false);
    setTapped(undefined);
    onChange(snackType);
  };
  const chooseInStrip = (snackType: SnackType): void => {
    setTapped(snackType);
    onChange(snackType);
  };
  const tile = (snackType: SnackType, isInGrid: boolean): ReactNode => (
    <ChoiceTile
      key={snackType}
      role="radio"
      label={snackLabel(snackType)}
      isChosen={snackType === value}
      onPress={() => (isInGrid ? chooseInGrid : chooseInStrip)(snackType)}
      style={[styles.tile, isInGrid && styles.gridTile]}
    >
      <SnackGlyph snackType={snackType} size={34} />
      <AppText variant="pill" color={snackType === value ? "action" : "ink"} style={styles.name}>
        {snackLabel(snackType)}
      </AppText>
    </ChoiceTile>
  );
  const gridButton = (
    <Touchable onPress={() => setIsGridOpen(true)} style={styles.gridButton}>
      <AppText variant="strong" color="action">
        {t("All {count}", { count: SNACK_TYPES.length })}
      </AppText>
    </Touchable>
  );

  return (
    <Field label={t("Snack type")} summary={gridButton} error={error}>
      <ScrollView
        key={leader}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
      >
        <View role="radiogroup" aria-label={t("Snack type")} style={styles.strip}>
          {stripOrder.map((snackType) => tile(snackType, false))}
        </View>
      </ScrollView>
      <Sheet title={t("All snack types")} isOpen={isGridOpen} onClose={() => setIsGridOpen(false)}>
        <View role="radiogroup" aria-label={t("Snack type")} style={styles.grid}>
          {SNACK_TYPES.map((snackType) => tile(snackType, true))}
        </View>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  gridButton: { alignItems: "flex-end", justifyContent: "center", marginVertical: -12 },
  scroller: { flexGrow: 0, marginHorizontal: -space.md, marginVertical: -TILE_MARGIN },
  strip: { flexDirection: "row", paddingHorizontal: space.md - TILE_MARGIN },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_MARGIN },
  tile: { minWidth: 72 + 2 * TILE_MARGIN, minHeight: 68 + 2 * TILE_MARGIN },
  gridTile: { minWidth: "33.3%" },
  name: { marginTop: 2 },
});
