import { useState } from "react";
import { z } from "zod";
import { SIGN_IN_CODE_MINUTES } from "@/core/api/auth";
import { MINUTE_MS } from "@/core/time";
import { createStoredState } from "@/lib/storage/storedState";
import type { AwaitedCode } from "./use-social-sign-in";

const awaitedSchema: z.ZodType<AwaitedCode> = z.object({
  email: z.string(),
  claim: z.object({ ticket: z.string(), verifier: z.string() }).optional(),
});

const useCodeStep = createStoredState({
  name: "codeStep",
  scope: "signIn",
  schema: z.object({ awaited: awaitedSchema.nullable(), sentAtMs: z.number() }),
  initial: { awaited: null, sentAtMs: 0 },
});

export function setAwaitedCode(awaited: AwaitedCode | null): void {
  useCodeStep.setState({ awaited, sentAtMs: Date.now() });
}

/** It is stored, since a phone may end the app or reload the page while its user reads their mail. */
export function useAwaitedCode(): AwaitedCode | null {
  const { awaited, sentAtMs } = useCodeStep();
  const [openedAtMs] = useState(Date.now);
  return openedAtMs - sentAtMs < SIGN_IN_CODE_MINUTES * MINUTE_MS ? awaited : null;
}
