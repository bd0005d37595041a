import { expect } from "vitest";
import { gather, type SpotSum } from "@/core/clustering/spotSums";
import { bboxContains, distanceM, type Bbox } from "@/core/geo";
import { fromWorld, GRID_SIZE } from "@/core/mercator";
import { fromSeasonMask } from "@/core/seasons";
import { passesFilters } from "@/core/spotFilters";
import type { Db } from "@/server/src/db/database";
import { memberships } from "@/server/src/db/tables/groups";
import { spots, type SpotRow } from "@/server/src/db/tables/spots";
import { openMapIndex } from "@/server/src/features/map/mapIndex";
import { getMap } from "@/server/src/features/map/mapView";
import { listNearby } from "@/server/src/features/map/nearbyList";
import type { NearbySearch } from "@/server/src/features/map/nearestSquares";
import { WHOLE_WORLD } from "./mapSupport";

/** Holds the map and Nearby to answers worked out from every row, with no index and no tally. */
export async function referenceFor(db: Db) {
  const index = openMapIndex(db);
  const members = await db.select().from(memberships);
  const rows = (await db.select().from(spots)).map((row) => ({
    ...row,
    seasonMonths: fromSeasonMask(row.seasonMask),
    lastVisit: row.lastState && { state: row.lastState, seenOn: row.lastSeenOn! },
  }));

  function canSee(viewerId: string | null, spot: SpotRow) {
    if (viewerId !== null && spot.authorId === viewerId) return spot.status !== "deleted";
    const isMember = members.some((m) => m.userId === viewerId && m.groupId === spot.groupId);
    return spot.status === "active" && (spot.visibility === "public" || isMember);
  }

  const matchesOf = (search: NearbySearch) =>
    rows.filter(
      (spot) =>
        canSee(search.viewerId, spot) &&
        passesFilters(spot, search, search) &&
        bboxContains(search.bbox ?? WHOLE_WORLD, spot),
    );

  async function checkMap(search: NearbySearch, view: Bbox, zoom: number) {
    const matches = matchesOf(search);
    const parts = matches.map(({ x, y, lat, lng }): SpotSum => ({
      count: 1,
      sumX: x,
      sumY: y,
      bounds: [lng, lat, lng, lat],
    }));
    const everywhere = gather(parts, zoom + 2, WHOLE_WORLD);
    const inView = gather(parts, zoom + 2, view);
    expect(everywhere.reduce((total, { count }) => total + count, 0)).toBe(matches.length);

    const answer = await getMap(index, search, view, zoom);
    const markers = matches.filter((_, place) => inView.includes(parts[place]));
    expect(answer.spots.map(({ id }) => id).sort()).toEqual(markers.map(({ id }) => id).sort());

    // A crowded square that the box touches is sent even if its spots all lie just outside.
    const answered = answer.clusters.map((cluster) =>
      everywhere.find(({ count, sumX, sumY, bounds: [, south, , north] }) => {
        const { lat, lng } = fromWorld({
          x: sumX / count / GRID_SIZE,
          y: sumY / count / GRID_SIZE,
        });
        const centres = [lat, Math.min(north, Math.max(south, lat))].map((lat) => ({ lat, lng }));
        return count === cluster.count && centres.some((centre) => distanceM(centre, cluster) < 1);
      }),
    );
    expect(answered).not.toContain(undefined);
    expect(new Set(answered).size).toBe(answered.length);
    expect(answered).toEqual(expect.arrayContaining(inView.filter(({ count }) => count > 1)));
  }

  async function checkNearby(search: NearbySearch, limit: number) {
    const matches = matchesOf(search);
    const distances = matches.map((spot) => distanceM(search.origin, spot)).sort((a, b) => a - b);
    const pages = [await listNearby(db, index, search, { limit })];
    const cursor = pages[0].nextCursor;
    if (cursor) pages.push(await listNearby(db, index, search, { limit, cursor }));

    const items = pages.flatMap((page) => page.items);
    const listed = new Set(items.map(({ id }) => id));
    expect(pages.map(({ total }) => total)).toEqual(pages.map(() => matches.length));
    expect(matches.filter(({ id }) => listed.has(id))).toHaveLength(items.length);
    expect(items.map((spot) => distanceM(search.origin, spot))).toEqual(
      distances.slice(0, 2 * limit).map((metres) => expect.closeTo(metres, 1)),
    );
  }

  return { checkMap, checkNearby };
}
