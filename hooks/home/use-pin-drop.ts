import { useState } from "react";
import type { LatLng } from "@/core/geo";
import { tick } from "@/lib/feedback/haptics";
import { navigationRef } from "@/lib/navigation";
import { requireForager } from "@/lib/session/signInGate";
import { useInterruptedForm } from "../spotForm/use-unfinished-spot";
import { freshFix } from "../use-location";

export interface PinDrop {
  pinAt: (position: LatLng) => void;
  /** At a fresh fix, or else at the map's centre. */
  pinHere: () => void;
  isWaitingForFix: boolean;
}

async function openSpotForm(
  { lat, lng }: LatLng,
  source: "press" | "fix" | "centre",
  accuracyM: number | null = null,
): Promise<void> {
  tick();
  const params = { lat, lng, source, ...(accuracyM !== null && { accuracyM }) };
  if (await requireForager()) navigationRef.navigate("NewSpot", params);
}

export function usePinDrop(mapCentre: LatLng): PinDrop {
  const [isWaitingForFix, setIsWaitingForFix] = useState(false);
  useInterruptedForm();
  return {
    pinAt: (position) => void openSpotForm(position, "press"),
    async pinHere() {
      setIsWaitingForFix(true);
      const fix = await freshFix();
      setIsWaitingForFix(false);
      await (fix ? openSpotForm(fix, "fix", fix.accuracyM) : openSpotForm(mapCentre, "centre"));
    },
    isWaitingForFix,
  };
}
