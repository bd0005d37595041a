import type { Bbox } from "@/core/geo";
import { BoxIndex, buildBoxIndex } from "./BoxIndex";
import { intList } from "./NumberList";
import type { Points } from "./points";

const SEGMENTS_PER_STRETCH = 8;

/** Line `l` owns the points from `firstPoint[l]` up to `firstPoint[l + 1]`. */
export interface Lines {
  points: Points;
  firstPoint: Int32Array;
}

/** Lines cut into stretches of a few segments, so that a long, winding one has tight boxes. */
export interface Stretches {
  line: Int32Array;
  firstPoint: Int32Array;
  boxes: Uint8Array;
}

function lastPointOf(lines: Lines, line: number, firstPoint: number): number {
  return Math.min(firstPoint + SEGMENTS_PER_STRETCH, lines.firstPoint[line + 1] - 1);
}

/** There must be at least one line. */
export function cutIntoStretches(lines: Lines): Stretches {
  const [owners, firstPoints] = [intList(), intList()];
  for (let line = 0; line < lines.firstPoint.length - 1; line++) {
    const lastPoint = lines.firstPoint[line + 1] - 1;
    for (let point = lines.firstPoint[line]; point < lastPoint; point += SEGMENTS_PER_STRETCH) {
      owners.push(line);
      firstPoints.push(point);
    }
  }
  const [line, firstPoint] = [owners.toArray(), firstPoints.toArray()];
  const boxes = buildBoxIndex(lines.points, line.length, (stretch) => [
    firstPoint[stretch],
    lastPointOf(lines, line[stretch], firstPoint[stretch]) + 1,
  ]);
  return { line, firstPoint, boxes };
}

export class SegmentIndex {
  private readonly index: BoxIndex;

  constructor(
    private readonly lines: Lines,
    private readonly stretches: Stretches,
  ) {
    this.index = new BoxIndex(stretches.boxes);
  }

  /** Visits each segment in `bbox`, and some near it. A segment runs from `point` to the next. */
  forEachIn(bbox: Bbox, visit: (line: number, point: number) => void): void {
    const { lines, stretches } = this;
    for (const stretch of this.index.itemsIn(bbox)) {
      const line = stretches.line[stretch];
      const first = stretches.firstPoint[stretch];
      const last = lastPointOf(lines, line, first);
      for (let point = first; point < last; point++) visit(line, point);
    }
  }
}
