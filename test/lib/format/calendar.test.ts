import { afterEach, expect, test, vi } from "vitest";
import { dateOf, formatDay, localNoon, shiftMonth, weeksOf } from "@/lib/format/calendar";

afterEach(() => vi.unstubAllEnvs());

// Santiago's clocks skip the midnight of 5 September 2027.
test.each([
  ["Pacific/Kiritimati", "2027-09-06"],
  ["America/Santiago", "2027-09-05"],
  ["Pacific/Pago_Pago", "2027-09-04"],
])("in %s, today is the device's own and no date shifts", (zone, localDate) => {
  vi.stubEnv("TZ", zone);
  expect(dateOf(new Date("2027-09-05T10:30Z"))).toBe(localDate);
  expect(dateOf(localNoon("2027-09-05"))).toBe("2027-09-05");
  expect(formatDay("2027-09-05")).toBe("5 Sep 2027");
  expect(new Set(weeksOf("2027-09", 1).flat()).size).toBe(35);
});

test("a month's grid has whole weeks from the device's first weekday", () => {
  const corners = (weeks) => [weeks[0][0], weeks.at(-1)[6]];
  expect(corners(weeksOf("2027-05", 1))).toEqual(["2027-04-26", "2027-06-06"]);
  expect(corners(weeksOf("2027-05", 0))).toEqual(["2027-04-25", "2027-06-05"]);
  expect(corners(weeksOf("2027-02", 1))).toEqual(["2027-02-01", "2027-02-28"]);
  expect(shiftMonth("2027-01", -1)).toBe("2026-12");
});
