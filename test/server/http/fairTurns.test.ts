import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { fairTurns } from "@/server/src/http/fairTurns";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (ms) => new Promise((resume) => setTimeout(resume, ms));

/** A server that does one piece of work at a time, on a clock that the test moves. */
function oneWorker() {
  const takeTurn = fairTurns(1);
  let queue = Promise.resolve();
  return async function timeRequest(caller, workMs) {
    const startedAt = performance.now();
    const endTurn = await takeTurn(caller);
    await (queue = queue.then(() => wait(workMs)));
    endTurn();
    return performance.now() - startedAt;
  };
}

function keepAsking(request, pauseMs = 0) {
  const times = [];
  void (async () => {
    for (;;) times.push(await wait(pauseMs).then(request));
  })();
  return times;
}

test("beside heavy requests on 50 connections, most of a bystander's find the server idle", async () => {
  const timeRequest = oneWorker();
  const loops = Array.from({ length: 50 }, () => keepAsking(() => timeRequest("greedy", 400)));
  const times = keepAsking(() => timeRequest("bystander", 10), 330);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(times.filter((ms) => ms <= 50).length / times.length).toBeGreaterThan(0.7);
  expect(Math.max(...times)).toBeLessThan(1300);
  expect(loops.every((answers) => answers.length > 0)).toBe(true);
});

test("a caller who is alone never rests, nor do 40 guests who pan behind one address", async () => {
  const [lonely, shared] = [oneWorker(), oneWorker()];
  const heavyTimes = keepAsking(() => lonely("greedy", 400));
  const clubTimes = Array.from({ length: 40 }, () => keepAsking(() => shared("club", 20), 1000));
  keepAsking(() => shared("bystander", 10), 1000);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(Math.max(...heavyTimes)).toBeLessThan(410);
  expect(Math.max(...clubTimes.flat())).toBeLessThan(1000);
});

test("a caller with 500 requests waiting is told to slow down", async () => {
  const takeTurn = fairTurns(1);
  for (let count = 0; count < 503; count++) void takeTurn("greedy");
  await expect(takeTurn("greedy")).rejects.toMatchObject({ code: "too_fast" });
  await expect(takeTurn("bystander")).resolves.toBeTypeOf("function");
});
