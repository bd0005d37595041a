import { setTimeout as sleep } from "node:timers/promises";
import type { RequestHandler, Response } from "express";
import { z } from "zod";
import { API_MARK_HEADER } from "@/core/api/endpoint";
import { ERROR_STATUS, type ErrorCode } from "@/core/api/errors";

export const faultSchema = z.object({
  kind: z.enum(["delay", "fail", "refuse", "unreachable", "lose-reply", "login-page"]),
  /** Applies to calls whose "METHOD /path" starts with this, such as "POST /spots". */
  only: z.string().optional(),
  /** How many calls it applies to. Without it, all of them until it is cleared. */
  times: z.int().positive().optional(),
  delayMs: z.int().positive().optional(),
});

export type Fault = z.output<typeof faultSchema>;

/** Makes the API misbehave as a bad signal or a troubled server would. */
export interface Faults {
  set(fault: Fault | null): void;
  middleware: RequestHandler;
}

function answerWith(response: Response, code: ErrorCode, message: string): void {
  response.status(ERROR_STATUS[code]).set(API_MARK_HEADER, "1").json({ error: { code, message } });
}

export function createFaults(): Faults {
  let fault: Fault | null = null;
  let timesLeft = 0;
  return {
    set(next) {
      fault = next;
      timesLeft = next?.times ?? Infinity;
    },
    async middleware(request, response, next) {
      if (
        !fault ||
        timesLeft === 0 ||
        !`${request.method} ${request.path}`.startsWith(fault.only ?? "")
      ) {
        return next();
      }
      timesLeft -= 1;
      switch (fault.kind) {
        case "delay":
          await sleep(fault.delayMs ?? 20_000, undefined, { ref: false });
          return next();
        case "fail":
          return answerWith(response, "internal", "The server was told to fail.");
        case "refuse":
          return answerWith(response, "forbidden", "The server was told to refuse.");
        case "unreachable":
          return void request.socket.destroy();
        case "login-page":
          return void response.type("html").send("<h1>Sign in to this Wi-Fi network</h1>");
        case "lose-reply":
          response.end = () => response.destroy();
          return next();
      }
    },
  };
}
