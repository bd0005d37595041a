import polyline from "@mapbox/polyline";
import { expect, test } from "vitest";
import { formatDuration } from "@/core/format/duration";
import { linesOf } from "@/core/legLines";
import { copiesWithin } from "@/lib/routes/offlineCopies";
import { EMPTY_DRAFT, hasUnsavedChanges, savableFields } from "@/lib/routes/routeDraft";
import { changesFrom, newsOfSpots, newsOfStops } from "@/lib/routes/stopNews";
import { canBeTravelled, tripProgress, waypointsOf } from "@/lib/routes/waypoints";

const stop = (id, lng = 0) => ({ spotId: id, spot: { id, lat: 0, lng } });
const GONE = { spotId: "gone", spot: null };
const [A, B, C] = ["a", "b", "c"].map(stop);
const draft = (fields) => ({ ...EMPTY_DRAFT, ...fields });

test("each waypoint has the leg that leads to it, past an unavailable stop", () => {
  const outline = (fields) =>
    waypointsOf(draft({ stops: [GONE, A, B], legs: ["one", "two", "three"], ...fields })).map(
      ({ stop, position, leg }) => [stop?.number, position.lng, leg],
    );
  expect(outline({})).toEqual([
    [1, 0, undefined],
    [2, 1, "one"],
  ]);
  expect(outline({ roundTrip: true }).at(-1)).toEqual([undefined, 0, "two"]);
  expect(outline({ roundTrip: true, startFromHere: true, start: { lat: 0, lng: 9 } })).toEqual([
    [1, 0, "one"],
    [2, 1, "two"],
    [undefined, 9, "three"],
  ]);
});

test("one available stop is no route, even from here and back", () => {
  expect(canBeTravelled(draft({ stops: [A, GONE], start: B.spot, roundTrip: true }))).toBe(false);
});

test("no stop is skipped when others are removed or moved on the way", () => {
  const next = (stops) => tripProgress(draft({ stops, handedOver: ["a"] })).next?.key;
  expect([next([A, B, C]), next([B, C]), next([C, A, B]), next([A, GONE])]).toEqual([
    "b",
    "b",
    "c",
    undefined,
  ]);
});

test("an unavailable stop stays in its saved route, and enters no other", () => {
  const stops = [A, GONE, B];
  const saved = {
    mode: "walk",
    roundTrip: false,
    startFromHere: false,
    stopSpotIds: ["a", "gone", "b"],
  };
  expect(savableFields(draft({ stops })).stopSpotIds).toEqual(["a", "b"]);
  expect(hasUnsavedChanges(draft({ stops, saved, start: C.spot }))).toBe(false);
  expect(hasUnsavedChanges(draft({ stops, saved, startFromHere: true }))).toBe(true);
  expect(hasUnsavedChanges(draft({ stops: [A, B], saved }))).toBe(true);
});

test("a leg is dashed off the ways and where it is an estimate", () => {
  const drawn = (length, flags) =>
    linesOf({
      line: polyline.encode(
        Array.from({ length }, (_, lng) => [0, lng]),
        6,
      ),
      startsOffRoad: false,
      ...flags,
    }).map(({ points, isDashed }) => points.map(({ lng }) => lng).join(isDashed ? ":" : "-"));
  expect(drawn(4, { startsOffRoad: true, endsOffRoad: true })).toEqual(["0:1", "1-2", "2:3"]);
  expect(drawn(7, { startParking: { point: 2 }, endParking: { point: 4 } })).toEqual([
    "0:1:2",
    "2-3-4",
    "4:5:6",
  ]);
  expect(drawn(3, { onFoot: true })).toEqual(["0:1:2"]);
  expect(drawn(4, { endsOffRoad: true })).toEqual(["0-1-2", "2:3"]);
  expect(drawn(2, { startsOffRoad: true, endsOffRoad: true })).toEqual(["0:1"]);
  expect(drawn(2, { estimated: true })).toEqual(["0:1"]);
});

test("when room runs out, directions go before routes, and the oldest first", () => {
  const routes = ["new", "mid", "old"].map((id) => ({
    id,
    legs: [{ line: "x".repeat(1000), steps: ["y".repeat(5000)] }],
  }));
  const kept = (room) =>
    copiesWithin(routes, room).map(({ id, legs }) => (legs[0].steps ? `${id}+` : id));
  expect([kept(20_000), kept(9000), kept(2500)]).toEqual([
    ["new+", "mid+", "old+"],
    ["new+", "mid", "old"],
    ["new", "mid"],
  ]);
});

test("a forgotten spot takes the line and totals with it", () => {
  const route = { stops: [A, B], legs: ["one"], distanceM: 5, durationS: 5 };
  expect(changesFrom(newsOfStops([C]), route)).toBeNull();
  expect(changesFrom(newsOfStops([{ spotId: "b", spot: null }]), route)).toEqual({
    stops: [A, { spotId: "b", spot: null }],
    legs: [],
    distanceM: null,
    durationS: null,
  });
});

test("a moved spot takes the line with it, and a renamed one does not", () => {
  const route = { stops: [{ ...A, spot: { ...A.spot, plantName: null } }, GONE], legs: ["one"] };
  const after = (news) => changesFrom(newsOfSpots([news, { id: "gone", lat: 1 }]), route);
  expect(after({ id: "a", lat: 0, likeCount: 3 })).toBeNull();
  expect(after({ id: "a", plantName: "Quince" })).toEqual({
    stops: [{ ...A, spot: { ...A.spot, plantName: "Quince" } }, GONE],
  });
  expect(after({ id: "a", lat: 2 })).toMatchObject({
    stops: [{ spot: { lat: 2 } }, GONE],
    legs: [],
  });
});

test("times are shown in minutes and hours", () => {
  expect([0, 5, 1620, 3590, 3900].map(formatDuration)).toEqual([
    "0 min",
    "1 min",
    "27 min",
    "1 h",
    "1 h 5 min",
  ]);
});
