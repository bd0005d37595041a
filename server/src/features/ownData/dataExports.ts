import { setImmediate as letRequestsIn } from "node:timers/promises";
import { stringify } from "csv-stringify/sync";
import { and, asc, eq } from "drizzle-orm";
import type { Spot } from "@/core/api/spots";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { harvests } from "../../db/tables/harvests";
import { spots } from "../../db/tables/spots";
import { canSeeSpot } from "../../policy/spotSight";
import { listSpots } from "../spots/spotReads";

const SPOTS_PER_READ = 1000;

function toFeature({ id, lat, lng, ...spot }: Spot): object {
  const {
    snackType,
    plantName,
    description,
    seasonMonths,
    visibility,
    ratingSum,
    ratingCount,
    createdAt,
  } = spot;
  return {
    type: "Feature",
    id,
    geometry: { type: "Point", coordinates: [lng, lat] },
    properties: {
      snackType,
      plantName,
      description,
      yield: spot.yield,
      seasonMonths,
      visibility,
      ratingSum,
      ratingCount,
      createdAt,
    },
  };
}

export async function exportSpots(db: Db, userId: string): Promise<string> {
  const features: object[] = [];
  let cursor: string | undefined;
  do {
    const found = await listSpots(db, userId, {
      where: and(eq(spots.authorId, userId), afterTimeCursor(cursor, spots, "oldest first")),
      orderBy: [asc(spots.createdAt), asc(spots.id)],
      limit: SPOTS_PER_READ + 1,
    });
    const page = toPage(found, SPOTS_PER_READ, timeKey);
    features.push(...page.items.map(toFeature));
    cursor = page.nextCursor ?? undefined;
    await letRequestsIn();
  } while (cursor);
  return JSON.stringify({ type: "FeatureCollection", features });
}

export async function exportHarvests(db: Db, userId: string): Promise<string> {
  const { date, snackType, quantity, unit, note } = harvests;
  const columns = { date, snackType, quantity, unit, note, spotId: spots.id };
  const rows = await db
    .select(columns)
    .from(harvests)
    .leftJoin(spots, and(eq(spots.id, harvests.spotId), canSeeSpot(userId)))
    .where(eq(harvests.userId, userId))
    .orderBy(date, harvests.createdAt);
  // Without the byte order mark, Excel misreads accents.
  return stringify(rows, {
    header: true,
    columns: Object.keys(columns),
    escape_formulas: true,
    quoted_string: true,
    bom: true,
  });
}
