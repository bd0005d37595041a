export type Tags = Readonly<Record<string, string | undefined>>;

export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
  /** Per node, in the units of `Points`. Only in a file that keeps positions on its ways. */
  positions?: { lats: number[]; lngs: number[] };
}

/** In the order of their numbers in a PBF file. */
export const MEMBER_TYPES = ["node", "way", "relation"] as const;

export interface OsmMember {
  type: (typeof MEMBER_TYPES)[number];
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  members: OsmMember[];
}

/** A table keyed by tag value. Unlike an object, it has no entry for a value like "constructor". */
export type TagTable<Value> = ReadonlyMap<string | undefined, Value>;

export function tagTable<Value>(entries: Record<string, Value>): TagTable<Value> {
  return new Map(Object.entries(entries));
}

export type TagValues = ReadonlySet<string | undefined>;

export function tagValues(...values: string[]): TagValues {
  return new Set(values);
}

/** The items of a value such as "agricultural; forestry". */
export function listedValues(value: string | undefined): string[] {
  return value === undefined ? [] : value.split(";").map((item) => item.trim());
}

/** By key: some of its values. */
export type ValuesByKey = Record<string, TagValues>;

/** Whether any key has one of its values, alone or in a list. */
export function hasAny(tags: Tags, valuesByKey: ValuesByKey): boolean {
  for (const key in valuesByKey) {
    const value = tags[key];
    if (value && listedValues(value).some((item) => valuesByKey[key].has(item))) return true;
  }
  return false;
}

/** For a key such as `bridge`, where any value but "no" names a kind of yes. */
export function isSet(value: string | undefined): boolean {
  return Boolean(value) && value !== "no";
}

/** Says what is wrong with an extract, in words that follow its name. */
export class ExtractError extends Error {}
