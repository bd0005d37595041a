import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { formatClock, formatDate } from "@/core/dates";
import { t } from "@/core/i18n";
import { clockOf, dateOf, localNoon, localTime, today } from "@/lib/format/calendar";
import { useColors, useScheme } from "@/lib/theme/theme";
import { Button } from "./Button";
import { PickerBox } from "./PickerBox";
import { Sheet } from "./Sheet";

export interface DateBoxProps {
  label: string;
  /** A date is written "2027-05-31", and a time "14:30". */
  mode?: "date" | "time";
  value: string;
  onChange: (value: string) => void;
}

const MODES = {
  date: {
    icon: "calendar-outline",
    display: "inline",
    read: localNoon,
    write: dateOf,
    format: (time: Date) => formatDate(time, "full"),
  },
  time: {
    icon: "time-outline",
    display: "spinner",
    read: (clock: string) => localTime(today(), clock),
    write: clockOf,
    format: formatClock,
  },
} as const;

export function DateBox({ label, mode = "date", value, onChange }: DateBoxProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, display, read, write, format } = MODES[mode];
  const picker = {
    mode,
    value: read(value),
    onValueChange: (_event: unknown, picked: Date) => onChange(write(picked)),
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open(picker);
    else setIsSheetOpen(true);
  };
  const close = (): void => setIsSheetOpen(false);
  return (
    <>
      <PickerBox label={label} icon={icon} value={format(picker.value)} onPress={open} />
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        onClose={close}
        footer={<Button label={t("Done")} onPress={close} />}
      >
        <DateTimePicker
          {...picker}
          display={display}
          themeVariant={scheme}
          accentColor={colors.action}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
