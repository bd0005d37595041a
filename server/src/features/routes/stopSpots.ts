import { sql } from "drizzle-orm";
import type { StopSpot } from "@/core/api/routes";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { fromSeasonMask } from "@/core/seasons";
import type { Context } from "../../context";
import { readMemory } from "../../db/readMemory";
import { spots } from "../../db/tables/spots";
import { spotFinder } from "../spots/spotFinder";

const ROUTES_REMEMBERED = 500;

const STOP_COLUMNS = {
  id: spots.id,
  lat: spots.lat,
  lng: spots.lng,
  snackType: spots.snackType,
  plantId: spots.plantId,
  plantName: spots.plantName,
  description: spots.description,
  seasonMonths: sql`${spots.seasonMask}`.mapWith(fromSeasonMask),
  visibility: spots.visibility,
  groupId: spots.groupId,
};

export const findStopSpots = spotFinder(
  (db, isWanted) => db.select(STOP_COLUMNS).from(spots).where(isWanted).prepare("find_stop_spots"),
  (spot): StopSpot => Object.assign(spot, { isPoisonous: namesPoisonousPlant(spot) }),
);

const remembered = readMemory<ReadonlyMap<string, StopSpot>>("spots_changed", ROUTES_REMEMBERED);

/** The planner asks about the same stops again for each new order or mode, and to optimise them. */
export function recallStopSpots(
  context: Context,
  viewerId: string | null,
  ids: string[],
): Promise<ReadonlyMap<string, StopSpot>> {
  const key = `${viewerId} ${ids.toSorted().join()}`;
  return remembered(context, key, () => findStopSpots(context.db, viewerId, ids));
}
