import type { LatLng } from "@/core/geo";
import { toUnits, type Points } from "../packed/points";

const MAX_BYTES_PER_POINT = 14;

/**
 * Writes an encoded polyline of precision 6, which is the points' own. Polyline libraries want an
 * array for each point, and making those takes longer than finding the route.
 */
export class LineWriter {
  private bytes = Buffer.allocUnsafe(1024);
  private length = 0;
  private lat = 0;
  private lng = 0;

  /** Adds a position even if the line is already there. */
  add({ lat, lng }: LatLng): this {
    this.reserve(1);
    this.write(toUnits(lat), toUnits(lng));
    return this;
  }

  /** Adds `count` points from `first` on, going forwards (step 1) or backwards (step -1). */
  addRun(points: Points, first: number, count: number, step: number): void {
    this.reserve(count);
    for (let left = count, at = 2 * first; left > 0; left--, at += 2 * step) {
      this.write(points[at], points[at + 1]);
    }
  }

  toString(): string {
    return this.bytes.toString("latin1", 0, this.length);
  }

  private reserve(pointCount: number): void {
    const needed = this.length + pointCount * MAX_BYTES_PER_POINT;
    if (needed > this.bytes.length) this.bytes = Buffer.concat([this.bytes], 3 * needed);
  }

  private write(lat: number, lng: number): void {
    this.writeChange(lat - this.lat);
    this.writeChange(lng - this.lng);
    this.lat = lat;
    this.lng = lng;
  }

  /** The sign goes in the lowest bit, then five bits to a character, 0x20 marking all but the last. */
  private writeChange(change: number): void {
    let bits = (change << 1) ^ (change >> 31);
    for (; bits >= 0x20; bits >>= 5) this.bytes[this.length++] = (0x20 | (bits & 0x1f)) + 63;
    this.bytes[this.length++] = bits + 63;
  }
}
