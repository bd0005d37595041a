import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import polyline from "@mapbox/polyline";
import { onTestFinished } from "vitest";
import { LINE_PRECISION, type Leg } from "@/core/api/plans";
import { distanceM, offsetBy, type LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { townExtract } from "@/dev/sampleStreets";
import { MapDraft } from "@/dev/town/MapDraft";
import { encodePbf } from "@/dev/town/pbfWriter";
import type { OsmMember, Tags } from "@/server/src/routing/osm/elements";
import { planRoute, type RouteRequest } from "@/server/src/routing/planRoute";
import { prepareRegion } from "@/server/src/routing/prepareRegion";
import { Region } from "@/server/src/routing/Region";

export const ORIGIN = { lat: 48, lng: 14 };
export const STREET = { highway: "residential" };

export interface Sketch {
  /** Each node's letter, with its metres east and north of the origin. */
  nodes: Record<string, [east: number, north: number, tags?: Tags]>;
  /** Each way, named by its nodes' letters. A letter with no node lies beyond the extract. */
  ways: Record<string, Tags>;
  /** Members are a role and a node or way, such as "from:ab via:b to:bc". */
  relations?: [members: string, tags: Tags][];
  origin?: LatLng;
  terrain?: Record<string, Uint8Array>;
}

const newFolder = () => mkdtemp(join(tmpdir(), "plumward-routing-"));

export async function scratchFolder() {
  const folder = await newFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** Terrain files are given by name. */
export async function regionOfBytes(bytes: Uint8Array, terrainFiles: Sketch["terrain"] = {}) {
  const folder = await newFolder();
  try {
    const files = Object.entries({ "map.osm.pbf": bytes, ...terrainFiles });
    for (const [name, content] of files) await writeFile(join(folder, name), content);
    const [extract, ...terrain] = files.map(([name]) => join(folder, name));
    return new Region("map", await prepareRegion({ extract, terrain }));
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const townRegion = async () =>
  new Region("town", await prepareRegion({ extract: await townExtract(), terrain: [] }));

export function extractOf({ nodes, ways, relations = [], origin = ORIGIN }: Sketch) {
  const draft = new MapDraft();
  const ids: Record<string, number> = {};
  const idOf = (name: string) => ids[name] ?? name.charCodeAt(0);
  for (const [letter, [east, north, tags]] of Object.entries(nodes)) {
    ids[letter] = draft.node(offsetBy(origin, north, east), tags);
  }
  for (const [letters, tags] of Object.entries(ways))
    ids[letters] = draft.way([...letters].map(idOf), tags);
  for (const [text, tags] of relations) {
    const members = text.split(" ").map((member): OsmMember => {
      const [role, name] = member.split(":");
      return { role, id: idOf(name), type: name.length === 1 ? "node" : "way" };
    });
    draft.relation(members, tags);
  }
  return encodePbf(draft);
}

export const lineOf = (leg: Leg) =>
  polyline.decode(leg.line, LINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));

export const lengthOf = (line: LatLng[]) =>
  line.slice(1).reduce((sum, point, index) => sum + distanceM(line[index], point), 0);

export type Place = string | [east: number, north: number];

export async function tinyMap(sketch: Sketch) {
  const region = await regionOfBytes(extractOf(sketch), sketch.terrain);
  const at = (place: Place) => {
    const [east, north] = typeof place === "string" ? sketch.nodes[place] : place;
    return offsetBy(sketch.origin ?? ORIGIN, north, east);
  };
  const plan = (mode: TravelMode, places: Place[], options: Partial<RouteRequest> = {}) =>
    planRoute([region], { mode, stops: places.map(at), ...options });
  const leg = (mode: TravelMode, from: Place, to: Place) =>
    plan(mode, [from, to], { steps: true }).legs[0];

  /** The letters of the nodes that the route passes, or "estimate". */
  function path(mode: TravelMode, from: Place, to: Place) {
    const found = leg(mode, from, to);
    if (found.estimated) return "estimate";
    const letters = lineOf(found).map((point) =>
      Object.keys(sketch.nodes).find((letter) => distanceM(at(letter), point) < 0.5),
    );
    return letters.filter((letter, index) => letter !== letters[index - 1]).join("");
  }
  return { region, at, plan, leg, path };
}
