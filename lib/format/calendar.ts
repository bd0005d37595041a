import dayjs, { type Dayjs } from "dayjs";
import { formatDate, type DateStyle } from "@/core/dates";
import { capitalised } from "@/core/i18n";

// A date is "2027-05-31" and a month "2027-05". Neither goes through UTC, which would shift them.

/** `clock` is as in "14:30". */
export function localTime(date: string, clock: string): Date {
  return new Date(`${date}T${clock}:00`);
}

export function clockOf(time: Date): string {
  return dayjs(time).format("HH:mm");
}

/** Noon, since a change of the clocks can skip a day's midnight. */
export function localNoon(date: string): Date {
  return localTime(date, "12:00");
}

export function dateOf(time: Date | Dayjs): string {
  return dayjs(time).format("YYYY-MM-DD");
}

export function today(): string {
  return dateOf(new Date());
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

function firstOf(month: string): Dayjs {
  return dayjs(localNoon(`${month}-01`));
}

export function shiftMonth(month: string, count: number): string {
  return firstOf(month).add(count, "month").format("YYYY-MM");
}

export function formatMonth(month: string): string {
  return capitalised(formatDay(`${month}-01`, "monthAndYear"));
}

export function monthNameOf(month: string): string {
  return formatDay(`${month}-01`, "month");
}

export function formatDay(date: string, style?: DateStyle): string {
  return formatDate(localNoon(date), style);
}

/** The whole weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function weeksOf(month: string, firstWeekday: number): string[][] {
  const first = firstOf(month);
  const daysBefore = (first.day() - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((daysBefore + first.daysInMonth()) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) =>
      dateOf(first.add(week * 7 + weekday - daysBefore, "day")),
    ),
  );
}
