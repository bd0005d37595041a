import { and, between, count, desc, eq, sql, sum, type SQL } from "drizzle-orm";
import { z } from "zod";
import { notFound } from "@/core/api/errors";
import { idField, timeField } from "@/core/api/fields";
import {
  dateField,
  type Harvest,
  type HarvestListQuery,
  type HarvestStats,
  type HarvestYear,
} from "@/core/api/harvests";
import type { Page } from "@/core/api/paging";
import { compareYears, tallyHarvests } from "@/core/harvestStats";
import { spotTitle } from "@/core/snacks";
import type { Db } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import { harvests } from "../../db/tables/harvests";
import { spots } from "../../db/tables/spots";
import { canSeeSpot } from "../../policy/spotSight";

/** Needs the harvest's spot joined. Apples logged at a walnut are no walnuts. */
const pickedPlantId = sql<string | null>`case when ${spots.snackType} = ${harvests.snackType}
  then ${spots.plantId} end`;

function isSpotInSight(userId: string): SQL | undefined {
  return and(eq(spots.id, harvests.spotId), canSeeSpot(userId));
}

async function selectHarvests(
  db: Db,
  userId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Harvest[]> {
  const rows = await db
    .select({
      harvest: harvests,
      plantId: pickedPlantId,
      spot: { snackType: spots.snackType, plantId: spots.plantId, plantName: spots.plantName },
    })
    .from(harvests)
    .leftJoin(spots, isSpotInSight(userId))
    .where(and(eq(harvests.userId, userId), where))
    .orderBy(desc(harvests.date), desc(harvests.createdAt), desc(harvests.id))
    .limit(limit);
  return rows.map(({ harvest, plantId, spot }) => ({
    ...harvest,
    plantId,
    spotTitle: spot && spotTitle(spot),
    createdAt: harvest.createdAt.toISOString(),
  }));
}

function isDatedIn(month: string): SQL {
  const first = sql`${`${month}-01`}::date`;
  return sql`${harvests.date} >= ${first} and ${harvests.date} < (${first} + interval '1 month')::date`;
}

const cursorSchema = z.tuple([dateField, timeField.refine((time) => time >= "1970"), idField]);

function isAfter(cursor: string): SQL {
  const [date, createdAt, id] = readCursor(cursor, cursorSchema);
  return sql`(${harvests.date}, ${harvests.createdAt}, ${harvests.id})
    < (${date}::date, ${createdAt}::timestamptz, ${id}::uuid)`;
}

export async function listHarvests(
  db: Db,
  userId: string,
  { month, cursor, limit }: HarvestListQuery,
): Promise<Page<Harvest>> {
  const where = and(month ? isDatedIn(month) : undefined, cursor ? isAfter(cursor) : undefined);
  const rows = await selectHarvests(db, userId, where, limit + 1);
  return toPage(rows, limit, ({ date, createdAt, id }) => [date, createdAt, id]);
}

export async function getHarvest(db: Db, userId: string, id: string): Promise<Harvest> {
  const [harvest] = await selectHarvests(db, userId, eq(harvests.id, id), 1);
  if (!harvest) throw notFound("harvest");
  return harvest;
}

export async function getHarvestStats(
  db: Db,
  userId: string,
  month: string,
): Promise<HarvestStats> {
  const { date, snackType, unit } = harvests;
  const pickings = await db
    .select({
      date,
      snackType,
      unit,
      quantity: sum(harvests.quantity).mapWith(Number),
      entryCount: count(),
    })
    .from(harvests)
    .where(and(eq(harvests.userId, userId), isDatedIn(month)))
    .groupBy(date, snackType, unit);
  return tallyHarvests(pickings);
}

export async function getHarvestYear(db: Db, userId: string, year: number): Promise<HarvestYear> {
  const { date, snackType, unit } = harvests;
  const [picked, pickedBefore] = await Promise.all(
    [year, year - 1].map((each) =>
      db
        .select({
          snackType,
          plantId: pickedPlantId,
          unit,
          quantity: sum(harvests.quantity).mapWith(Number),
          entryCount: count(),
        })
        .from(harvests)
        .leftJoin(spots, isSpotInSight(userId))
        .where(
          and(
            eq(harvests.userId, userId),
            between(date, sql`make_date(${each}, 1, 1)`, sql`make_date(${each}, 12, 31)`),
          ),
        )
        .groupBy(snackType, pickedPlantId, unit),
    ),
  );
  const [entryCount, entryCountYearBefore] = [picked, pickedBefore].map((rows) =>
    rows.reduce((total, row) => total + row.entryCount, 0),
  );
  return { year, entryCount, entryCountYearBefore, totals: compareYears(picked, pickedBefore) };
}
