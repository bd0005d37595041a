import { sql, type SQL } from "drizzle-orm";
import type { LatLng } from "@/core/geo";
import { queryRows, type Db } from "../../db/database";
import { spots, type SpotRow } from "../../db/tables/spots";
import { remembered } from "../lists/remembered";
import type { TreeMarks } from "./inventoryTrees";

/** Members wait for a read on the embedded database. */
const SPOTS_PER_READ = 2000;

const OWN_FIELDS = ["id", "lat", "lng", "sourceRef"] as const;
const TRAITS = [
  "plantId",
  "plantName",
  "snackType",
  "description",
  "seasonMask",
  "seasonIsUsual",
  "access",
  "status",
  "sourceId",
  "listedAs",
  "withdrawnFrom",
  "correctedFields",
] as const;

type Row = Pick<SpotRow, (typeof OWN_FIELDS | typeof TRAITS)[number]>;

/** An inventory's spots come in few variants, so those that are alike share one of these. */
interface SpotTraits extends Pick<SpotRow, (typeof TRAITS)[number]> {
  /** With `listedAs`, where the spot itself now is. */
  position: LatLng | null;
}

/** A spot under the marks that its inventory last gave it, whatever has become of it since. */
export interface StoredTree extends TreeMarks {
  id: string;
  spot: Readonly<SpotTraits>;
}

export async function readStoredTrees(db: Db, where: SQL | undefined): Promise<StoredTree[]> {
  const columns = sql.join(
    [...OWN_FIELDS, ...TRAITS].map((field) => sql`${spots[field]} as ${sql.identifier(field)}`),
    sql`, `,
  );
  const shared = remembered((traits: SpotTraits) => traits, JSON.stringify);
  const trees: StoredTree[] = [];
  for (let page: Row[] | undefined; !page || page.length === SPOTS_PER_READ;) {
    const isLater = page ? sql`${spots.id} > ${page.at(-1)!.id}` : sql`true`;
    page = await queryRows<Row>(
      db,
      sql`select ${columns} from ${spots} where ${where} and ${isLater} order by ${spots.id} limit ${SPOTS_PER_READ}`,
    );
    for (const { id, sourceRef, lat, lng, ...traits } of page) {
      const spot = shared({ ...traits, position: traits.listedAs && { lat, lng } });
      const { plantId, snackType } = spot;
      trees.push({ id, lat, lng, plantId, snackType, ref: sourceRef, spot, ...spot.listedAs });
    }
  }
  return trees;
}
