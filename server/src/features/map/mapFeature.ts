import { notFound } from "@/core/api/errors";
import { mapApi } from "@/core/api/map";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { requireMembership } from "../../policy/membership";
import { openMapIndex } from "./mapIndex";
import { FOLD_EVERY_MS, foldMapChanges } from "./mapUpkeep";
import { getMap } from "./mapView";
import { listNearby } from "./nearbyList";
import { squareRoutes } from "./squareReads";

export function mapFeature({ db, now }: Context): Feature {
  const index = openMapIndex(db);

  async function checkGroup(viewerId: string | null, groupId: string | undefined): Promise<void> {
    if (groupId === undefined) return;
    if (viewerId === null) throw notFound("group");
    await requireMembership(db, groupId, viewerId);
  }

  return {
    routes: [
      route(mapApi.getMap, async ({ viewerId, query: { bbox, zoom, lat, lng, ...filters } }) => {
        await checkGroup(viewerId, filters.groupId);
        const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
        return getMap(index, { ...filters, viewerId, origin, now: now() }, bbox, zoom);
      }),
      route(mapApi.listNearby, async ({ viewerId, query }) => {
        const { lat, lng, cursor, limit, ...filters } = query;
        await checkGroup(viewerId, filters.groupId);
        const search = { ...filters, viewerId, origin: { lat, lng }, now: now() };
        return listNearby(db, index, search, { cursor, limit });
      }),
      ...squareRoutes(db),
    ],
    jobs: [{ name: "fold map changes", everyMs: FOLD_EVERY_MS, run: () => foldMapChanges(db) }],
  };
}
