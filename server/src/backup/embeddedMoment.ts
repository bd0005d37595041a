import { sql, type SQL } from "drizzle-orm";
import { chunksOf } from "../chunks";
import { queryRows, type Db, type Tx } from "../db/database";
import type { TableShape } from "./catalogue";
import { describeMoment, readRows, rowsPerBatch, selectAsJson, type Moment } from "./moment";

/*
 * On the embedded database, a transaction that stayed open would keep everybody waiting. But its
 * transactions run one after another, so a row is from before the moment exactly if the
 * transaction that wrote it (`xmin`) is older. Such a row stays in its place (`ctid`) until it is
 * changed or deleted, and then a trigger keeps a copy. So each range of places can be read in a
 * short statement of its own.
 */

const PAGES_PER_RANGE = 64;

/** Where a range's rows now are. Each is what follows a `from`. */
interface MomentRows {
  unchanged: SQL;
  kept: SQL;
}

/** A backup onto another disk has to work while a full one has made the database read-only. */
const EVEN_IF_READ_ONLY = { accessMode: "read write" } as const;

async function startKeepingRows(tx: Tx, shapes: TableShape[]): Promise<void> {
  const triggers = shapes.map(
    ({ name }) => sql`create trigger keep_row after update or delete on ${sql.identifier(name)}
      for each row execute function moment.keep_row();`,
  );
  await tx.execute(sql`create schema moment;
    create table moment.start as select pg_current_xact_id()::xid as transaction;
    create table moment.sizes as
      select oid as relation, pg_relation_size(oid) / current_setting('block_size')::int as pages
      from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace;
    create table moment.kept (relation oid, place tid, whole text, primary key (relation, place));
    create function moment.keep_row() returns trigger language plpgsql as $$ begin
      insert into moment.kept select tg_relid, old.ctid, old::text
      from moment.start where age(old.xmin) > age(transaction);
      return null;
    end $$;
    ${sql.join(triggers)}`);
}

/** The caller holds the backup lock. */
export async function forgetMoment(db: Db): Promise<void> {
  if ((await db.$count(sql`pg_namespace`, sql`nspname = 'moment'`)) === 0) return;
  await db.transaction((tx) => tx.execute(sql`drop schema moment cascade`), EVEN_IF_READ_ONLY);
}

const isOfTable = ({ name }: TableShape): SQL => sql`relation = quote_ident(${name})::regclass`;

function rowsBetween(shape: TableShape, first: string, last: string): MomentRows {
  return {
    unchanged: sql`${sql.identifier(shape.name)} where ctid between ${first}::tid and ${last}::tid
      and age(xmin) > (select age(transaction) from moment.start)`,
    kept: sql`moment.kept where ${isOfTable(shape)} and place between ${first}::tid and ${last}::tid`,
  };
}

async function* rangesOf(db: Db, shape: TableShape, firstPage: number): AsyncIterable<MomentRows> {
  const [{ pages }] = await queryRows<{ pages: number }>(
    db,
    sql`select pages::int from moment.sizes where ${isOfTable(shape)}`,
  );
  // Places on a page count from 1, so these ranges do not overlap.
  for (let page = firstPage; page < pages; page += PAGES_PER_RANGE)
    yield rowsBetween(shape, `(${page},0)`, `(${page + PAGES_PER_RANGE},0)`);
}

async function countAfterFirstRange(db: Db, shape: TableShape): Promise<number> {
  let count = 0;
  for await (const { unchanged, kept } of rangesOf(db, shape, PAGES_PER_RANGE))
    count += await db.$count(sql`(select from ${kept} union all select from ${unchanged}) found`);
  return count;
}

async function* batchesOf(db: Db, shape: TableShape): AsyncIterable<string[]> {
  const table = sql.identifier(shape.name);
  for await (const listed of rangesOf(db, shape, 0)) {
    const places = await queryRows<{ place: string }>(
      db,
      sql`select place from ${listed.kept} union all select ctid from ${listed.unchanged} order by 1`,
    );
    for (const batch of chunksOf(places, rowsPerBatch(shape))) {
      const { unchanged, kept } = rowsBetween(shape, batch[0].place, batch[batch.length - 1].place);
      const keptRows = sql`unnest(array(select whole::public.${table} from ${kept}))`;
      yield readRows(
        db,
        sql`${selectAsJson(shape, unchanged)} union all ${selectAsJson(shape, keptRows)}`,
      );
    }
  }
}

/** The caller holds the backup lock. */
export async function withEmbeddedMoment<Result>(
  db: Db,
  work: (moment: Moment) => Promise<Result>,
): Promise<Result> {
  await forgetMoment(db);
  // Everybody waits for this, so it counts only the start of each table.
  const { heading, shapes } = await db.transaction(async (tx) => {
    const described = await describeMoment(tx, sql`ctid < ${`(${PAGES_PER_RANGE},0)`}::tid`);
    await startKeepingRows(tx, described.shapes);
    return described;
  }, EVEN_IF_READ_ONLY);
  try {
    for (const [place, shape] of shapes.entries())
      heading.tables[place].rowCount += await countAfterFirstRange(db, shape);
    return await work({ heading, shapes, batchesOf: (shape) => batchesOf(db, shape) });
  } finally {
    await forgetMoment(db);
  }
}
