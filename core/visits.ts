import { formatDate } from "./dates";
import { t, type Words } from "./i18n";
import { DAY_MS, shiftedBy, utcDayOf } from "./time";

/** `over` is a plant with nothing left on it, and `gone` one that no longer stands. */
export const VISIT_STATES = ["unripe", "ripe", "over", "gone"] as const;
export type VisitState = (typeof VISIT_STATES)[number];

const RIPE_FOR_DAYS = 10;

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

/** The visits that set a spot apart at a glance. */
export const MARKED_STATES = ["ripe", "gone"] as const;
export type MarkedState = (typeof MARKED_STATES)[number];

/** A poisonous plant is never marked as ripe, which would invite picking. */
export function markedStateOf(
  { lastVisit, isPoisonous }: { lastVisit?: Sighting | null; isPoisonous?: boolean },
  now: Date,
): MarkedState | undefined {
  if (lastVisit?.state === "gone") return "gone";
  return !isPoisonous && isSeenRipe(lastVisit, now) ? "ripe" : undefined;
}

const STATE_LABELS: Record<VisitState, Words> = {
  unripe: () => t("Unripe"),
  ripe: () => t("Ripe"),
  over: () => t("Nothing left"),
  gone: () => t("Gone"),
};

export function visitLabel(state: VisitState): string {
  return STATE_LABELS[state]();
}

const MOST_DAYS_COUNTED = 30;

/** "Ripe, seen 2 days ago". `today` is the reader's date, written as `seenOn` is. */
export function sightingPhrase({ state, seenOn }: Sighting, today: string): string {
  const days = (Date.parse(today) - Date.parse(seenOn)) / DAY_MS;
  const values = { state: visitLabel(state), days };
  if (days <= 0) return t("{state}, seen today", values);
  if (days === 1) return t("{state}, seen yesterday", values);
  if (days <= MOST_DAYS_COUNTED) return t("{state}, seen {days} days ago", values);
  return t("{state}, seen on {date}", { ...values, date: formatDate(new Date(`${seenOn}T12:00`)) });
}
