export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function shiftedBy(time: Date, ms: number): Date {
  return new Date(time.getTime() + ms);
}

export function startOfUtcDay(time: Date): Date {
  return new Date(Math.floor(time.getTime() / DAY_MS) * DAY_MS);
}

export function startOfUtcMonth(time: Date): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth()));
}

/** "2027-05". */
export function utcMonthOf(time: Date): string {
  return time.toISOString().slice(0, 7);
}

/** "2027-05-31". */
export function utcDayOf(time: Date): string {
  return time.toISOString().slice(0, 10);
}
