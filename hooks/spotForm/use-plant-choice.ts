import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { plantById, plantLabel, type Plant } from "@/core/plants/catalogue";
import { plantFitsType, plantMeantBy, snackTypeFor } from "@/core/plants/spotPlant";
import { MONTHS, seasonAtLatitude, usualSeason } from "@/core/seasons";
import type { SnackType } from "@/core/snacks";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";

export interface PlantChoice {
  chooseType: (snackType: SnackType) => void;
  choosePlant: (plant: Plant) => void;
  typeName: (text: string) => void;
  toggleMonth: (month: number) => void;
}

interface Chosen {
  plant?: Plant;
  snackType?: SnackType;
}

const AS_TYPED = { shouldDirty: true };

function mentions(text: string, plant: Plant): boolean {
  return Object.values(plant.names).some(([name]) => text.includes(name));
}

/** Keeps the form's plant, its name, the type and the proposed months in step. */
export function usePlantChoice(form: UseFormReturn<SpotDraft>, isNew: boolean): PlantChoice {
  const [proposesMonths, setProposesMonths] = useState(
    () => isNew && form.getValues("seasonMonths").length === 0,
  );
  // What was tapped outlasts the plants that a name passes through as it is typed.
  const [tapped, setTapped] = useState<Chosen>(() => ({
    plant: plantById(form.getValues("plantId")),
    snackType: form.getValues("snackType"),
  }));

  function show({ plant, snackType }: Chosen): void {
    form.setValue("plantId", plant?.id ?? null, AS_TYPED);
    if (!snackType) return;
    form.setValue("snackType", snackType, { ...AS_TYPED, shouldValidate: true });
    const lat = form.getValues("lat");
    const months =
      plant?.snackType === snackType
        ? seasonAtLatitude(plant.northernMonths, lat)
        : usualSeason(snackType, lat);
    if (proposesMonths) form.setValue("seasonMonths", months, AS_TYPED);
  }
  function tap(chosen: Chosen): void {
    setTapped(chosen);
    show(chosen);
  }
  const setName = (text: string): void =>
    form.setValue("plantName", text, { ...AS_TYPED, shouldValidate: true });

  return {
    chooseType(snackType) {
      const plant = plantById(form.getValues("plantId"));
      const isDropped = plant && !plant.isPoisonous && !plantFitsType(plant, snackType);
      if (isDropped && form.getValues("plantName") === plantLabel(plant)) setName("");
      tap({ plant: isDropped ? undefined : plant, snackType });
    },
    choosePlant(plant) {
      setName(plantLabel(plant));
      tap({ plant, snackType: snackTypeFor(plant, tapped.snackType) });
    },
    typeName(text) {
      setName(text);
      const kept = tapped.plant && mentions(text, tapped.plant) ? tapped.plant : undefined;
      const meant = plantMeantBy(text, tapped.plant ? undefined : tapped.snackType);
      // "Walnut" names the genus too, which must not undo the choice of a species.
      const plant = kept && text.trim() === plantLabel(kept) ? kept : (meant ?? kept);
      show({ plant, snackType: plant ? snackTypeFor(plant, tapped.snackType) : tapped.snackType });
    },
    toggleMonth(toggled) {
      const months = form.getValues("seasonMonths");
      setProposesMonths(false);
      form.setValue(
        "seasonMonths",
        MONTHS.filter((month) => months.includes(month) !== (month === toggled)),
        AS_TYPED,
      );
    },
  };
}
