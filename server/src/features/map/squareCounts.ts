import type { SpotSum } from "@/core/clustering/spotSums";
import type { Db } from "../../db/database";
import type { CrowdChart } from "./crowdChart";
import { hasTallies } from "./filterSql";
import { PLANT_BOTTOM_LEVEL } from "./plantTallies";
import { searchStatement } from "./searchStatement";
import type { SpotSearch } from "./spotSearch";
import { boundsOf, halfRangeAt, keyRange, type KeyRange, type Square } from "./squares";
import { READINGS, selectSquareSums, type SquareSums } from "./squareSumsSql";
import { arrayText } from "./statementValues";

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
  reading: number;
}

function toRuns(inOrder: { square: Square; reading: number }[]): Run[] {
  const runs: Run[] = [];
  for (const { square, reading } of inOrder) {
    const range = keyRange(square);
    const last = runs.at(-1);
    if (last?.range[1] === range[0] && last.level === square.level && last.reading === reading) {
      last.range[1] = range[1];
    } else {
      runs.push({ range, level: square.level, reading });
    }
  }
  return runs;
}

export function squareCounter(db: Db, crowdChart: CrowdChart): CountSquares {
  const readSums = searchStatement<SquareSums>(db, "sum_squares", selectSquareSums);

  const countSquares: CountSquares = async (search, whole, onRim) => {
    const crowds = await crowdChart.read();
    const isTallied = hasTallies(search);
    const bottomLevel = search.plant ? PLANT_BOTTOM_LEVEL : Infinity;
    const readingOf = ({ id, level }: Square): number =>
      isTallied && level <= bottomLevel && crowds.has(id) ? READINGS.tally : READINGS.scan;
    const asked = [
      ...whole.map((square) => ({ square, reading: readingOf(square) })),
      ...onRim.map((square) => ({ square, reading: READINGS.rim })),
    ].sort((a, b) => a.square.id - b.square.id);
    const tallied = asked.filter(({ reading }) => reading === READINGS.tally);
    const runs = toRuns(asked);

    const rows = await readSums(
      search,
      runs.map(({ range }) => range),
      {
        halfRanges: arrayText(runs.map(({ level }) => halfRangeAt(level))),
        readings: arrayText(runs.map(({ reading }) => reading)),
        talliedIds: arrayText(tallied.map(({ square }) => square.id)),
      },
    );
    if (rows.filter(([, talliesFound]) => talliesFound).length < tallied.length) {
      // A square has thinned out and lost its tally since the chart was read.
      crowdChart.forget();
      return countSquares(search, whole, onRim);
    }

    let place = 0;
    return rows
      .filter(([, , count]) => count > 0)
      .map(([id, talliesFound, count, sumX, sumY, ...scannedBounds]) => {
        while (asked[place].square.id < id) place++;
        const { square } = asked[place];
        return {
          count,
          sumX,
          sumY,
          bounds: talliesFound ? boundsOf(square) : scannedBounds,
          square,
        };
      });
  };
  return countSquares;
}
