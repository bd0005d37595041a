import { expect, test } from "vitest";
import { averageRating } from "@/core/ratings";

test("an unrated spot has no average", () => {
  expect(averageRating({ ratingSum: 0, ratingCount: 0 })).toBeNull();
});

test("87 stars from 20 ratings show 4.4", () => {
  expect(averageRating({ ratingSum: 87, ratingCount: 20 })).toBe(4.4);
});

test("every average of up to 200 ratings rounds as whole numbers would, halves up", () => {
  const misrounded = [];
  for (let ratingCount = 1; ratingCount <= 200; ratingCount++) {
    for (let ratingSum = ratingCount; ratingSum <= 5 * ratingCount; ratingSum++) {
      const tenths = BigInt(20 * ratingSum + ratingCount) / BigInt(2 * ratingCount);
      const spot = { ratingSum, ratingCount };
      if (averageRating(spot) !== Number(tenths) / 10) misrounded.push(spot);
    }
  }
  expect(misrounded).toEqual([]);
});
