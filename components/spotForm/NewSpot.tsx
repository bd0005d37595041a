import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useKeepSpotsNear } from "@/hooks/spots/use-keep-spots-near";
import { openMap } from "@/lib/navigation";
import { pinOriginOf, type PinOrigin } from "@/lib/spotForm/pinOrigin";
import { draftAt } from "@/lib/spotForm/spotDraft";
import { SpotForm } from "./SpotForm";

export function NewSpot({ route }: StaticScreenProps<PinOrigin>): ReactNode {
  const origin = pinOriginOf(route.params);
  const [start] = useState(() => origin && draftAt(origin));
  // So that the duplicate check still works if the signal goes while the form is being filled.
  useKeepSpotsNear(origin ?? null);
  useEffect(() => {
    if (!start) openMap();
  }, [start]);
  return start && <SpotForm start={start} origin={origin} />;
}
