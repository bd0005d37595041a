import { describe, expect, test } from "vitest";
import { formatSeason, fromSeasonMask, MONTHS, toSeasonMask, usualSeason } from "@/core/seasons";

describe("seasons", () => {
  const everyMask = Array.from({ length: 2 ** 12 }, (_, mask) => mask);

  test.each([
    [[11, 12, 1], "Nov–Jan"],
    [[10, 4, 9], "Apr, Sep–Oct"],
    [[7, 7], "Jul"],
    [MONTHS, "All year"],
    [[], "Season unknown"],
  ])("%j reads %s", (months, text) => {
    expect(formatSeason(months)).toBe(text);
  });

  test("every set of months survives its mask and reads unlike any other", () => {
    const seasons = everyMask.map(fromSeasonMask);
    expect(seasons.map(toSeasonMask)).toEqual(everyMask);
    expect(new Set(seasons.map(formatSeason)).size).toBe(everyMask.length);
  });

  test("the usual months follow the hemisphere, and the tropics have none", () => {
    expect(usualSeason("cherry", 48)).toEqual([6, 7]);
    expect(usualSeason("cherry", -41)).toEqual([1, 12]);
    expect(usualSeason("cherry", 10)).toEqual([]);
  });

  test.each(["herb", "mushroom", "other"] as const)("%s has no usual months", (snackType) => {
    expect(usualSeason(snackType, 48)).toEqual([]);
  });
});
