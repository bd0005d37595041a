import { useEffect } from "react";
import { pauseTrip, wasInterrupted } from "@/lib/guiding/tripSteps";
import { navigationRef } from "@/lib/navigation";

function resume(): void {
  const first = navigationRef.getCurrentRoute()?.name;
  if (!wasInterrupted() || first === "Guide") return;
  // Any other first screen was asked for by a link.
  if (first === "Map") navigationRef.navigate("Guide");
  else pauseTrip();
}

/** An app that was closed while guiding opens there again. */
export function useTripResuming(): void {
  useEffect(() => navigationRef.addListener("ready", resume), []);
}
