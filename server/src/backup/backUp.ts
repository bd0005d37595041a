import { existsSync } from "node:fs";
import path from "node:path";
import { sql } from "drizzle-orm";
import { queryRows, type Tx } from "../db/database";
import { VERSION } from "../packageFiles";
import {
  BACKUP_FORMAT,
  LAST_LINE,
  refuseExistingFile,
  rowCountOf,
  writeBackupFile,
  type BackupHeading,
} from "./backupFile";
import { commaList, listSequences, listTables, migrationLevel, type TableShape } from "./catalogue";
import { mayExist, withDatabaseAt, type DatabaseAddress } from "./migrationLevels";

const BATCH_ROWS = { plain: 2000, withFiles: 8 };

/** Whatever the server's own settings, values are written in a form that loses nothing. */
const EXACT_TEXT = sql`select set_config('datestyle', 'ISO', true), set_config('timezone', 'UTC', true),
  set_config('extra_float_digits', '3', true), set_config('bytea_output', 'hex', true)`;

async function headingOf(tx: Tx, shapes: TableShape[]): Promise<BackupHeading> {
  const tables: BackupHeading["tables"] = [];
  for (const { name, columns } of shapes) {
    const rowCount = await tx.$count(sql`${sql.identifier(name)}`);
    tables.push({ name, columns: columns.map((column) => column.name), rowCount });
  }
  return {
    format: BACKUP_FORMAT,
    release: VERSION,
    migrationLevel: await migrationLevel(tx),
    madeAt: new Date().toISOString(),
    tables,
    sequences: await listSequences(tx),
  };
}

async function* batchesOf(tx: Tx, { name, columns }: TableShape): AsyncGenerator<string[]> {
  const values = commaList(columns.map((column) => sql`${sql.identifier(column.name)}::text`));
  const size = BATCH_ROWS[columns.some(({ type }) => type === "bytea") ? "withFiles" : "plain"];
  await tx.execute(sql`declare saved_rows no scroll cursor for
    select to_json(array[${values}])::text as json from ${sql.identifier(name)}`);
  for (;;) {
    const rows = await queryRows<{ json: string }>(tx, sql.raw(`fetch ${size} from saved_rows`));
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await tx.execute(sql`close saved_rows`);
}

async function saveSnapshot(
  tx: Tx,
  file: string,
  onProgress: (share: number) => void,
): Promise<BackupHeading> {
  await tx.execute(EXACT_TEXT);
  const shapes = await listTables(tx);
  const heading = await headingOf(tx, shapes);
  async function* lines(): AsyncIterable<string> {
    let saved = 0;
    yield JSON.stringify(heading);
    for (const shape of shapes) {
      yield JSON.stringify(shape.name);
      for await (const rows of batchesOf(tx, shape)) {
        yield `[${rows.join(",")}]`;
        onProgress((saved += rows.length) / rowCountOf(heading));
      }
    }
    yield LAST_LINE;
  }
  await writeBackupFile(file, lines());
  return heading;
}

/** Saves one moment's state of the database, which it neither migrates nor creates. */
export async function backUp(
  address: DatabaseAddress,
  file: string,
  onProgress: (share: number) => void = () => {},
): Promise<BackupHeading> {
  refuseExistingFile(file);
  if (!existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}.`);
  const { DATABASE_URL, DATA_DIR } = address;
  const missing = new Error(
    `There is no Plumward database ${DATABASE_URL ? "at DATABASE_URL" : `in ${DATA_DIR}`}.`,
  );
  if (!mayExist(address)) throw missing;

  return withDatabaseAt(address, null, async ({ db }) => {
    if ((await migrationLevel(db)) === 0) throw missing;
    return db.transaction((tx) => saveSnapshot(tx, file, onProgress), {
      isolationLevel: "repeatable read",
      accessMode: "read only",
    });
  });
}
