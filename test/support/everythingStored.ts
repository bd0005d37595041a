import { sql } from "drizzle-orm";
import { queryRows, type Db } from "@/server/src/db/database";

/** Every row of every table, as lower-case text to search. */
export async function everythingStored(db: Db) {
  const lines = [];
  for (const { name } of await queryRows(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const rows = await queryRows(
      db,
      sql`select stored::text as line from ${sql.identifier(name)} stored order by 1`,
    );
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.join("\n").toLowerCase();
}
