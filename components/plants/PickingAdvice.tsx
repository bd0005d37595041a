import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import type { Plant } from "@/core/plants/catalogue";
import { plantAdvice } from "@/core/plants/plantAdvice";
import { safetyAdvice, type SnackType } from "@/core/snacks";
import { Notice } from "../ui/Notice";

interface PickingAdviceProps {
  snackType: SnackType;
  plant: Plant | undefined;
}

/** For someone who is about to pick, and may not scroll down to the plant's card. */
export function PickingAdvice({ snackType, plant }: PickingAdviceProps): ReactNode {
  const lookAlikes = plant ? plantAdvice(plant).lookAlikes : [];
  const plants = lookAlikes.map(({ name }) => name).join(", ");
  const mayKill = snackType === "mushroom" || lookAlikes.some(({ canKill }) => canKill);
  const advice = safetyAdvice(snackType);
  return (
    <Notice
      tone={mayKill ? "error" : "quiet"}
      icon="alert-circle-outline"
      text={plants ? `${advice} ${t("Poisonous look-alikes: {plants}.", { plants })}` : advice}
    />
  );
}
