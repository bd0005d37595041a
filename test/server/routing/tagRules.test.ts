import { describe, expect, test } from "vitest";
import { TRAVEL_MODES, type TravelMode } from "@/core/travelModes";
import type { Tags } from "@/server/src/routing/osm/elements";
import { STREET, tinyMap } from "./tinyMaps";

/** "highway=path, foot=no" as tags. A way is a residential street unless it says otherwise. */
const tagsOf = (text: string): Tags =>
  Object.fromEntries(text.split(", ").map((tag) => tag.split("=")));

/** The way under test is the 200 m from b to c. The only other way round is 100 km long. */
const shortCut = (way: string, node?: string) =>
  tinyMap({
    nodes: {
      a: [-100, 0],
      b: [0, 0],
      m: [100, 0, node ? tagsOf(node) : undefined],
      c: [200, 0],
      d: [300, 0],
      e: [100, 50_000],
    },
    ways: { ab: STREET, bmc: { ...STREET, ...tagsOf(way) }, cd: STREET, bec: STREET },
  });

/** For walking, cycling and driving: "=" both ways, ">" forward only, "<" backward only, "x" closed. */
async function useOf(way: string, node?: string) {
  const { path } = await shortCut(way, node);
  return TRAVEL_MODES.map((mode) => {
    const paths = `${path(mode, "a", "d")} ${path(mode, "d", "a")}`;
    return { "abmcd dcmba": "=", "abmcd dceba": ">", "abecd dcmba": "<", "abecd dceba": "x" }[
      paths
    ];
  }).join("");
}

describe("who may use a way, as walk, cycle and drive", () => {
  test.each([
    ["highway=residential", "==="],
    ["highway=primary", "==="],
    ["highway=service", "==="],
    ["highway=living_street", "==="],
    ["highway=footway", "==x"],
    ["highway=pedestrian", "==x"],
    ["highway=path", "==x"],
    ["highway=steps", "==x"],
    ["highway=footway, motor_vehicle=yes", "==x"],
    ["highway=cycleway", "x=x"],
    ["highway=cycleway, foot=designated", "==x"],
    ["highway=bridleway", "xxx"],
    ["highway=bridleway, foot=yes, bicycle=yes", "==x"],
    ["highway=, man_made=pier", "==x"],
    ["highway=, railway=platform", "==x"],
    ["highway=, railway=rail", "xxx"],
    ["highway=construction", "xxx"],
    ["highway=proposed, foot=yes", "xxx"],
    ["highway=constructor", "xxx"],
    ["highway=motorway", "xx>"],
    ["highway=motorway, foot=yes, bicycle=yes", "xx>"],
    ["highway=motorway_link", "xx="],
    ["highway=primary, motorroad=yes", "xx="],
    ["highway=trunk", "xx="],
    ["highway=trunk, access=yes", "xx="],
    ["highway=trunk, foot=yes", "=x="],
    ["highway=trunk, sidewalk=both", "=x="],
    ["highway=trunk, bicycle=yes", "x=="],
    ["highway=path, sac_scale=mountain_hiking", "=xx"],
    ["highway=path, sac_scale=demanding_mountain_hiking", "xxx"],
    ["highway=path, sac_scale=alpine_hiking, foot=yes", "xxx"],
    ["highway=via_ferrata, foot=yes", "xxx"],
    ["highway=path, sac_scale=T4", "xxx"],
    ["highway=path, sac_scale=hiking;alpine_hiking", "xxx"],
    ["highway=path, via_ferrata_scale=1+", "xxx"],
    ["highway=path, ladder=yes", "xxx"],
    ["highway=path, trail_visibility=no", "xxx"],
    ["highway=path, hazard=cattle; minefield", "xxx"],
    ["highway=path, mtb:scale=2", "==x"],
    ["highway=path, mtb:scale=3-", "=xx"],
    ["winter_road=yes", "xxx"],
    ["4wd_only=yes", "==x"],
    ["smoothness=horrible", "==x"],
    ["maxwidth=2", "==="],
    ["maxwidth=1,5 m", "==x"],
    [`maxwidth=5'6"`, "==x"],
    [`maxwidth=6'6"`, "==="],
    ["maxheight=150 cm", "==x"],
    ["maxheight=default", "==="],
    ["maxweight=1500 kg", "==x"],
    ["maxweight=3.5", "==="],
    ["highway=trunk, sidewalk:left=yes", "=x="],
    ["highway=trunk, sidewalk=separate", "xx="],
    ["highway=trunk, cycleway:right=track", "x=="],
    ["highway=cycleway, segregated=yes", "==x"],
    ["highway=cycleway, segregated=no, access=private", "xxx"],
    ["access=private, designation=public_footpath", "=xx"],
    ["access=private, designation=restricted_byway", "==x"],
    ["designation=public_footpath, foot=no", "x=="],
    ["highway=track", "==x"],
    ["highway=track, tracktype=grade1", "==x"],
    ["highway=track, access=yes", "==="],
    ["highway=track, motorcar=yes, tracktype=grade3", "==="],
    ["highway=track, motorcar=yes, tracktype=grade4", "==x"],
    ["smoothness=impassable", "=xx"],
    ["highway=service, service=emergency_access", "==x"],
    ["area=yes", "==x"],

    ["access=no", "xxx"],
    ["access=private", "xxx"],
    ["access=agricultural", "xxx"],
    ["access=forestry", "xxx"],
    ["access=delivery", "xxx"],
    ["access=no, foot=permissive", "=xx"],
    ["access=no, bicycle=designated", "x=x"],
    ["access=no, vehicle=yes", "x=="],
    ["vehicle=no", "=xx"],
    ["motor_vehicle=no", "==x"],
    ["motor_vehicle=no, motorcar=yes", "==="],
    ["foot=no", "x=="],
    ["bicycle=no", "=x="],
    ["bicycle=use_sidepath", "=x="],
    ["vehicle=no, bicycle=dismount", "==x"],
    ["motor_vehicle=agricultural; forestry", "==x"],
    ["access=no, motorcar=delivery;yes", "xx="],
    ["access=no, foot=unknown", "xxx"],
    ["access=destination", "==x"],
    ["access:conditional=no @ (22:00-06:00)", "==="],
    ["vehicle=no, vehicle:conditional=yes @ (May-Oct)", "==="],
    ["vehicle=no, vehicle:conditional=yes @ (06:00-10:00)", "=xx"],
    ["vehicle:forward=no", "=<<"],
    ["motor_vehicle:backward=no", "==>"],
    ["access:backward=no, foot=yes", "=>>"],
    ["oneway=yes, bicycle:backward=yes", "==>"],
    ["oneway:motorcar=yes", "==>"],

    ["oneway=yes", "=>>"],
    ["oneway=1", "=>>"],
    ["oneway=true", "=>>"],
    ["oneway=-1", "=<<"],
    ["oneway=reversible", "==x"],
    ["junction=roundabout", "=>>"],
    ["junction=circular", "=>>"],
    ["junction=roundabout, oneway=no", "==="],
    ["highway=motorway, oneway=no", "xx="],
    ["oneway:foot=yes", ">=="],
    ["oneway:bicycle=-1", "=<="],
    ["oneway:motor_vehicle=yes", "==>"],
    ["oneway=yes, oneway:bicycle=no", "==>"],
    ["oneway=yes, cycleway=opposite", "==>"],
    ["oneway=yes, cycleway:left=opposite_lane", "==>"],
    ["oneway=-1, cycleway:right=opposite_track", "==<"],
    ["oneway=yes, cycleway:left=lane, cycleway:left:oneway=-1", "==>"],
    ["oneway=yes, cycleway=lane", "=>>"],

    ["highway=, route=ferry", "==="],
    ["highway=, route=ferry, foot=yes", "==x"],
    ["highway=, route=ferry, bicycle=yes", "==x"],
    ["highway=, route=ferry, foot=yes, motorcar=yes", "==="],
    ["highway=, route=ferry, access=private", "xxx"],
  ])("%s: %s", async (way, use) => {
    expect(await useOf(way)).toBe(use);
  });
});

describe("who may pass a node, as walk, cycle and drive", () => {
  const CAR_STOPPERS =
    "bollard block stile kissing_gate turnstile cycle_barrier motorcycle_barrier jersey_barrier bus_trap sump_buster chain log planter debris yes";

  test.each([
    ["barrier=gate", "==="],
    ["barrier=toll_booth", "==="],
    ["barrier=no", "==="],
    ["barrier=full, railway=level_crossing", "==="],
    ["barrier=height_restrictor, maxheight=1.6", "==x"],
    ["barrier=block, access=permissive", "==x"],
    ["barrier=full-height_turnstile", "=xx"],
    ["barrier=hedge", "xxx"],
    ["barrier=wall", "xxx"],
    ["barrier=fence", "xxx"],
    ["barrier=fence, foot=yes", "=xx"],
    ["barrier=gate, access=private", "xxx"],
    ["barrier=gate, locked=yes", "xxx"],
    ["barrier=gate, motor_vehicle=no", "==x"],
    ["barrier=bollard, motorcar=yes", "==="],
    ["highway=crossing, bicycle=no", "==="],
    ...CAR_STOPPERS.split(" ").map((barrier) => [`barrier=${barrier}`, "==x"]),
  ])("%s: %s", async (node, use) => {
    expect(await useOf("highway=residential", node)).toBe(use);
  });
});

test.each<[TravelMode, string, number[]]>([
  ["drive", "highway=traffic_signals", [3, 3]],
  ["cycle", "highway=traffic_signals, traffic_signals:direction=forward", [3, 0]],
  ["drive", "highway=traffic_signals, direction=backward", [0, 3]],
  ["walk", "highway=traffic_signals", [0, 0]],
])("to %s through %s takes %j s more, there and back", async (mode, node, waits) => {
  const [lit, plain] = [await shortCut("name=Lit", node), await shortCut("name=Plain")];
  const waitS = (from, to) =>
    lit.leg(mode, from, to).durationS - plain.leg(mode, from, to).durationS;
  expect([waitS([-1, 0], [201, 0]), waitS([201, 0], [-1, 0])]).toEqual(waits);
});

describe("speeds", () => {
  async function secondsAcross(mode: TravelMode, way: string) {
    const { leg } = await shortCut(way);
    return leg(mode, [-1, 0], [201, 0]).durationS;
  }

  test.each<[TravelMode, string, number]>([
    ["walk", "highway=footway", 5],
    ["walk", "highway=steps", 4],
    ["walk", "highway=path, surface=sand", 2.5],
    ["walk", "maxspeed=50", 5],
    ["cycle", "highway=cycleway", 15],
    ["cycle", "highway=footway", 4],
    ["cycle", "highway=footway, bicycle=yes", 13],
    ["cycle", "highway=steps", 2],
    ["cycle", "bicycle=dismount", 4],
    ["cycle", "highway=track", 12],
    ["cycle", "highway=track, surface=gravel", 6],
    ["cycle", "maxspeed=10", 10],
    ["drive", "highway=residential", 25],
    ["drive", "highway=primary", 65],
    ["drive", "maxspeed=50", 40],
    ["drive", "maxspeed=10 mph", 12.9],
    ["drive", "maxspeed=5 knots", 7.4],
    ["drive", "maxspeed=walk", 4.8],
    ["drive", "maxspeed=50, maxspeed:forward=20", 16],
    ["drive", "maxspeed=50, maxspeed:backward=20", 40],
    ["drive", "maxspeed=none", 25],
    ["drive", "maxspeed=DE:urban", 25],
    ["drive", "maxspeed=0", 25],
    ["drive", "highway=primary, surface=mud", 10],
    ["drive", "highway=primary, smoothness=very_bad", 20],
    ["drive", "highway=service, service=parking_aisle", 10],
    ["drive", "highway=track, motorcar=yes, maxspeed=80", 15],
  ])("%s on %s: %d km/h", async (mode, way, kmh) => {
    expect(Math.abs((await secondsAcross(mode, way)) - (200 * 3.6) / kmh)).toBeLessThan(2.1);
  });

  test.each([
    ["20", 1200],
    ["01:05", 3900],
    ["0:10:30", 630],
    ["PT1H5M", 3900],
    ["soon", 144],
  ])("a ferry with duration=%s takes %d s", async (duration, seconds) => {
    expect(await secondsAcross("drive", `highway=, route=ferry, duration=${duration}`)).toBe(
      seconds,
    );
  });
});

test("a car drives on a street for local traffic to reach a stop there, at no extra time", async () => {
  const [local, open] = await Promise.all([shortCut("access=destination"), shortCut("access=yes")]);
  expect(local.path("drive", "a", "m")).toBe("abm");
  expect(local.leg("drive", "a", "m")).toEqual(open.leg("drive", "a", "m"));
});

test.each<[string, string | undefined, string[]]>([
  ["ford=yes", undefined, ["ford", "ford", "ford"]],
  ["name=Splash", "ford=yes", ["ford", "ford", "ford"]],
  ["highway=steps", undefined, ["steps", "steps", ""]],
  ["highway=path, sac_scale=T2, tidal=yes", undefined, ["mountain_path,sometimes_closed", "", ""]],
  ["highway=, route=ferry", undefined, ["ferry", "ferry", "ferry"]],
  ["motor_vehicle:conditional=no @ (Sa; Su)", undefined, ["", "", "sometimes_closed"]],
  ["access:conditional=no @ snow, foot=yes, bicycle=yes", undefined, ["", "", "sometimes_closed"]],
  ["vehicle:conditional=no @ (weight>7.5)", undefined, ["", "", ""]],
  [
    "highway=path",
    "barrier=gate, opening_hours=08:00-20:00",
    ["sometimes_closed", "sometimes_closed", ""],
  ],
  ["highway=path", "barrier=gate, opening_hours=24/7", ["", "", ""]],
])("%s through %s warns of %j, and only those who pass", async (way, node, cautions) => {
  const { leg } = await shortCut(way, node);
  expect(TRAVEL_MODES.map((mode) => leg(mode, "a", "d").cautions.join())).toEqual(cautions);
  expect(leg("walk", "a", "b").cautions).toEqual([]);
});

test.each([
  ["sidewalk=no", 350, "aqb"],
  ["sidewalk=no", 900, "ab"],
  ["maxspeed=50", 200, "aqb"],
  ["maxspeed=50", 400, "ab"],
  ["sidewalk=both", 200, "ab"],
])(
  "beside a main road with %s, and a lane %d m off, a walk goes by %s",
  async (way, offM, wanted) => {
    const { path, leg } = await tinyMap({
      nodes: { a: [0, 0], b: [1000, 0], q: [500, offM] },
      ways: { ab: { highway: "primary", ...tagsOf(way) }, aqb: STREET },
    });
    expect(path("walk", "a", "b")).toBe(wanted);
    // The wish for quiet chooses the way, and adds nothing to its time.
    for (const { distanceM, durationS } of [leg("walk", "a", "b"), leg("walk", [200, 0], "q")]) {
      expect(Math.abs(durationS - distanceM * 0.72)).toBeLessThan(1.5);
    }
  },
);
