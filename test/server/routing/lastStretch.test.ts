import { describe, expect, test } from "vitest";
import { distanceM } from "@/core/geo";
import type { Tags } from "@/server/src/routing/osm/elements";
import { travelTimes } from "@/server/src/routing/travelTimes";
import { lineOf, STREET, tinyMap, type Place, type Sketch } from "./tinyMaps";

const PATH = { highway: "path", bicycle: "no" };

describe("with something between a stop and the nearest way", () => {
  /** Streets along 0 and 300 m north, linked in the west. Between them, a line at 20 m north. */
  const twoSides = (tags: Tags, letters = "xy") =>
    tinyMap({
      nodes: {
        a: [0, 0],
        b: [2000, 0],
        c: [0, 300],
        d: [900, 300],
        x: [100, 20],
        y: [3000, 20],
        z: [3000, 30],
        w: [100, 30],
      },
      ways: { bacd: STREET, [letters]: tags },
    });

  test.each<[Tags, number, string?]>([
    [{ waterway: "canal" }, 260],
    [{ railway: "rail" }, 260],
    [{ highway: "motorway" }, 260],
    [{ natural: "cliff" }, 260],
    [{ natural: "water" }, 260, "xyzwx"],
    [{ waterway: "stream" }, 40],
    [{ waterway: "canal", tunnel: "culvert" }, 40],
    [{ railway: "rail", bridge: "viaduct" }, 40],
    [{ railway: "tram" }, 40],
  ])("%j makes the gap %d m", async (tags, offRoadM, letters) => {
    const { leg } = await twoSides(tags, letters);
    for (const mode of ["walk", "drive"] as const) {
      expect(leg(mode, "a", [500, 40])).toMatchObject({ offRoadM, crossesObstacle: false });
    }
  });

  test("a tree mapped just in the water joins the bank beside it", async () => {
    const { leg } = await twoSides({ natural: "water" }, "xyzwx");
    expect(leg("walk", "a", [500, 22])).toMatchObject({ offRoadM: 22, crossesObstacle: false });
  });

  test("two stops facing each other are not joined straight, and one with no way on its side says so", async () => {
    const { leg, region, at } = await twoSides({ waterway: "river" });
    expect(leg("walk", [500, 15], [500, 40]).distanceM).toBe(1575);
    const places: Place[] = ["a", [1900, 40], [0, 9000]];
    expect(travelTimes([region], "walk", places.map(at))[0]).toEqual([
      { durationS: 0, estimated: false, crossesObstacle: false },
      {
        durationS: leg("walk", "a", [1900, 40]).durationS,
        estimated: false,
        crossesObstacle: true,
      },
      { durationS: 7200, estimated: true, crossesObstacle: false },
    ]);
  });
});

describe("a stop in a forest", () => {
  /** A road east from a to c, and a path from b through the forest to c. */
  const forest = (nodes: Sketch["nodes"] = {}, ways: Sketch["ways"] = {}) =>
    tinyMap({
      nodes: { a: [0, 0], b: [1000, 0], c: [2000, 0], p: [1000, 900], q: [2000, 900], ...nodes },
      ways: { abc: { ...STREET, name: "Mill Lane" }, bpqc: PATH, ...ways },
    });

  test.each(["drive", "cycle"] as const)(
    "is walked to from where a %s must end, and back",
    async (mode) => {
      const { plan, leg, at } = await forest();
      const [out, back] = plan(mode, ["a", [1400, 900]], { roundTrip: true, steps: true }).legs;
      expect(out).toMatchObject({
        distanceM: 2300,
        offRoadM: 0,
        startParking: null,
        endParking: { walkM: 1300 },
      });
      expect(out.durationS).toBe(leg(mode, "a", "b").durationS + 936);
      expect(back).toMatchObject({
        durationS: out.durationS,
        startParking: { walkM: 1300 },
        endParking: null,
      });
      expect(distanceM(lineOf(out)[out.endParking!.point], at("b"))).toBeLessThan(0.2);
      expect(distanceM(back.startParking!, at("b"))).toBeLessThan(0.2);
      expect([...out.steps!, ...back.steps!].map(({ text }) => text)).toEqual([
        "Head east on Mill Lane",
        "Park and walk north on the path",
        "Arrive at the stop",
        "Walk west on the path",
        `${mode === "drive" ? "Drive" : "Cycle"} west on Mill Lane`,
        "Arrive at the stop",
      ]);
    },
  );

  test.each<[string, Sketch["nodes"], Sketch["ways"]]>([
    ["there is a car park", { k: [2020, 10, { amenity: "parking" }] }, {}],
    ["the nearer path is fenced off", { p: [1000, 900, { barrier: "fence" }] }, {}],
    [
      "the nearer road is a trunk road",
      { d: [3000, 0] },
      { abc: { highway: "trunk" }, cd: STREET },
    ],
  ])("is reached from a little farther off if %s", async (_, nodes, ways) => {
    const { leg } = await forest(nodes, ways);
    expect(leg("drive", "a", [1450, 900]).endParking?.walkM).toBe(1450);
  });

  test("shares the car's place with another there, in whichever order", async () => {
    const { plan } = await forest();
    const stops: Place[] = [
      [1300, 900],
      [1600, 900],
    ];
    for (const inOrder of [stops, stops.toReversed()]) {
      const { legs, distanceM: totalM } = plan("drive", ["a", ...inOrder], { roundTrip: true });
      expect(legs[1]).toMatchObject({ onFoot: true, distanceM: 300, durationS: 216 });
      expect(distanceM(legs[0].endParking!, legs[2].startParking!)).toBe(0);
      expect(totalM).toBe(5000);
    }
  });

  test("is not walked to the long way round when the road is a field away", async () => {
    const { leg } = await forest({ r: [1400, 70] }, { pr: PATH });
    expect(leg("drive", "a", "r")).toMatchObject({ offRoadM: 70, endParking: null });
  });
});
