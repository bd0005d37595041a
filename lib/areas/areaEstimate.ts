import { squaresApi } from "@/core/api/squares";
import { t } from "@/core/i18n";
import { ApiError } from "../api/apiError";
import { callApi } from "../api/client";
import { keptSquareTest, useKeptAreas, type KeptArea } from "../spots/keptAreas";
import { spotStore } from "../spots/knownSpots";
import { spotCountOf } from "../spots/squareChoice";
import { areaBytes, MAX_AREAS, MAX_KEPT_SPOTS, tooManySpotsError } from "./areaLimits";
import { estimateStreetBytes } from "./streetTiles";

export interface AreaEstimate {
  spotCount: number;
  bytes: number;
}

export function areaWithTiles(tiles: string[]): KeptArea | undefined {
  return useKeptAreas.getState().areas.find((area) => area.tiles.join() === tiles.join());
}

/** What keeping these tiles would take. An area that does not fit is refused, and pushes none out. */
export async function estimateArea(tiles: string[]): Promise<AreaEstimate> {
  const query = { tiles, limit: MAX_KEPT_SPOTS };
  const { tileCount, squares } = await callApi(squaresApi.surveySquares, { query });
  if (tileCount < tiles.length) throw tooManySpotsError();

  const isKept = keptSquareTest();
  const kept = spotStore()
    .squareCounts()
    .filter(({ name }) => isKept(name));
  const added = squares.filter(({ name }) => !isKept(name));
  const hasRoom =
    useKeptAreas.getState().areas.length < MAX_AREAS &&
    spotCountOf([...kept, ...added]) <= MAX_KEPT_SPOTS;
  if (!hasRoom && !areaWithTiles(tiles)) {
    const limits = { areas: MAX_AREAS, spots: MAX_KEPT_SPOTS };
    throw new ApiError(
      "too_large",
      t(
        "A device keeps up to {areas} areas with {spots, number} spots in all. Remove one first.",
        limits,
      ),
    );
  }
  const spotCount = spotCountOf(squares);
  return {
    spotCount,
    bytes: areaBytes({ spotCount, streetBytes: await estimateStreetBytes(tiles) }),
  };
}
