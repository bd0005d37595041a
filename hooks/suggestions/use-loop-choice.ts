import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { Remedies } from "@/core/api/suggestions";
import { plantById, plantLabel } from "@/core/plants/catalogue";
import { SNACK_TYPES, snackLabel } from "@/core/snacks";
import type { TravelMode } from "@/core/travelModes";
import { showFailure } from "@/lib/feedback/failures";
import type { MapView } from "@/lib/map/camera";
import { useMapFilters } from "@/lib/map/mapFilters";
import { useDraft } from "@/lib/routes/draftStore";
import type { LoopWish } from "@/lib/routes/routeDraft";
import { suggestLoop } from "@/lib/routes/suggesting";

/** `filtered` is the plant or types that the Map tab is filtered to. */
type Kinds = "usual" | "withMushrooms" | "filtered";

interface LoopChoice {
  kinds: Kinds;
  toggleKinds: (kinds: Kinds) => void;
  /** What the Map tab is filtered to, or "". */
  filterNames: string;
  suggest: (minutes: number, mode?: TravelMode) => void;
  /** Of the loop that is being looked for. */
  pendingMinutes: number | null;
  /** The last wish, if nothing fitted it. */
  miss: { minutes: number; remedies: Remedies } | null;
  dismissMiss: () => void;
}

export function useLoopChoice(view: MapView | null): LoopChoice {
  const chosenMode = useDraft((draft) => draft.mode);
  const { types, plant } = useMapFilters();
  const [kinds, setKinds] = useState<Kinds>("usual");
  const { mutate, reset, isPending, variables, data } = useMutation({
    mutationFn: (wish: LoopWish) => suggestLoop(wish, view),
    onError: (error) => showFailure(error),
  });
  const filters = {
    usual: {},
    withMushrooms: { types: [...SNACK_TYPES] },
    filtered: { types: [...types], plant },
  }[kinds];
  const filteredPlant = plantById(plant);
  return {
    kinds,
    toggleKinds: (toggled) => setKinds(toggled === kinds ? "usual" : toggled),
    filterNames: filteredPlant ? plantLabel(filteredPlant) : types.map(snackLabel).join(", "),
    suggest: (minutes, mode = chosenMode) => isPending || mutate({ mode, minutes, ...filters }),
    pendingMinutes: isPending ? variables.minutes : null,
    miss: data ? { minutes: variables.minutes, remedies: data } : null,
    dismissMiss: reset,
  };
}
