import { z } from "zod";
import { SQUARE_ZOOM } from "@/core/api/squares";
import type { LatLng } from "@/core/geo";
import { namesDownTo, tileAt, tileNamed } from "@/core/tiles";
import { MINUTE_MS } from "@/core/time";
import { onAccountChange } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";

export const TILE_FRESH_FOR_MS = 5 * MINUTE_MS;
const TILES_REMEMBERED = 500;

/** Where the device has every spot because the user has looked there, oldest first. */
export const useBrowsedTiles = createStoredState({
  name: "browsedTiles",
  scope: "signIn",
  schema: z.object({ tiles: z.array(z.string()) }),
  initial: { tiles: [] },
});

const checkedAtMs = new Map<string, number>();
onAccountChange(() => checkedAtMs.clear());

export function noteBrowsed(names: string[], asOfMs: number): void {
  for (const name of names) checkedAtMs.set(name, asOfMs);
  useBrowsedTiles.setState(({ tiles }) => ({
    tiles: [...tiles.filter((name) => !names.includes(name)), ...names].slice(-TILES_REMEMBERED),
  }));
}

export function isTileFresh(tile: string): boolean {
  return namesDownTo(tileNamed(tile)).some(
    (name) => Math.abs(Date.now() - (checkedAtMs.get(name) ?? 0)) < TILE_FRESH_FOR_MS,
  );
}

/** Has the next look at this place ask the server again. */
export function doubtTilesAt(position: LatLng): void {
  for (const name of namesDownTo(tileAt(position, SQUARE_ZOOM))) checkedAtMs.delete(name);
}

/** These squares have left the device, so no tile that holds one is whole any more. */
export function noteLetGo(squares: string[]): void {
  const broken = new Set(squares.map(tileNamed).flatMap(namesDownTo));
  for (const name of broken) checkedAtMs.delete(name);
  useBrowsedTiles.setState(({ tiles }) => ({ tiles: tiles.filter((name) => !broken.has(name)) }));
}
