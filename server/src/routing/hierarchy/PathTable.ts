import { intList } from "../packed/NumberList";
import { climb, COST, PARENT, ARC, VERTEX, VISIT_SIZE, type SearchTrees, type Seed } from "./climb";
import { ARRIVING, LEAVING, unpack, UNREACHABLE, type Hierarchy } from "./hierarchy";

export interface Path<End extends Seed> {
  source: End;
  target: End;
  labels: number[];
}

const NO_ENTRY = -1;

// Per vertex, a chain of the targets whose searches visited it. Shared like the searches' workspace.
let firstEntry = new Int32Array();
/** Triples of target, cost and next entry. */
const entries = intList();

/**
 * The cheapest paths from every source to every target, at one upward search for each. Looking no
 * farther than `maxCost` keeps a search within a town from climbing through a whole country.
 */
export class PathTable<End extends Seed> {
  private readonly outward: SearchTrees;
  private readonly inward: SearchTrees;
  private readonly costs: Int32Array;
  /** Per pair, the source's visit to the vertex at which the two searches meet. */
  private readonly summits: Int32Array;

  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly sources: End[][],
    private readonly targets: End[][],
    private readonly maxCost: number = UNREACHABLE,
  ) {
    const vertexCount = hierarchy.firstArc.length >> 1;
    this.outward = climb(hierarchy, LEAVING, sources, maxCost);
    this.inward = climb(hierarchy, ARRIVING, targets, maxCost);
    this.costs = new Int32Array(sources.length * targets.length).fill(UNREACHABLE);
    this.summits = new Int32Array(this.costs.length);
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

  /** Only for a pair that has a path. */
  path(source: number, target: number): Path<End> {
    const { outward, inward } = this;
    const summit = this.summits[source * this.targets.length + target];
    let meeting = inward.first[target];
    while (inward.visits[meeting + VERTEX] !== outward.visits[summit + VERTEX]) {
      meeting += VISIT_SIZE;
    }
    const up = traceBack(outward, summit);
    const down = traceBack(inward, meeting);
    return {
      source: this.sources[source][up.seed],
      target: this.targets[target][down.seed],
      labels: unpack(this.hierarchy, up.arcs.reverse().concat(down.arcs)),
    };
  }

  private chainTargets(): void {
    const { first, visits } = this.inward;
    for (let target = 0; target < this.targets.length; target++) {
      for (let visit = first[target]; visit < first[target + 1]; visit += VISIT_SIZE) {
        const entry = entries.extend(3);
        entries.values[entry] = target;
        entries.values[entry + 1] = visits[visit + COST];
        entries.values[entry + 2] = firstEntry[visits[visit + VERTEX]];
        firstEntry[visits[visit + VERTEX]] = entry;
      }
    }
  }

  private meetTargets(): void {
    const { costs, summits } = this;
    const { first, visits } = this.outward;
    const chains = entries.values;
    for (let source = 0; source < this.sources.length; source++) {
      const row = source * this.targets.length;
      for (let visit = first[source]; visit < first[source + 1]; visit += VISIT_SIZE) {
        const costUp = visits[visit + COST];
        let entry = firstEntry[visits[visit + VERTEX]];
        for (; entry !== NO_ENTRY; entry = chains[entry + 2]) {
          const pair = row + chains[entry];
          const cost = costUp + chains[entry + 1];
          if (cost >= costs[pair]) continue;
          costs[pair] = cost;
          summits[pair] = visit;
        }
      }
    }
  }

  private clearChains(): void {
    const { visits } = this.inward;
    for (let visit = 0; visit < visits.length; visit += VISIT_SIZE) {
      firstEntry[visits[visit + VERTEX]] = NO_ENTRY;
    }
    entries.length = 0;
  }
}

function traceBack({ visits }: SearchTrees, from: number): { arcs: number[]; seed: number } {
  const arcs: number[] = [];
  let visit = from;
  for (; visits[visit + PARENT] >= 0; visit = visits[visit + PARENT]) {
    arcs.push(visits[visit + ARC]);
  }
  return { arcs, seed: ~visits[visit + PARENT] };
}
