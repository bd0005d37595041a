import { create } from "zustand";
import { MAX_SURVEYED_SPOTS } from "@/core/api/squares";
import { DAY_MS } from "@/core/time";
import { toApiError, type ApiError } from "../api/apiError";
import { newClientId } from "../clientId";
import { useAreaCopies, useKeptAreas, type AreaCopy, type KeptArea } from "../spots/keptAreas";
import { spotStore } from "../spots/knownSpots";
import { syncTiles } from "../spots/squareSync";
import { deviceLocks } from "../storage/deviceLocks";
import { deviceStorage } from "../storage/deviceStorage";
import { tileFiles } from "../storage/tileFiles";
import { areaWithTiles } from "./areaEstimate";
import { deviceFullError, tooManySpotsError } from "./areaLimits";
import { keepOwnThings } from "./ownThings";
import { keepStreets, streetTilesOf } from "./streetTiles";

const OWN_THINGS_LAST_MS = DAY_MS;
const STREETS_LAST_MS = 7 * DAY_MS;
/** Of the progress that is shown. The rest is the streets'. */
const SPOTS_SHARE = 0.3;

export interface AreaDownload {
  /** From 0 to 1, while it runs. */
  progress?: number;
  error?: ApiError;
}

/** This tab's downloads, by their area's id. One that has ended well is gone. */
export const useAreaDownloads = create<Partial<Record<string, AreaDownload>>>(() => ({}));

function setCopy(id: string, copy: AreaCopy | undefined): void {
  useAreaCopies.setState(({ copies }) => ({ copies: { ...copies, [id]: copy } }));
}

function ageMsOf(atMs = 0): number {
  return Math.abs(Date.now() - atMs);
}

/** Fetches what the device lacks of an area. Resolves to whether all of it is now there. */
export async function refreshArea(
  { id, tiles }: KeptArea,
  streetsLastMs = STREETS_LAST_MS,
): Promise<boolean> {
  if (useAreaDownloads.getState()[id]?.progress !== undefined) return false;
  const store = spotStore();
  const isWanted = (): boolean =>
    store === spotStore() && useKeptAreas.getState().areas.some((area) => area.id === id);
  let hasEnded = false;
  const advanceTo = (progress: number): void => {
    if (hasEnded || !isWanted()) throw new Error("The download has been given up.");
    useAreaDownloads.setState({ [id]: { progress } });
  };

  async function download(): Promise<void> {
    advanceTo(0);
    const [spotsAtMs, before] = [Date.now(), useAreaCopies.getState().copies[id]];
    const spots = await syncTiles(tiles, MAX_SURVEYED_SPOTS, (share) =>
      advanceTo(share * SPOTS_SHARE),
    );
    if (!spots) return;
    if (spots.tiles.length < tiles.length) throw tooManySpotsError();
    if (!(await store.isSaved())) throw deviceFullError();
    const renews = before !== undefined && ageMsOf(before.streetsAtMs) >= streetsLastMs;
    const streetBytes = await deviceLocks.withLock("tiles", () =>
      keepStreets(tiles, renews, (share) => advanceTo(SPOTS_SHARE + share * (1 - SPOTS_SHARE))),
    );
    await keepOwnThings(before && !renews ? OWN_THINGS_LAST_MS : 0);
    advanceTo(1);
    const streetsAtMs = before && !renews ? before.streetsAtMs : spotsAtMs;
    setCopy(id, { spotCount: spots.spotCount, streetBytes, spotsAtMs, streetsAtMs });
  }

  const error = await download().then(() => undefined, toApiError);
  hasEnded = true;
  if (store === spotStore()) useAreaDownloads.setState({ [id]: error && { error } });
  return !error && isWanted();
}

/** One after another, those whose spots are older than this. */
export async function refreshAreas(olderThanMs: number): Promise<void> {
  for (const area of useKeptAreas.getState().areas) {
    const copy = useAreaCopies.getState().copies[area.id];
    if (ageMsOf(copy?.spotsAtMs) >= olderThanMs) await refreshArea(area);
  }
}

/** It is listed before anything is fetched, so a download that is cut short carries on later. */
export function addArea(name: string, tiles: string[]): KeptArea {
  const area = { id: areaWithTiles(tiles)?.id ?? newClientId(), name, tiles };
  useKeptAreas.setState(({ areas }) => ({
    areas: [area, ...areas.filter((other) => other.tiles.join() !== tiles.join())],
  }));
  deviceStorage.protect();
  return area;
}

/** What a failure leaves is dropped at the next start. */
export async function dropUnkeptStreets(): Promise<void> {
  const drop = (): Promise<void> => {
    const tiles = useKeptAreas.getState().areas.flatMap((area) => area.tiles);
    return tileFiles.removeAllBut(new Set(streetTilesOf(tiles)));
  };
  await deviceLocks.withLock("tiles", drop).catch(() => {});
}

/** Its spots stay as any that were looked at do: until their room is needed. */
export async function removeArea(id: string): Promise<void> {
  useKeptAreas.setState(({ areas }) => ({ areas: areas.filter((area) => area.id !== id) }));
  setCopy(id, undefined);
  spotStore().makeRoom();
  await dropUnkeptStreets();
}
