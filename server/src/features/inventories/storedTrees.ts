import { sql, type SQL } from "drizzle-orm";
import { queryRows, type Db } from "../../db/database";
import { spots, type SpotRow } from "../../db/tables/spots";
import type { TreeMarks } from "./inventoryTrees";

/** Members wait for a read on the embedded database. */
const SPOTS_PER_READ = 2000;

const FIELDS = [
  "id",
  "lat",
  "lng",
  "plantId",
  "plantName",
  "snackType",
  "description",
  "seasonMask",
  "seasonIsUsual",
  "access",
  "status",
  "sourceId",
  "sourceRef",
  "listedAs",
  "withdrawnFrom",
  "correctedFields",
] as const;

export type ImportedSpot = Pick<SpotRow, (typeof FIELDS)[number]>;

/** A spot under the marks that its inventory last gave it, whatever has become of it since. */
export interface StoredTree extends TreeMarks {
  spot: ImportedSpot;
}

export async function readStoredTrees(db: Db, where: SQL | undefined): Promise<StoredTree[]> {
  const columns = sql.join(
    FIELDS.map((field) => sql`${spots[field]} as ${sql.identifier(field)}`),
    sql`, `,
  );
  const trees: StoredTree[] = [];
  for (let page: ImportedSpot[] | undefined; !page || page.length === SPOTS_PER_READ;) {
    const isLater = page ? sql`${spots.id} > ${page.at(-1)!.id}` : sql`true`;
    page = await queryRows<ImportedSpot>(
      db,
      sql`select ${columns} from ${spots} where ${where} and ${isLater} order by ${spots.id} limit ${SPOTS_PER_READ}`,
    );
    for (const spot of page) {
      const { lat, lng, plantId, snackType } = spot.listedAs ?? spot;
      trees.push({ lat, lng, plantId, snackType, ref: spot.sourceRef, spot });
    }
  }
  return trees;
}
