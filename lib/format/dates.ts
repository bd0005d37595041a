import dayjs from "dayjs";

/** From 1 to 12, in the device's time zone. */
export function currentMonth(): number {
  return dayjs().month() + 1;
}

/** "just now", "5 min ago", "2 h ago", "3 d ago", and then the date. */
export function formatAge(time: string | number): string {
  const age = (unit: "minute" | "hour" | "day"): number => dayjs().diff(time, unit);
  if (age("minute") < 1) return "just now";
  if (age("hour") < 1) return `${age("minute")} min ago`;
  if (age("day") < 1) return `${age("hour")} h ago`;
  return age("day") < 7 ? `${age("day")} d ago` : dayjs(time).format("D MMM YYYY");
}
