import { sql, type AnyColumn, type SQL } from "drizzle-orm";

/** A value that the planner cannot see, so that it plans once: planning costs more than running. */
export function given(name: string, type: string): SQL {
  return sql`((select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)})`;
}

/** An SQL array of values that need no quoting. */
export function arrayText(values: readonly (number | string)[]): string {
  return `{${values.join()}}`;
}

/** Unlike `inArray`, it is one statement with one value for any number of ids. */
export function isAmong(column: AnyColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
