import type { TravelMode } from "@/core/travelModes";
import type { Profile } from "../profiles/profile";
import { PROFILES } from "../profiles/profiles";
import type { Survey } from "./buildNetwork";
import { costOfSeconds, LOCAL_ENTRY_COST, secondsToCover, USUAL_KMH } from "./costs";
import { edgeOf, isBackward, reverseOf, turnAngle, type Contact, type Network } from "./network";

export const CLOSED = 0;

/** Keeps a mistyped `duration` or `maxspeed` from overflowing the sums. */
const LONGEST_LINK_S = 3 * 24 * 3600;

export interface LinkPrices {
  /** Per link, the cost of following it, or `CLOSED`. */
  linkCost: Int32Array;
  /** Per link, the part of its cost that is reluctance and takes no time. */
  linkPenalty: Int32Array;
  /** Per edge, whether it is only for local traffic. */
  isLocalOnly: Uint8Array;
}

export function priceLinks(
  { network, roads, firstEdge, signalCount }: Survey,
  mode: TravelMode,
): LinkPrices {
  const { lengthM, firstPoint } = network;
  const linkCost = new Int32Array(2 * lengthM.length);
  const linkPenalty = new Int32Array(linkCost.length);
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
      const edge = edgeOf(link);
      const movingS = timetabledSPerM
        ? timetabledSPerM * lengthM[edge]
        : secondsOver(network, mode, link, speedKmh, firstPoint[edge], firstPoint[edge + 1] - 1);
      const waitingS = signalCount[link] * (PROFILES[mode].signalWaitS ?? 0);
      const timeCost = costOfSeconds(Math.min(movingS + waitingS, LONGEST_LINK_S)) || 1;
      linkPenalty[link] = costOfSeconds(Math.min(movingS * passage.reluctance, LONGEST_LINK_S));
      linkCost[link] = timeCost + linkPenalty[link];
    }
    if (passage.isLocalOnly) isLocalOnly.fill(1, first, end);
  });
  return { linkCost, linkPenalty, isLocalOnly };
}

/** The time between two points of a link's edge, the lower first, going the link's way. */
function secondsOver(
  { alongM, heightsM }: Network,
  mode: TravelMode,
  link: number,
  kmh: number,
  first: number,
  last: number,
): number {
  const { slopeSeconds } = PROFILES[mode];
  if (!heightsM || !slopeSeconds) return secondsToCover(alongM[last] - alongM[first], kmh);
  const sign = isBackward(link) ? -1 : 1;
  let seconds = 0;
  for (let point = first; point < last; point++) {
    const lengthM = alongM[point + 1] - alongM[point];
    const riseM = sign * (heightsM[point + 1] - heightsM[point]) || 0;
    if (lengthM > 0) seconds += slopeSeconds(lengthM, riseM, kmh);
  }
  return seconds;
}

/** The share of a link's time that it takes to reach a contact, which on a hill is not its length's. */
export function shareOfTime(
  network: Network,
  mode: TravelMode,
  link: number,
  { edge, point, share }: Contact,
): number {
  const over = (first: number, last: number): number =>
    secondsOver(network, mode, link, USUAL_KMH[mode], first, last);
  const beforeS = over(network.firstPoint[edge], point);
  const ownS = over(point, point + 1);
  const afterS = over(point + 1, network.firstPoint[edge + 1] - 1);
  const lowerShare = Math.min(1, (beforeS + share * ownS) / (beforeS + ownS + afterS) || 0);
  return isBackward(link) ? 1 - lowerShare : lowerShare;
}

type TurnCost = (from: number, to: number) => number;

export function turnPricer(network: Network, profile: Profile, prices: LinkPrices): TurnCost {
  const { turning } = profile;
  if (!turning) return () => 0;
  const { linkCost, isLocalOnly } = prices;
  const { startBearing } = network;
  const roadsMeeting = new Int32Array(network.exits.first.length);
  for (let link = 0; link < linkCost.length; link++) {
    if (linkCost[link] === CLOSED && linkCost[reverseOf(link)] === CLOSED) continue;
    roadsMeeting[network.startJunction[link]]++;
  }

  const turnSeconds: TurnCost = (from, to) => {
    if (to === reverseOf(from)) return turning.aboutS;
    const isMereBend = roadsMeeting[network.startJunction[to]] <= 2;
    if (isMereBend) return 0;
    const rightAngles = turnAngle(startBearing[reverseOf(from)], startBearing[to]) / 90;
    return turning.rightAngleS * Math.min(2, rightAngles ** 2);
  };

  return (from, to) => {
    const entersLocalOnly = isLocalOnly[edgeOf(to)] > isLocalOnly[edgeOf(from)];
    return costOfSeconds(turnSeconds(from, to)) + (entersLocalOnly ? LOCAL_ENTRY_COST : 0);
  };
}
