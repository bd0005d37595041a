import { joinSums, type SpotSum } from "@/core/clustering/spotSums";
import type { Db } from "../../db/database";
import { arrayText } from "../../db/statementValues";
import { hasTallies } from "./filterSql";
import { PLANT_BOTTOM_LEVEL } from "./plantTallies";
import { searchStatement } from "./searchStatement";
import type { SpotSearch } from "./spotSearch";
import { boundsOf, halfRangeAt, keyRange, type KeyRange, type Square } from "./squares";
import { COUNTING_METHODS, selectSquareSums, type SquareSums } from "./squareSumsSql";
import type { TalliedSquaresCache } from "./talliedSquaresCache";

export interface SquareCount<Asked> extends SpotSum {
  square: Asked;
}

/**
 * Counts a search's spots in squares that do not overlap, and leaves out the empty ones. Only in
 * those `onRim` are public spots tested against the search's area.
 */
export type CountSquares = <Asked extends Square>(
  search: SpotSearch,
  whole: Asked[],
  onRim: Asked[],
) => Promise<SquareCount<Asked>[]>;

/** Squares of one size whose keys follow on, and which are read the same way. */
interface Run {
  range: KeyRange;
  level: number;
  method: number;
}

function toRuns(inOrder: { square: Square; method: number }[]): Run[] {
  const runs: Run[] = [];
  for (const { square, method } of inOrder) {
    const range = keyRange(square);
    const last = runs.at(-1);
    if (last?.range[1] === range[0] && last.level === square.level && last.method === method) {
      last.range[1] = range[1];
    } else {
      runs.push({ range, level: square.level, method });
    }
  }
  return runs;
}

function addUp<Asked extends Square>(rows: SquareSums[], inOrder: Asked[]): SquareCount<Asked>[] {
  const counts: SquareCount<Asked>[] = [];
  let place = 0;
  for (const [id, , count, sumX, sumY, ...scanned] of rows.sort((a, b) => a[0] - b[0])) {
    while (inOrder[place].id < id) place++;
    const [square, last] = [inOrder[place], counts.at(-1)];
    const part = { count, sumX, sumY, bounds: scanned.length ? scanned : boundsOf(square), square };
    if (last?.square === square) Object.assign(last, joinSums(last, part));
    else counts.push(part);
  }
  return counts.filter(({ count }) => count > 0);
}

export function squareCounter(db: Db, talliedSquares: TalliedSquaresCache): CountSquares {
  const readSums = searchStatement<SquareSums>(db, "sum_squares", selectSquareSums);

  const countSquares: CountSquares = async (search, whole, onRim) => {
    const spotCounts = await talliedSquares.read();
    const isTallied = hasTallies(search);
    const bottomLevel = search.plant ? PLANT_BOTTOM_LEVEL : Infinity;
    const methodFor = ({ id, level }: Square): number =>
      isTallied && level <= bottomLevel && spotCounts.has(id)
        ? COUNTING_METHODS.tally
        : COUNTING_METHODS.scan;
    const asked = [
      ...whole.map((square) => ({ square, method: methodFor(square) })),
      ...onRim.map((square) => ({ square, method: COUNTING_METHODS.rim })),
    ].sort((a, b) => a.square.id - b.square.id);
    const tallied = asked.filter(({ method }) => method === COUNTING_METHODS.tally);
    const runs = toRuns(asked);

    const rows = await readSums(
      search,
      runs.map(({ range }) => range),
      {
        halfRanges: arrayText(runs.map(({ level }) => halfRangeAt(level))),
        methods: arrayText(runs.map(({ method }) => method)),
        talliedIds: arrayText(tallied.map(({ square }) => square.id)),
      },
    );
    if (rows.filter(([, talliesFound]) => talliesFound).length < tallied.length) {
      // A square has thinned out and lost its tally since the cache was filled.
      talliedSquares.forget();
      return countSquares(search, whole, onRim);
    }

    return addUp(
      rows,
      asked.map(({ square }) => square),
    );
  };
  return countSquares;
}
