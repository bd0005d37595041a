import { getTableColumns, getTableName, sql, type InferInsertModel } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { chunksOf } from "../../chunks";
import type { Db, Tx } from "../../db/database";
import type { StagedAction } from "../../db/tables/stagedWrites";
import { groupsBy } from "../../groupsBy";
import { noteBatch, statementFor } from "./stagedBatches";

/** On the embedded database, a member waits for as long as one batch takes to write. */
const BATCH_ROWS = 200;

type Fields = Record<string, unknown>;
type SomeFields<Table extends PgTable> = Partial<InferInsertModel<Table>>;

/**
 * Notes writes to any table, which are later made in this order. Spots are written several times
 * faster when they are sorted by `cell`.
 */
export interface Stage {
  /** A row whose key is taken by then is left out. */
  insert<Table extends PgTable>(table: Table, rows: InferInsertModel<Table>[]): Promise<void>;
  /** Sets the given fields. Members go on working meanwhile, so a row that no longer has the `expected` values is left alone. */
  update<Table extends PgTable & { id: PgColumn }>(
    table: Table,
    rows: (SomeFields<Table> & { id: Table["id"]["_"]["data"] })[],
    expected?: SomeFields<Table>,
  ): Promise<void>;
}

function givenKeys(row: Fields): string[] {
  return Object.keys(row).filter((key) => row[key] !== undefined);
}

/** Refuses now what the table would refuse half-way through the change. */
function sqlFieldsMaker(table: PgTable, keys: string[]): (row: Fields) => Fields {
  const columns = keys.map((key) => {
    const { keyAsName, name, notNull } = getTableColumns(table)[key];
    return { key, notNull, name: keyAsName ? toSnakeCase(name) : name };
  });
  return (row) => {
    const fields: Fields = {};
    for (const { key, notNull, name } of columns) {
      const value = (fields[name] = row[key]);
      if (typeof value === "number" ? !Number.isFinite(value) : notNull && value === null) {
        throw new Error(`${getTableName(table)}.${name} cannot be ${value}.`);
      }
    }
    return fields;
  };
}

function stageWith(take: (action: StagedAction, json: string) => Promise<unknown>): Stage {
  async function note(
    verb: StagedAction["verb"],
    table: PgTable,
    rows: Fields[],
    expected: Fields = {},
  ): Promise<void> {
    // A statement sets the same columns in all its rows.
    for (const alike of groupsBy(rows, (row) => givenKeys(row).join()).values()) {
      const toSqlFields = sqlFieldsMaker(table, givenKeys(alike[0]));
      const action: StagedAction = {
        verb,
        table: getTableName(table),
        columns: Object.keys(toSqlFields(alike[0])),
        expected: sqlFieldsMaker(table, givenKeys(expected))(expected),
      };
      for (const batch of chunksOf(alike, BATCH_ROWS)) {
        await take(action, JSON.stringify(batch.map(toSqlFields)));
      }
    }
  }
  return {
    insert: (table, rows) => note("insert", table, rows),
    update: (table, rows, expected) => note("update", table, rows, expected),
  };
}

export function stageIn(db: Db): Stage {
  return stageWith((action, json) => noteBatch(db, action, json));
}

/** Writes at once, for a change that is small enough for one transaction. */
export function writerIn(tx: Tx): Stage {
  return stageWith((action, json) => tx.execute(statementFor(action, sql`${json}::text`)));
}
