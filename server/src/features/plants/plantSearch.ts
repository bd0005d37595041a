import { sql } from "drizzle-orm";
import { NEARBY_PLANT_RADIUS_M, type FoundPlant } from "@/core/api/plants";
import { bboxAround, type LatLng } from "@/core/geo";
import { genusIdOf, isPlantUnder, plantLabel, PLANTS, type Plant } from "@/core/plants/catalogue";
import { searchPlants } from "@/core/plants/plantNames";
import { queryRows, type Db } from "../../db/database";
import { spots } from "../../db/tables/spots";
import { sightGrounds } from "../../policy/spotSight";
import { unionAll } from "../map/searchSql";
import { finestLevelFor, keyRange, squaresOver } from "../map/squares";

const MAX_RESULTS = 30;
const MAX_SQUARES = 16;
/** Of one genus in one square. It bounds the work in a city with a tree inventory. */
const MAX_SPOTS_READ = 500;

/** Which plants of these ones' genera the viewer can see in the map's squares around `near`. */
async function plantIdsNear(
  db: Db,
  viewerId: string | null,
  plants: readonly Plant[],
  near: LatLng,
): Promise<string[]> {
  const box = bboxAround(near, NEARBY_PLANT_RADIUS_M);
  const ranges = squaresOver(box, finestLevelFor(box, MAX_SQUARES), 0).map(keyRange);
  const [firstKeys, endKeys] = [0, 1].map((end) => sql.param(ranges.map((range) => range[end])));
  const squares = sql`unnest(${firstKeys}::int8[], ${endKeys}::int8[]) square (first_key, end_key)`;
  const isInSquare = sql`plant_id is not null and cell >= first_key and cell < end_key`;
  const genera = [...new Set(plants.map(({ id }) => genusIdOf(id)))];
  const { listed, personal } = sightGrounds(viewerId);
  const found = unionAll([
    sql`select plant_id from ${squares}, unnest(${sql.param(genera)}::text[]) genus, lateral (
      select plant_id from ${spots} where ${listed} and ${isInSquare}
        and split_part(plant_id, '-', 1) collate "C" = genus order by cell limit ${MAX_SPOTS_READ}) few`,
    ...personal.map(
      (ground) => sql`select plant_id from ${squares}, ${spots} where ${ground} and ${isInSquare}`,
    ),
  ]);
  const rows = await queryRows<{ id: string }>(
    db,
    sql`select distinct plant_id as id from ${found} found`,
  );
  return rows.map(({ id }) => id);
}

export async function findPlants(
  db: Db,
  viewerId: string | null,
  text: string | null | undefined,
  near?: LatLng,
): Promise<FoundPlant[]> {
  const plants = text ? searchPlants(text).slice(0, MAX_RESULTS) : PLANTS;
  const nearbyIds =
    text && near && plants.length > 0 ? await plantIdsNear(db, viewerId, plants, near) : [];
  return plants
    .map((plant) => {
      const { id, botanicalName, snackType, isPoisonous } = plant;
      const growsNearby = nearbyIds.some((nearbyId) => isPlantUnder(nearbyId, id));
      return { id, name: plantLabel(plant), botanicalName, snackType, isPoisonous, growsNearby };
    })
    .sort((a, b) => Number(b.growsNearby) - Number(a.growsNearby));
}
