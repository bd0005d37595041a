import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import type { HarvestFormControls } from "@/hooks/harvests/use-harvest-form";
import { harvestPlace } from "@/lib/harvests/shownHarvests";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { PickerBox } from "../ui/PickerBox";
import { Sheet } from "../ui/Sheet";
import { SpotChooser } from "./SpotChooser";

export function SpotField({ form }: { form: HarvestFormControls }): ReactNode {
  const [spotId, title] = useWatch({ control: form.control, name: ["spotId", "spotTitle"] });
  const [isChoosing, setIsChoosing] = useState(false);

  const open = (): void => {
    Keyboard.dismiss();
    setIsChoosing(true);
  };
  const choose = (spot: ShownSpot | null): void => {
    setIsChoosing(false);
    form.setValue("spotId", spot?.id ?? null, { shouldDirty: true });
    form.setValue("spotTitle", spot && spotTitle(spot));
    if (spot && !form.getValues("snackType"))
      form.setValue("snackType", spot.snackType, { shouldValidate: true });
  };
  return (
    <Field label={t("Spot")} summary={t("Optional")}>
      <PickerBox
        label={t("Spot")}
        icon="location-outline"
        value={harvestPlace({ spotId, spotTitle: title }) ?? t("No spot")}
        onPress={open}
      />
      <Sheet
        title={t("Where did you pick it?")}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        footer={
          spotId && <Button label={t("No spot")} tone="tinted" onPress={() => choose(null)} />
        }
      >
        <SpotChooser onChoose={choose} />
      </Sheet>
    </Field>
  );
}
