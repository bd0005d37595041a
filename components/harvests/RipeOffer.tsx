import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@/core/i18n";
import type { HarvestFormControls } from "@/hooks/harvests/use-harvest-form";
import { canLeaveVisit, useRipeOffer } from "@/lib/visits/harvestVisit";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { MenuRow } from "../ui/MenuRow";
import { Toggle } from "../ui/Toggle";

export function RipeSwitch(): ReactNode {
  const { isTaken } = useRipeOffer();
  const title = t("Tell others it was ripe");
  return (
    <MenuRow
      icon={VISIT_LOOKS.ripe.icon}
      title={title}
      subtitle={t("They learn the day, not your name or your harvest.")}
      trailing={
        <Toggle
          label={title}
          isOn={isTaken}
          onChange={(isOn) => useRipeOffer.setState({ isTaken: isOn })}
        />
      }
    />
  );
}

export function RipeOffer({ form }: { form: HarvestFormControls }): ReactNode {
  const [spotId, date] = useWatch({ control: form.control, name: ["spotId", "date"] });
  return canLeaveVisit({ spotId, date }) && <RipeSwitch />;
}
