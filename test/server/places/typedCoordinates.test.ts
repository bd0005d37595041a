import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceM, formatCoordinates } from "@/core/geo";
import { parseCoordinates } from "@/server/src/features/places/typedCoordinates";

test.each([
  ["48.3001, 14.2940", 48.3001, 14.294],
  ["48.3001,14.2940", 48.3001, 14.294],
  [" (48.3001  14.2940) ", 48.3001, 14.294],
  ["48,3001 14,2940", 48.3001, 14.294],
  ["48,3001, 14,2940", 48.3001, 14.294],
  ["48,3001,14,2940", 48.3001, 14.294],
  ["48,3001;14,2940", 48.3001, 14.294],
  ["48,14", 48, 14],
  ["−33.9, +151.2", -33.9, 151.2],
  ["geo:43.7,-79.3", 43.7, -79.3],
  ["Lat: 43.7 Lon: -79.3", 43.7, -79.3],
  ["33.9° S, 70.6° W", -33.9, -70.6],
  ["14.294e 48.3001n", 48.3001, 14.294],
  ["N 48° 18.000 E 014° 17.640", 48.3, 14.294],
  [`48°18'00.0"N 14°17'38.4"E`, 48.3, 14.294],
])("%s is read as a position", (typed, lat, lng) => {
  expect(parseCoordinates(typed)).toEqual({
    lat: expect.closeTo(lat, 6),
    lng: expect.closeTo(lng, 6),
  });
});

test.each(["91, 14", "48, 181", "48.3", "48 N 14 S", "48°61'N 14°E", "12 High Street", "1 2 3"])(
  "%s is not a position",
  (typed) => expect(parseCoordinates(typed)).toBeUndefined(),
);

test("coordinates that Plumward shares are read back", () => {
  const within = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: within(90), lng: within(180) }), (position) => {
      expect(distanceM(parseCoordinates(formatCoordinates(position))!, position)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});
