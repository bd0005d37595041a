import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { followFreshFixes, useWhereabouts } from "@/lib/location/locationStore";
import type { Fix } from "@/lib/locator/locator";
import { awaitsBetterFix, type PinSource } from "@/lib/spotForm/pinOrigin";
import { useSteadyHandler } from "../use-steady";

/** Hands over each better fix for as long as a "Pin here" has had no good one. */
export function usePinFollowing(pin: PinSource, onBetterFix: (fix: Fix) => void): void {
  const isAllowed = useWhereabouts(({ status }) => status !== "denied");
  const isFollowing = useIsFocused() && isAllowed && awaitsBetterFix(pin);
  const onFix = useSteadyHandler((fix: Fix) => {
    if (awaitsBetterFix(pin) && (fix.accuracyM ?? 0) <= (pin.accuracyM ?? Infinity))
      onBetterFix(fix);
  });
  useEffect(() => (isFollowing ? followFreshFixes(onFix) : undefined), [isFollowing, onFix]);
}
