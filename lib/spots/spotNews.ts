import type { SpotTrace } from "./spotShapes";

/**
 * - `gone`: deleted, or out of the user's sight.
 * - `missing`: left out of an answer for its place, so it may only have moved.
 */
export type Loss = "gone" | "missing";

export type SpotNews =
  | { kind: "heard"; spots: SpotTrace[] }
  | { kind: Loss; isAbout: (spot: SpotTrace) => boolean };

const listeners = new Set<(news: SpotNews) => void>();

/** For whatever was made from spots, such as a route's plan. Returns a stop. */
export function onSpotNews(listener: (news: SpotNews) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function tellSpotNews(news: SpotNews): void {
  for (const listener of listeners) listener(news);
}
