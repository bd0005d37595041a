import { MinHeap } from "../packed/MinHeap";
import { PARKING } from "../profiles/parkingRules";
import { costOfSeconds } from "./costs";
import type { Join } from "./joins";
import { CLOSED } from "./linkCosts";
import type { ModeGraph } from "./modeGraph";
import { edgeOf, endJunction, linksAfter, reverseOf, type Network } from "./network";

/** By rank: the walking, there and back, that one would do to reach a car park instead. */
const WORTH_AVOIDING_S: Record<number, number> = {
  [PARKING.none]: Infinity,
  [PARKING.mainRoad]: 900,
  [PARKING.street]: 300,
  [PARKING.carPark]: 0,
};

/**
 * Walks out from a stop's path to the best place to park, by the time there and back. Gives the
 * link that ends there and that cost, unless there is none within `limitM`.
 */
export function findTrailhead(
  network: Network,
  { linkCost, endVertex, entries }: ModeGraph,
  parkingRanks: Uint8Array,
  start: Join,
  limitM: number,
): { link: number; cost: number } | undefined {
  const reached = new Map<number, { cost: number; lengthM: number }>();
  const queue = new MinHeap();

  function follow(link: number, share: number, costBefore: number, beforeM: number): void {
    if (linkCost[link] === CLOSED || linkCost[reverseOf(link)] === CLOSED) return;
    const cost = costBefore + Math.round(share * (linkCost[link] + linkCost[reverseOf(link)]));
    const lengthM = beforeM + network.lengthM[edgeOf(link)];
    if (lengthM > limitM || cost >= (reached.get(link)?.cost ?? Infinity)) return;
    reached.set(link, { cost, lengthM });
    queue.push(link, cost);
  }

  /** Not where a barrier stands between the two. */
  const leadsOnto = (link: number, next: number): boolean =>
    entries.vertex.subarray(entries.first[next], entries.first[next + 1]).includes(endVertex[link]);

  for (const { link, share, behindM } of start.footholds) follow(link, 1 - share, 0, -behindM);
  let best: { link: number; cost: number } | undefined;
  for (let bestCost = Infinity; queue.size > 0 && queue.lowestPriority < bestCost;) {
    const cost = queue.lowestPriority;
    const link = queue.pop();
    const known = reached.get(link);
    if (known?.cost !== cost) continue;
    const rank = parkingRanks[endJunction(network, link)];
    const parkedCost = cost + costOfSeconds(WORTH_AVOIDING_S[rank]);
    if (parkedCost < bestCost) [best, bestCost] = [{ link, cost }, parkedCost];
    for (const next of linksAfter(network, link)) {
      if (leadsOnto(link, next)) follow(next, 1, cost, known.lengthM);
    }
  }
  return best;
}
