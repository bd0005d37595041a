import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceM } from "@/core/geo";
import { contract } from "@/server/src/routing/hierarchy/contract";
import { UNREACHABLE } from "@/server/src/routing/hierarchy/hierarchy";
import { PathTable } from "@/server/src/routing/hierarchy/PathTable";
import { strongComponents } from "@/server/src/routing/network/components";
import { lengthOf, lineOf, tinyMap, type Sketch } from "./tinyMaps";

type Arc = [tail: number, head: number, cost: number];

function dijkstra(vertexCount: number, arcs: Arc[], source: number) {
  const costs = Array.from({ length: vertexCount }, (_, vertex) =>
    vertex === source ? 0 : Infinity,
  );
  for (const open = new Set(costs.keys()); open.size > 0;) {
    const nearest = [...open].reduce((a, b) => (costs[b] < costs[a] ? b : a));
    open.delete(nearest);
    for (const [tail, head, cost] of arcs) {
      if (tail === nearest) costs[head] = Math.min(costs[head], costs[tail] + cost);
    }
  }
  return costs;
}

/** Loops, parallel arcs, ties and unconnected parts included. */
const graphs = fc
  .tuple(fc.integer({ min: 1, max: 40 }), fc.constantFrom(2, 1000))
  .chain(([vertexCount, maxCost]) => {
    const vertex = fc.nat(vertexCount - 1);
    const arc = fc.tuple(vertex, vertex, fc.integer({ min: 1, max: maxCost }));
    return fc.array(arc, { maxLength: 4 * vertexCount, size: "max" }).map((arcs) => {
      const [tails, heads, costs] = [0, 1, 2].map((column) =>
        Int32Array.from(arcs, (each) => each[column]),
      );
      const graph = { vertexCount, tails, heads, costs, labels: Int32Array.from(arcs.keys()) };
      const expected = Array.from({ length: vertexCount }, (_, source) =>
        dijkstra(vertexCount, arcs, source),
      );
      return { graph, arcs, expected };
    });
  });

test("the hierarchy finds Dijkstra's cost between any two vertices, and a real path of that cost", () => {
  fc.assert(
    fc.property(
      graphs,
      fc.constantFrom(undefined, 4, 1500),
      ({ graph, arcs, expected }, maxCost) => {
        const { hierarchy, rankOf } = contract(graph);
        const ends = Array.from(rankOf, (vertex) => [{ vertex, cost: 0 }]);
        const table = new PathTable(hierarchy, ends, ends, maxCost);
        function walkedCost(from: number, to: number) {
          if (table.cost(from, to) === UNREACHABLE) return Infinity;
          let [at, total] = [from, 0];
          for (const [tail, head, cost] of table
            .path(from, to)
            .labels.map((label) => arcs[label])) {
            [at, total] = [tail === at ? head : NaN, total + cost];
          }
          return at === to && total === table.cost(from, to) ? total : "a broken path";
        }
        expect(expected.map((row, from) => row.map((_, to) => walkedCost(from, to)))).toEqual(
          expected.map((row) => row.map((cost) => (cost > (maxCost ?? cost) ? Infinity : cost))),
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test("two vertices share a component exactly when each reaches the other", () => {
  fc.assert(
    fc.property(graphs, ({ graph, expected }) => {
      const component = strongComponents(graph);
      expect(expected.map((row, a) => row.map((_, b) => component[a] === component[b]))).toEqual(
        expected.map((row, a) => row.map((cost, b) => cost + expected[b][a] < Infinity)),
      );
    }),
    { seed: 2, numRuns: 60 },
  );
});

test("a ride through any grid of one-ways and surfaces takes Dijkstra's time, along its line", async () => {
  const SIDE = 5;
  const letters = [..."abcdefghijklmnopqrstuvwxy"];
  const nodes: Sketch["nodes"] = Object.fromEntries(
    letters.map((letter, at) => [
      letter,
      [(at % SIDE) * 300 + ((at * 37) % 90), Math.floor(at / SIDE) * 250],
    ]),
  );
  const sides = letters.flatMap((_, at) => [
    ...(at % SIDE < SIDE - 1 ? [[at, at + 1]] : []),
    ...(at + SIDE < letters.length ? [[at, at + SIDE]] : []),
  ]);
  const KMH = { asphalt: 15, sett: 9, sand: 3 };
  const street = fc.record({
    oneway: fc.constantFrom("no", "yes", "-1"),
    surface: fc.constantFrom("asphalt", "sett", "sand"),
  });
  const streets = fc.array(street, { minLength: sides.length, maxLength: sides.length });
  const visits = fc.shuffledSubarray([...letters.keys()], { minLength: 12 });

  await fc.assert(
    fc.asyncProperty(streets, visits, async (tags, stops) => {
      // The rows and the first column stay two-way, so that every junction can be reached.
      const flows = sides.map(([a, b], at) =>
        b === a + 1 || a % SIDE === 0 ? "no" : tags[at].oneway,
      );
      const ways = sides.map(([a, b], at) => [
        letters[a] + letters[b],
        { highway: "residential", ...tags[at], oneway: flows[at] },
      ]);
      const map = await tinyMap({ nodes, ways: Object.fromEntries(ways) });
      const arcs = sides.flatMap(([a, b], at) => {
        const seconds =
          (distanceM(map.at(letters[a]), map.at(letters[b])) * 3.6) / KMH[tags[at].surface];
        const [forward, backward]: Arc[] = [
          [a, b, seconds],
          [b, a, seconds],
        ];
        return { no: [forward, backward], yes: [forward], "-1": [backward] }[flows[at]];
      });
      map
        .plan(
          "cycle",
          stops.map((stop) => letters[stop]),
        )
        .legs.forEach((leg, at) => {
          expect(
            Math.abs(leg.durationS - dijkstra(letters.length, arcs, stops[at])[stops[at + 1]]),
          ).toBeLessThan(1);
          expect(Math.abs(leg.distanceM - lengthOf(lineOf(leg)))).toBeLessThan(1);
        });
    }),
    { seed: 3, numRuns: 30 },
  );
});
