import { MinHeap } from "../packed/MinHeap";
import { intList } from "../packed/NumberList";
import { ARC_SIZE, COST, OTHER, type ArcLists } from "./ArcLists";
import { UNREACHABLE } from "./hierarchy";

/** A search for a way round gives up here. That adds a needless shortcut, never a wrong one. */
const MAX_SETTLED = 1000;
const NOT_WANTED = -1;

/** Finds the shortcuts that keep all costs the same when a vertex is taken out. */
export class ShortcutFinder {
  /** After `findFor`: pairs of an arc into the vertex and an arc out of it. */
  readonly found = intList();
  private readonly reachCost: Int32Array;
  /** For a neighbour still in doubt, what it costs through the vertex. */
  private readonly costToBeat: Int32Array;
  /** For a neighbour, the cost of its cheapest arc from anywhere but the vertex. */
  private readonly otherWayIn: Int32Array;
  private readonly reached: Int32Array;
  private readonly queue = new MinHeap();

  constructor(
    private readonly leaving: ArcLists,
    private readonly arriving: ArcLists,
  ) {
    const vertexCount = leaving.start.length;
    this.reachCost = new Int32Array(vertexCount).fill(UNREACHABLE);
    this.costToBeat = new Int32Array(vertexCount).fill(NOT_WANTED);
    this.otherWayIn = new Int32Array(vertexCount);
    this.reached = new Int32Array(vertexCount);
  }

  findFor(vertex: number): void {
    const { leaving, arriving, costToBeat, found } = this;
    const ins = arriving.pool.values;
    const outs = leaving.pool.values;
    const firstOut = leaving.start[vertex];
    const endOut = leaving.end[vertex];
    found.length = 0;
    for (let out = firstOut; out < endOut; out += ARC_SIZE) {
      this.otherWayIn[outs[out + OTHER]] = arriving.leastCostBut(outs[out + OTHER], vertex);
    }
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
    let horizon = this.horizonFor(avoided);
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
      if (cost > horizon) break;
      const vertex = queue.pop();
      if (cost > reachCost[vertex]) continue;
      settled++;
      for (let arc = start[vertex], last = end[vertex]; arc < last; arc += ARC_SIZE) {
        const head = arcs[arc + OTHER];
        const headCost = cost + arcs[arc + COST];
        if (headCost >= reachCost[head]) continue;
        if (headCost <= costToBeat[head]) {
          costToBeat[head] = NOT_WANTED;
          horizon = this.horizonFor(avoided);
        }
        if (headCost > horizon) continue;
        if (reachCost[head] === UNREACHABLE) reached[reachedCount++] = head;
        reachCost[head] = headCost;
        queue.push(head, headCost);
      }
    }
    for (let index = 0; index < reachedCount; index++) reachCost[reached[index]] = UNREACHABLE;
  }

  /** The most that a vertex can cost and still lead, in one arc, to a neighbour in doubt. */
  private horizonFor(vertex: number): number {
    const { leaving, costToBeat, otherWayIn } = this;
    const arcs = leaving.pool.values;
    let horizon = NOT_WANTED;
    for (let arc = leaving.start[vertex]; arc < leaving.end[vertex]; arc += ARC_SIZE) {
      horizon = Math.max(horizon, costToBeat[arcs[arc + OTHER]] - otherWayIn[arcs[arc + OTHER]]);
    }
    return horizon;
  }
}
