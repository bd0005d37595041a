import { expect, test } from "vitest";
import { isSeenRipe, sightingPhrase } from "@/core/visits";

test.each([
  ["ripe", "2027-09-12", "Ripe, seen today"],
  ["ripe", "2027-09-11", "Ripe, seen today"],
  ["unripe", "2027-09-10", "Unripe, seen yesterday"],
  ["ripe", "2027-09-09", "Ripe, seen 2 days ago"],
  ["over", "2027-08-12", "Nothing left, seen 30 days ago"],
  ["gone", "2026-08-01", "Gone, seen on 1 Aug 2026"],
])("%s on %s reads %s", (state, seenOn, phrase) => {
  expect(sightingPhrase({ state, seenOn }, "2027-09-11")).toBe(phrase);
});

test("a spot is seen ripe through the tenth day after the visit", () => {
  const visit = { state: "ripe", seenOn: "2027-09-01" };
  expect(isSeenRipe(visit, new Date("2027-09-11T23:59:59Z"))).toBe(true);
  expect(isSeenRipe(visit, new Date("2027-09-12T00:00:00Z"))).toBe(false);
  expect(isSeenRipe({ ...visit, state: "over" }, new Date("2027-09-01"))).toBe(false);
});
