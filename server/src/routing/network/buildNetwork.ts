import { WAY_KINDS } from "@/core/api/plans";
import { distanceM } from "@/core/geo";
import type { WayShapes } from "../osm/WayShapes";
import { groupByKey } from "../packed/grouping";
import { intList, NumberList } from "../packed/NumberList";
import { pointAt, toUnits } from "../packed/points";
import { measureStartBearing, type Network } from "./network";
import type { RoadCollector } from "./RoadCollector";

/** A longer segment could pass over a hill between its two points. */
const LONGEST_SEGMENT_ON_TERRAIN_M = 80;

/** A network with its ties to the extract, which only preparation needs. */
export interface Survey extends Pick<
  RoadCollector,
  "roads" | "restrictions" | "barriers" | "nodeCautions" | "carParks"
> {
  network: Network;
  shapes: WayShapes;
  /** Road `r` became the edges from `firstEdge[r]` up to `firstEdge[r + 1]`, in its own order. */
  firstEdge: Int32Array;
  /** Per junction, its node in `shapes`. */
  junctionNodes: Int32Array;
  /** Per link, the traffic lights along it and at its end. */
  signalCount: Int32Array;
}

export function buildNetwork(
  collected: RoadCollector,
  shapes: WayShapes,
  hasTerrain: boolean,
): Survey {
  const { roads, restrictions, barriers, nodeCautions, carParks, signals } = collected;
  const isJunction = findJunctions(collected, shapes);
  const [points, firstPoint, firstEdge] = [intList(), intList(), intList()];
  const [startJunction, junctionNodes, signalCount] = [intList(), intList(), intList()];
  const alongM = new NumberList<Float64Array>(Float64Array);
  const junctionOfNode = new Int32Array(shapes.nodeCount).fill(-1);

  function addEnd(node: number): void {
    if (junctionOfNode[node] < 0) {
      junctionOfNode[node] = junctionNodes.length;
      junctionNodes.push(node);
    }
    startJunction.push(junctionOfNode[node]);
  }

  function addSegment(fromNode: number, toNode: number, longestM: number): void {
    const [from, to] = [pointAt(shapes.points, fromNode), pointAt(shapes.points, toNode)];
    const [startM, lengthM] = [alongM.values[alongM.length - 1], distanceM(from, to)];
    const pieces = Math.ceil(lengthM / longestM) || 1;
    for (let piece = 1; piece <= pieces; piece++) {
      const share = piece / pieces;
      points.push(toUnits(from.lat + share * (to.lat - from.lat)));
      points.push(toUnits(from.lng + share * (to.lng - from.lng)));
      alongM.push(startM + share * lengthM);
    }
  }

  function addEdge(nodes: number[], longestM: number): void {
    addEnd(nodes[0]);
    addEnd(nodes[nodes.length - 1]);
    signalCount.push(nodes.slice(1).filter((node) => signals.forward.has(node)).length);
    signalCount.push(nodes.slice(0, -1).filter((node) => signals.backward.has(node)).length);
    shapes.copyPosition(nodes[0], points);
    alongM.push(0);
    for (let at = 1; at < nodes.length; at++) addSegment(nodes[at - 1], nodes[at], longestM);
    firstPoint.push(points.length / 2);
  }

  firstPoint.push(0);
  firstEdge.push(0);
  for (const road of roads) {
    const longestM = hasTerrain && road.isOnGround ? LONGEST_SEGMENT_ON_TERRAIN_M : Infinity;
    for (const run of shapes.runsOf(road.shape)) {
      for (let start = 0, end = 1; end < run.length; end++) {
        if (!isJunction[run[end]]) continue;
        addEdge(run.slice(start, end + 1), longestM);
        start = end;
      }
    }
    firstEdge.push(firstPoint.length - 1);
  }

  const edgeCount = firstPoint.length - 1;
  const network: Network = {
    points: points.toArray(),
    firstPoint: firstPoint.toArray(),
    alongM: new Float32Array(alongM.values.subarray(0, alongM.length)),
    heightsM: null,
    lengthM: new Float32Array(edgeCount).map(
      (_, edge) => alongM.values[firstPoint.values[edge + 1] - 1],
    ),
    kind: new Uint8Array(edgeCount),
    name: new Int32Array(edgeCount),
    startJunction: startJunction.toArray(),
    startBearing: new Float32Array(2 * edgeCount),
    exits: groupByKey(startJunction.toArray(), junctionNodes.length),
  };
  for (let link = 0; link < 2 * edgeCount; link++)
    network.startBearing[link] = measureStartBearing(network, link);
  roads.forEach(({ kind, name }, road) => {
    const [first, end] = [firstEdge.values[road], firstEdge.values[road + 1]];
    network.kind.fill(WAY_KINDS.indexOf(kind), first, end);
    network.name.fill(name, first, end);
  });
  return {
    network,
    roads,
    restrictions,
    barriers,
    nodeCautions,
    carParks,
    shapes,
    firstEdge: firstEdge.toArray(),
    junctionNodes: junctionNodes.toArray(),
    signalCount: signalCount.toArray(),
  };
}

/** Flags the nodes where roads meet or end, or where there is a barrier or a ford. */
function findJunctions(
  { roads, barriers, nodeCautions }: RoadCollector,
  shapes: WayShapes,
): Uint8Array {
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
  for (const nodes of [...Object.values(barriers), ...Object.values(nodeCautions)]) {
    for (const node of nodes.keys()) isJunction[node] = 1;
  }
  return isJunction;
}
