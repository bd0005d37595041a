import { sql } from "drizzle-orm";
import { queryRows, type Db } from "../db/database";

// The database is asked for its own shape, so that a new table needs no change here.

export interface TableShape {
  name: string;
  /** Without generated columns, which the database fills in itself. */
  columns: { name: string; type: string }[];
}

export interface SequenceState {
  name: string;
  lastValue: string;
}

const IN_OUR_SCHEMA = sql`(select oid from pg_namespace where nspname = current_schema())`;

export function listTables(db: Db): Promise<TableShape[]> {
  return queryRows(
    db,
    sql`select relname as name, json_agg(
        json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum
      ) as columns
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = ${IN_OUR_SCHEMA} and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = ''
        and not exists (select from pg_depend
          where classid = 'pg_class'::regclass and objid = pg_class.oid and deptype = 'e')
      group by relname order by relname`,
  );
}

export function listForeignKeys(
  db: Db,
): Promise<{ table: string; name: string; definition: string }[]> {
  return queryRows(
    db,
    sql`select relname as table, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
      from pg_constraint join pg_class on pg_class.oid = conrelid
      where contype = 'f' and connamespace = ${IN_OUR_SCHEMA} order by pg_constraint.oid`,
  );
}

export function listSequences(db: Db): Promise<SequenceState[]> {
  return queryRows(
    db,
    sql`select sequencename as name, last_value::text as "lastValue" from pg_sequences
      where schemaname = current_schema() and last_value is not null order by name`,
  );
}

/** Without their indexes. */
export async function tablesBytes(db: Db): Promise<number> {
  const [{ bytes }] = await queryRows<{ bytes: number }>(
    db,
    sql`select sum(pg_table_size(oid))::float8 as bytes from pg_class
      where relnamespace = ${IN_OUR_SCHEMA} and relkind = 'r'`,
  );
  return bytes;
}
