import { sql, type SQL } from "drizzle-orm";
import { commaList, queryRows, type Db, type Tx } from "../db/database";
import { migrationLevel } from "../db/migrations";
import { VERSION } from "../packageFiles";
import { BACKUP_FORMAT, type BackupHeading } from "./backupFile";
import { listSequences, listTables, type TableShape } from "./catalogue";

/** The database as it was at one instant, whatever has been written since. */
export interface Moment {
  heading: BackupHeading;
  shapes: TableShape[];
  batchesOf(shape: TableShape): AsyncIterable<string[]>;
}

/** Whatever the server's own settings, values are written in a form that loses nothing. */
const EXACT_TEXT = sql`select set_config('datestyle', 'ISO', true), set_config('timezone', 'UTC', true),
  set_config('extra_float_digits', '3', true), set_config('bytea_output', 'hex', true)`;

export async function describeMoment(
  tx: Tx,
  isCounted: SQL = sql`true`,
): Promise<Omit<Moment, "batchesOf">> {
  const shapes = await listTables(tx);
  const counts = shapes.map(
    ({ name }) => sql`(select count(*)::float8 from ${sql.identifier(name)} where ${isCounted})`,
  );
  const [{ rowCounts }] = await queryRows<{ rowCounts: number[] }>(
    tx,
    sql`select array[${commaList(counts)}] as "rowCounts"`,
  );
  const tables = shapes.map(({ name, columns }, place) => ({
    name,
    columns: columns.map((column) => column.name),
    rowCount: rowCounts[place],
  }));
  const heading: BackupHeading = {
    format: BACKUP_FORMAT,
    release: VERSION,
    migrationLevel: await migrationLevel(tx),
    madeAt: new Date().toISOString(),
    tables,
    sequences: await listSequences(tx),
  };
  return { heading, shapes };
}

export function rowsPerBatch({ columns }: TableShape): number {
  return columns.some(({ type }) => type === "bytea") ? 2 : 500;
}

/** Selects each row as a backup holds it, for `readRows`. */
export function selectAsJson({ columns }: TableShape, from: SQL): SQL {
  const values = commaList(columns.map((column) => sql`${sql.identifier(column.name)}::text`));
  return sql`select to_json(array[${values}])::text as json from ${from}`;
}

export async function readRows(db: Db, query: SQL): Promise<string[]> {
  return (await queryRows<{ json: string }>(db, query)).map(({ json }) => json);
}

async function* batchesOf(tx: Tx, shape: TableShape): AsyncIterable<string[]> {
  await tx.execute(sql`declare saved_rows no scroll cursor for
    ${selectAsJson(shape, sql`${sql.identifier(shape.name)}`)}`);
  for (;;) {
    const rows = await readRows(tx, sql.raw(`fetch ${rowsPerBatch(shape)} from saved_rows`));
    if (rows.length === 0) break;
    yield rows;
  }
  await tx.execute(sql`close saved_rows`);
}

/** PostgreSQL keeps a moment for as long as a transaction stays open. */
export function withPostgresMoment<Result>(
  db: Db,
  work: (moment: Moment) => Promise<Result>,
): Promise<Result> {
  return db.transaction(
    async (tx) => {
      await tx.execute(EXACT_TEXT);
      return work({ ...(await describeMoment(tx)), batchesOf: (shape) => batchesOf(tx, shape) });
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
