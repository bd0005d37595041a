import { and, count, desc, eq, sql, sum, type SQL } from "drizzle-orm";
import { z } from "zod";
import { notFound } from "@/core/api/errors";
import { idField, timeField } from "@/core/api/fields";
import {
  dateField,
  type Harvest,
  type HarvestListQuery,
  type HarvestStats,
} from "@/core/api/harvests";
import type { Page } from "@/core/api/paging";
import { tallyHarvests } from "@/core/harvestStats";
import { spotTitle } from "@/core/snacks";
import type { Db } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import { harvests } from "../../db/tables/harvests";
import { spots } from "../../db/tables/spots";
import { canSeeSpot } from "../../policy/spotSight";

async function selectHarvests(
  db: Db,
  userId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Harvest[]> {
  const rows = await db
    .select({ harvest: harvests, spot: { snackType: spots.snackType, plantName: spots.plantName } })
    .from(harvests)
    .leftJoin(spots, and(eq(spots.id, harvests.spotId), canSeeSpot(userId)))
    .where(and(eq(harvests.userId, userId), where))
    .orderBy(desc(harvests.date), desc(harvests.createdAt), desc(harvests.id))
    .limit(limit);
  return rows.map(({ harvest, spot }) => ({
    ...harvest,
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
