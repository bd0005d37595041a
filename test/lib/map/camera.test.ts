import fc from "fast-check";
import { expect, test } from "vitest";
import { mapApi } from "@/core/api/map";
import { bboxAround, bboxContains, offsetBy } from "@/core/geo";
import { cameraFitting, middleOf, viewOf } from "@/lib/map/camera";
import { areaToList, areaToLoad, reachOf } from "@/lib/map/mapArea";
import { fromRegion, toRegion } from "@/lib/map/mapRegion";

const PHONE = { width: 390, height: 700 };
const within = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const position = fc.record({ lat: within(-80, 80), lng: within(-180, 180) });
const camera = fc.record({ centre: position, zoom: within(0, 20) });
const check = (property) => fc.assert(property, { seed: 7, numRuns: 300 });

test("a view over the antimeridian has a west greater than its east", () => {
  const { bbox } = viewOf({ centre: { lat: -17, lng: 180 }, zoom: 8 }, PHONE);
  expect(bbox[0]).toBeGreaterThan(bbox[2]);
  expect([179.5, -179.5, 0].map((lng) => bboxContains(bbox, { lat: -17, lng }))).toEqual([
    true,
    true,
    false,
  ]);
  expect(Math.abs(middleOf(bbox).lng)).toBeCloseTo(180);
});

test("a view takes in the parts that are covered, around the centre of the rest", () => {
  const padding = { top: 100, bottom: 300, left: 0, right: 0 };
  const [, south, , north] = viewOf({ centre: { lat: 0, lng: 0 }, zoom: 12 }, PHONE, padding).bbox;
  expect(north / -south).toBeCloseTo(250 / 450, 3);
});

test("the area asked of the server is a valid query that holds the whole view", () => {
  check(
    fc.property(camera, (given) => {
      const view = viewOf(given, PHONE);
      const { bbox } = mapApi.getMap.query.parse(areaToLoad(view));
      const [west, south, east, north] = view.bbox;
      for (const point of [{ lat: south, lng: west }, { lat: north, lng: east }, given.centre])
        expect(bboxContains(bbox, point)).toBe(true);
    }),
  );
});

test("Nearby covers a wide view, and a kilometre around a close one", () => {
  const centre = { lat: 48, lng: 14 };
  const wide = viewOf({ centre, zoom: 12 }, PHONE);
  expect(areaToList(wide)).toEqual(wide.bbox);
  expect(areaToList(viewOf({ centre, zoom: 18 }, PHONE))).toEqual(bboxAround(centre, 1000));
});

test("Nearby reaches a round distance from the user, or from the centre of a view of somewhere else", () => {
  const centre = { lat: 48, lng: 14 };
  const [near, far] = [offsetBy(centre, 300, 0), offsetBy(centre, 377_000, 0)];
  const at = (zoom, user) => reachOf(viewOf({ centre, zoom }, PHONE), user);
  expect(at(18, near)).toEqual({ origin: near, isFromUser: true, radiusM: 1000 });
  expect(at(14, far)).toEqual({ origin: centre, isFromUser: false, radiusM: 3000 });
  expect(at(1, null)).toEqual({ origin: centre, isFromUser: false });
});

test("a fit shows every point", () => {
  check(
    fc.property(fc.array(position, { minLength: 1 }), (points) => {
      const { bbox } = viewOf(cameraFitting(points, PHONE), PHONE);
      expect(points.filter((point) => !bboxContains(bbox, point))).toEqual([]);
    }),
  );
});

test("a fit over the antimeridian goes the short way", () => {
  const { centre, zoom } = cameraFitting(
    [
      { lat: -17, lng: 179.9 },
      { lat: -17, lng: -179.7 },
    ],
    PHONE,
  );
  expect(centre.lng).toBeCloseTo(-179.9);
  expect(zoom).toBeGreaterThan(10);
});

test("a camera comes back unchanged from a phone's region", () => {
  check(
    fc.property(position, within(2, 20), (centre, zoom) => {
      const back = fromRegion(toRegion({ centre, zoom }, PHONE), PHONE);
      expect(back.centre).toEqual(centre);
      expect(back.zoom).toBeCloseTo(zoom);
    }),
  );
});

test("a region never reaches past a pole, which Apple's map would refuse", () => {
  check(
    fc.property(camera, (given) => {
      const { latitude, latitudeDelta } = toRegion(given, PHONE);
      expect(Math.abs(latitude) + latitudeDelta / 2).toBeLessThanOrEqual(90);
    }),
  );
});
