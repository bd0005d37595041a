import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { HARVEST_UNITS, type HarvestUnit } from "@/core/quantities";
import { unitLabel } from "@/lib/format/quantity";
import { SegmentedControl } from "../ui/SegmentedControl";

interface UnitControlProps {
  unit: HarvestUnit;
  onChange: (unit: HarvestUnit) => void;
}

export function UnitControl({ unit, onChange }: UnitControlProps): ReactNode {
  const segments = HARVEST_UNITS.map((value) => ({ value, label: unitLabel(value) }));
  return (
    <SegmentedControl label={t("Unit")} segments={segments} value={unit} onChange={onChange} />
  );
}
