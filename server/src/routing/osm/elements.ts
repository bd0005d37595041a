export type Tags = Readonly<Record<string, string | undefined>>;

export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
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

/** Says what is wrong with an extract, in words that follow its name. */
export class ExtractError extends Error {}
