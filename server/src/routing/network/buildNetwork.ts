import type { WayShapes } from "../osm/WayShapes";
import { groupByKey } from "../packed/grouping";
import { intList } from "../packed/NumberList";
import { EDGE_KINDS, lengthBetween, type Network } from "./network";
import type { RoadCollector } from "./RoadCollector";

/** A network with its ties to the extract, which only preparation needs. */
export interface Survey extends Pick<RoadCollector, "roads" | "restrictions" | "barriers"> {
  network: Network;
  shapes: WayShapes;
  /** Road `r` became the edges from `firstEdge[r]` up to `firstEdge[r + 1]`, in its own order. */
  firstEdge: Int32Array;
  /** Per junction, its node in `shapes`. */
  junctionNodes: Int32Array;
  /** Per link, the traffic lights along it and at its end. */
  signalCount: Int32Array;
}

export function buildNetwork(collected: RoadCollector, shapes: WayShapes): Survey {
  const { roads, restrictions, barriers, signals } = collected;
  const isJunction = findJunctions(collected, shapes);
  const [points, firstPoint, firstEdge] = [intList(), intList(), intList()];
  const [startJunction, junctionNodes, signalCount] = [intList(), intList(), intList()];
  const junctionOfNode = new Int32Array(shapes.nodeCount).fill(-1);

  function addEnd(node: number): void {
    if (junctionOfNode[node] < 0) {
      junctionOfNode[node] = junctionNodes.length;
      junctionNodes.push(node);
    }
    startJunction.push(junctionOfNode[node]);
  }

  function addEdge(nodes: number[]): void {
    addEnd(nodes[0]);
    addEnd(nodes[nodes.length - 1]);
    signalCount.push(nodes.slice(1).filter((node) => signals.forward.has(node)).length);
    signalCount.push(nodes.slice(0, -1).filter((node) => signals.backward.has(node)).length);
    for (const node of nodes) {
      points.push(shapes.points[2 * node]);
      points.push(shapes.points[2 * node + 1]);
    }
    firstPoint.push(points.length / 2);
  }

  firstPoint.push(0);
  firstEdge.push(0);
  for (const road of roads) {
    for (const run of shapes.runsOf(road.shape)) {
      for (let start = 0, end = 1; end < run.length; end++) {
        if (!isJunction[run[end]]) continue;
        addEdge(run.slice(start, end + 1));
        start = end;
      }
    }
    firstEdge.push(firstPoint.length - 1);
  }

  const edgeCount = firstPoint.length - 1;
  const network: Network = {
    points: points.toArray(),
    firstPoint: firstPoint.toArray(),
    lengthM: new Float32Array(edgeCount).map((_, edge) =>
      lengthBetween(points.values, firstPoint.values[edge], firstPoint.values[edge + 1] - 1),
    ),
    kind: new Uint8Array(edgeCount),
    name: new Int32Array(edgeCount),
    startJunction: startJunction.toArray(),
    exits: groupByKey(startJunction.toArray(), junctionNodes.length),
  };
  roads.forEach(({ kind, name }, road) => {
    const [first, end] = [firstEdge.values[road], firstEdge.values[road + 1]];
    network.kind.fill(EDGE_KINDS.indexOf(kind), first, end);
    network.name.fill(name, first, end);
  });
  return {
    network,
    roads,
    restrictions,
    barriers,
    shapes,
    firstEdge: firstEdge.toArray(),
    junctionNodes: junctionNodes.toArray(),
    signalCount: signalCount.toArray(),
  };
}

/** Flags the nodes where roads meet or end, or where a barrier stands. */
function findJunctions({ roads, barriers }: RoadCollector, shapes: WayShapes): Uint8Array {
  const isOnRoad = new Uint8Array(shapes.nodeCount);
  const isJunction = new Uint8Array(shapes.nodeCount);
  for (const road of roads) {
    for (const run of shapes.runsOf(road.shape)) {
      for (const node of run) {
        isJunction[node] |= isOnRoad[node];
        isOnRoad[node] = 1;
      }
      isJunction[run[0]] = isJunction[run[run.length - 1]] = 1;
    }
  }
  for (const nodes of Object.values(barriers)) for (const node of nodes) isJunction[node] = 1;
  return isJunction;
}
