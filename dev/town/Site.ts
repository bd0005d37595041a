import { offsetBy, type LatLng } from "@/core/geo";
import type { Tags } from "@/server/src/routing/osm/elements";
import { Dice } from "./Dice";
import type { MapDraft } from "./MapDraft";
import { createNamer, type Namer } from "./townNames";

/** So many blocks east and north of the market cross. Junctions lie at whole numbers. */
export type Plot = [x: number, y: number];

const BLOCK_M = 95;
/** The river fills the blocks between this row and the next one north. */
export const SOUTH_BANK = -4;

/** The ground of one town. It is planned on a square lattice, which the site bends into shape. */
export class Site {
  readonly dice: Dice;
  readonly nameFor: Namer;
  /** The town's rough radius in blocks. */
  readonly radius: number;
  private readonly phases: number[];
  private readonly junctions = new Map<string, number>();

  constructor(
    readonly draft: MapDraft,
    private readonly centre: LatLng,
    radiusM: number,
    seed: number,
  ) {
    this.dice = new Dice(seed);
    this.nameFor = createNamer(this.dice);
    this.radius = Math.max(2 - SOUTH_BANK, Math.round(radiusM / BLOCK_M));
    this.phases = Array.from({ length: 8 }, () => this.dice.between(0, 2 * Math.PI));
  }

  /** How many blocks out the main roads, the river and the fields run. */
  get reach(): number {
    return Math.ceil(1.25 * this.radius) + 4;
  }

  /** 0 at the centre, and 1 on the town's uneven edge. */
  remoteness([x, y]: Plot): number {
    const angle = Math.atan2(y, x);
    const bulge =
      0.15 * Math.sin(3 * angle + this.phases[6]) + 0.1 * Math.sin(5 * angle + this.phases[7]);
    return Math.hypot(x, y) / (this.radius * (1 + bulge));
  }

  positionOf([x, y]: Plot): LatLng {
    const wave = (index: number, along: number): number =>
      Math.sin(along + this.phases[index]) - Math.sin(this.phases[index]);
    const meander = Math.exp(-(((y - SOUTH_BANK - 0.5) / 6) ** 2)) * wave(4, x / 3.4);
    const east = x - 0.2 * y + 1.3 * wave(0, y / 6.5 + x / 14) + 0.35 * wave(1, y / 2.1 - x / 2.7);
    const north = y + 0.2 * x + 1.1 * wave(2, x / 8 - y / 13) + 0.3 * wave(3, x / 2.4 + y / 1.9);
    return offsetBy(this.centre, (north + 1.2 * meander) * BLOCK_M, east * BLOCK_M);
  }

  node(plot: Plot, tags?: Tags): number {
    return this.draft.node(this.positionOf(plot), tags);
  }

  /** The node that every way through this plot shares. */
  junction(plot: Plot): number {
    const id = this.junctions.get(plot.join()) ?? this.node(plot);
    this.junctions.set(plot.join(), id);
    return id;
  }

  /** A way through junctions, with nodes between them so that it follows the ground's curves. */
  road(plots: Plot[], tags: Tags): number {
    const nodeIds = plots.flatMap((plot, index) => {
      const next = plots[index + 1];
      const bends = next
        ? [1 / 3, 2 / 3].map((share) => this.node(towards(plot, next, share)))
        : [];
      return [this.junction(plot), ...bends];
    });
    return this.draft.way(nodeIds, tags);
  }

  line(plots: Plot[], tags: Tags): number {
    const nodeIds = plots.map((plot) => this.node(plot));
    return this.draft.way(nodeIds, tags);
  }

  area(plots: Plot[], tags?: Tags): number {
    const nodeIds = plots.map((plot) => this.node(plot));
    return this.draft.way([...nodeIds, nodeIds[0]], tags);
  }

  /** An uneven, rounded outline. */
  blob([x, y]: Plot, radius: number): Plot[] {
    const [a, b] = [this.dice.between(0, 7), this.dice.between(0, 7)];
    return steps(0, 23).map((step) => {
      const angle = (step * Math.PI) / 12;
      const out = radius * (1 + 0.2 * Math.sin(2 * angle + a) + 0.12 * Math.sin(3 * angle + b));
      return [x + out * Math.cos(angle), y + out * Math.sin(angle)];
    });
  }
}

export function towards([x, y]: Plot, [toX, toY]: Plot, share: number): Plot {
  return [x + (toX - x) * share, y + (toY - y) * share];
}

/** From `first` to `last`, both included. */
export function steps(first: number, last: number, step = 1): number[] {
  return Array.from(
    { length: Math.floor((last - first) / step) + 1 },
    (_, at) => first + at * step,
  );
}
