import { sql } from "drizzle-orm";
import { queryRows, type Db } from "../database";

/** Small enough that nobody waits long for a checkpoint, or for a start after a kill. */
const LOG_BYTES_PER_CHECKPOINT = 24e6;

/** What a PostgreSQL server does by itself. It costs little while nothing is due. */
export async function maintainEmbedded(db: Db): Promise<void> {
  await db.execute(sql`select pg_stat_force_next_flush()`);
  // These counts start again with each start, so any change at all is seen to within the hour.
  const changed = await queryRows<{ name: string }>(
    db,
    sql`select relname as name from pg_class
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and greatest(pg_stat_get_mod_since_analyze(oid), pg_stat_get_dead_tuples(oid))
          > case when pg_stat_get_last_vacuum_time(oid) > now() - interval '1 hour'
            then 50 + reltuples / 20 else 0 end`,
  );
  for (const { name } of changed) await db.execute(sql`vacuum analyze ${sql.identifier(name)}`);
  const [{ isDue }] = await queryRows<{ isDue: boolean }>(
    db,
    sql`select pg_current_wal_insert_lsn() - redo_lsn > ${LOG_BYTES_PER_CHECKPOINT} as "isDue"
      from pg_control_checkpoint()`,
  );
  if (isDue) await db.execute(sql`checkpoint`);
}
