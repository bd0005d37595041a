import type { HarvestStats, HarvestYear } from "./api/harvests";
import { genusIdOf, plantById } from "./plants/catalogue";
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

type PlantAmount = Amount & { plantId: string | null };

/** A plant adds up with the type or genus whose name it shares, or there would be two "Walnut" totals. */
function totalledAs({ plantId, snackType }: PlantAmount): string | null {
  const plant = plantById(plantId);
  if (!plant || (plant.isGenus && plant.snackType !== snackType)) return null;
  const [name] = plant.names.en;
  if (name.toLowerCase() === snackType) return null;
  const genus = plantById(genusIdOf(plant.id));
  return genus?.names.en[0] === name ? genus.id : plant.id;
}

/** As `addUp`, with each type's known plants apart, and before the rest of it. */
export function addUpByPlant(amounts: PlantAmount[]): PlantAmount[] {
  const byPlant = new Map<string | null, Amount[]>();
  for (const amount of amounts) {
    const plantId = totalledAs(amount);
    byPlant.set(plantId, addUp([...(byPlant.get(plantId) ?? []), amount]));
  }
  const placeOf = ({ snackType, plantId }: PlantAmount): number =>
    2 * SNACK_TYPES.indexOf(snackType) + Number(!plantId);
  return [...byPlant]
    .flatMap(([plantId, totals]) => totals.map((total) => ({ ...total, plantId })))
    .sort((a, b) => placeOf(a) - placeOf(b) || (a.plantId ?? "").localeCompare(b.plantId ?? ""));
}

export function compareYears(
  year: PlantAmount[],
  yearBefore: PlantAmount[],
): HarvestYear["totals"] {
  const none = (amounts: PlantAmount[]): PlantAmount[] =>
    amounts.map((amount) => ({ ...amount, quantity: 0 }));
  // Each year gets the other's plants at zero, so that the two lists line up.
  const earlier = addUpByPlant([...none(year), ...yearBefore]);
  return addUpByPlant([...year, ...none(yearBefore)]).map((total, place) => ({
    ...total,
    yearBefore: earlier[place].quantity,
  }));
}
