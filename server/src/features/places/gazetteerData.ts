import { foldedSpellings, foldText } from "@/core/foldText";
import type { LatLng } from "@/core/geo";
import { buildBoxIndex } from "../../routing/packed/BoxIndex";
import { toUnits, type Points } from "../../routing/packed/points";
import { packTexts, type PackedTexts } from "./packedTexts";

export const ENTRY_KINDS = ["town", "district", "street", "park", "country"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** What a search key is to its place. */
export const KEY_ROLE = { name: 0, otherName: 1, laterWords: 2 } as const;

/** Shorter words ("de", "am") would match half the world. */
const MIN_KEY_WORD_LENGTH = 3;

export interface Surroundings {
  area: string | null;
  country: string;
  /** Whatever else people type after a name to say which one they mean, such as "US TX". */
  codes: string;
}

export interface GazetteerEntry extends LatLng {
  name: string;
  otherNames?: string[];
  kind: EntryKind;
  /** For a street or park, that of a town that ranks alike. */
  population: number;
  surroundings: Surroundings;
}

/** Places by number, and their folded names as sorted search keys. */
export interface GazetteerData {
  names: PackedTexts;
  points: Points;
  kinds: Uint8Array;
  populations: Uint32Array;
  surroundingsIds: Uint32Array;
  surroundings: Surroundings[];
  boxIndex: Uint8Array;
  keys: PackedTexts;
  keyPlaces: Uint32Array;
  keyRoles: Uint8Array;
}

function keyRolesOf({ name, kind, otherNames = [] }: GazetteerEntry): Map<string, number> {
  const spellings = foldedSpellings(name);
  const roles = new Map<string, number>();
  // A stronger role replaces a weaker one.
  for (const words of spellings.map((spelling) => spelling.split(" "))) {
    words.forEach((word, index) => {
      if (word.length < MIN_KEY_WORD_LENGTH) return;
      roles.set(words.slice(index).join(" "), KEY_ROLE.laterWords);
    });
  }
  // A country has a few names, all in use. A town's run to hundreds.
  const otherRole = kind === "country" ? KEY_ROLE.name : KEY_ROLE.otherName;
  for (const other of otherNames) roles.set(foldText(other), otherRole);
  for (const spelling of spellings) roles.set(spelling, KEY_ROLE.name);
  return roles;
}

/** There must be at least one entry. */
export function packGazetteer(entries: readonly GazetteerEntry[]): GazetteerData {
  const keys = entries
    .flatMap((entry, place) =>
      Array.from(keyRolesOf(entry), ([text, role]) => {
        const byteOrder = Buffer.from(text).toString("latin1");
        return { text, byteOrder, place, role };
      }),
    )
    .sort((a, b) => (a.byteOrder < b.byteOrder ? -1 : Number(a.byteOrder > b.byteOrder)));
  const points = Int32Array.from(entries.flatMap(({ lat, lng }) => [toUnits(lat), toUnits(lng)]));
  const distinctSurroundings = new Map<string, number>();
  const surroundingsIds = Uint32Array.from(entries, ({ surroundings }) => {
    const json = JSON.stringify(surroundings);
    const id = distinctSurroundings.get(json) ?? distinctSurroundings.size;
    distinctSurroundings.set(json, id);
    return id;
  });

  return {
    names: packTexts(entries.map(({ name }) => name)),
    points,
    kinds: Uint8Array.from(entries, ({ kind }) => ENTRY_KINDS.indexOf(kind)),
    populations: Uint32Array.from(entries, ({ population }) => population),
    surroundingsIds,
    surroundings: Array.from(distinctSurroundings.keys(), (json) => JSON.parse(json)),
    boxIndex: buildBoxIndex(points, entries.length, (place) => [place, place + 1]),
    keys: packTexts(keys.map(({ text }) => text)),
    keyPlaces: Uint32Array.from(keys, ({ place }) => place),
    keyRoles: Uint8Array.from(keys, ({ role }) => role),
  };
}
