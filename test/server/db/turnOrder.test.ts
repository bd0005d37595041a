import { expect, onTestFinished, test, vi } from "vitest";
import { LULL_MS, TurnOrder } from "@/server/src/db/engine/TurnOrder";

const [BACKGROUND, MEMBER] = [true, false];

test("background work runs freely alone, waits for a lull among members, and is never starved", () => {
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => void vi.useRealTimers());
  const order = new TurnOrder();
  function turnAmong(...waiting) {
    const chosen = waiting[order.start(waiting)];
    if (chosen === undefined) return "nobody";
    vi.advanceTimersByTime(20);
    order.end(chosen);
    return chosen;
  }

  expect([turnAmong(BACKGROUND), turnAmong(BACKGROUND)]).toEqual([BACKGROUND, BACKGROUND]);
  const contested = Array.from({ length: 5 }, () => turnAmong(BACKGROUND, MEMBER));
  expect(contested).toEqual([MEMBER, MEMBER, MEMBER, BACKGROUND, MEMBER]);
  expect(turnAmong(BACKGROUND)).toBe("nobody");
  vi.advanceTimersByTime(LULL_MS);
  expect(turnAmong(BACKGROUND)).toBe(BACKGROUND);
});
