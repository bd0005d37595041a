import type { Spot } from "@/core/api/spots";
import { squaresApi } from "@/core/api/squares";
import { isWithinAny, tileNamed } from "@/core/tiles";
import { callApi } from "../api/client";
import { noteSpots, spotStore } from "./knownSpots";
import { forgetOmitted } from "./spotForgetting";
import type { SpotTrace } from "./spotShapes";
import { inBatches, spotCountOf } from "./squareChoice";
import { squareNameOf } from "./StoredSquares";

async function fetchSpots(squares: string[], cursor?: string): Promise<Spot[]> {
  const query = { squares, cursor };
  const { items, nextCursor } = await callApi(squaresApi.listSquareSpots, { query });
  return nextCursor ? [...items, ...(await fetchSpots(squares, nextCursor))] : items;
}

function isInAny(squares: string[]): (spot: SpotTrace) => boolean {
  const names = new Set(squares);
  return (spot) => names.has(squareNameOf(spot));
}

/**
 * Makes the device's spots in these tiles the server's, and fetches only the squares that differ.
 * It takes as many tiles, from the first, as hold at most `limit` spots, and resolves to those, or
 * to null if the account has changed meanwhile.
 */
export async function syncTiles(
  wanted: string[],
  limit: number,
  onProgress?: (share: number) => void,
): Promise<{ tiles: string[]; spotCount: number } | null> {
  const [store, surveyedAtMs] = [spotStore(), Date.now()];
  const query = { tiles: wanted, limit };
  const { tileCount, squares } = await callApi(squaresApi.surveySquares, { query });
  await store.loaded;
  if (store !== spotStore()) return null;

  const tiles = new Set(wanted.slice(0, tileCount));
  const filled = new Set(squares.map(({ name }) => name));
  store.noteUsed(filled);
  const changed = squares.filter((square) => !store.holds(square));
  const batches = inBatches(changed);
  const heard: Spot[][] = [];
  for (const batch of batches) {
    const askedAtMs = Date.now();
    const spots = await fetchSpots(batch.map(({ name }) => name));
    if (store !== spotStore()) return null;
    noteSpots(spots, askedAtMs);
    store.stamp(batch);
    heard.push(spots);
    onProgress?.(heard.length / batches.length);
  }

  // Last, so that a spot which has moved between two of the squares is never missed.
  const emptied = store
    .squareCounts()
    .filter(({ name }) => !filled.has(name) && isWithinAny(tiles, tileNamed(name)));
  const renewed = [...changed, ...emptied].map(({ name }) => name);
  if (renewed.length > 0) forgetOmitted(heard.flat(), isInAny(renewed), surveyedAtMs);
  return { tiles: [...tiles], spotCount: spotCountOf(squares) };
}
