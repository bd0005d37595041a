import type { TagTable, TagValues } from "../osm/elements";

/** One mode's reading of OpenStreetMap's tags. Speeds are in km/h. */
export interface Profile {
  /** The keys that name this mode in access tags and restrictions, most specific first. */
  modeKeys: string[];
  /** By `highway`: the ways that are open unless tagged closed. */
  openHighways: TagTable<number>;
  /** By `highway`: the ways that open, or get faster, where a tag names this mode. */
  signedHighways: TagTable<number>;
  /** By key: the values that close a way, whatever its access tags say. */
  closingTags: Record<string, TagValues>;
  /** By key: the values that hold the speed down. */
  speedCaps: Record<string, TagTable<number>>;
  /** The share of a posted `maxspeed` at which traffic flows. Without it, a limit only caps. */
  shareOfMaxspeed?: number;
  /** The mode's own one-way key, which overrides the rest. */
  onewayKey: string;
  /** Whether the plain `oneway` tag and turn restrictions apply. */
  isVehicle: boolean;
  /** By key: the values that open a one-way street in both directions. */
  contraflowTags: Record<string, TagValues>;
  /** The `barrier` values that stop the mode, unless the node's access tags say otherwise. */
  barriers: TagValues;
  /** Whether `destination` ways are kept for trips that start or end on them. */
  avoidsLocalOnly: boolean;
  /** Seconds lost at each mapped traffic light. One crossroads often has several. */
  signalWaitS?: number;
  /** What turning costs in seconds. Without it, turning is free and possible at any junction. */
  turning?: { rightAngleS: number; aboutS: number };
}
