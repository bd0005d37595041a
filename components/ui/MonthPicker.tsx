import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { monthName, MONTHS, shortMonthName } from "@/core/seasons";
import { AppText } from "./AppText";
import { ChoiceTile, TILE_MARGIN } from "./ChoiceTile";

interface MonthPickerProps {
  role: "radio" | "checkbox";
  chosen: readonly number[];
  onPress: (month: number) => void;
}

export function MonthPicker({ role, chosen, onPress }: MonthPickerProps): ReactNode {
  return (
    <View
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label={t("Months")}
      style={styles.grid}
    >
      {MONTHS.map((month) => {
        const isChosen = chosen.includes(month);
        return (
          <ChoiceTile
            key={month}
            role={role}
            label={monthName(month)}
            isChosen={isChosen}
            onPress={() => onPress(month)}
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
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_MARGIN },
  cell: { flexGrow: 1, minWidth: "16.6%" },
});
