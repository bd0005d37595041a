import { beforeAll, expect, test } from "vitest";
import { distanceM } from "@/core/geo";
import { buildPlaces } from "@/scripts/buildPlaces";
import { searchPlaces } from "@/server/src/features/places/placeSearch";

beforeAll(buildPlaces);

const VADUZ = { lat: 47.141, lng: 9.521 };

test.each([
  ["geo:47.141,9.521?z=17", 17],
  ["GEO:47.141,9.521,455;u=35", 16],
  ["geo:0,0?q=47.141,9.521(Old+walnut)", 16],
  ["https://www.openstreetmap.org/#map=18/47.14100/9.52100&layers=C", 18],
  ["https://www.openstreetmap.org/?mlat=47.141&mlon=9.521#map=14/47.2/9.6", 14],
  ["https://www.google.com/maps/@47.141,9.521,17.25z?entry=ttu", 17],
  [
    `https://www.google.li/maps/place/St%C3%A4dtle/@47.15,9.5,15z/data=${"!4m6".repeat(99)}!8m2!3d47.141!4d9.521!16s%2Fg`,
    15,
  ],
  ["https://www.google.com/maps/place/47%C2%B008'27.6%22N+9%C2%B031'15.6%22E/", 16],
  ["https://www.google.com/maps/search/?api=1&query=47.141%2C9.521", 16],
  ["maps.google.com/?q=loc:47.141,+9.521&z=99", 20],
  ["https://maps.apple.com/?ll=47.141,9.521&q=100%", 16],
  ["Look here https://maps.apple.com/place?coordinate=47.141%2C9.521&name=Tree", 16],
  ["Walnut (Nut) at 47.14100, 9.52100 https://plumward.test/s/1", 16],
  ["8FVF4GRC+CC", 16],
  ["https://plus.codes/8FVF4GRC+CC", 16],
  ["4grc+cc Vaduz, Liechtenstein", 16],
])("%s is a position", (pasted, zoom) => {
  const places = searchPlaces([], pasted);
  expect(places).toMatchObject([{ kind: "coordinates", country: "Liechtenstein", zoom }]);
  expect(distanceM(places[0], VADUZ)).toBeLessThan(10);
});

test("a short plus code alone is the one near the map's centre", () => {
  expect(distanceM(searchPlaces([], "4GRC+CC", { lat: 46.9, lng: 9.4 })[0], VADUZ)).toBeLessThan(
    10,
  );
});

test("OpenStreetMap's short link holds its position", () => {
  const [place] = searchPlaces([], "https://osm.org/go/0EEQjE--");
  expect(distanceM(place, { lat: 51.511, lng: 0.055 })).toBeLessThan(100);
});

test.each([
  "https://maps.app.goo.gl/Linz4GRC",
  "https://www.openstreetmap.org/node/47",
  "geo:0,0?q=Vaduz",
  "geo:91,9.5",
  "4GRC+CC",
])("%s holds no position", (pasted) => expect(searchPlaces([], pasted)).toEqual([]));
