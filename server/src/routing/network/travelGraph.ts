import type { TravelMode } from "@/core/travelModes";
import type { Graph } from "../hierarchy/hierarchy";
import { membersOf } from "../packed/grouping";
import { intList } from "../packed/NumberList";
import { PROFILES } from "../profiles/profiles";
import { bannedSequences } from "./bannedSequences";
import type { Survey } from "./buildNetwork";
import { CLOSED, priceLinks, turnPricer, type LinkPrices } from "./linkCosts";
import { endJunction, NO_LINK, reverseOf } from "./network";
import { TurnBans, type Trail } from "./TurnBans";

/**
 * Every legal move of one mode. A vertex is a junction together with as much of the way there as
 * matters: nothing for most walks and rides, the last link where turns cost time or a barrier
 * stands, and several links inside a restriction. An arc turns onto a link and follows it.
 */
export interface TravelGraph extends Graph, Pick<LinkPrices, "linkCost" | "linkPenalty"> {
  /** Per open link, the vertex reached by a trip that starts on it. */
  endVertex: Int32Array;
}

export function buildTravelGraph(survey: Survey, mode: TravelMode): TravelGraph {
  const { network, junctionNodes } = survey;
  const profile = PROFILES[mode];
  const prices = priceLinks(survey, mode);
  const { linkCost, linkPenalty } = prices;
  const turnCost = turnPricer(network, profile, prices);
  const isOpen = (link: number): boolean => linkCost[link] !== CLOSED;
  const isBarrier = (junction: number): boolean =>
    survey.barriers[mode].has(junctionNodes[junction]);
  const bans = new TurnBans(bannedSequences(survey, profile, isOpen));

  const [junctions, lastLinks] = [intList(), intList()];
  function addVertex(junction: number, lastLink: number): number {
    junctions.push(junction);
    lastLinks.push(lastLink);
    return junctions.length - 1;
  }

  const plainVertex = new Int32Array(junctionNodes.length).fill(-1);
  const endVertex = linkCost.map((_, link) => {
    if (!isOpen(link)) return -1;
    const junction = endJunction(network, link);
    const remembersLink = profile.turning || isBarrier(junction) || bans.beginsWith(link);
    if (remembersLink) return addVertex(junction, link);
    if (plainVertex[junction] < 0) plainVertex[junction] = addVertex(junction, NO_LINK);
    return plainVertex[junction];
  });

  const longTrails = new Map<number, Trail>();
  const verticesByTrail = new Map<string, number>();
  function vertexAfter(trail: Trail): number {
    const link = trail[trail.length - 1];
    if (trail.length === 1) return endVertex[link];
    const vertex = verticesByTrail.get(trail.join()) ?? addVertex(endJunction(network, link), link);
    verticesByTrail.set(trail.join(), vertex);
    longTrails.set(vertex, trail);
    return vertex;
  }

  function movesFrom(vertex: number): Trail[] {
    const [junction, lastLink] = [junctions.values[vertex], lastLinks.values[vertex]];
    const trail = longTrails.get(vertex) ?? [lastLink];
    const [onward, back]: Trail[][] = [[], []];
    for (const link of membersOf(network.exits, junction)) {
      const move = isOpen(link) && bans.follow(trail, link);
      if (move) (link === reverseOf(lastLink) ? back : onward).push(move);
    }
    if (onward.length === 0 || isBarrier(junction)) return back;
    return profile.turning ? onward : onward.concat(back);
  }

  const [tails, heads, costs, labels] = [intList(), intList(), intList(), intList()];
  // Vertices inside restrictions are added on the way, and get their turn in this same loop.
  for (let vertex = 0; vertex < junctions.length; vertex++) {
    for (const trail of movesFrom(vertex)) {
      const link = trail[trail.length - 1];
      tails.push(vertex);
      heads.push(vertexAfter(trail));
      costs.push(turnCost(lastLinks.values[vertex], link) + linkCost[link]);
      labels.push(link);
    }
  }
  return {
    vertexCount: junctions.length,
    tails: tails.toArray(),
    heads: heads.toArray(),
    costs: costs.toArray(),
    labels: labels.toArray(),
    linkCost,
    linkPenalty,
    endVertex,
  };
}
