import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { SegmentedControl } from "../ui/SegmentedControl";

const segments = () =>
  [
    { value: "metric", label: t("Metric") },
    { value: "imperial", label: t("Imperial") },
  ] as const;

export function UnitsChoice(): ReactNode {
  const { units } = usePreferences();
  return (
    <Card>
      <Field label={t("Units")} summary={t("Distances and weight totals")}>
        <SegmentedControl
          label={t("Units")}
          segments={segments()}
          value={units}
          onChange={(chosen) => usePreferences.setState({ units: chosen })}
        />
      </Field>
    </Card>
  );
}
