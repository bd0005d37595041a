import type { Tags } from "@/server/src/routing/osm/elements";
import { QUARTER_BLOCKS, type Parks } from "./parks";
import { SOUTH_BANK, steps, towards, type Site, type Plot } from "./Site";

/** Within so many blocks of the centre, side streets are one-way. */
const OLD_TOWN_BLOCKS = 5;

/** One side of a block. */
export type Frontage = [from: Plot, to: Plot];

/** A row or a column of the lattice. */
interface Line {
  offset: number;
  isRow: boolean;
  frontages: Frontage[];
}

/** Lays out the streets, and returns the frontages that got one. */
export function layStreets(site: Site, parks: Parks): Frontage[] {
  const lines = steps(-site.reach, site.reach).flatMap((offset) =>
    [true, false].map((isRow): Line => {
      const at = (along: number): Plot => (isRow ? [along, offset] : [offset, along]);
      const frontages = steps(-site.reach, site.reach - 1)
        .map((along): Frontage => [at(along), at(along + 1)])
        .filter((frontage) => getsStreet(site, parks, offset, middleOf(frontage)));
      return { offset, isRow, frontages };
    }),
  );
  const connected = reachableFromCentre(lines.flatMap(({ frontages }) => frontages));
  return lines.flatMap((line) => {
    const frontages = line.frontages.filter(([from]) => connected.has(from.join()));
    buildLine(site, { ...line, frontages });
    return frontages;
  });
}

export const middleOf = ([from, to]: Frontage): Plot => towards(from, to, 0.5);
export const isOverRiver = ([, y]: Plot): boolean => y > SOUTH_BANK && y < SOUTH_BANK + 1;
const isMainRoad = (offset: number): boolean => offset % QUARTER_BLOCKS === 0;

function getsStreet(site: Site, parks: Parks, offset: number, middle: Plot): boolean {
  const remoteness = site.remoteness(middle);
  if (offset === 0) return true;
  if (parks.depthOf(middle) >= 0) return parks.depthOf(middle) === 0;
  if (remoteness > 1) return false;
  if (isMainRoad(offset)) return true;
  if (isOverRiver(middle)) return (offset + 3) % (2 * QUARTER_BLOCKS) === 0;
  const isRiverside = Math.abs(middle[1] - SOUTH_BANK - 0.5) === 0.5;
  const isOldTown = Math.hypot(...middle) < OLD_TOWN_BLOCKS + 1;
  return isRiverside || isOldTown || site.dice.chance(0.88 - 0.3 * remoteness);
}

function reachableFromCentre(frontages: Frontage[]): Set<string> {
  const neighbours = new Map<string, string[]>();
  for (const [from, to] of frontages.map((ends) => ends.map(String))) {
    neighbours.set(from, [...(neighbours.get(from) ?? []), to]);
    neighbours.set(to, [...(neighbours.get(to) ?? []), from]);
  }
  const reached = new Set([String([0, 0])]);
  for (const plot of reached) for (const next of neighbours.get(plot) ?? []) reached.add(next);
  return reached;
}

/** A street keeps its name until it breaks off, and is mapped as ways of a block or a few. */
function buildLine(site: Site, line: Line): void {
  const { offset, isRow, frontages } = line;
  const axisName = isRow ? "High Street" : "Market Street";
  const mainName = offset === 0 ? axisName : isMainRoad(offset) && site.nameFor("mainRoad");
  const ways: { plots: Plot[]; tags: Tags }[] = [];
  let name = "";
  for (const frontage of frontages) {
    const last = ways.at(-1);
    const isUnbroken =
      last && String(last.plots.at(-1)) === String(frontage[0]) && !last.tags.bridge;
    if (!isUnbroken || site.dice.chance(0.1)) name = mainName || site.nameFor("street");
    const tags = { name, ...tagsOf(site, line, middleOf(frontage)) };
    const continues = isUnbroken && JSON.stringify(tags) === JSON.stringify(last.tags);
    if (continues && site.dice.chance(0.65)) last.plots.push(frontage[1]);
    else ways.push({ plots: [...frontage], tags });
  }
  for (const { plots, tags } of ways) site.road(plots, tags);
}

function tagsOf(site: Site, { offset, isRow }: Line, middle: Plot): Tags {
  const bridge = isOverRiver(middle) ? { bridge: "yes", name: site.nameFor("bridge") } : undefined;
  if (offset === 0) {
    return {
      highway: "primary",
      maxspeed: site.remoteness(middle) < 1 ? "30 mph" : undefined,
      ...bridge,
    };
  }
  if (isMainRoad(offset))
    return { highway: isMainRoad(offset / 2) ? "secondary" : "tertiary", ...bridge };
  if (bridge) return { highway: "footway", bicycle: "yes", ...bridge };
  if (isRow && offset === SOUTH_BANK)
    return { highway: "cycleway", foot: "yes", name: "The Towpath" };
  const isOneWay = Math.hypot(...middle) < OLD_TOWN_BLOCKS && middle[1] > SOUTH_BANK + 1;
  if (!isOneWay) return { highway: "residential" };
  return {
    highway: "residential",
    oneway: offset % 2 ? "yes" : "-1",
    "oneway:bicycle": isRow ? "no" : undefined,
  };
}
