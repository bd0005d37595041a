import type { Position } from "geojson";
import type { Bbox } from "@/core/geo";
import { leastBy } from "@/core/lists";
import { ringAround } from "./tileShapes";

type Line = Position[];

const endOf = (line: Line): Position => line[line.length - 1];
const gapBetween = (from: Position, to: Position): number =>
  Math.hypot(to[0] - from[0], to[1] - from[1]);

export function isClosed(line: Line): boolean {
  return gapBetween(line[0], endOf(line)) === 0;
}

/** Joins each piece to the one that starts where it ends. */
export function joinPieces(pieces: Line[]): Line[] {
  const byStart = new Map(pieces.map((piece) => [String(piece[0]), piece]));
  const ends = new Set(pieces.map((piece) => String(endOf(piece))));
  const heads = pieces.filter((piece) => !ends.has(String(piece[0])));
  const unused = new Set(pieces);
  return [...heads, ...pieces].flatMap((first) => {
    const run: Line[] = [];
    for (let piece: Line | undefined = first; piece && unused.delete(piece);) {
      run.push(piece);
      piece = byStart.get(String(endOf(piece)));
    }
    return run.length > 0 ? [run.flat()] : [];
  });
}

/** The nearest point of the frame, and how far round that is: 0 to 4, as `ringAround` goes. */
function onFrame([lng, lat]: Position, frame: Bbox): { point: Position; round: number } {
  const [west, south, east, north] = frame;
  const [across, up] = [(lng - west) / (east - west), (lat - south) / (north - south)];
  return [
    { point: [lng, south], round: across },
    { point: [east, lat], round: 1 + up },
    { point: [lng, north], round: 3 - across },
    { point: [west, lat], round: 4 - up },
  ].sort((a, b) => gapBetween([lng, lat], a.point) - gapBetween([lng, lat], b.point))[0];
}

/** Where the land's edge goes from a loose end: over a gap in the data, or else round the frame. */
function wayOn(end: Position, lines: Line[], frame: Bbox): { via: Line; next: Line } {
  const exit = onFrame(end, frame);
  const nearest = leastBy(lines, ([start]) => gapBetween(end, start)) ?? lines[0];
  if (gapBetween(end, nearest[0]) < gapBetween(end, exit.point)) return { via: [], next: nearest };

  const roundTo = ([start]: Line): number => (onFrame(start, frame).round - exit.round + 4) % 4;
  const next = leastBy(lines, roundTo) ?? lines[0];
  const via = [exit.point];
  for (let corner = Math.ceil(exit.round); corner < exit.round + roundTo(next); corner++)
    via.push(ringAround(frame)[corner % 4]);
  return { via: [...via, onFrame(next[0], frame).point], next };
}

/** The land within a frame, from coastlines that have it on their left and may be cut off. */
export function landRings(coasts: Line[], frame: Bbox): Line[] {
  const rings = coasts.filter(isClosed);
  const loose = new Set(coasts.filter((line) => !isClosed(line)));
  for (const first of loose) {
    const run: Line[] = [];
    let line = first;
    do {
      const { via, next } = wayOn(endOf(line), [...loose], frame);
      run.push(line, via);
      loose.delete(next);
      line = next;
    } while (line !== first);
    rings.push([...run.flat(), first[0]]);
  }
  return rings;
}
