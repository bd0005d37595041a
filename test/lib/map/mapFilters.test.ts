import { beforeEach, expect, test } from "vitest";
import { offsetBy } from "@/core/geo";
import { addMonths, MONTHS } from "@/core/seasons";
import { currentMonth } from "@/lib/format/dates";
import {
  clearFilters,
  clearFiltersHiding,
  countFilters,
  setFilters,
  setInSeason,
  toggleMonth,
  toSpotFilters,
  useMapFilters,
} from "@/lib/map/mapFilters";
import { LINZ, newSpot } from "@/test/support/factories";

const ALL_ON = { types: ["plum", "fig"], isInSeason: true, minRating: 4, radiusM: 1000 };
const unrated = (fields) => ({ ...newSpot(fields), ratingSum: 0, ratingCount: 0 });

beforeEach(clearFilters);

test("filters start off, and any number of types counts as one", () => {
  expect(countFilters(useMapFilters.getInitialState())).toBe(0);
  expect(countFilters(ALL_ON)).toBe(4);
});

test("a new spot clears only the filters that would hide it", () => {
  setFilters(ALL_ON);
  clearFiltersHiding(unrated({ snackType: "plum", seasonMonths: MONTHS }), { origin: LINZ });
  expect(useMapFilters.getState()).toEqual({ ...ALL_ON, minRating: undefined });

  clearFiltersHiding(unrated({ snackType: "apple", seasonMonths: [] }), {
    origin: offsetBy(LINZ, 1500, 0),
  });
  expect(countFilters(useMapFilters.getState())).toBe(0);
});

test("a new spot of one's own clears Seen ripe and another plant, and leaves Mine on", () => {
  setFilters({ ripe: true, mine: true, plant: "juglans" });
  const spot = { ...unrated({}), authorId: "me", plantId: "malus", lastVisit: null };
  clearFiltersHiding(spot, { viewerId: "me", now: new Date() });
  expect(toSpotFilters(useMapFilters.getState(), 1)).toEqual({ types: [], mine: true });
});

test("a chosen month and the season now take each other's place", () => {
  const later = addMonths(currentMonth(), 5);
  const asked = () => toSpotFilters(useMapFilters.getState(), currentMonth()).month;
  setInSeason(true);
  toggleMonth(later);
  expect(asked()).toBe(later);
  setInSeason(true);
  expect(asked()).toBe(currentMonth());
  toggleMonth(currentMonth());
  expect(asked()).toBeUndefined();
});
