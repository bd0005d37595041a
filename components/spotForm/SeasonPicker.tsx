import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSeason, monthName, MONTHS, shortMonthName } from "@/core/seasons";
import { AppText } from "../ui/AppText";
import { ChoiceTile, TILE_MARGIN } from "../ui/ChoiceTile";
import { Field } from "../ui/Field";

interface SeasonPickerProps {
  months: number[];
  onChange: (months: number[]) => void;
}

export function SeasonPicker({ months, onChange }: SeasonPickerProps): ReactNode {
  const toggle = (toggled: number): void =>
    onChange(MONTHS.filter((month) => months.includes(month) !== (month === toggled)));
  return (
    <Field label="Season" summary={formatSeason(months)}>
      <View role="group" aria-label="Season" style={styles.grid}>
        {MONTHS.map((month) => {
          const isChosen = months.includes(month);
          return (
            <ChoiceTile
              key={month}
              role="checkbox"
              label={monthName(month)}
              isChosen={isChosen}
              onPress={() => toggle(month)}
              style={styles.cell}
            >
              <AppText
                variant={isChosen ? "strong" : "secondary"}
                color={isChosen ? "action" : "softInk"}
              >
                {shortMonthName(month)}
              </AppText>
            </ChoiceTile>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_MARGIN },
  cell: { minWidth: "16.66%" },
});
