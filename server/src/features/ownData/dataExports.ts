import { setImmediate as letRequestsIn } from "node:timers/promises";
import { stringify } from "csv-stringify/sync";
import { and, eq } from "drizzle-orm";
import { plantById } from "@/core/plants/catalogue";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { fromSeasonMask } from "@/core/seasons";
import { markedIfPoisonous, spotTitle } from "@/core/snacks";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { harvests } from "../../db/tables/harvests";
import { spots, type SpotRow } from "../../db/tables/spots";
import { canSeeSpot } from "../../policy/spotSight";
import { FACT_COLUMNS } from "../spots/spotView";
import type { SpotFormat } from "./spotFormats";

const SPOTS_PER_READ = 500;

export async function exportSpots(db: Db, userId: string, format: SpotFormat): Promise<string> {
  function entryOf({ seasonMask, ...spot }: Pick<SpotRow, keyof typeof FACT_COLUMNS>): string {
    return format.entry(
      Object.assign(spot, {
        createdAt: spot.createdAt.toISOString(),
        botanicalName: plantById(spot.plantId)?.botanicalName ?? null,
        isPoisonous: namesPoisonousPlant(spot),
        seasonMonths: fromSeasonMask(seasonMask),
      }),
    );
  }
  const entries: string[] = [];
  let cursor: string | undefined;
  do {
    const found = await db
      .select(FACT_COLUMNS)
      .from(spots)
      .where(
        and(
          eq(spots.authorId, userId),
          afterTimeCursor(cursor, spots, "oldest first"),
          canSeeSpot(userId),
        ),
      )
      .orderBy(spots.createdAt, spots.id)
      .limit(SPOTS_PER_READ + 1);
    const page = toPage(found, SPOTS_PER_READ, timeKey);
    entries.push(...page.items.map(entryOf));
    cursor = page.nextCursor ?? undefined;
    await letRequestsIn();
  } while (cursor);
  return format.file(entries);
}

export async function exportHarvests(db: Db, userId: string): Promise<string> {
  const { date, snackType, quantity, unit, note } = harvests;
  const { id, lat, lng, plantId, plantName } = spots;
  const logged = { date, snackType, quantity, unit, note };
  const found = await db
    .select({ ...logged, spot: { id, lat, lng, plantId, plantName, snackType: spots.snackType } })
    .from(harvests)
    .leftJoin(spots, and(eq(spots.id, harvests.spotId), canSeeSpot(userId)))
    .where(eq(harvests.userId, userId))
    .orderBy(date, harvests.createdAt);
  const rows = found.map(({ spot, ...harvest }) => ({
    ...harvest,
    ...(spot && {
      spotId: spot.id,
      spotName: markedIfPoisonous(spotTitle(spot), { isPoisonous: namesPoisonousPlant(spot) }),
      lat: spot.lat,
      lng: spot.lng,
    }),
  }));
  // Without the byte order mark, Excel misreads accents.
  return stringify(rows, {
    header: true,
    columns: [...Object.keys(logged), "spotId", "spotName", "lat", "lng"],
    escape_formulas: true,
    // A negative number is no formula.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
    quoted_string: true,
    bom: true,
  });
}
