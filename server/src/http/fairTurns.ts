import type { Request, RequestHandler } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { LRUCache } from "lru-cache";
import { SECOND_MS } from "@/core/time";
import { CallerLines } from "./CallerLines";
import { ReadLine } from "./ReadLine";

const TURNS_AT_ONCE = 3;
/** Of all callers together. A few more than the database has connections keep it busy. */
const READS_AT_ONCE = 16;
/** Work this short holds nobody up, so it is not counted. A club of guests asks for much of it. */
const LIGHT_WORK_MS = 25;
/** The share of the time that one caller's heavy work may fill, once `BURST_MS` of it is spent. */
const FAIR_SHARE = 1 / 4;
const BURST_MS = 5 * SECOND_MS;
const LONGEST_REST_MS = 2 * SECOND_MS;
/** Nobody rests for the sake of a caller who was last here longer ago than this. */
const COMPANY_MS = 30 * SECOND_MS;
const CALLERS_REMEMBERED = 10_000;

/** Waits for the caller's turn, and resolves to the function that ends it. */
export type TakeTurn = (caller: string, work?: { isRead: boolean }) => Promise<() => void>;

/** Each account is a caller of its own, so a club behind one address shares nothing once signed in. */
export function callerOf(request: Request, userId?: string): string {
  return userId ?? ipKeyGenerator(request.ip ?? "");
}

/**
 * Limits each caller's work in flight. A statement or a plan cannot be interrupted, so even one
 * heavy request after another would hold up everyone: such a caller rests between turns.
 */
export function fairTurns(factor: number): TakeTurn {
  const loads = new LRUCache<string, { ms: number; at: number }>({ max: CALLERS_REMEMBERED });
  const burstMs = BURST_MS * Math.max(1, factor);
  const latest = { caller: "", at: -Infinity, anotherAt: -Infinity };

  /** The caller's heavy work beyond its fair share. */
  function loadMs(caller: string): number {
    const load = loads.get(caller);
    return load ? Math.max(0, load.ms - (performance.now() - load.at) * FAIR_SHARE) : 0;
  }

  function restMsAfter(caller: string, workMs: number): number {
    const heavyMs = workMs - LIGHT_WORK_MS;
    if (heavyMs <= 0) return 0;
    const now = performance.now();
    const ms = Math.min(loadMs(caller) + heavyMs, 2 * burstMs);
    loads.set(caller, { ms, at: now });
    const anotherAt = latest.caller === caller ? latest.anotherAt : latest.at;
    if (ms <= burstMs || now - anotherAt > COMPANY_MS) return 0;
    return Math.min(heavyMs / FAIR_SHARE - workMs, LONGEST_REST_MS);
  }

  const lines = new CallerLines((caller) =>
    loadMs(caller) > burstMs / 2 ? 1 : Math.ceil(TURNS_AT_ONCE * factor),
  );
  const reads = new ReadLine(Math.ceil(READS_AT_ONCE * Math.max(1, factor)));

  return async (caller, work) => {
    if (latest.caller !== caller) Object.assign(latest, { caller, anotherAt: latest.at });
    latest.at = performance.now();
    const leave = await lines.enter(caller);
    if (work?.isRead) {
      await reads.enter().catch((refusal: unknown) => {
        leave();
        throw refusal;
      });
    }
    const startedAt = performance.now();
    let isOver = false;
    return () => {
      if (isOver) return;
      isOver = true;
      if (work?.isRead) reads.leave();
      const restMs = restMsAfter(caller, performance.now() - startedAt);
      // Never at once: others' requests must be read before this caller's next one starts.
      if (restMs > 0) setTimeout(leave, restMs);
      else setImmediate(leave);
    };
  };
}

/** Runs pages in the turn of the caller's address. */
export function inTurn(takeTurn: TakeTurn, pages: RequestHandler): RequestHandler {
  return async (request, response, next) => {
    const endTurn = await takeTurn(callerOf(request));
    if (request.socket.destroyed) return endTurn();
    response.once("close", endTurn);
    pages(request, response, (error?: unknown) => {
      endTurn();
      next(error);
    });
  };
}
