import type { Leg } from "@/core/api/plans";
import { distanceStepM } from "@/core/format/distance";
import { roundTogether } from "@/lib/format/roundTogether";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { useDraft } from "@/lib/routes/draftStore";

/** A leg of the planner's route, rounded so that the legs as shown add up to the totals as shown. */
export function useShownLeg(leg: Leg): Leg {
  const legs = useDraft((draft) => draft.legs);
  const units = usePreferences((preferences) => preferences.units);
  const shown = (key: "durationS" | "distanceM", stepAt: (value: number) => number): number =>
    roundTogether(
      legs.map((each) => each[key]),
      stepAt,
    )[legs.indexOf(leg)] ?? leg[key];
  return {
    ...leg,
    durationS: shown("durationS", () => 60),
    distanceM: shown("distanceM", (distanceM) => distanceStepM(distanceM, units)),
  };
}
