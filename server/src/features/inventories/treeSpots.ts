import { sql, type SQL } from "drizzle-orm";
import { seasonAtLatitude, toSeasonMask } from "@/core/seasons";
import { queryRows, type Tx } from "../../db/database";
import { positionColumns } from "../../db/spotGrid";
import { spots, spotSources, type SpotRow } from "../../db/tables/spots";
import type { Tree } from "./inventoryTrees";

type TreeSpot = ReturnType<typeof positionColumns> &
  Pick<
    SpotRow,
    "id" | "snackType" | "plantId" | "plantName" | "description" | "seasonMask" | "seasonIsUsual"
  > & {
    occurrence: number;
    /** The range of grid cells that holds everything on the same point. */
    firstCell: number;
    lastCell: number;
  };

/** Degrees, about 10 cm: two exports in different coordinate systems disagree by less. */
const SAME_POINT = 1e-6;

/** Of the file's own text only the botanical name is kept, so no address can reach a spot. */
function toSpot(tree: Tree): TreeSpot {
  const { id: plantId, name, snackType, northernMonths } = tree.plant;
  const usualMonths = tree.ripeMonths.length > 0 ? [] : seasonAtLatitude(northernMonths, tree.lat);
  return {
    id: tree.id,
    snackType,
    plantId,
    plantName: name,
    description: `Listed in a tree inventory as ${tree.botanicalName}.`,
    seasonMask: toSeasonMask([...tree.ripeMonths, ...usualMonths]),
    seasonIsUsual: usualMonths.length > 0,
    occurrence: tree.occurrence,
    firstCell: positionColumns({ lat: tree.lat + SAME_POINT, lng: tree.lng - SAME_POINT }).cell,
    lastCell: positionColumns({ lat: tree.lat - SAME_POINT, lng: tree.lng + SAME_POINT }).cell,
    ...positionColumns(tree),
  };
}

export async function sourceIdFor(tx: Tx, credit: string): Promise<number> {
  const [{ id }] = await tx
    .insert(spotSources)
    .values({ credit })
    .onConflictDoUpdate({ target: spotSources.credit, set: { credit } })
    .returning({ id: spotSources.id });
  return id;
}

/**
 * Returns how many were new. A deleted spot keeps its id, so its tree does not come back. A tree
 * whose position rounds the other way in this file has another id, and is found by where it stands.
 */
export async function insertTreeSpots(
  tx: Tx,
  trees: Tree[],
  sourceId: number,
  now: Date,
): Promise<number> {
  const rows = trees.map(toSpot);
  // One array for each column is several times quicker to send than a list of rows.
  const all = (field: keyof TreeSpot, type: string): SQL =>
    sql`${sql.param(rows.map((row) => row[field]))}::${sql.raw(type)}[]`;
  const time = sql`${now.toISOString()}::timestamptz`;
  const [{ added }] = await queryRows<{ added: number }>(
    tx,
    sql`with inserted as (
      insert into ${spots} (id, lat, lng, x, y, cell, snack_type, plant_id, plant_name, description,
        season_mask, season_is_usual, yield, yield_is_known, visibility, source_id,
        created_at, updated_at)
      select id, lat, lng, x, y, cell, type::snack_type, plant, name, description,
        mask, is_usual, 'medium', false, 'public', ${sourceId}::int, ${time}, ${time}
      from unnest(${all("id", "uuid")}, ${all("lat", "float8")}, ${all("lng", "float8")},
        ${all("x", "int")}, ${all("y", "int")}, ${all("cell", "bigint")},
        ${all("snackType", "text")}, ${all("plantId", "text")}, ${all("plantName", "text")},
        ${all("description", "text")},
        ${all("seasonMask", "smallint")}, ${all("seasonIsUsual", "boolean")},
        ${all("occurrence", "int")}, ${all("firstCell", "bigint")}, ${all("lastCell", "bigint")})
        as tree (id, lat, lng, x, y, cell, type, plant, name, description, mask, is_usual,
          occurrence, first_cell, last_cell)
      where not exists (select from ${spots} as earlier
        where earlier.is_listed and earlier.cell between first_cell and last_cell
          and earlier.source_id is not null and earlier.created_at <> ${time}
          and earlier.description = tree.description
          and greatest(abs(earlier.lat - tree.lat), abs(earlier.lng - tree.lng)) < ${SAME_POINT}
        offset occurrence - 1)
      order by cell
      on conflict (id) do nothing
      returning 1
    ) select count(*)::int as added from inserted`,
  );
  return added;
}
