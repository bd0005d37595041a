import { describe, expect, test } from "vitest";
import { TRAVEL_MODES } from "@/core/travelModes";
import type { Tags } from "@/server/src/routing/osm/elements";
import { STREET, tinyMap } from "./tinyMaps";

const ONE_WAY = { ...STREET, oneway: "yes" };

/**
 * Traffic runs east along a-b-c-d-e, with side streets in from s and out to x and y. Every end leads
 * to the far hub h and back.
 *
 *         x       y
 *     a - b - c - d - e
 *         s
 */
const street = (...relations: [string, Tags][]) =>
  tinyMap({
    nodes: {
      a: [0, 0],
      b: [200, 0],
      c: [400, 0],
      d: [600, 0],
      e: [800, 0],
      s: [200, -200],
      x: [200, 200],
      y: [600, 200],
      h: [5000, -500],
    },
    ways: {
      ...Object.fromEntries(
        ["ab", "bc", "cd", "de", "sb", "bx", "dy"].map((way) => [way, ONE_WAY]),
      ),
      ...Object.fromEntries(["ha", "he", "hs", "hx", "hy"].map((way) => [way, STREET])),
    },
    relations: relations.map(([members, tags]) => [members, { type: "restriction", ...tags }]),
  });

describe("a restriction at a node", () => {
  test.each<[Tags, string[]]>([
    [{ restriction: "no_left_turn" }, ["cycle", "drive"]],
    [{ restriction: "no_left_turn", except: "psv; bicycle" }, ["drive"]],
    [{ restriction: "no_left_turn", except: "motorcar" }, ["cycle"]],
    [{ "restriction:bicycle": "no_left_turn" }, ["cycle"]],
    [{ "restriction:motorcar": "no_left_turn" }, ["drive"]],
    [{ "restriction:hgv": "no_left_turn" }, []],
    [{ restriction: "no_left_turn_on_red" }, []],
  ])("%j binds %j", async (tags, bound) => {
    const { path } = await street(["from:ab via:b to:bx", tags]);
    expect(TRAVEL_MODES.filter((mode) => path(mode, "a", "x") !== "abx")).toEqual(bound);
  });

  test("no_* bans that turn alone", async () => {
    const { path } = await street(["from:ab via:b to:bx", { restriction: "no_left_turn" }]);
    expect(path("drive", "a", "x")).toMatch(/hx$/);
    expect([path("drive", "a", "c"), path("drive", "s", "x")]).toEqual(["abc", "sbx"]);
  });

  test("only_* bans every other turn for traffic from that way", async () => {
    const { path } = await street(["from:ab via:b to:bc", { restriction: "only_straight_on" }]);
    expect(path("drive", "a", "x")).toMatch(/hx$/);
    expect([path("drive", "a", "c"), path("drive", "s", "x")]).toEqual(["abc", "sbx"]);
  });

  test("no_entry bans the turn from each of its ways", async () => {
    const { path } = await street(["from:ab from:sb via:b to:bx", { restriction: "no_entry" }]);
    for (const from of "as") expect(path("drive", from, "x")).toMatch(/hx$/);
  });

  test("it holds for a leg that starts just before the turn and ends just after", async () => {
    const { path } = await street(["from:ab via:b to:bx", { restriction: "no_left_turn" }]);
    expect(path("drive", [150, 0], [200, 50])).toBe("bcdehsb");
  });

  test.each(["from:ab via:b to:zz", "from:ab to:bc", "from:ab via:d to:bc", "from:ab via:b to:de"])(
    "one whose members are missing or apart is skipped: %s",
    async (members) => {
      const { path } = await street([members, { restriction: "only_straight_on" }]);
      expect(path("drive", "a", "x")).toBe("abx");
    },
  );
});

describe.each(["cycle", "drive"] as const)("a restriction over via ways, for %s", (mode) => {
  test("no_* bans the whole sequence and no part of it", async () => {
    const { path } = await street(["from:ab via:bc via:cd to:dy", { restriction: "no_left_turn" }]);
    expect(path(mode, "a", "y")).toMatch(/hy$/);
    expect(path(mode, "a", "e")).toBe("abcde");
    expect(path(mode, "s", "y")).toBe("sbcdy");
    expect(path(mode, "a", [500, 0])).toBe("abc");
  });

  test("only_* bans leaving the sequence at any point", async () => {
    const { path } = await street([
      "from:ab via:bc via:cd to:de",
      { restriction: "only_straight_on" },
    ]);
    expect(path(mode, "a", "x")).toMatch(/hx$/);
    expect(path(mode, "a", "y")).toMatch(/hy$/);
    expect([path(mode, "a", "e"), path(mode, "s", "y")]).toEqual(["abcde", "sbcdy"]);
  });

  test("one that begins inside another holds too", async () => {
    const { path } = await street(
      ["from:ab via:bc via:cd to:de", { restriction: "no_straight_on" }],
      ["from:bc via:cd to:dy", { restriction: "no_left_turn" }],
    );
    expect([path(mode, "a", "y"), path(mode, "a", "e")]).toEqual(["ahy", "ahe"]);
    expect(path(mode, "s", "e")).toBe("sbcde");
  });
});

test("a car turns round at a dead end, and a bicycle at the next junction", async () => {
  const { path } = await tinyMap({
    nodes: { a: [0, 0], b: [200, 0], c: [400, 0], d: [600, 0], x: [200, 200], y: [400, 900] },
    ways: { ab: STREET, bcd: STREET, bx: STREET, cy: STREET },
    relations: [["from:ab via:b to:bx", { type: "restriction", restriction: "no_left_turn" }]],
  });
  expect(TRAVEL_MODES.map((mode) => path(mode, "a", "x"))).toEqual(["abx", "abcbx", "abcdcbx"]);
});
