import { expect, test } from "vitest";
import type { Leg } from "@/core/api/plans";
import { distanceM } from "@/core/geo";
import { STREET, tinyMap } from "./tinyMaps";

const named = (name: string) => ({ ...STREET, name });
const written = ({ steps = [] }: Leg) =>
  steps.map((step) => `${step.turn}: ${step.text}, ${step.distanceM}`);

test("directions give each turn with its street and distance, from the tree to the next tree", async () => {
  const { leg, at } = await tinyMap({
    nodes: {
      a: [0, 0],
      b: [200, 0],
      c: [400, 0],
      d: [400, 300],
      e: [900, 300],
      x: [200, -99],
      y: [600, 0],
    },
    ways: {
      abcy: named("Mill Lane"),
      bx: named("Side Street"),
      cd: named("Große Gasse"),
      de: STREET,
    },
  });
  const route = leg("drive", [50, -40], [700, 330]);
  expect(written(route)).toEqual([
    "off_road: Walk north to Mill Lane, 40",
    "depart: Head east on Mill Lane, 350",
    "left: Turn left onto Große Gasse, 300",
    "right: Turn right onto the road, 300",
    "off_road: Park and walk north to the stop, 30",
    "arrive: Arrive at the stop, 0",
  ]);
  expect(route.steps?.map((step) => step.street)).toEqual([
    "Mill Lane",
    "Mill Lane",
    "Große Gasse",
    null,
    null,
    null,
  ]);
  expect(distanceM(route.steps![2], at("c"))).toBeLessThan(0.2);
  expect([route.steps![0], route.steps![5]]).toMatchObject([at([50, -40]), at([700, 330])]);
});

test.each<[[number, number], string]>([
  [[20, 500], "straight: Continue onto New Road"],
  [[-150, 500], "slight_left: Bear left onto New Road"],
  [[300, 200], "right: Turn right onto New Road"],
  [[100, 0], "sharp_right: Turn sharp right onto New Road"],
])("a turn towards %j reads %s", async (end, text) => {
  const { leg } = await tinyMap({
    nodes: { a: [0, 0], b: [0, 200], c: end },
    ways: { ab: named("Old Road"), bc: named("New Road") },
  });
  expect(written(leg("cycle", "a", "c"))[1]).toContain(text);
});

test("a bend needs no instruction unless another way leads on from it", async () => {
  const { leg } = await tinyMap({
    nodes: {
      a: [0, 0],
      b: [0, 200],
      c: [200, 200],
      d: [200, 400],
      e: [120, 600],
      x: [400, 200],
      y: [220, 600],
    },
    ways: { ab: named("Long Lane"), bcde: named("Long Lane"), cx: STREET, dy: STREET },
  });
  expect(written(leg("drive", "a", "e"))).toEqual([
    "depart: Head north on Long Lane, 400",
    "left: Turn left to stay on Long Lane, 200",
    "slight_left: Keep left on Long Lane, 215",
    "arrive: Arrive at the stop, 0",
  ]);
});

test("a roundabout is one step that counts only the ways out", async () => {
  const { leg } = await tinyMap({
    nodes: {
      s: [0, -20],
      e: [20, 0],
      n: [0, 20],
      w: [-20, 0],
      a: [0, -300],
      b: [300, 0],
      c: [0, 300],
      d: [-300, 0],
    },
    ways: {
      senws: { ...STREET, junction: "roundabout" },
      as: named("South Road"),
      be: { ...STREET, oneway: "yes" },
      nc: STREET,
      wd: { highway: "primary", ref: "B 12" },
    },
  });
  expect(written(leg("drive", "a", "d"))).toEqual([
    "depart: Head north on South Road, 280",
    "roundabout: At the roundabout, take the 2nd exit onto B 12, 365",
    "arrive: Arrive at the stop, 0",
  ]);
  expect(leg("drive", "a", "d").steps).toMatchObject([
    { action: "depart", heading: "n", way: "road", point: 0 },
    { action: "roundabout", exit: 2, street: "B 12" },
    { action: "arrive" },
  ]);
});

test("steps and ferries are named as such", async () => {
  const { leg } = await tinyMap({
    nodes: { a: [0, 0], b: [200, 0], c: [208, 0], d: [2000, 0], e: [2200, 0] },
    ways: {
      ab: { highway: "footway" },
      bc: { highway: "steps" },
      cd: { route: "ferry" },
      de: named("Quay"),
    },
  });
  expect(written(leg("walk", "a", "e")).slice(0, -1)).toEqual([
    "depart: Head east on the path, 200",
    "straight: Continue onto the steps, 8",
    "ferry: Take the ferry, 1792",
    "straight: Continue onto Quay, 200",
  ]);
});

test("a straight walk between two trees gives its heading, and steps come only when asked for", async () => {
  const { leg, plan } = await tinyMap({ nodes: { a: [0, 0], b: [900, 0] }, ways: { ab: STREET } });
  expect(written(leg("cycle", [100, 200], [130, 240]))).toEqual([
    "off_road: Walk north-east to the stop, 50",
    "arrive: Arrive at the stop, 0",
  ]);
  expect(plan("walk", ["a", "b"]).legs[0]).not.toHaveProperty("steps");
});

test("a path that splits gets a step, even for the straighter arm or beside a private one", async () => {
  const path = { highway: "path" };
  const { leg } = await tinyMap({
    nodes: { a: [0, 0], b: [0, 200], c: [30, 400], d: [300, 400], x: [-70, 400], y: [60, 600] },
    ways: { abcd: path, bx: path, cy: { ...path, access: "private" } },
  });
  expect(written(leg("walk", "a", "d")).slice(1, -1)).toEqual([
    "slight_right: Keep right on the path, 202",
    "right: Turn right onto the path, 270",
  ]);
});

test("a turn just after a crossing is told once, at its own junction", async () => {
  const path = { highway: "path" };
  const { leg } = await tinyMap({
    nodes: { a: [0, 0], b: [0, 200], c: [0, 204], d: [300, 204], x: [-99, 200], y: [0, 400] },
    ways: { abcy: path, bx: path, cd: path },
  });
  expect(written(leg("walk", "a", "d")).slice(0, -1)).toEqual([
    "depart: Head north on the path, 204",
    "right: Turn right onto the path, 300",
  ]);
});
