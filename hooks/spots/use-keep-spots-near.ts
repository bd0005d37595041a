import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { squaresApi } from "@/core/api/squares";
import type { Bbox, LatLng } from "@/core/geo";
import { SECOND_MS } from "@/core/time";
import { queryKeyOf } from "@/lib/api/queryCache";
import { TILE_FRESH_FOR_MS } from "@/lib/spots/browsedTiles";
import { tilesToKeep } from "@/lib/spots/squareChoice";
import { keepView } from "@/lib/spots/viewKeeping";
import { useGroupChoices } from "../groups/use-group-choices";
import { useDebounced } from "../use-debounced";
import { useIsInView } from "../use-is-in-view";
import { useSteadyValue } from "../use-steady";
import { useAccountId } from "../use-user";

const VIEW_SETTLES_MS = 800;
const MEMBERSHIP_CHECK_MS = 30 * SECOND_MS;

/** Readies the device for losing its signal: the spots near a place or in a box, and the user's groups. */
export function useKeepSpotsNear(centre: LatLng | null, bbox?: Bbox): void {
  const isInView = useIsInView();
  const current = useSteadyValue(centre && tilesToKeep(centre, bbox));
  const tiles = useDebounced(current, VIEW_SETTLES_MS) ?? current ?? [];
  useQuery({
    queryKey: queryKeyOf(useAccountId(), squaresApi.surveySquares, { query: { tiles } }),
    async queryFn({ client, queryKey }) {
      // The same view is read again only after a write, or once it has aged.
      await keepView(tiles, client.getQueryData(queryKey) !== undefined);
      return null;
    },
    enabled: tiles.length > 0 && isInView,
    staleTime: TILE_FRESH_FOR_MS,
    gcTime: 0,
    meta: { isKeptOffline: false },
  });

  // Nothing else tells a map that stays open that its user has been removed from a group.
  const { data: groups, refetch } = useGroupChoices();
  const mayBeRemoved = isInView && Boolean(groups?.length);
  useEffect(() => {
    if (!mayBeRemoved) return;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), MEMBERSHIP_CHECK_MS);
    return () => clearInterval(timer);
  }, [mayBeRemoved, refetch]);
}
