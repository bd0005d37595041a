import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { given } from "../../db/statementValues";
import { spots } from "../../db/tables/spots";
import { canSeeSpot } from "../../policy/spotSight";

/** Those of `ids` that the viewer can see. */
type SpotFinder<Found> = (
  db: Db,
  viewerId: string | null,
  ids: string[],
) => Promise<Map<string, Found>>;

interface Statement<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

const viewer = given("viewerId", "uuid");
const isWanted = sql`${spots.id} = any(${given("ids", "uuid[]")}) and ${canSeeSpot(viewer)}`;

/** Building and planning a read by id costs several times as much as running it, so it is done once. */
export function spotFinder<Row, Found extends { id: string }>(
  prepare: (db: Db, isWanted: SQL, viewer: SQL) => Statement<Row>,
  toFound: (row: Row) => Found,
): SpotFinder<Found> {
  /** Each transaction would prepare its own, so frequent writes read their answer after committing. */
  const statements = new WeakMap<Db, Statement<Row>>();
  return async (db, viewerId, ids) => {
    if (ids.length === 0) return new Map();
    const statement = statements.get(db) ?? prepare(db, isWanted, viewer);
    statements.set(db, statement);
    const found = (await statement.execute({ viewerId, ids })).map(toFound);
    return new Map(found.map((spot) => [spot.id, spot]));
  };
}
