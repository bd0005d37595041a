import type { WayKind } from "@/core/api/plans";
import { NO_NAME } from "../packed/names";

interface Way {
  name: number;
  kind: WayKind;
}

/** Something that a traveller has to do, and the way that follows it. */
export interface Manoeuvre extends Way {
  action: "depart" | "turn" | "fork" | "roundabout";
  /** The bearing of a departure. Otherwise the degrees turned, positive to the right. */
  angle: number;
  /** Which exit to take from a roundabout. */
  exit: number;
  /** Where on the track it begins. */
  point: number;
  /** Whether one could go wrong without being told. */
  isChoice: boolean;
  /** The degrees turned over the metres around a junction, if that makes a turn of it. Else 0. */
  curve: number;
}

/** A change of direction this great is a turn, even where the street keeps its name. */
export const TURN_DEGREES = 45;

const standsOut = (kind: WayKind): boolean => kind === "ferry" || kind === "steps";

export function isSameWay(a: Way, b: Way): boolean {
  if (a.name !== b.name) return false;
  return a.kind === b.kind || !(a.name === NO_NAME || standsOut(a.kind) || standsOut(b.kind));
}
