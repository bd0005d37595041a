import type { HeightGrid } from "./Terrain";

/** About 3 km. A wider hole is not a void in a survey but land that it leaves out. */
const WIDEST_VOID_DEGREES = 0.03;

/**
 * Gives each void the mean of the known heights at either end of its row and column, the nearer
 * weighing more. So a filled hole meets its rim without a step, and a plain slope stays plain.
 */
export function fillVoids({ rows, columns, latStep, lngStep, heightsM }: HeightGrid): void {
  if (!heightsM.includes(NaN)) return;
  const [sums, weights] = [new Float32Array(heightsM.length), new Float32Array(heightsM.length)];

  function bridgeAlong(first: number, stride: number, count: number, step: number): void {
    for (let at = 0, known = -Infinity; at < count; at++) {
      if (Number.isNaN(heightsM[first + at * stride])) continue;
      if ((at - known) * step <= WIDEST_VOID_DEGREES) {
        const [before, after] = [heightsM[first + known * stride], heightsM[first + at * stride]];
        for (let hole = known + 1; hole < at; hole++) {
          sums[first + hole * stride] += before / (hole - known) + after / (at - hole);
          weights[first + hole * stride] += 1 / (hole - known) + 1 / (at - hole);
        }
      }
      known = at;
    }
  }

  for (let row = 0; row < rows; row++) bridgeAlong(row * columns, 1, columns, lngStep);
  for (let column = 0; column < columns; column++) bridgeAlong(column, columns, rows, latStep);
  for (let at = 0; at < heightsM.length; at++)
    if (weights[at]) heightsM[at] = sums[at] / weights[at];
}
