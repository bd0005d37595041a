import { useLayoutEffect, useMemo, useState } from "react";
import { SECOND_MS } from "@/core/time";
import type { TravelMode } from "@/core/travelModes";
import { buzz } from "@/lib/feedback/haptics";
import { courseOf } from "@/lib/guiding/course";
import { isTooRough } from "@/lib/guiding/FixFilter";
import { Follower, type Guidance } from "@/lib/guiding/Follower";
import type { Stretch } from "@/lib/guiding/stretch";
import { arrive } from "@/lib/guiding/tripSteps";
import { followFreshFixes, useWhereabouts } from "@/lib/location/locationStore";
import type { Fix } from "@/lib/locator/locator";
import { useSteadyHandler, useSteadyValue } from "../use-steady";

export type Reception = "good" | "rough" | "awaited" | "denied";

/** A device that stands still may fall silent, so its last fix is told again after these times. */
const REPEATS_MS = [4, 8, 12].map((seconds) => seconds * SECOND_MS);

function followSteadily(onFix: (fix: Fix) => void): () => void {
  let timers: ReturnType<typeof setTimeout>[] = [];
  const stop = followFreshFixes((fix) => {
    timers.forEach(clearTimeout);
    timers = REPEATS_MS.map((ms) =>
      setTimeout(() => onFix({ ...fix, takenAtMs: fix.takenAtMs + ms }), ms),
    );
    onFix(fix);
  });
  return () => {
    stop();
    timers.forEach(clearTimeout);
  };
}

/** Follows the device along a stretch, buzzes at what it notices, and notes the arrival. */
export function useGuidance(
  stretch: Stretch,
  mode: TravelMode,
): { guidance: Guidance | null; reception: Reception } {
  const { lat, lng } = stretch.goal.position;
  const legs = useSteadyValue(stretch.legs);
  const follower = useMemo(
    () => new Follower({ lat, lng }, courseOf(legs), mode),
    [lat, lng, legs, mode],
  );
  const [told, setTold] = useState<{ by: Follower; guidance: Guidance }>();
  const isDenied = useWhereabouts(({ status }) => status === "denied");
  const isRough = useWhereabouts(({ latestFix }) => latestFix !== null && isTooRough(latestFix));

  const onFix = useSteadyHandler((fix: Fix) => {
    const guidance = follower.follow(fix);
    if (guidance?.fix !== fix) return;
    setTold({ by: follower, guidance });
    if (!guidance.news || stretch.arrival) return;
    buzz(guidance.news);
    if (guidance.news === "arrival") arrive(stretch);
  });
  // A new stretch opens where the last one left off, and not with "Finding you".
  const carryOn = useSteadyHandler(() => told && onFix(told.guidance.fix));
  useLayoutEffect(() => void carryOn(), [follower, carryOn]);
  useLayoutEffect(
    () => (isDenied ? undefined : followSteadily(onFix)),
    [isDenied, follower, onFix],
  );

  if (isDenied) return { guidance: null, reception: "denied" };
  const guidance = told?.by === follower ? told.guidance : null;
  return { guidance, reception: isRough ? "rough" : guidance ? "good" : "awaited" };
}
