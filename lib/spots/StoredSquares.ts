import { z } from "zod";
import { spotSchema, type Spot } from "@/core/api/spots";
import { SQUARE_ZOOM } from "@/core/api/squares";
import type { LatLng } from "@/core/geo";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { tileAt, tileName } from "@/core/tiles";
import { deviceStorage } from "../storage/deviceStorage";
import { parseStored } from "../storage/parseStored";
import { ownerName } from "../storage/recordKeys";
import { SPOT_DEFAULTS } from "./spotShapes";

const PREFIX = "plumward.spots.";
const FIRST_RELEASE_KEY = "plumward.spots";

/** So many of the longest spots stay under the 2 MB that Android can read back from one key. */
const SPOTS_PER_KEY = 200;

const storedSpot = z
  .looseObject({ plantName: z.string().nullish() })
  .transform((spot): unknown => ({
    ...SPOT_DEFAULTS,
    yieldIsKnown: !spot.credit,
    ...spot,
    isPoisonous: spot.isPoisonous ?? namesPoisonousPlant(spot),
  }))
  .pipe(spotSchema);
const partSchema = z.object({
  version: z.literal(1),
  usedAtMs: z.number(),
  stamp: z.string().optional(),
  spots: z.array(storedSpot),
});
const firstReleaseSchema = z.object({
  state: z.object({ accountId: z.string().nullable(), spots: z.array(storedSpot) }),
});

export interface Square {
  usedAtMs: number;
  /** The server's, from when the square was last fetched whole. */
  stamp?: string;
  spots: Spot[];
}

export function squareNameOf(position: LatLng): string {
  return tileName(tileAt(position, SQUARE_ZOOM));
}

/** One account's spots on the device: a key for each map square, and more for a crowded one. */
export class StoredSquares {
  private readonly prefix: string;
  private readonly keysBySquare = new Map<string, string[]>();

  constructor(private readonly accountId: string | null) {
    this.prefix = `${PREFIX}${ownerName(accountId)}.`;
  }

  /** Also erases those of every other account, whose sign-in has ended. */
  async readAll(): Promise<Map<string, Square>> {
    const entries = [...(await deviceStorage.read(PREFIX))];
    const others = entries.filter(([key]) => !key.startsWith(this.prefix));
    if (others.length > 0) await deviceStorage.write(others.map(([key]) => [key, null]));
    return this.parse(entries.filter(([key]) => key.startsWith(this.prefix)));
  }

  /** The squares that these keys belong to. One that is no longer stored comes back empty. */
  async readSquaresOf(keys: string[]): Promise<Map<string, Square>> {
    const own = keys.filter((key) => key.startsWith(this.prefix));
    const names = [...new Set(own.map((key) => this.nameIn(key)))];
    const found = await Promise.all(
      names.map((name) => deviceStorage.read(`${this.prefix}${name}.`)),
    );
    const squares = this.parse(found.flatMap((entries) => [...entries]));
    return new Map(names.map((name) => [name, squares.get(name) ?? { usedAtMs: 0, spots: [] }]));
  }

  /** Release 1.0.0 kept one list under one key. */
  async takeFirstReleaseSpots(): Promise<Spot[]> {
    const text = await deviceStorage.get(FIRST_RELEASE_KEY);
    if (text) await deviceStorage.write([[FIRST_RELEASE_KEY, null]]);
    const state = parseStored(firstReleaseSchema, text)?.state;
    return state?.accountId === this.accountId ? state.spots : [];
  }

  write(squares: Map<string, Square>): Promise<void> {
    const changes = new Map<string, string | null>();
    for (const [name, { usedAtMs, stamp, spots }] of squares) {
      for (const key of this.keysBySquare.get(name) ?? []) changes.set(key, null);
      const keys = Array.from({ length: Math.ceil(spots.length / SPOTS_PER_KEY) }, (_, part) => {
        const key = `${this.prefix}${name}.${part}`;
        const some = spots.slice(part * SPOTS_PER_KEY, (part + 1) * SPOTS_PER_KEY);
        changes.set(key, JSON.stringify({ version: 1, usedAtMs, stamp, spots: some }));
        return key;
      });
      this.keysBySquare.set(name, keys);
    }
    return deviceStorage.write([...changes]);
  }

  private nameIn(key: string): string {
    return key.slice(this.prefix.length, key.lastIndexOf("."));
  }

  private parse(entries: [string, string][]): Map<string, Square> {
    const squares = new Map<string, Square>();
    for (const [key, text] of entries) {
      const name = this.nameIn(key);
      const { usedAtMs = 0, stamp, spots = [] } = parseStored(partSchema, text) ?? {};
      this.keysBySquare.set(name, [...new Set(this.keysBySquare.get(name)).add(key)]);
      squares.set(name, {
        usedAtMs,
        stamp,
        spots: [...(squares.get(name)?.spots ?? []), ...spots],
      });
    }
    return squares;
  }
}
