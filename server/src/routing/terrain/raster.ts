import type { Bbox, LatLng } from "@/core/geo";
import { heightBetween, type HeightGrid } from "./Terrain";

/** In cells. The right and bottom edges are not included. */
export type Window = [left: number, top: number, right: number, bottom: number];

/** The heights in one terrain file, on the file's own grid. */
export interface Raster {
  rows: number;
  columns: number;
  /** Around the middles of its cells. */
  bbox: Bbox;
  /** Rows and columns count from the middle of the first cell. */
  cellAt(position: LatLng): [row: number, column: number];
  /** Metres, row by row. A void may be any value that no land has. */
  read(window: Window): Promise<Float32Array>;
}

/** Says what is wrong with a terrain file, in words that follow its name. */
export class TerrainError extends Error {}

/** From the shore of the Dead Sea to Everest. */
const LAND_M = { lowest: -500, highest: 9000 };
/** A national survey's file can be far larger than memory, so it is read in squares of this side. */
const WINDOW_CELLS = 2048;
/** Of a cell. It keeps a rounding error from reaching into a neighbour that may be a void. */
const EXACTNESS = 1e4;

/** What a raster holds of a box, at steps of about `finestStep` degrees or more. */
export async function gridOf(
  raster: Raster,
  bbox: Bbox,
  finestStep: number,
): Promise<HeightGrid | undefined> {
  const [west, south, east, north] = raster.bbox;
  const down = axisOf(north - south, raster.rows, north - bbox[3], north - bbox[1], finestStep);
  const across = axisOf(east - west, raster.columns, bbox[0] - west, bbox[2] - west, finestStep);
  if (!(down.count > 0 && across.count > 0)) return undefined;
  const grid: HeightGrid = {
    north: north - down.offset,
    west: west + across.offset,
    latStep: down.step,
    lngStep: across.step,
    rows: down.count,
    columns: across.count,
    heightsM: new Float32Array(down.count * across.count).fill(NaN),
  };
  const side = Math.ceil(WINDOW_CELLS / Math.max(down.stride, across.stride));
  for (let top = 0; top < grid.rows; top += side) {
    for (let left = 0; left < grid.columns; left += side) {
      const [right, bottom] = [
        Math.min(left + side, grid.columns),
        Math.min(top + side, grid.rows),
      ];
      await fill(grid, [left, top, right, bottom], raster);
    }
  }
  return grid;
}

interface Axis {
  /** Every so many of the raster's cells are taken. */
  stride: number;
  step: number;
  offset: number;
  count: number;
}

/** Takes from an axis of so many degrees and cells what lies between two offsets along it. */
function axisOf(degrees: number, cells: number, from: number, to: number, finest: number): Axis {
  const ownStep = degrees / (cells - 1);
  const stride = Math.max(1, Math.round(finest / ownStep));
  const step = stride * ownStep;
  const first = Math.max(0, Math.floor(from / step));
  const last = Math.min(Math.floor((cells - 1) / stride), Math.ceil(to / step));
  return { stride, step, offset: first * step, count: last - first + 1 };
}

async function fill(grid: HeightGrid, part: Window, raster: Raster): Promise<void> {
  const cellUnder = (row: number, column: number): number[] =>
    raster
      .cellAt({ lat: grid.north - row * grid.latStep, lng: grid.west + column * grid.lngStep })
      .map((exact) => Math.round(exact * EXACTNESS) / EXACTNESS);
  const window = windowUnder(part, cellUnder, raster);
  const [left, top, right, bottom] = window;
  if (!(left < right && top < bottom)) return;
  const heightsM = await raster.read(window);
  for (let at = 0; at < heightsM.length; at++) {
    if (heightsM[at] < LAND_M.lowest || heightsM[at] > LAND_M.highest) heightsM[at] = NaN;
  }
  const cells = { rows: bottom - top, columns: right - left, heightsM };
  for (let row = part[1]; row < part[3]; row++) {
    for (let column = part[0]; column < part[2]; column++) {
      const [y, x] = cellUnder(row, column);
      if (!(y > top - 1 && y < bottom && x > left - 1 && x < right)) continue;
      grid.heightsM[row * grid.columns + column] = heightBetween(cells, y - top, x - left);
    }
  }
}

/** A projection bends a box's sides, so their middles count as well as their corners. */
function windowUnder(
  [left, top, right, bottom]: Window,
  cellUnder: (row: number, column: number) => number[],
  { rows, columns }: Raster,
): Window {
  const outline = [top, (top + bottom) / 2, bottom].flatMap((row) =>
    [left, (left + right) / 2, right].map((column) => cellUnder(row, column)),
  );
  const [ys, xs] = [0, 1].map((axis) => outline.map((cell) => Math.round(cell[axis])));
  return [
    Math.max(0, Math.min(...xs) - 2),
    Math.max(0, Math.min(...ys) - 2),
    Math.min(columns, Math.max(...xs) + 3),
    Math.min(rows, Math.max(...ys) + 3),
  ];
}
