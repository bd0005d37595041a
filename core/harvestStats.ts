import type { HarvestStats } from "./api/harvests";
import { addUp, type Amount } from "./quantities";
import { SNACK_TYPES } from "./snacks";

const NO_HARVESTS: HarvestStats = { entryCount: 0, days: [], snackTypesByDay: {}, totals: [] };

/** One harvest, or `entryCount` of them that share a date, type and unit. */
type Picking = Amount & { date: string; entryCount?: number };

/** A month's stats, from nothing or on top of those counted so far. */
export function tallyHarvests(
  pickings: Picking[],
  soFar: HarvestStats = NO_HARVESTS,
): HarvestStats {
  const snackTypesByDay = { ...soFar.snackTypesByDay };
  for (const { date, snackType } of pickings) {
    const picked = [...(snackTypesByDay[date] ?? []), snackType];
    snackTypesByDay[date] = SNACK_TYPES.filter((type) => picked.includes(type));
  }
  return {
    entryCount: pickings.reduce((sum, { entryCount = 1 }) => sum + entryCount, soFar.entryCount),
    days: Object.keys(snackTypesByDay).sort(),
    snackTypesByDay,
    totals: addUp([...soFar.totals, ...pickings]),
  };
}
