import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { dateOf, formatDay, localNoon } from "@/lib/format/calendar";
import { useColors, useScheme } from "@/lib/theme/theme";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { PickerBox } from "./PickerBox";

export interface DateBoxProps {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

export function DateBox({ label, date, onChange }: DateBoxProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const picker = {
    mode: "date" as const,
    value: localNoon(date),
    onValueChange: (_event: unknown, picked: Date) => onChange(dateOf(picked)),
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open(picker);
    else setIsSheetOpen(true);
  };
  const close = (): void => setIsSheetOpen(false);
  return (
    <>
      <PickerBox
        label={label}
        icon="calendar-outline"
        value={formatDay(date, "full")}
        onPress={open}
      />
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        onClose={close}
        footer={<Button label={t("Done")} onPress={close} />}
      >
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant={scheme}
          accentColor={colors.action}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
