import { addToRoute, removeFromRoute } from "@/lib/routes/draftActions";
import { useDraft } from "@/lib/routes/draftStore";

interface RouteDraftAccess {
  isInRoute: (spotId: string) => boolean;
  add: typeof addToRoute;
  remove: typeof removeFromRoute;
}

/** The route being planned, for screens other than the planner. */
export function useRouteDraft(): RouteDraftAccess {
  const stops = useDraft((draft) => draft.stops);
  return {
    isInRoute: (spotId) => stops.some((stop) => stop.spotId === spotId),
    add: addToRoute,
    remove: removeFromRoute,
  };
}
