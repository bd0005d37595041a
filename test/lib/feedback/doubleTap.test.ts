import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { forgetLastTap, isSecondTap, noteTap } from "@/lib/feedback/doubleTap";

beforeEach(() => {
  vi.useFakeTimers();
  forgetLastTap();
});
afterEach(() => void vi.useRealTimers());

/** The actions that are taken. Null is a tap on something unguarded, such as Back. */
function takenOf(taps: (string | null)[], everyMs: number) {
  return taps.filter((action) => {
    vi.advanceTimersByTime(everyMs);
    noteTap();
    return action !== null && !isSecondTap(action);
  });
}

test.each([
  ["a double tap acts once", ["post", "post"], 150, ["post"]],
  ["so does a triple tap", ["post", "post", "post"], 150, ["post"]],
  ["two unhurried taps act twice", ["post", "post"], 500, ["post", "post"]],
  ["a tap elsewhere parts two quick taps", ["post", null, "post"], 50, ["post", "post"]],
  ["another action is never held up", ["post", "rate"], 50, ["post", "rate"]],
])("%s", (_name, taps, everyMs, taken) => {
  expect(takenOf(taps, everyMs)).toEqual(taken);
});
