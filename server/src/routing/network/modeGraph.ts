import type { TravelMode } from "@/core/travelModes";
import { contract } from "../hierarchy/contract";
import { sumOverArcs, type Hierarchy } from "../hierarchy/hierarchy";
import { groupByKey } from "../packed/grouping";
import type { Survey } from "./buildNetwork";
import { strongComponents } from "./components";
import { edgeOf } from "./network";
import { rankParking } from "./parkingRanks";
import { buildTravelGraph, type TravelGraph } from "./travelGraph";

/** What one mode needs to answer a plan. Vertices are numbered as in the hierarchy. */
export interface ModeGraph {
  hierarchy: Hierarchy;
  /** Per link, the cost of following it, or `CLOSED`. */
  linkCost: Int32Array;
  /** Per link, and per arc of the hierarchy: the part of its cost that takes no time. */
  linkPenalty: Int32Array;
  arcPenalty: Int32Array;
  /** Per open link, the vertex reached by a trip that starts on it. */
  endVertex: Int32Array;
  /** Link `l` is entered from the vertices `first[l]` up to `first[l + 1]`, each at a cost. */
  entries: { first: Int32Array; vertex: Int32Array; turnCost: Int32Array };
  /** Per edge, whether a stop may join it. */
  isJoinable: Uint8Array;
  /** A `CautionSet` for each. */
  edgeCautions: Uint8Array;
  junctionCautions: Uint8Array;
  /** Per junction, one of `PARKING`. */
  parkingRanks: Uint8Array;
}

/** With fewer edges, a part of the network is a cut-off scrap, unless it rivals the largest. */
const WIDER_NETWORK_EDGES = 500;

export function buildModeGraph(
  survey: Survey,
  mode: TravelMode,
  onProgress: (share: number) => void,
): ModeGraph {
  const graph = buildTravelGraph(survey, mode);
  const { linkCost, linkPenalty, tails, costs, labels } = graph;
  const { hierarchy, rankOf } = contract(graph, onProgress);
  const { first, members: arcs } = groupByKey(labels, linkCost.length);
  const isJoinable = findJoinableEdges(survey, graph);
  const { roads, firstEdge, junctionNodes, nodeCautions } = survey;
  const edgeCautions = new Uint8Array(isJoinable.length);
  roads.forEach(({ passages }, road) =>
    edgeCautions.fill(passages[mode]?.cautions ?? 0, firstEdge[road], firstEdge[road + 1]),
  );
  return {
    hierarchy,
    linkCost,
    linkPenalty,
    arcPenalty: sumOverArcs(hierarchy, linkPenalty),
    endVertex: graph.endVertex.map((vertex) => (vertex < 0 ? vertex : rankOf[vertex])),
    entries: {
      first,
      vertex: arcs.map((arc) => rankOf[tails[arc]]),
      turnCost: arcs.map((arc) => costs[arc] - linkCost[labels[arc]]),
    },
    isJoinable,
    edgeCautions,
    junctionCautions: Uint8Array.from(junctionNodes, (node) => nodeCautions[mode].get(node) ?? 0),
    parkingRanks: rankParking(survey, mode, isJoinable),
  };
}

function findJoinableEdges({ network, roads, firstEdge }: Survey, graph: TravelGraph): Uint8Array {
  const components = strongComponents(graph);
  const componentOfEdge = new Int32Array(network.lengthM.length).fill(-1);
  const edgeCounts = new Int32Array(graph.vertexCount);
  const arcCounts = new Int32Array(graph.vertexCount);
  const innerArcs = graph.tails
    .map((_, arc) => arc)
    .filter((arc) => components[graph.tails[arc]] === components[graph.heads[arc]]);
  for (const arc of innerArcs) arcCounts[components[graph.tails[arc]]]++;
  for (const arc of innerArcs) {
    const [edge, component] = [edgeOf(graph.labels[arc]), components[graph.tails[arc]]];
    // An edge's two directions can lie in different components. It counts with the larger.
    const rival = componentOfEdge[edge];
    if (rival < 0 || arcCounts[component] > arcCounts[rival]) componentOfEdge[edge] = component;
  }
  for (const component of componentOfEdge) if (component >= 0) edgeCounts[component]++;

  const largest = edgeCounts.reduce((most, count) => Math.max(most, count), 0);
  const scrapLimit = Math.min(WIDER_NETWORK_EDGES, largest / 2);
  const isJoinable = new Uint8Array(componentOfEdge.length).map((_, edge) =>
    Number(componentOfEdge[edge] >= 0 && edgeCounts[componentOfEdge[edge]] > scrapLimit),
  );
  roads.forEach(({ allowsStopping }, road) => {
    if (!allowsStopping) isJoinable.fill(0, firstEdge[road], firstEdge[road + 1]);
  });
  return isJoinable;
}
