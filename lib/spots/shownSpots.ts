import { create } from "zustand";
import type { Spot } from "@/core/api/spots";
import type { ShownSpot } from "./spotShapes";

/** What one unsent edit does to a spot. Undefined stands for no spot. */
export interface SpotOverlay {
  spotId: string;
  apply(spot: ShownSpot | undefined): ShownSpot | undefined;
}

interface Sources {
  known: ReadonlyMap<string, Spot>;
  /** Oldest first. */
  overlays: SpotOverlay[];
  /** When the user last wrote each spot of theirs, which earlier answers lack or have elsewhere. */
  placedAtMs: ReadonlyMap<string, number>;
}

export interface ShownSpots extends Sources {
  byId: ReadonlyMap<string, ShownSpot>;
}

const NO_SPOTS: ShownSpots = {
  known: new Map(),
  overlays: [],
  placedAtMs: new Map(),
  byId: new Map(),
};

/** Every spot on the device. This is the one place where unsent edits are laid over the server's. */
export const useShownSpots = create(() => NO_SPOTS);

function show(changes: Partial<Sources>): void {
  const sources = { ...useShownSpots.getState(), ...changes };
  const byId = new Map<string, ShownSpot>(sources.known);
  for (const { spotId, apply } of sources.overlays) {
    const spot = apply(byId.get(spotId));
    if (spot) byId.set(spotId, spot);
    else byId.delete(spotId);
  }
  useShownSpots.setState({ ...sources, byId });
}

export function setKnown(known: Sources["known"]): void {
  show({ known });
}

export function setOverlays(overlays: SpotOverlay[]): void {
  show({ overlays });
}

export function notePlaced(id: string): void {
  useShownSpots.setState(({ placedAtMs }) => ({
    placedAtMs: new Map(placedAtMs).set(id, Date.now()),
  }));
}

export function clearShownSpots(): void {
  useShownSpots.setState(NO_SPOTS);
}

export function spotsOnDevice({ byId }: ShownSpots = useShownSpots.getState()): ShownSpot[] {
  return [...byId.values()];
}

export interface SpotAnswer<Item> {
  spots: Item[];
  askedAtMs: number;
}

/** An answer's spots, put right for what the user has done that the answer cannot know of. */
export function withOwnChanges<Item extends { id: string }>(
  { spots, askedAtMs }: SpotAnswer<Item>,
  { byId, overlays, placedAtMs }: ShownSpots,
  belongs: (spot: ShownSpot) => boolean,
): (Item | ShownSpot)[] {
  const merged = new Map<string, Item | ShownSpot>(spots.map((spot) => [spot.id, spot]));
  const placedIds = [...placedAtMs].filter(([, atMs]) => atMs > askedAtMs).map(([id]) => id);
  for (const id of [...placedIds, ...overlays.map(({ spotId }) => spotId)]) {
    const spot = byId.get(id);
    if (!spot) continue;
    if (!belongs(spot)) merged.delete(id);
    else if (merged.has(id) || spot.isWaiting || placedIds.includes(id)) merged.set(id, spot);
  }
  return [...merged.values()];
}
