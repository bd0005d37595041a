import { sum } from "@/core/lists";

/**
 * Rounds parts so that they add up to their total as that is rounded. Those that were nearest to
 * rounding the other way give in. `stepAt` says how coarsely a value of some size is shown.
 */
export function roundTogether(parts: number[], stepAt: (value: number) => number): number[] {
  const round = (value: number): number => Math.round(value / stepAt(value)) * stepAt(value);
  const shown = parts.map(round);
  const total = round(sum(parts));
  const direction = Math.sign(total - sum(shown));
  const leanOf = (at: number): number => (direction * (parts[at] - shown[at])) / stepAt(parts[at]);
  for (const at of [...parts.keys()].sort((a, b) => leanOf(b) - leanOf(a))) {
    const missing = direction * (total - sum(shown));
    if (round(sum(shown)) === total) break;
    if (leanOf(at) > 0 && stepAt(parts[at]) <= 2 * missing)
      shown[at] += direction * stepAt(parts[at]);
  }
  return shown;
}
