import dayjs from "dayjs";
import { formatClock, formatDate } from "@/core/dates";
import { t } from "@/core/i18n";
import { sightingPhrase, type Sighting } from "@/core/visits";
import { today } from "./calendar";

/** From 1 to 12, in the device's time zone. */
export function currentMonth(): number {
  return dayjs().month() + 1;
}

/** The month in which a route will be taken: that of its date, unless it has none or that has gone by. */
export function monthOfOuting(startsAt: string | null | undefined): number {
  return startsAt && dayjs().isBefore(startsAt) ? dayjs(startsAt).month() + 1 : currentMonth();
}

/** "Ripe, seen 2 days ago", by the device's calendar. */
export function formatSighting(sighting: Sighting): string {
  return sightingPhrase(sighting, today());
}

/** "Saturday, 4 September, 10:00", by the device's clock. Another year is named. */
export function formatStart(startsAt: string): string {
  const time = new Date(startsAt);
  const date = formatDate(time, dayjs().isSame(time, "year") ? "weekdayAndDay" : "full");
  return t("{date}, {clock}", { date, clock: formatClock(time) });
}

/** "just now", "5 min ago", "2 h ago", "3 d ago", and then the date. */
export function formatAge(time: string | number): string {
  const age = (unit: "minute" | "hour" | "day"): number => dayjs().diff(time, unit);
  if (age("minute") < 1) return t("just now");
  if (age("hour") < 1) return t("{minutes} min ago", { minutes: age("minute") });
  if (age("day") < 1) return t("{hours} h ago", { hours: age("hour") });
  return age("day") < 7 ? t("{days} d ago", { days: age("day") }) : formatDate(new Date(time));
}
