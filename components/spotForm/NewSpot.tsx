import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useKeepSpotsNear } from "@/hooks/spots/use-keep-spots-near";
import { openMap } from "@/lib/navigation";
import { pinOriginOf, type PinOrigin } from "@/lib/spotForm/pinOrigin";
import { draftAt } from "@/lib/spotForm/spotDraft";
import { claimFormAt, restoredDraft, unfinishedAt } from "@/lib/spotForm/unfinishedSpots";
import { OwnersOnly } from "../ui/OwnersOnly";
import { SpotForm } from "./SpotForm";

function NewSpotAt({ origin: given }: { origin: PinOrigin }): ReactNode {
  const [unfinished] = useState(() => unfinishedAt(given));
  const [origin] = useState<PinOrigin>(
    unfinished ? { ...unfinished.origin, source: "restored" } : given,
  );
  const [start, setStart] = useState(() => (unfinished ? null : draftAt(origin)));
  // So that the duplicate check still works if the signal goes while the form is being filled.
  useKeepSpotsNear(origin);
  useEffect(() => claimFormAt(origin), [origin]);
  useEffect(() => {
    if (unfinished) void restoredDraft(unfinished).then(setStart);
  }, [unfinished]);
  return start && <SpotForm start={start} origin={origin} />;
}

export function NewSpot({ route }: StaticScreenProps<PinOrigin>): ReactNode {
  const [origin] = useState(() => pinOriginOf(route.params));
  useEffect(() => {
    if (!origin) openMap();
  }, [origin]);
  return <OwnersOnly>{origin && <NewSpotAt origin={origin} />}</OwnersOnly>;
}
