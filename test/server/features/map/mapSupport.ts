import type { MapAnswer } from "@/core/api/map";
import type { NewSpot } from "@/core/api/spots";
import { offsetBy, type Bbox, type LatLng } from "@/core/geo";
import { toSeasonMask } from "@/core/seasons";
import type { Dice } from "@/dev/town/Dice";
import type { Db } from "@/server/src/db/database";
import { positionColumns } from "@/server/src/db/spotGrid";
import { spots } from "@/server/src/db/tables/spots";
import { newSpot } from "../../../support/factories";

export const WHOLE_WORLD: Bbox = [-180, -90, 180, 90];

export type Planting = Partial<NewSpot & typeof spots.$inferInsert>;

/** Puts spots straight into the database and returns their ids. */
export async function plant(db: Db, plantings: Planting[]) {
  const createdAt = new Date();
  const rows = plantings.map(newSpot).map((spot) => ({
    ...spot,
    ...positionColumns(spot),
    seasonMask: toSeasonMask(spot.seasonMonths),
    createdAt,
    updatedAt: createdAt,
  }));
  for (let start = 0; start < rows.length; start += 1000) {
    await db.insert(spots).values(rows.slice(start, start + 1000));
  }
  return rows.map(({ id }) => id);
}

export function scatter(dice: Dice, centre: LatLng, reachM: number, count: number) {
  return Array.from({ length: count }, () => {
    const { lat, lng } = offsetBy(
      centre,
      dice.between(-reachM, reachM),
      dice.between(-reachM, reachM),
    );
    return { lat: Math.max(-90, Math.min(90, lat)), lng };
  });
}

export function shownCount({ clusters, spots: markers }: MapAnswer) {
  return clusters.reduce((total, { count }) => total + count, markers.length);
}
