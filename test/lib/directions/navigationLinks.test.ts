import { expect, test } from "vitest";
import { TRAVEL_MODES } from "@/core/travelModes";
import { navigationLinks, placesPerLink } from "@/lib/directions/navigationLinks";

const ios = (version) => ({ os: "ios", version });
const ANDROID = { os: "android", version: "35" };
const WEB = { os: "web", version: "0.0.0" };
const PLACES = [1, 2, 3, 4].map((degrees) => ({ lat: degrees + 0.5, lng: -degrees }));

test.each([
  [
    ios("18.4"),
    "cycle",
    "https://maps.apple.com/directions?destination=1.500000,-1.000000&mode=cycling",
  ],
  [
    ios("18.10.1"),
    "walk",
    "https://maps.apple.com/directions?destination=1.500000,-1.000000&mode=walking",
  ],
  [
    ios("26"),
    "drive",
    "https://maps.apple.com/directions?destination=1.500000,-1.000000&mode=driving",
  ],
  [ios("18.3.2"), "walk", "https://maps.apple.com/?daddr=1.500000,-1.000000&dirflg=w"],
  [ios("17.5"), "drive", "https://maps.apple.com/?daddr=1.500000,-1.000000&dirflg=d"],
  [
    ios("17.5"),
    "cycle",
    "https://www.google.com/maps/dir/?api=1&destination=1.500000%2C-1.000000&travelmode=bicycling&dir_action=navigate",
  ],
  [ANDROID, "cycle", "google.navigation:q=1.500000,-1.000000&mode=b"],
])("%o is sent to one place, to %s, by its own kind of link", (device, mode, link) => {
  expect(navigationLinks(device, [PLACES[0]], mode)[0]).toBe(link);
});

test("waypoints keep their order", () => {
  const three = PLACES.slice(0, 3);
  expect(navigationLinks(ANDROID, three, "walk")).toEqual([
    "https://www.google.com/maps/dir/?api=1&destination=3.500000%2C-3.000000&waypoints=1.500000%2C-1.000000%7C2.500000%2C-2.000000&travelmode=walking&dir_action=navigate",
  ]);
  expect(navigationLinks(ios("26.1"), three, "walk")[0]).toBe(
    "https://maps.apple.com/directions?destination=3.500000,-3.000000&waypoint=1.500000,-1.000000&waypoint=2.500000,-2.000000&mode=walking",
  );
});

test("every link, fallbacks included, carries all the places that its device is given", () => {
  for (const device of [ios("15.1"), ios("18.3"), ios("18.4"), ANDROID, WEB]) {
    for (const mode of TRAVEL_MODES) {
      const places = PLACES.slice(0, placesPerLink(device, mode));
      for (const link of navigationLinks(device, places, mode)) {
        expect(link.match(/\d\.500000/g)).toHaveLength(places.length);
      }
    }
  }
});
