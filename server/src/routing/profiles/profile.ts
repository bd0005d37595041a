import type { Tags, TagTable, ValuesByKey } from "../osm/elements";

/** The seconds that a stretch takes which rises so far, for one who does `kmh` on the flat. */
export type SlopeTimer = (lengthM: number, riseM: number, kmh: number) => number;

/** One mode's reading of OpenStreetMap's tags. Speeds are in km/h. */
export interface Profile {
  /** The keys that name this mode in access tags and restrictions, most specific first. */
  modeKeys: string[];
  /** By `highway`: the ways that are open unless tagged closed. */
  openHighways: TagTable<number>;
  /** By `highway`: the ways that open, or get faster, where a tag names this mode. */
  signedHighways: TagTable<number>;
  /** Whether other tags open such a way too, as a pavement does. */
  isProvidedFor(tags: Tags): boolean;
  /** Whether an ordinary person could not safely pass, whatever the access tags say. */
  isUnfit(tags: Tags): boolean;
  /** Whether a node's barrier stops the mode, unless a tag that names the mode lets it by. */
  isBarredBy(nodeTags: Tags): boolean;
  /** The share of a way's time that one would spend on a detour to keep off it. */
  reluctanceOf(tags: Tags): number;
  /** By key: the values that hold the speed down. */
  speedCaps: Record<string, TagTable<number>>;
  /** The share of a posted `maxspeed` at which traffic flows. Without it, a limit only caps. */
  shareOfMaxspeed?: number;
  /** Whether the plain `oneway` tag and turn restrictions apply. */
  isVehicle: boolean;
  /** The tags that open a one-way street in both directions. */
  contraflowTags: ValuesByKey;
  /** Whether `destination` ways are kept for trips that start or end on them. */
  avoidsLocalOnly: boolean;
  /** Seconds lost at each mapped traffic light. One crossroads often has several. */
  signalWaitS?: number;
  /** What turning costs in seconds. Without it, turning is free and possible at any junction. */
  turning?: { rightAngleS: number; aboutS: number };
  /** Without it, hills cost no time. */
  slopeSeconds?: SlopeTimer;
}
