import { DAY_MS, shiftedBy, utcDayOf } from "./time";

/** `over` is a plant with nothing left on it, and `gone` one that no longer stands. */
export const VISIT_STATES = ["unripe", "ripe", "over", "gone"] as const;
export type VisitState = (typeof VISIT_STATES)[number];

export const RIPE_FOR_DAYS = 10;

/** All that other foragers learn of a visit. */
export interface Sighting {
  state: VisitState;
  /** "2027-05-31". */
  seenOn: string;
}

/** Counted in whole days, so that the moment at which a spot stops being ripe gives no visit's hour away. */
export function firstRipeDay(now: Date): string {
  return utcDayOf(shiftedBy(now, -RIPE_FOR_DAYS * DAY_MS));
}

export function isSeenRipe(lastVisit: Sighting | null | undefined, now: Date): boolean {
  return lastVisit?.state === "ripe" && lastVisit.seenOn >= firstRipeDay(now);
}
