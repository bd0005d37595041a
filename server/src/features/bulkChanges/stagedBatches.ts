import { eq, sql, type SQL } from "drizzle-orm";
import { commaList, type Db, type Tx } from "../../db/database";
import { stagedWrites, type StagedAction } from "../../db/tables/stagedWrites";

export type StagedBatch = Omit<typeof stagedWrites.$inferSelect, "rows">;

function asRowsOf({ table }: StagedAction, json: SQL): SQL {
  return sql`json_populate_recordset(null::${sql.identifier(table)}, ${json}::json)`;
}

/** The rows are read as their table's, so that a value of the wrong type fails here. */
export async function noteBatch(db: Db, action: StagedAction, json: string): Promise<void> {
  await db.execute(sql`insert into ${stagedWrites} (action, rows)
    select ${JSON.stringify(action)}::json, rows from (select ${json}::text) given (rows)
    where exists (select from ${asRowsOf(action, sql`rows`)})`);
}

export function listBatches(db: Db): Promise<StagedBatch[]> {
  const { id, action } = stagedWrites;
  return db.select({ id, action }).from(stagedWrites).orderBy(id);
}

export async function seal(db: Db): Promise<void> {
  await db.insert(stagedWrites).values({ action: null });
}

export function isSealed(batches: StagedBatch[]): boolean {
  return batches.at(-1)?.action === null;
}

export async function dropBatch(db: Db, { id }: StagedBatch): Promise<void> {
  await db.delete(stagedWrites).where(eq(stagedWrites.id, id));
}

export function statementFor(action: StagedAction, json: SQL): SQL {
  const table = sql.identifier(action.table);
  const columns = action.columns.map((name) => sql.identifier(name));
  const staged = asRowsOf(action, json);
  return action.verb === "insert"
    ? sql`insert into ${table} (${commaList(columns)})
        select ${commaList(columns)} from ${staged} on conflict do nothing`
    : sql`with staged as (select * from ${staged})
        update ${table} as stored set ${commaList(columns.map((name) => sql`${name} = staged.${name}`))}
        from staged
        where stored.id = staged.id and stored.id = any(array(select id from staged))
          and to_jsonb(stored) @> ${JSON.stringify(action.expected)}::jsonb`;
}

export async function writeBatch(tx: Tx, batch: StagedBatch): Promise<void> {
  const json = sql`(select rows from ${stagedWrites} where id = ${batch.id})`;
  if (batch.action) await tx.execute(statementFor(batch.action, json));
  await dropBatch(tx, batch);
}
