import { MinHeap } from "../packed/MinHeap";
import { intList } from "../packed/NumberList";
import { ARC_SIZE, COST, OTHER, type ArcLists } from "./ArcLists";
import { UNREACHABLE } from "./hierarchy";

/** A search for a way round gives up here. That adds a needless shortcut, never a wrong one. */
const MAX_SETTLED = 300;
const NOT_WANTED = -1;

/** Finds the shortcuts that keep all costs the same when a vertex is taken out. */
export class ShortcutFinder {
  /** After `findFor`: pairs of an arc into the vertex and an arc out of it. */
  readonly found = intList();
  private readonly reachCost: Int32Array;
  /** For a neighbour still in doubt, what it costs through the vertex. */
  private readonly costToBeat: Int32Array;
  private readonly reached: Int32Array;
  private readonly queue = new MinHeap();

  constructor(
    private readonly leaving: ArcLists,
    private readonly arriving: ArcLists,
  ) {
    const vertexCount = leaving.start.length;
    this.reachCost = new Int32Array(vertexCount).fill(UNREACHABLE);
    this.costToBeat = new Int32Array(vertexCount).fill(NOT_WANTED);
    this.reached = new Int32Array(vertexCount);
  }

  findFor(vertex: number): void {
    const { leaving, arriving, costToBeat, found } = this;
    const ins = arriving.pool.values;
    const outs = leaving.pool.values;
    const firstOut = leaving.start[vertex];
    const endOut = leaving.end[vertex];
    found.length = 0;
    for (let into = arriving.start[vertex]; into < arriving.end[vertex]; into += ARC_SIZE) {
      const source = ins[into + OTHER];
      for (let out = firstOut; out < endOut; out += ARC_SIZE) {
        costToBeat[outs[out + OTHER]] = ins[into + COST] + outs[out + COST];
      }
      costToBeat[source] = NOT_WANTED;
      this.searchAround(vertex, source);
      for (let out = firstOut; out < endOut; out += ARC_SIZE) {
        if (costToBeat[outs[out + OTHER]] === NOT_WANTED) continue;
        costToBeat[outs[out + OTHER]] = NOT_WANTED;
        found.push(into);
        found.push(out);
      }
    }
  }

  /** Clears `costToBeat` for each neighbour that `source` reaches as cheaply without `avoided`. */
  private searchAround(avoided: number, source: number): void {
    let horizon = this.highestCostToBeat(avoided);
    if (horizon === NOT_WANTED) return;
    const { reachCost, costToBeat, reached, queue } = this;
    const { start, end } = this.leaving;
    const arcs = this.leaving.pool.values;
    reachCost[source] = reachCost[avoided] = 0;
    reached[0] = source;
    reached[1] = avoided;
    let reachedCount = 2;
    queue.clear();
    queue.push(source, 0);

    for (let settled = 0; queue.size > 0 && settled < MAX_SETTLED;) {
      const cost = queue.lowestPriority;
      if (cost >= horizon) break;
      const vertex = queue.pop();
      if (cost > reachCost[vertex]) continue;
      settled++;
      for (let arc = start[vertex], last = end[vertex]; arc < last; arc += ARC_SIZE) {
        const head = arcs[arc + OTHER];
        const headCost = cost + arcs[arc + COST];
        if (headCost > horizon || headCost >= reachCost[head]) continue;
        if (reachCost[head] === UNREACHABLE) reached[reachedCount++] = head;
        reachCost[head] = headCost;
        queue.push(head, headCost);
        if (headCost <= costToBeat[head]) {
          costToBeat[head] = NOT_WANTED;
          horizon = this.highestCostToBeat(avoided);
        }
      }
    }
    for (let index = 0; index < reachedCount; index++) reachCost[reached[index]] = UNREACHABLE;
  }

  private highestCostToBeat(vertex: number): number {
    const { leaving, arriving, costToBeat } = this;
    const arcs = leaving.pool.values;
    let highest = NOT_WANTED;
    for (let arc = leaving.start[vertex]; arc < leaving.end[vertex]; arc += ARC_SIZE) {
      const neighbour = arcs[arc + OTHER];
      const hasOtherWayIn = arriving.end[neighbour] - arriving.start[neighbour] > ARC_SIZE;
      if (hasOtherWayIn && costToBeat[neighbour] > highest) highest = costToBeat[neighbour];
    }
    return highest;
  }
}
