import type { ReactNode } from "react";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { SegmentedControl } from "../ui/SegmentedControl";

const SEGMENTS = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
] as const;

export function UnitsChoice(): ReactNode {
  const { units } = usePreferences();
  return (
    <Card>
      <Field label="Units" summary="Distances and weight totals">
        <SegmentedControl
          label="Units"
          segments={SEGMENTS}
          value={units}
          onChange={(chosen) => usePreferences.setState({ units: chosen })}
        />
      </Field>
    </Card>
  );
}
