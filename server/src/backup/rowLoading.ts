import { isDeepStrictEqual } from "node:util";
import { sql } from "drizzle-orm";
import { commaList, queryRows, type Db, type Tx } from "../db/database";
import { errorCode } from "../db/sqlErrors";
import { damaged, readBatches, rowCountOf, type BackupHeading } from "./backupFile";
import { listForeignKeys, listTables, type TableShape } from "./catalogue";

/** A value that is malformed, breaks a constraint or is too large, and a sequence that is unknown. */
const BAD_VALUE_CODES = /^(22|23|54|42P01)/;

export async function refuseUsedDatabase(db: Db): Promise<void> {
  for (const { name } of await listTables(db)) {
    const rows = await queryRows(db, sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0)
      throw new Error(`The database is not empty (it has ${name}). Restore into a new one.`);
  }
}

/** Rows then load in any order, and counts that triggers keep stay as they were saved. */
async function withoutKeysOrTriggers(
  tx: Tx,
  shapes: TableShape[],
  load: () => Promise<void>,
): Promise<void> {
  const foreignKeys = await listForeignKeys(tx);
  const { identifier, raw } = sql;
  for (const { table, name } of foreignKeys) {
    await tx.execute(sql`alter table ${identifier(table)} drop constraint ${identifier(name)}`);
  }
  for (const { name } of shapes)
    await tx.execute(sql`alter table ${identifier(name)} disable trigger user`);
  await load();
  for (const { name } of shapes)
    await tx.execute(sql`alter table ${identifier(name)} enable trigger user`);
  for (const { table, name, definition } of foreignKeys) {
    await tx.execute(
      sql`alter table ${identifier(table)} add constraint ${identifier(name)} ${raw(definition)}`,
    );
  }
}

async function insertBatch(tx: Tx, { name, columns }: TableShape, json: string): Promise<number> {
  const names = commaList(columns.map((column) => sql.identifier(column.name)));
  const values = commaList(
    columns.map(({ type }, index) => sql.raw(`(saved ->> ${index})::${type}`)),
  );
  const [{ count }] = await queryRows<{ count: number }>(
    tx,
    sql`with inserted as (
      insert into ${sql.identifier(name)} (${names}) overriding system value
      select ${values} from jsonb_array_elements(${json}::text::jsonb) as saved returning 1
    ) select count(*)::int from inserted`,
  );
  return count;
}

/** Fills an empty database that is at the backup's own migration level. */
export async function loadRows(
  tx: Tx,
  file: string,
  heading: BackupHeading,
  onProgress: (share: number) => void,
): Promise<void> {
  const shapes = await listTables(tx);
  for (const { name, columns } of heading.tables) {
    const ownColumns = shapes
      .find((shape) => shape.name === name)
      ?.columns.map((column) => column.name);
    if (!isDeepStrictEqual(columns, ownColumns))
      throw new Error(`The backup's table ${name} does not fit this database.`);
  }

  const refuseBadValue = (error: unknown): never => {
    throw BAD_VALUE_CODES.test(errorCode(error) ?? "") ? damaged(file, error) : error;
  };
  await withoutKeysOrTriggers(tx, shapes, async () => {
    // Every table is locked by now, so a server that is running cannot write between this and the load.
    await refuseUsedDatabase(tx);
    let loaded = 0;
    for await (const { table, json } of readBatches(file)) {
      const shape = shapes.find(({ name }) => name === table);
      if (!shape) throw damaged(file);
      loaded += await insertBatch(tx, shape, json);
      onProgress(loaded / rowCountOf(heading));
    }
    if (loaded !== rowCountOf(heading)) throw damaged(file);
  }).catch(refuseBadValue);
  for (const { name, lastValue } of heading.sequences) {
    await tx
      .execute(sql`select setval(quote_ident(${name}), ${lastValue}::text::bigint)`)
      .catch(refuseBadValue);
  }
}
