import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { useToday } from "@/hooks/use-today";
import { nextSaturday, type Sharing } from "@/lib/sharing/routeSharing";
import { space } from "@/lib/theme/tokens";
import { DateBox } from "../ui/DateBox";
import { Field } from "../ui/Field";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Toggle } from "../ui/Toggle";

interface StartFieldProps {
  value: Sharing["startsAt"];
  error?: string;
  onChange: (value: Sharing["startsAt"]) => void;
}

export function StartField({ value, error, onChange }: StartFieldProps): ReactNode {
  const today = useToday();
  const label = t("Set a date and time");
  return (
    <Field
      label={label}
      error={error}
      summary={
        <Toggle
          label={label}
          isOn={value !== null}
          onChange={(isOn) => onChange(isOn ? nextSaturday() : null)}
        />
      }
    >
      {value && (
        <Row wraps gap={space.sm} style={styles.boxes}>
          <View style={styles.box}>
            <DateBox
              label={t("Date")}
              value={value.date}
              onChange={(date) => onChange({ ...value, date })}
            />
          </View>
          <View style={styles.box}>
            <DateBox
              label={t("Time")}
              mode="time"
              value={value.clock}
              onChange={(clock) => onChange({ ...value, clock })}
            />
          </View>
        </Row>
      )}
      {value && value.date !== "" && value.date < today && (
        <Notice
          icon="alert-circle-outline"
          text={t("That day has passed, so no group will list it as coming.")}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ boxes: { rowGap: space.sm }, box: { flex: 1, minWidth: 155 } });
