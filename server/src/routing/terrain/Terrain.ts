import { offsetBy, type LatLng } from "@/core/geo";

/** Heights at even steps of latitude and longitude, row by row from the north-west. */
export interface HeightGrid {
  north: number;
  west: number;
  /** Degrees from one row, or column, to the next. */
  latStep: number;
  lngStep: number;
  rows: number;
  columns: number;
  /** NaN where the height is not known. */
  heightsM: Float32Array;
}

export type Cells = Pick<HeightGrid, "rows" | "columns"> & { heightsM: ArrayLike<number> };

/** Heights this far apart average out a tree or a house, and leave a hill. */
const SMOOTHING_M = 25;
const SEAM_STEPS = 2;

/** The height between four cells. Beyond the outermost ones, it stays as theirs. */
export function heightBetween(cells: Cells, exactRow: number, exactColumn: number): number {
  const { rows, columns, heightsM } = cells;
  const row = Math.min(Math.max(exactRow, 0), rows - 1);
  const column = Math.min(Math.max(exactColumn, 0), columns - 1);
  const [top, left] = [Math.floor(row), Math.floor(column)];
  const [down, across] = [row - top, column - left];
  const inRow = (at: number): number =>
    across ? heightsM[at] + across * (heightsM[at + 1] - heightsM[at]) : heightsM[at];
  const upper = inRow(top * columns + left);
  return down ? upper + down * (inRow((top + 1) * columns + left) - upper) : upper;
}

/** The ground under a region. Every answer is NaN where no grid knows it. */
export class Terrain {
  constructor(private readonly grids: HeightGrid[]) {}

  heightAt(lat: number, lng: number): number {
    // Neighbouring tiles need not share an edge, so each also reaches over the step between them.
    const within = this.reaching(lat, lng, 0);
    return Number.isNaN(within) ? this.reaching(lat, lng, 1) : within;
  }

  /** Also on the seams between projected tiles, whose slanting edges leave cells empty in both. */
  heightNear({ lat, lng }: LatLng): number {
    let heightM = this.heightAt(lat, lng);
    if (!Number.isNaN(heightM)) return heightM;
    let leastSteps = SEAM_STEPS;
    for (const { north, west, latStep, lngStep, rows, columns, heightsM } of this.grids) {
      const [y, x] = [(north - lat) / latStep, (lng - west) / lngStep];
      const [bottom, right] = [Math.min(rows, y + SEAM_STEPS), Math.min(columns, x + SEAM_STEPS)];
      for (let row = Math.max(0, Math.ceil(y - SEAM_STEPS)); row < bottom; row++) {
        for (let column = Math.max(0, Math.ceil(x - SEAM_STEPS)); column < right; column++) {
          const [cellM, steps] = [
            heightsM[row * columns + column],
            Math.hypot(row - y, column - x),
          ];
          if (steps < leastSteps && !Number.isNaN(cellM)) [heightM, leastSteps] = [cellM, steps];
        }
      }
    }
    return heightM;
  }

  smoothHeightAt({ lat, lng }: LatLng): number {
    const { lat: north, lng: east } = offsetBy({ lat, lng }, SMOOTHING_M, SMOOTHING_M);
    const [south, west] = [2 * lat - north, 2 * lng - east];
    const northern = this.heightAt(north, west) + this.heightAt(north, east);
    return (northern + this.heightAt(south, west) + this.heightAt(south, east)) / 4;
  }

  riseBetween(from: LatLng, to: LatLng): number {
    const riseM = this.smoothHeightAt(to) - this.smoothHeightAt(from);
    const isAtEdge = Number.isNaN(riseM);
    return isAtEdge ? this.heightNear(to) - this.heightNear(from) : riseM;
  }

  private reaching(lat: number, lng: number, steps: number): number {
    for (const grid of this.grids) {
      const row = (grid.north - lat) / grid.latStep;
      const column = (lng - grid.west) / grid.lngStep;
      if (row < -steps || row > grid.rows - 1 + steps) continue;
      if (column < -steps || column > grid.columns - 1 + steps) continue;
      const heightM = heightBetween(grid, row, column);
      if (!Number.isNaN(heightM)) return heightM;
    }
    return NaN;
  }
}
