import type { Graph } from "../hierarchy/hierarchy";
import { groupByKey } from "../packed/grouping";

const UNSET = -1;

/**
 * Per vertex, a number shared by exactly the vertices that it can both reach and be reached from.
 * This is Tarjan's algorithm, with a stack of its own because a road can be a million calls deep.
 */
export function strongComponents({ vertexCount, tails, heads }: Graph): Int32Array {
  const { first, members: arcs } = groupByKey(tails, vertexCount);
  const nextArc = first.slice();
  const visitOrder = new Int32Array(vertexCount).fill(UNSET);
  const earliestReached = new Int32Array(vertexCount);
  const component = new Int32Array(vertexCount).fill(UNSET);
  const path: number[] = [];
  const unassigned: number[] = [];
  let visitCount = 0;

  function enter(vertex: number): void {
    visitOrder[vertex] = earliestReached[vertex] = visitCount++;
    path.push(vertex);
    unassigned.push(vertex);
  }

  for (let root = 0; root < vertexCount; root++) {
    if (visitOrder[root] === UNSET) enter(root);
    while (path.length > 0) {
      const vertex = path[path.length - 1];
      if (nextArc[vertex] === first[vertex + 1]) {
        path.pop();
        if (earliestReached[vertex] < visitOrder[vertex]) continue;
        for (const member of unassigned.splice(unassigned.lastIndexOf(vertex))) {
          component[member] = vertex;
        }
        continue;
      }
      const head = heads[arcs[nextArc[vertex]]];
      if (visitOrder[head] === UNSET) {
        // The same arc is looked at again on the way back.
        enter(head);
        continue;
      }
      if (component[head] === UNSET) {
        earliestReached[vertex] = Math.min(earliestReached[vertex], earliestReached[head]);
      }
      nextArc[vertex]++;
    }
  }
  return component;
}
