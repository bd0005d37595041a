import type { Network } from "../network/network";
import { pointAt } from "../packed/points";
import { settle, type Springs } from "./springs";
import type { Terrain } from "./Terrain";

/** About how far along the ways one reading of the terrain is felt. */
const SMOOTHING_M = 80;
const SHORTEST_SEGMENT_M = 1;

/**
 * Per point, the height of the way, or NaN beyond the terrain.
 *
 * Terrain is rough by several metres, and ways are built smooth. So the ways are taken as a net of
 * springs: each point is pulled towards the terrain under it, and towards the points beside it.
 * Nothing pulls a bridge or a tunnel to the ground, so it runs evenly between its ends, however many
 * ways it is mapped as. A junction has one height, so every route between two places rises alike.
 */
export function wayHeights(
  network: Network,
  isOnGround: Uint8Array,
  terrain: Terrain,
): Float32Array {
  const { points, firstPoint, alongM, startJunction, exits } = network;
  const groundM = alongM.map((_, point) => terrain.heightNear(pointAt(points, point)));
  const springs: Springs = {
    ends: startJunction,
    stiffness: new Float64Array(isOnGround.length),
    hold: new Float64Array(exits.first.length - 1),
    pull: new Float64Array(exits.first.length - 1),
  };
  // An inner point's height is so much of its edge's start, so much of the next point, and a rest.
  const [ofStart, ofNext, heightsM] = [0, 1, 2].map(() => new Float32Array(alongM.length));

  /** Folds an edge's inner points away one by one, leaving a single spring between its junctions. */
  function fold(edge: number, first: number, last: number): void {
    const lengthAfter = (point: number): number =>
      point < first || point === last ? 0 : alongM[point + 1] - alongM[point];
    const stiffnessAfter = (point: number): number =>
      SMOOTHING_M ** 2 / Math.max(SHORTEST_SEGMENT_M, lengthAfter(point));
    let [toStart, hold, pull] = [stiffnessAfter(first), 0, 0];
    for (let point = first; point <= last; point++) {
      if (isOnGround[edge] && !Number.isNaN(groundM[point])) {
        const ownHold = (lengthAfter(point - 1) + lengthAfter(point)) / 2;
        hold += ownHold;
        pull += ownHold * groundM[point];
      }
      let [passedBack, passedOn] = [1, 0];
      if (point > first && point < last) {
        const total = toStart + stiffnessAfter(point) + hold;
        ofStart[point] = passedBack = toStart / total;
        ofNext[point] = passedOn = stiffnessAfter(point) / total;
        heightsM[point] = pull / total;
        toStart *= passedOn;
      }
      const junction = startJunction[point < last ? 2 * edge : 2 * edge + 1];
      springs.hold[junction] += passedBack * hold;
      springs.pull[junction] += passedBack * pull;
      hold *= passedOn;
      pull *= passedOn;
    }
    springs.stiffness[edge] = toStart;
  }

  function unfold(edge: number, first: number, last: number, junctionM: Float64Array): void {
    heightsM[first] = junctionM[startJunction[2 * edge]];
    heightsM[last] = junctionM[startJunction[2 * edge + 1]];
    for (let point = last - 1; point > first; point--) {
      heightsM[point] += ofStart[point] * heightsM[first] + ofNext[point] * heightsM[point + 1];
    }
    // Terrain often leaves out the water under a ferry or a bridge.
    if (!isOnGround[edge] && !Number.isNaN(groundM[first] + groundM[last])) return;
    for (let point = first; point <= last; point++) {
      if (Number.isNaN(groundM[point])) heightsM[point] = NaN;
    }
  }

  isOnGround.forEach((_, edge) => fold(edge, firstPoint[edge], firstPoint[edge + 1] - 1));
  const junctionM = settle(springs);
  isOnGround.forEach((_, edge) =>
    unfold(edge, firstPoint[edge], firstPoint[edge + 1] - 1, junctionM),
  );
  return heightsM;
}
