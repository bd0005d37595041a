import { setImmediate as letOthersRun } from "node:timers/promises";
import { BARRED_S, type LoopProblem } from "./loopProblem";
import { LoopSearch, type FoundLoop, type LoopLimits } from "./LoopSearch";

/** About a millisecond's work. */
const STEPS_PER_SLICE = 200_000;
const SLICES = { best: 8, other: 2 };
/** Each loop is found by way of all before it, so after this many they come round again. */
const MOST_VARIANTS = 12;

async function search(
  problem: LoopProblem,
  limits: LoopLimits,
  slices: number,
): Promise<FoundLoop | null> {
  const loops = new LoopSearch(problem, limits);
  for (let slice = 0; slice < slices && loops.best; slice++) {
    await letOthersRun();
    loops.advance(STEPS_PER_SLICE);
  }
  return loops.best;
}

function withBarred(problem: LoopProblem, places: number[]): LoopProblem {
  const seconds = problem.seconds.slice();
  for (const place of places) {
    seconds.fill(BARRED_S, place * problem.size, (place + 1) * problem.size);
  }
  return { ...problem, seconds };
}

/**
 * Variant 0 is the best loop. Each next one does without the poorer half of the last one's stops,
 * for good, so that no two are the same and what is ripe stays longest.
 */
export async function findLoop(
  problem: LoopProblem,
  limits: LoopLimits,
  variant: number,
): Promise<FoundLoop | null> {
  const found: FoundLoop[] = [];
  const barred: number[] = [];
  while (found.length <= Math.min(variant, MOST_VARIANTS - 1)) {
    const slices = found.length === 0 ? SLICES.best : SLICES.other;
    const loop = await search(withBarred(problem, barred), limits, slices);
    if (!loop) break;
    found.push(loop);
    const { stops } = loop;
    const spareCount = problem.size - 1 - barred.length - stops.length;
    const poorestFirst = stops.toSorted((a, b) => problem.scores[a] - problem.scores[b]);
    barred.push(
      ...poorestFirst.slice(0, Math.max(1, Math.min(spareCount, Math.ceil(stops.length / 2)))),
    );
  }
  return found[variant % found.length] ?? null;
}
