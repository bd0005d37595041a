import type { MapIndex } from "./mapIndex";
import { areaHolds, areaTouches, hasArea, type SpotSearch } from "./spotSearch";
import type { SquareCount } from "./squareCounts";
import { boundsOf, quartersOf, type Square } from "./squares";

/**
 * Counts the parts of some squares that lie in a search's area. A tally is no use where the area's
 * edge runs through it, so crowded squares on the rim are split until each is quick to scan.
 */
export async function countInArea(
  index: MapIndex,
  search: SpotSearch,
  squares: Square[],
): Promise<SquareCount<Square>[]> {
  if (!hasArea(search)) return index.countSquares(search, squares, []);
  const spotCounts = await index.talliedSquares.read();
  const inside: Square[] = [];
  const onRim: Square[] = [];
  const place = (square: Square): void => {
    const bounds = boundsOf(square);
    if (!areaTouches(search, bounds)) return;
    if (areaHolds(search, bounds)) inside.push(square);
    else if (spotCounts.has(square.id)) quartersOf(square).forEach(place);
    else onRim.push(square);
  };
  squares.forEach(place);
  return index.countSquares(search, inside, onRim);
}
