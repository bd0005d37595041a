import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { idField } from "@/core/api/fields";
import { SQUARE_PAGE_SIZE, SQUARE_ZOOM, squaresApi, type Survey } from "@/core/api/squares";
import { GRID_BITS } from "@/core/mercator";
import { tileName, tileNamed } from "@/core/tiles";
import type { Db } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import { spots } from "../../db/tables/spots";
import { route, type Route } from "../../http/route";
import { sightGrounds } from "../../policy/spotSight";
import { findSpots } from "../spots/spotReads";
import { input, prepareRows } from "./preparedRows";
import { BEFORE_ALL } from "./rangeScans";
import { askedRanges, unionAll } from "./searchSql";
import { rangeValues } from "./searchStatement";
import { keyRange, squareAt } from "./squares";

interface SquareRow {
  /** Of its tile among those asked for, from 1. */
  place: number;
  x: number;
  y: number;
  count: number;
  stamp: string;
}

const cursorSchema = z.tuple([z.coerce.number().int().min(0), idField]);
const SQUARE_SHIFT = sql.raw(String(GRID_BITS - SQUARE_ZOOM));

/** The viewer's spots, one tile after another in the order asked. */
function seenSpots(columns: SQL): SQL {
  const { listed, personal } = sightGrounds(input("viewerId", "uuid"));
  const scans = [listed, ...personal].map(
    (ground) => sql`select ${columns} from ${spots}
      where ${ground} and cell >= asked.first_key and cell < asked.end_key`,
  );
  return sql`${askedRanges}, lateral (select * from ${unionAll(scans)} scans offset 0) seen`;
}

// A row's `xmin` changes with every update, also one that leaves `updated_at` alone, as a visit does.
const SURVEY = sql`select json_agg(squares) from (
  select place, x >> ${SQUARE_SHIFT} as x, y >> ${SQUARE_SHIFT} as y, count(*) as count,
    to_hex(bit_xor(uuid_hash_extended(id, written::text::int8))) as stamp
  from (
    select place, seen.* from ${seenSpots(sql`id, x, y, xmin as written`)} limit ${input("limit", "int")}
  ) counted
  group by 1, 2, 3
) squares`;

const PAGE = sql`select json_agg(page order by cell, id) from (
  select seen.* from ${seenSpots(sql`cell, id`)}
  where (cell, id) > (${input("cell", "int8")}, ${input("id", "uuid")})
  order by cell, id limit ${sql.raw(String(SQUARE_PAGE_SIZE + 1))}
) page`;

function rangesOf(tiles: string[]): Record<string, unknown> {
  return rangeValues(
    tiles.map(tileNamed).map((tile) => keyRange(squareAt(tile.z, tile.x, tile.y))),
  );
}

/** The scan stops one spot past the limit, so the tile that it then was in is not whole. */
function toSurvey(rows: SquareRow[], askedCount: number, limit: number): Survey {
  const isCut = rows.reduce((sum, { count }) => sum + count, 0) > limit;
  const tileCount = isCut
    ? rows.reduce((last, { place }) => Math.max(last, place), 0) - 1
    : askedCount;
  const squares = rows
    .filter(({ place }) => place <= tileCount)
    .map(({ x, y, count, stamp }) => ({ name: tileName({ z: SQUARE_ZOOM, x, y }), count, stamp }));
  // One tile may lie in another.
  return {
    tileCount,
    squares: [...new Map(squares.map((square) => [square.name, square])).values()],
  };
}

/** What a device needs to keep its copy of an area true, while fetching only what has changed. */
export function squareRoutes(db: Db): Route[] {
  const survey = prepareRows<SquareRow>(db, "survey_squares", SURVEY);
  const listPage = prepareRows<{ cell: number; id: string }>(db, "list_square_spots", PAGE);
  return [
    route(squaresApi.surveySquares, async ({ viewerId, query: { tiles, limit } }) =>
      toSurvey(
        await survey({ viewerId, ...rangesOf(tiles), limit: limit + 1 }),
        tiles.length,
        limit,
      ),
    ),
    route(squaresApi.listSquareSpots, async ({ viewerId, query: { squares, cursor } }) => {
      const [cell, id] =
        cursor === undefined ? [-1, BEFORE_ALL.id] : readCursor(cursor, cursorSchema);
      const rows = await listPage({ viewerId, ...rangesOf(squares), cell, id });
      const { items, nextCursor } = toPage(rows, SQUARE_PAGE_SIZE, (last) => [last.cell, last.id]);
      const ids = items.map((item) => item.id);
      return { items: [...(await findSpots(db, viewerId, ids)).values()], nextCursor };
    }),
  ];
}
