import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { CLIMBS, measureClimb, TERRAIN_OF_ANDORRA } from "@/bench/routing/climbs";
import { toLatLng } from "@/bench/routing/extracts";
import { distanceM, type LatLng } from "@/core/geo";
import { dataDirWithRegion } from "@/dev/preparedRegions";
import { pointsAlongStreets } from "@/dev/town/streetPoints";
import { startPoint } from "@/server/src/routing/network/network";
import { pointAt } from "@/server/src/routing/packed/points";
import { planRoute } from "@/server/src/routing/planRoute";
import { prepareRegion } from "@/server/src/routing/prepareRegion";
import { Region } from "@/server/src/routing/Region";
import { loadRegion } from "@/server/src/routing/regionFolder";
import { regionsDirectory } from "@/server/src/settings";
import { sampleFileOrSkip } from "@/test/support/sampleFiles";
import { lineOf, regionOfBytes } from "../server/routing/tinyMaps";

const [shortCuts, liechtenstein, andorra] = ["short-cuts", "liechtenstein", "andorra"].map((name) =>
  sampleFileOrSkip(`osm/${name}.osm.pbf`),
);
const terrain = sampleFileOrSkip(TERRAIN_OF_ANDORRA);

const legOn = (region: Region, mode, ...stops: LatLng[]) =>
  planRoute([region], { mode, stops, steps: true }).legs[0];

test.runIf(shortCuts)("each tagged short cut is taken or left as it should be", async () => {
  const region = await regionOfBytes(readFileSync(shortCuts!));
  const cases = JSON.parse(readFileSync(shortCuts!.replace(".osm.pbf", ".json"), "utf8"));
  expect(cases).toHaveLength(21);
  for (const { from, to, right, caution, ...tags } of cases) {
    const leg = (mode) => legOn(region, mode, toLatLng(from), toLatLng(to));
    const taken = Object.keys(right).map((mode) => [
      mode,
      leg(mode).distanceM < 1000 ? "through" : "round",
    ]);
    expect([tags, Object.fromEntries(taken), leg("walk").cautions]).toEqual([
      tags,
      right,
      caution ? [caution] : [],
    ]);
  }
});

test.runIf(andorra && terrain)(
  "five climbs in Andorra have their true rise and a human pace",
  async () => {
    const region = new Region(
      "andorra",
      await prepareRegion({ extract: andorra!, terrain: [terrain!] }),
    );
    for (const climb of CLIMBS) {
      const { riseErrorM, shareOfNaismith, riddenMPerHour } = measureClimb(region, climb);
      expect(Math.abs(riseErrorM)).toBeLessThan(20);
      expect(shareOfNaismith).toBeGreaterThan(0.85);
      expect(shareOfNaismith).toBeLessThan(1.4);
      expect(riddenMPerHour).toBeLessThan(600);
    }
  },
);

const loadLiechtenstein = async () =>
  loadRegion(
    regionsDirectory({ DATA_DIR: await dataDirWithRegion(liechtenstein!) }),
    "liechtenstein",
  );

test.runIf(liechtenstein)("stops beside the Binnenkanal set out on their own bank", async () => {
  const region = await loadLiechtenstein();
  const canal = region
    .sceneryIn(region.bbox, 14)
    .filter(
      ({ properties }) => properties.layer === "waterway" && properties.name === "Binnenkanal",
    )
    .map(({ geometry }) =>
      (geometry.coordinates as number[][]).map(([lng, lat]) => ({ lat, lng })),
    );
  const side = (a, b, c) =>
    Math.sign((b.lng - a.lng) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lng - a.lng));
  expect(canal).not.toEqual([]);
  for (const [mode, lat, lng] of [
    ["walk", 47.0991798, 9.5231244],
    ["drive", 47.1504905, 9.5044674],
  ] as const) {
    const leg = legOn(region, mode, { lat, lng }, { lat: 47.14, lng: 9.521 });
    const [a, b] = lineOf(leg);
    const crossings = canal.flatMap((line) =>
      line
        .slice(1)
        .filter(
          (d, at) =>
            side(a, b, line[at]) !== side(a, b, d) && side(line[at], d, a) !== side(line[at], d, b),
        ),
    );
    expect([leg.estimated, crossings]).toEqual([false, []]);
  }
});

/** Degrees turned at a point of a line, between the first points that lie `spanM` or more away. */
function turnAt(line: LatLng[], at: number, spanM: number) {
  const [back, on] = [line.slice(1, at).reverse(), line.slice(at + 1, -1)].map((points) =>
    points.find((point) => distanceM(point, line[at]) >= spanM),
  );
  if (!back || !on) return 0;
  const [a, b, c] = [distanceM(back, line[at]), distanceM(on, line[at]), distanceM(back, on)];
  return 180 - (Math.acos((a * a + b * b - c * c) / (2 * a * b)) * 180) / Math.PI;
}

test.runIf(liechtenstein)(
  "in 400 walks in Schaan, each turn of 55° at a junction has its step",
  async () => {
    const region = await loadLiechtenstein();
    const { network } = region.data;
    const keyOf = ({ lat, lng }: LatLng) => `${lat} ${lng}`;
    const junctions = new Set<string>();
    network.startJunction.forEach((junction, link) => {
      const ways = network.exits.first[junction + 1] - network.exits.first[junction];
      if (ways > 2) junctions.add(keyOf(pointAt(network.points, startPoint(network, link))));
    });
    const stops = pointsAlongStreets(region, {
      count: 800,
      seed: 7,
      centre: { lat: 47.166, lng: 9.51 },
    });
    const turns = stops.slice(400).flatMap((to, walk) => {
      const leg = legOn(region, "walk", stops[walk], to);
      const line = lineOf(leg);
      expect(leg.steps!.filter((step) => distanceM(step, line[step.point]) > 0.1)).toEqual([]);
      // Measured over 10 m, a turn also shows at the junctions beside its own.
      return [1, 10].flatMap((spanM) =>
        line
          .filter((point, at) => junctions.has(keyOf(point)) && turnAt(line, at, spanM) >= 55)
          .map((point) => ({
            ...point,
            hasStep: leg.steps!.some((step) => distanceM(step, point) < 1.5 * spanM),
          })),
      );
    });
    expect(turns.length).toBeGreaterThan(1000);
    expect(turns.filter(({ hasStep }) => !hasStep)).toEqual([]);
  },
);
