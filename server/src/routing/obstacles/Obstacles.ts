import { bboxAround, type LatLng } from "@/core/geo";
import { toUnits } from "../packed/points";
import { SegmentIndex, type Lines, type Stretches } from "../packed/stretches";

/** What nobody walks across away from the ways: water, railways, motorways and cliffs. */
export interface ObstacleData extends Lines {
  /** Per line, whether it is only one side of some water. */
  isShore: Uint8Array;
  stretches: Stretches;
}

/** Whether the straight walk to a position, in the units of `Points`, crosses nothing. */
export type IsClear = (lat: number, lng: number) => boolean;

/** Relative to where the walk starts. */
interface Segment {
  x: number;
  y: number;
  dx: number;
  dy: number;
  isShore: boolean;
}

/** A walk to a path that runs along a cliff's edge stops this many units, half a metre, short. */
const BRINK = 5;

export class Obstacles {
  private readonly index: SegmentIndex;

  constructor(private readonly data: ObstacleData) {
    this.index = new SegmentIndex(data, data.stretches);
  }

  /** For walks of up to `radiusM` from `origin`. Undefined if nothing is that near. */
  around(origin: LatLng, radiusM: number): IsClear | undefined {
    const { points, isShore } = this.data;
    const [originLat, originLng] = [toUnits(origin.lat), toUnits(origin.lng)];
    const segments: Segment[] = [];
    this.index.forEachIn(bboxAround(origin, radiusM), (line, point) => {
      segments.push({
        y: points[2 * point] - originLat,
        x: points[2 * point + 1] - originLng,
        dy: points[2 * point + 2] - points[2 * point],
        dx: points[2 * point + 3] - points[2 * point + 1],
        isShore: isShore[line] === 1,
      });
    });
    if (segments.length === 0) return undefined;
    return (lat, lng) => !blocks(segments, lng - originLng, lat - originLat);
  }
}

function blocks(segments: Segment[], toX: number, toY: number): boolean {
  const farthestShare = 1 - BRINK / Math.sqrt(toX * toX + toY * toY);
  let shores = 0;
  for (let at = 0; at < segments.length; at++) {
    const segment = segments[at];
    const { x, y, dx, dy } = segment;
    const startSide = toX * y - toY * x;
    const sweep = toX * dy - toY * dx;
    if (startSide > 0 === startSide + sweep > 0) continue;
    const share = (x * dy - y * dx) / sweep;
    if (share <= 0 || share >= farthestShare) continue;
    // A tree on the bank is often mapped just in the water, so it takes two shores to cross it.
    if (segment.isShore && ++shores < 2) continue;
    // What blocks one walk tends to block the next.
    segments[at] = segments[0];
    segments[0] = segment;
    return true;
  }
  return false;
}
