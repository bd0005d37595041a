import { expect, test } from "vitest";
import { Dice } from "@/dev/town/Dice";
import { findLoop } from "@/server/src/features/suggestions/search/findLoop";
import {
  BARRED_S,
  PLANT_SCORE,
  RIPE_SCORE,
} from "@/server/src/features/suggestions/search/loopProblem";

const SIZE = 10;
const PLACES = Array.from({ length: SIZE }, (_, place) => place);

/** As on streets, legs differ each way and no detour is a short cut. One place cannot be reached. */
function drawProblem(dice) {
  const legS = (from, to) =>
    from === to ? 0 : [from, to].includes(3) ? BARRED_S : dice.roll(500, 1000);
  return {
    size: SIZE,
    seconds: Int32Array.from(PLACES.flatMap((from) => PLACES.map((to) => legS(from, to)))),
    scores: PLACES.map((place) => place && dice.roll(10, 50) + (dice.chance(0.3) ? RIPE_SCORE : 0)),
    plants: PLACES.map((place) => place && dice.roll(1, 4)),
    rivals: PLACES.map((place) => (place === 1 || place === 2 ? [1, 2] : [place])),
  };
}

const totalS = ({ seconds }, stops) =>
  [...stops, 0].reduce((sum, to, index) => sum + seconds[(stops[index - 1] ?? 0) * SIZE + to], 0);
const scoreOf = ({ scores, plants }, stops) =>
  stops.reduce((sum, stop) => sum + scores[stop], 0) +
  PLANT_SCORE * new Set(stops.map((stop) => plants[stop])).size;

function bestOfAll(problem, limits, stops = []) {
  const own =
    stops.length >= 2 && totalS(problem, stops) <= limits.maxS ? scoreOf(problem, stops) : 0;
  if (stops.length === limits.maxStops) return own;
  const free = PLACES.slice(1).filter(
    (place) => !stops.some((stop) => problem.rivals[stop].includes(place)),
  );
  return Math.max(own, ...free.map((place) => bestOfAll(problem, limits, [...stops, place])));
}

test("among a few places, the loop found is the best of all that fit", async () => {
  const dice = new Dice(1);
  for (let round = 0; round < 30; round++) {
    const problem = drawProblem(dice);
    const limits = { maxS: dice.roll(1000, 4000), maxStops: dice.roll(2, 5) };
    const { stops = [] } = (await findLoop(problem, limits, 0)) ?? {};
    expect(scoreOf(problem, stops)).toBe(bestOfAll(problem, limits));
    expect(totalS(problem, stops)).toBeLessThanOrEqual(limits.maxS);
  }
});
