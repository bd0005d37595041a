import { SOUTH_BANK, steps, type Site, type Plot } from "./Site";

/** Main roads run along every so many rows and columns, and the land between them is a quarter. */
export const QUARTER_BLOCKS = 7;

const WAYS_IN = [
  { highway: "path", sac_scale: "mountain_hiking" },
  { highway: "path" },
  { highway: "steps" },
  { highway: "path", opening_hours: "sunrise-sunset" },
];

export interface Park {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The parks of a town, at most one to a quarter. */
export class Parks {
  private readonly byQuarter = new Map<string, Park>();

  constructor(site: Site) {
    const { dice } = site;
    const farthest = Math.ceil(site.radius / QUARTER_BLOCKS) * QUARTER_BLOCKS;
    for (const left of steps(-farthest, farthest, QUARTER_BLOCKS)) {
      for (const bottom of steps(-farthest, farthest, QUARTER_BLOCKS)) {
        const [west, south] = [left + dice.roll(1, 3), bottom + dice.roll(1, 3)];
        const park = { west, south, east: west + dice.roll(2, 3), north: south + dice.roll(2, 3) };
        const isInRiver = park.south <= SOUTH_BANK && park.north > SOUTH_BANK;
        const isWanted = (left === 0 && bottom === 0) || dice.chance(0.6);
        if (!isWanted || isInRiver || site.remoteness(middleOf(park)) > 0.85) continue;
        this.byQuarter.set(quarterOf([west, south]), park);
        layOut(site, park);
      }
    }
  }

  /** How many blocks deep in a park a plot lies: 0 on its edge, and negative outside. */
  depthOf([x, y]: Plot): number {
    const park = this.byQuarter.get(quarterOf([x, y]));
    return park ? Math.min(x - park.west, park.east - x, y - park.south, park.north - y) : -1;
  }
}

function quarterOf(plot: Plot): string {
  return plot.map((blocks) => Math.floor(blocks / QUARTER_BLOCKS)).join();
}

function middleOf({ west, south, east, north }: Park): Plot {
  return [(west + east) / 2, (south + north) / 2];
}

function layOut(site: Site, park: Park): void {
  const { west, south, east, north } = park;
  const verge = 0.1;
  const across = steps(west + 0.25, east - 0.25, 0.25);
  const up = steps(south + 0.25, north - 0.25, 0.25);
  const outline = [
    ...across.map((x): Plot => [x, south + verge]),
    ...up.map((y): Plot => [east - verge, y]),
    ...across.toReversed().map((x): Plot => [x, north - verge]),
    ...up.toReversed().map((y): Plot => [west + verge, y]),
  ];
  site.area(outline, { leisure: "park", name: site.nameFor("park") });

  const [x, y] = middleOf(park);
  const gates: Plot[] = [
    [east, north],
    [west, north],
    [west, south],
    [east, south],
  ];
  const round = steps(0, 11).map((step): Plot => {
    const angle = Math.PI / 4 + (step * Math.PI) / 6;
    return [x + 0.3 * (east - west) * Math.cos(angle), y + 0.3 * (north - south) * Math.sin(angle)];
  });
  site.road([...round, round[0]], { highway: "path", surface: "compacted" });
  gates.forEach((gate, index) => site.road([gate, round[3 * index]], WAYS_IN[index]));
  if (site.dice.chance(0.5)) site.area(site.blob([x, y], 0.33), { natural: "water" });
}
