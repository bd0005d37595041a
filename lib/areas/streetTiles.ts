import axios from "axios";
import pMap from "p-map";
import { t } from "@/core/i18n";
import { sum } from "@/core/lists";
import { namesDownTo, TILE_MEDIA_TYPE, tileNamed, TILES_PATH } from "@/core/tiles";
import { SECOND_MS } from "@/core/time";
import { ApiError } from "../api/apiError";
import { SERVER_URL } from "../api/serverUrl";
import { tileFiles } from "../storage/tileFiles";
import { deviceFullError } from "./areaLimits";

const SLOW_TILE_MS = 60 * SECOND_MS;
const AT_ONCE = { concurrency: 4 };
const SAMPLE_SIZE = 12;

export async function fetchTile(name: string, signal?: AbortSignal): Promise<Uint8Array> {
  const { z, x, y } = tileNamed(name);
  const response = await axios
    .get<ArrayBuffer>(`${SERVER_URL}${TILES_PATH}/${z}/${x}/${y}`, {
      responseType: "arraybuffer",
      timeout: SLOW_TILE_MS,
      signal,
    })
    .catch(() => null);
  // A Wi-Fi login page is no tile.
  if (response?.headers["content-type"] !== TILE_MEDIA_TYPE)
    throw new ApiError("unreachable", t("The streets could not be downloaded. Try again."));
  return new Uint8Array(response.data);
}

/** An area's own tiles, and the wider ones that show when the map is zoomed out. */
export function streetTilesOf(tiles: string[]): string[] {
  return [...new Set(tiles.map(tileNamed).flatMap(namesDownTo))];
}

/** From a sample that is spread over the zooms and the area. */
export async function estimateStreetBytes(tiles: string[]): Promise<number> {
  const all = streetTilesOf(tiles).sort((a, b) => tileNamed(a).z - tileNamed(b).z);
  const step = all.length / SAMPLE_SIZE;
  const sample = Array.from({ length: SAMPLE_SIZE }, (_, at) => all[Math.floor((at + 0.5) * step)]);
  return step * sum(await pMap(sample, async (name) => (await fetchTile(name)).length, AT_ONCE));
}

/** Resolves to their size in bytes. Unless `renews`, it fetches only those that the device lacks. */
export async function keepStreets(
  tiles: string[],
  renews: boolean,
  onProgress: (share: number) => void,
): Promise<number> {
  const all = streetTilesOf(tiles);
  let doneCount = 0;
  const keep = async (name: string): Promise<number> => {
    const kept = renews ? null : await tileFiles.read(name);
    const bytes = kept ?? (await fetchTile(name));
    if (!kept) await tileFiles.write(name, bytes).catch(() => Promise.reject(deviceFullError()));
    onProgress(++doneCount / all.length);
    return bytes.length;
  };
  return sum(await pMap(all, keep, AT_ONCE));
}
