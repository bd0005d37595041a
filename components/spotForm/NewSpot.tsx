import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { usePinOrigin } from "@/hooks/spotForm/use-pin-origin";
import { useKeepSpotsNear } from "@/hooks/spots/use-offline-spots";
import { draftAt } from "@/lib/spotForm/spotDraft";
import { SpotForm } from "./SpotForm";

export function NewSpot(): ReactNode {
  const origin = usePinOrigin();
  const [start] = useState(() => origin && draftAt(origin));
  // So that the duplicate check still works if the signal goes while the form is being filled.
  useKeepSpotsNear(origin ?? null);
  return start ? <SpotForm start={start} origin={origin} /> : <Redirect href="/" />;
}
