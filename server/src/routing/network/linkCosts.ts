import type { TravelMode } from "@/core/travelModes";
import type { Profile } from "../profiles/profile";
import { PROFILES } from "../profiles/profiles";
import type { Survey } from "./buildNetwork";
import { costOfSeconds, LOCAL_ENTRY_COST, secondsToCover } from "./costs";
import { edgeOf, isBackward, reverseOf, startBearing, turnAngle, type Network } from "./network";

export const CLOSED = 0;

/** Keeps a mistyped `duration` or `maxspeed` from overflowing the sums. */
const LONGEST_LINK_S = 3 * 24 * 3600;

export interface LinkPrices {
  /** Per link, the cost of following it, or `CLOSED`. */
  linkCost: Int32Array;
  /** Per edge, whether it is only for local traffic. */
  isLocalOnly: Uint8Array;
}

export function priceLinks(
  { network, roads, firstEdge, signalCount }: Survey,
  mode: TravelMode,
): LinkPrices {
  const { lengthM } = network;
  const linkCost = new Int32Array(2 * lengthM.length);
  const isLocalOnly = new Uint8Array(lengthM.length);
  roads.forEach(({ passages, durationS }, road) => {
    const passage = passages[mode];
    if (!passage) return;
    const [first, end] = [firstEdge[road], firstEdge[road + 1]];
    const timetabledSPerM =
      durationS && durationS / lengthM.subarray(first, end).reduce((sum, each) => sum + each, 0);
    for (let link = 2 * first; link < 2 * end; link++) {
      const speedKmh = isBackward(link) ? passage.backwardKmh : passage.forwardKmh;
      if (!speedKmh) continue;
      const movingS = lengthM[edgeOf(link)] * (timetabledSPerM ?? secondsToCover(1, speedKmh));
      const waitingS = signalCount[link] * (PROFILES[mode].signalWaitS ?? 0);
      linkCost[link] = costOfSeconds(Math.min(movingS + waitingS, LONGEST_LINK_S)) || 1;
    }
    if (passage.isLocalOnly) isLocalOnly.fill(1, first, end);
  });
  return { linkCost, isLocalOnly };
}

type TurnCost = (from: number, to: number) => number;

export function turnPricer(network: Network, profile: Profile, prices: LinkPrices): TurnCost {
  const { turning } = profile;
  if (!turning) return () => 0;
  const { linkCost, isLocalOnly } = prices;
  const bearings = new Float32Array(linkCost.length);
  const roadsMeeting = new Int32Array(network.exits.first.length);
  for (let link = 0; link < linkCost.length; link++) {
    if (linkCost[link] === CLOSED && linkCost[reverseOf(link)] === CLOSED) continue;
    bearings[link] = startBearing(network, link);
    roadsMeeting[network.startJunction[link]]++;
  }

  const turnSeconds: TurnCost = (from, to) => {
    if (to === reverseOf(from)) return turning.aboutS;
    const isMereBend = roadsMeeting[network.startJunction[to]] <= 2;
    if (isMereBend) return 0;
    const rightAngles = turnAngle(bearings[reverseOf(from)], bearings[to]) / 90;
    return turning.rightAngleS * Math.min(2, rightAngles ** 2);
  };

  return (from, to) => {
    const entersLocalOnly = isLocalOnly[edgeOf(to)] > isLocalOnly[edgeOf(from)];
    return costOfSeconds(turnSeconds(from, to)) + (entersLocalOnly ? LOCAL_ENTRY_COST : 0);
  };
}
