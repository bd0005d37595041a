import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  bboxAround,
  bboxContains,
  distanceM,
  formatCoordinates,
  offsetBy,
  wrapLng,
} from "@/core/geo";

describe("geography", () => {
  test("distances are great circles, also across the antimeridian and over a pole", () => {
    const degreeM = 111_195.08;
    expect(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(degreeM, 1);
    expect(distanceM({ lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 })).toBeCloseTo(degreeM, 1);
    expect(distanceM({ lat: 10, lng: 20 }, { lat: -10, lng: -160 })).toBeCloseTo(180 * degreeM, 0);
  });

  test("a box includes its edges, and crosses the antimeridian when west exceeds east", () => {
    const holds = (lng) => bboxContains([179, -1, -179, 1], { lat: 1, lng });
    expect([179, 179.5, -179.5, -179, 0].map(holds)).toEqual([true, true, true, true, false]);
  });

  test("the box around a circle holds every point of it, anywhere on Earth", () => {
    const within = (limit) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);
    const position = fc.record({ lat: within(90), lng: within(180) });
    const holds = (centre, point) =>
      bboxContains(bboxAround(centre, distanceM(centre, point) + 1), point);
    fc.assert(fc.property(position, position, holds), { seed: 7, numRuns: 1000 });
  });

  test("an offset lands at its distance, on the far side of the antimeridian too", () => {
    const origin = { lat: -17, lng: 179.9999 };
    const moved = offsetBy(origin, 300, 400);
    expect(moved.lng).toBeLessThan(-179);
    expect(distanceM(origin, moved)).toBeCloseTo(500, 1);
  });

  test("longitudes wrap into range", () => {
    expect([180, 181, -190, 725].map(wrapLng)).toEqual([180, -179, 170, 5]);
  });

  test("coordinates read latitude first, with five decimals", () => {
    expect(formatCoordinates({ lat: 48.3001, lng: -14.2940449 })).toBe("48.30010, -14.29404");
  });
});
