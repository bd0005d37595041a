import { intList } from "../packed/NumberList";
import { climb, Visit, type SearchTrees, type Seed } from "./climb";
import { ARRIVING, LEAVING, unpack, UNREACHABLE, type Hierarchy } from "./hierarchy";

export interface Path<End extends Seed> {
  source: End;
  target: End;
  labels: number[];
}

const NO_ENTRY = -1;

// Per vertex, a chain of the targets whose searches visited it. Shared like the searches' workspace.
let firstEntry = new Int32Array();
/** For each inward visit, at its own offset: its target, its cost and the next entry. */
const entries = intList();

/**
 * The cheapest paths from every source to every target, at one upward search for each. Looking no
 * farther than `maxCost` keeps a search within a town from climbing through a whole country.
 */
export class PathTable<End extends Seed> {
  private readonly outward: SearchTrees;
  private readonly inward: SearchTrees;
  private readonly costs: Int32Array;
  /** Per pair, the source's and the target's visit to the vertex at which their searches meet. */
  private readonly summits: Int32Array;
  /** Per visit of each side, the penalty on the way to it. */
  private readonly penalties: Int32Array[];

  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly sources: End[][],
    private readonly targets: End[][],
    private readonly maxCost: number = UNREACHABLE,
    arcPenalty?: Int32Array,
  ) {
    const vertexCount = hierarchy.firstArc.length >> 1;
    this.outward = climb(hierarchy, LEAVING, sources, maxCost);
    this.inward = climb(hierarchy, ARRIVING, targets, maxCost);
    this.costs = new Int32Array(sources.length * targets.length).fill(UNREACHABLE);
    this.summits = new Int32Array(2 * this.costs.length);
    this.penalties = arcPenalty
      ? [
          penaltiesOf(this.outward, sources, arcPenalty),
          penaltiesOf(this.inward, targets, arcPenalty),
        ]
      : [];
    if (firstEntry.length < vertexCount) {
      firstEntry = new Int32Array(vertexCount).fill(NO_ENTRY);
    }
    this.chainTargets();
    this.meetTargets();
    this.clearChains();
  }

  /** `UNREACHABLE` where there is no path within `maxCost`. */
  cost(source: number, target: number): number {
    const cost = this.costs[source * this.targets.length + target];
    return cost <= this.maxCost ? cost : UNREACHABLE;
  }

  /** The part of a path's cost that is penalty. Only for a table that was given the arcs' own. */
  penalty(source: number, target: number): number {
    const { penalties, summits } = this;
    const at = 2 * (source * this.targets.length + target);
    return penalties[0][summits[at] / Visit.Size] + penalties[1][summits[at + 1] / Visit.Size];
  }

  /** Only for a pair that has a path. */
  path(source: number, target: number): Path<End> {
    const at = 2 * (source * this.targets.length + target);
    const up = traceBack(this.outward, this.summits[at]);
    const down = traceBack(this.inward, this.summits[at + 1]);
    return {
      source: this.sources[source][up.seed],
      target: this.targets[target][down.seed],
      labels: unpack(this.hierarchy, up.arcs.reverse().concat(down.arcs)),
    };
  }

  private chainTargets(): void {
    const { first, visits } = this.inward;
    entries.extend(visits.length);
    const [chains, heads] = [entries.values, firstEntry];
    for (let target = 0; target < this.targets.length; target++) {
      for (let visit = first[target], end = first[target + 1]; visit < end; visit += Visit.Size) {
        chains[visit] = target;
        chains[visit + 1] = visits[visit + Visit.Cost];
        chains[visit + 2] = heads[visits[visit + Visit.Vertex]];
        heads[visits[visit + Visit.Vertex]] = visit;
      }
    }
  }

  private meetTargets(): void {
    const { costs, summits } = this;
    const { first, visits } = this.outward;
    const chains = entries.values;
    for (let source = 0; source < this.sources.length; source++) {
      const row = source * this.targets.length;
      for (let visit = first[source]; visit < first[source + 1]; visit += Visit.Size) {
        const costUp = visits[visit + Visit.Cost];
        let entry = firstEntry[visits[visit + Visit.Vertex]];
        for (; entry !== NO_ENTRY; entry = chains[entry + 2]) {
          const pair = row + chains[entry];
          const cost = costUp + chains[entry + 1];
          if (cost >= costs[pair]) continue;
          costs[pair] = cost;
          summits[2 * pair] = visit;
          summits[2 * pair + 1] = entry;
        }
      }
    }
  }

  private clearChains(): void {
    const { visits } = this.inward;
    for (let visit = 0; visit < visits.length; visit += Visit.Size) {
      firstEntry[visits[visit + Visit.Vertex]] = NO_ENTRY;
    }
    entries.length = 0;
  }
}

function penaltiesOf(
  { first, visits }: SearchTrees,
  seedSets: Seed[][],
  arcPenalty: Int32Array,
): Int32Array {
  const penalties = new Int32Array(visits.length / Visit.Size);
  for (let search = 0; search < seedSets.length; search++) {
    const seeds = seedSets[search];
    for (let visit = first[search]; visit < first[search + 1]; visit += Visit.Size) {
      const parent = visits[visit + Visit.Parent];
      penalties[visit / Visit.Size] =
        parent < 0
          ? (seeds[~parent].penalty ?? 0)
          : penalties[parent / Visit.Size] + arcPenalty[visits[visit + Visit.Arc]];
    }
  }
  return penalties;
}

function traceBack({ visits }: SearchTrees, from: number): { arcs: number[]; seed: number } {
  const arcs: number[] = [];
  let visit = from;
  for (; visits[visit + Visit.Parent] >= 0; visit = visits[visit + Visit.Parent]) {
    arcs.push(visits[visit + Visit.Arc]);
  }
  return { arcs, seed: ~visits[visit + Visit.Parent] };
}
