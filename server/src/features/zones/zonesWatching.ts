import { and, between, eq, gte, inArray, lte, or, sql } from "drizzle-orm";
import { ZONE_RADIUS_M } from "@/core/api/zones";
import { bboxAround, distanceM } from "@/core/geo";
import type { Db } from "../../db/database";
import { spots, type spotAnnouncements } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { LAT_BANDS_PER_DEGREE, watchZones } from "../../db/tables/zones";
import { groupIdsOf } from "../../policy/spotSight";

function latBandsBetween(south: number, north: number): number[] {
  const [first, last] = [south, north].map((lat) => Math.floor(lat * LAT_BANDS_PER_DEGREE));
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}

/** The ids of the zones to tell of a new spot: for each user, the one with the nearest centre. */
export async function zonesWatching(
  db: Db,
  spot: typeof spotAnnouncements.$inferSelect,
): Promise<string[]> {
  const [west, south, east, north] = bboxAround(spot, ZONE_RADIUS_M.max + 1);
  const { id, userId, lat, lng, radiusM } = watchZones;
  const candidates = await db
    .select({ id, userId, lat, lng, radiusM })
    .from(watchZones)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(spots, eq(spots.id, spot.spotId))
    .where(
      and(
        inArray(watchZones.latBand, latBandsBetween(south, north)),
        west <= east ? between(lng, west, east) : or(gte(lng, west), lte(lng, east)),
        lte(watchZones.createdAt, spot.createdAt),
        sql`${watchZones.active} and ${users.wantsZoneAlerts}`,
        sql`${userId} is distinct from ${spots.authorId}`,
        spot.groupId ? sql`${spot.groupId} = any(${groupIdsOf(userId)})` : undefined,
      ),
    );

  const farthestFirst = candidates
    .map((zone) => ({ ...zone, awayM: distanceM(zone, spot) }))
    .filter((zone) => zone.awayM <= zone.radiusM)
    .sort((a, b) => b.awayM - a.awayM);
  return [...new Map(farthestFirst.map((zone) => [zone.userId, zone.id])).values()];
}
