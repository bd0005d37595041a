import { SQL, sql, type SQLChunk } from "drizzle-orm";
import { commaList, type Db } from "../../db/database";

export type PreparedRows<Row> = (inputs: Record<string, unknown>) => Promise<Row[]>;

class Input extends SQL {
  constructor(
    readonly name: string,
    readonly type: string,
  ) {
    super([sql`inputs.${sql.identifier(name)}`]);
  }
}

/**
 * A value of a statement for `prepareRows`. It is sent once, however often the statement uses it.
 * The planner cannot see it, and so plans once: planning costs more than running.
 */
export function input(name: string, type: string): SQL {
  return new Input(name, type);
}

function inputsOf(chunk: SQLChunk): Input[] {
  if (chunk instanceof Input) return [chunk];
  return chunk instanceof SQL ? chunk.queryChunks.flatMap(inputsOf) : [];
}

/** `select` gives its rows as one JSON array, which is several times quicker to read than the driver's rows. */
export function prepareRows<Row>(db: Db, statementName: string, select: SQL): PreparedRows<Row> {
  const typeByName = new Map(inputsOf(select).map(({ name, type }) => [name, type]));
  const columns = [...typeByName].map(
    ([name, type]) => sql`${sql.placeholder(name)}::${sql.raw(type)} as ${sql.identifier(name)}`,
  );
  const statement = db
    .select({ rows: sql<Row[] | null>`rows` })
    .from(
      sql`(select (${select}) as rows from (select ${commaList(columns)} offset 0) inputs) answer`,
    )
    .prepare(statementName);
  return async (inputs) => (await statement.execute(inputs))[0].rows ?? [];
}
