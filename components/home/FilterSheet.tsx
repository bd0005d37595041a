import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { monthName } from "@/core/seasons";
import { SNACK_TYPES } from "@/core/snacks";
import { FILTER_RADII_M } from "@/core/spotFilters";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { currentMonth } from "@/lib/format/dates";
import { useWhereabouts } from "@/lib/location/locationStore";
import {
  clearFilters,
  countFilters,
  setFilters,
  setInSeason,
  toggleMonth,
  useMapFilters,
} from "@/lib/map/mapFilters";
import { space } from "@/lib/theme/tokens";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { MonthPicker } from "../ui/MonthPicker";
import { Row } from "../ui/Row";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { Toggle } from "../ui/Toggle";
import { SnackChip } from "./FilterChips";

const USUAL_FIELDS_HEIGHT = 614;

const anyChoice = () => ({ value: undefined, label: t("Any") });
const RATINGS = [1, 2, 3, 4, 5].map((stars) => ({
  value: stars,
  label: stars < 5 ? `${stars}+` : "5",
}));

export function FilterSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, "isOpen" | "onClose">): ReactNode {
  const isFiltered = useMapFilters(countFilters) > 0;
  const footer = (
    <Row gap={space.sm} wraps>
      <Button
        label={t("Clear filters")}
        tone="tinted"
        disabled={!isFiltered}
        onPress={clearFilters}
        style={styles.grows}
      />
      <Button label={t("Show spots")} onPress={onClose} style={styles.grows} />
    </Row>
  );
  return (
    <Sheet title={t("Filters")} isOpen={isOpen} onClose={onClose} footer={footer}>
      <AfterFirstFrame height={USUAL_FIELDS_HEIGHT}>
        <FilterFields />
      </AfterFirstFrame>
    </Sheet>
  );
}

function FilterFields(): ReactNode {
  const { types, isInSeason, month, minRating, radiusM } = useMapFilters();
  const chosenMonth = isInSeason ? currentMonth() : month;
  const hasFix = useWhereabouts(({ fix }) => fix !== null);
  const formatDistance = useDistanceFormat();
  return (
    <>
      <Row gap={space.sm}>
        <AppText variant="label" style={styles.title}>
          {t("In season now")}
        </AppText>
        <AppText variant="secondary" color="softInk">
          {monthName(currentMonth())}
        </AppText>
        <Toggle label={t("In season now")} isOn={isInSeason} onChange={setInSeason} />
      </Row>
      <Field label={t("Or in any month")}>
        <MonthPicker
          role="checkbox"
          chosen={chosenMonth ? [chosenMonth] : []}
          onPress={toggleMonth}
        />
      </Field>
      <Field
        label={t("Snack type")}
        summary={types.length > 0 ? t("{count} chosen", { count: types.length }) : t("All")}
      >
        <Row wraps style={styles.chips}>
          {SNACK_TYPES.map((snackType) => (
            <SnackChip key={snackType} snackType={snackType} />
          ))}
        </Row>
      </Field>
      <Field
        label={t("Minimum rating")}
        summary={minRating ? t("Leaves out unrated spots") : t("In stars")}
      >
        <SegmentedControl
          label={t("Minimum rating in stars")}
          segments={[anyChoice(), ...RATINGS]}
          value={minRating}
          onChange={(stars) => setFilters({ minRating: stars })}
        />
      </Field>
      <Field label={t("Distance")} summary={hasFix ? t("From you") : t("From the map centre")}>
        <SegmentedControl
          label={t("Distance")}
          segments={[
            anyChoice(),
            ...FILTER_RADII_M.map((value) => ({ value, label: formatDistance(value) })),
          ]}
          value={radiusM}
          onChange={(metres) => setFilters({ radiusM: metres })}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  title: { flex: 1 },
  chips: { rowGap: 0 },
});
