import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { mapApi, MAX_NEARBY_PAGE_SIZE } from "@/core/api/map";
import type { LatLng } from "@/core/geo";
import { SECOND_MS } from "@/core/time";
import { useGroupChoices } from "../groups/use-group-choices";
import { useApiQuery } from "../use-api-query";
import { useDebounced } from "../use-debounced";

const VIEW_SETTLES_MS = 800;
const MEMBERSHIP_CHECK_MS = 30 * SECOND_MS;

/** Readies the device for losing its signal: the spots nearest the view, and the user's groups. */
export function useKeepSpotsNear(centre: LatLng | null): void {
  // To about 100 m, so that a nudge of the map fetches nothing.
  const rounded = centre && `${centre.lat.toFixed(3)},${centre.lng.toFixed(3)}`;
  const settled = useDebounced(rounded, VIEW_SETTLES_MS) ?? rounded;
  const [lat, lng] = (settled ?? "0,0").split(",");
  useApiQuery(
    mapApi.listNearby,
    { query: { lat, lng, limit: MAX_NEARBY_PAGE_SIZE } },
    { enabled: settled !== null, isKeptOffline: false },
  );

  // Nothing else tells a map that stays open that its user has been removed from a group.
  const { data: groups, refetch } = useGroupChoices();
  const mayBeRemoved = useIsFocused() && Boolean(groups?.length);
  useEffect(() => {
    if (!mayBeRemoved) return;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), MEMBERSHIP_CHECK_MS);
    return () => clearInterval(timer);
  }, [mayBeRemoved, refetch]);
}
