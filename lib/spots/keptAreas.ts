import { z } from "zod";
import { MAX_TILE_ZOOM, tileName, tileNamed, widenedTo } from "@/core/tiles";
import { createStoredState } from "../storage/storedState";

const areaSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** By name, all of `MAX_TILE_ZOOM`. */
  tiles: z.array(z.string()),
});

const copySchema = z.object({
  spotCount: z.number(),
  streetBytes: z.number(),
  spotsAtMs: z.number(),
  streetsAtMs: z.number(),
});

export type KeptArea = z.output<typeof areaSchema>;
export type AreaCopy = z.output<typeof copySchema>;

/** What the user has asked to keep. It waits for their next sign-in, and is then fetched again. */
export const useKeptAreas = createStoredState({
  name: "keptAreas",
  scope: "account",
  schema: z.object({ areas: z.array(areaSchema) }),
  initial: { areas: [] },
});

/** By an area's id, once all of it is on the device. */
export const useAreaCopies = createStoredState({
  name: "areaCopies",
  scope: "signIn",
  schema: z.object({ copies: z.record(z.string(), copySchema.optional()) }),
  initial: { copies: {} },
});

/** Tells by its name whether a square lies in one of the areas that are kept now. */
export function keptSquareTest(): (square: string) => boolean {
  const kept = new Set(useKeptAreas.getState().areas.flatMap(({ tiles }) => tiles));
  return (square) => kept.has(tileName(widenedTo(MAX_TILE_ZOOM, tileNamed(square))));
}
