import Flatbush from "flatbush";
import type { Bbox } from "@/core/geo";
import { toUnits, type Points } from "./points";

/** Indexes items that each own a run of points, `[first, end)`. There must be at least one. */
export function buildBoxIndex(
  points: Points,
  itemCount: number,
  runOf: (item: number) => [first: number, end: number],
): Uint8Array {
  const tree = new Flatbush(itemCount, 16, Int32Array);
  for (let item = 0; item < itemCount; item++) tree.add(...extentOf(points, ...runOf(item)));
  tree.finish();
  return new Uint8Array(tree.data);
}

/** The box around the points `[first, end)`, in the points' own units. */
export function extentOf(points: Points, first: number, end: number): Bbox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 2 * first; at < 2 * end; at += 2) {
    south = Math.min(south, points[at]);
    north = Math.max(north, points[at]);
    west = Math.min(west, points[at + 1]);
    east = Math.max(east, points[at + 1]);
  }
  return [west, south, east, north];
}

export class BoxIndex {
  private readonly tree: Flatbush;

  constructor(built: Uint8Array) {
    this.tree = Flatbush.from(built.buffer, built.byteOffset);
  }

  /** The items whose boxes touch `bbox`. */
  itemsIn([west, south, east, north]: Bbox): number[] {
    if (west <= east) {
      return this.tree.search(toUnits(west), toUnits(south), toUnits(east), toUnits(north));
    }
    const eastern = this.itemsIn([west, south, 180, north]);
    return [...new Set(eastern.concat(this.itemsIn([-180, south, east, north])))];
  }
}
