import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { fairTurns } from "@/server/src/http/fairTurns";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (ms) => new Promise((resume) => setTimeout(resume, ms));

/** A server that does one piece of work at a time, on a clock that the test moves. */
function oneWorker() {
  const takeTurn = fairTurns(1);
  let queue = Promise.resolve();
  return async function timeRequest(caller, workMs, { isRead = true, statements = 1 } = {}) {
    const startedAt = performance.now();
    const endTurn = await takeTurn(caller, { isRead });
    for (let done = 0; done < statements; done++) await (queue = queue.then(() => wait(workMs)));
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

test("under three times the reads that it can carry, each is answered or refused in seconds, and a write passes them", async () => {
  const timeRequest = oneWorker();
  const reads = Array.from({ length: 450 }, (_, member) =>
    wait((member * 50) / 3)
      .then(() => timeRequest(`member ${member}`, 50))
      .catch(({ code }) => code),
  );
  const write = wait(6000).then(() => timeRequest("author", 1, { isRead: false, statements: 2 }));
  await vi.advanceTimersByTimeAsync(12_000);

  const outcomes = await Promise.all(reads);
  const answered = outcomes.filter((outcome) => outcome !== "unavailable");
  expect(answered.length).toBeGreaterThan(200);
  expect(Math.max(...answered)).toBeLessThan(4000);
  expect(await write).toBeLessThan(2000);

  const refused = `member ${outcomes.indexOf("unavailable")}`;
  const nextTries = Promise.all([1, 2, 3].map(() => timeRequest(refused, 10)));
  await vi.advanceTimersByTimeAsync(100);
  expect(await nextTries).toEqual([10, 20, 30]);
});

test("a burst of reads that the server can clear in time is all answered", async () => {
  const timeRequest = oneWorker();
  const times = Promise.all(
    Array.from({ length: 200 }, (_, member) => timeRequest(`member ${member}`, 15)),
  );
  await vi.advanceTimersByTimeAsync(3000);
  expect(Math.max(...(await times))).toBe(3000);
});
