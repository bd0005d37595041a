import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import type { AnyInput, Endpoint, InputOf, ResponseOf } from "@/core/api/endpoint";
import type { ApiError } from "@/lib/api/apiError";
import type { WriteEndpoint } from "@/lib/api/staleReads";
import { sendWrite, writeKeyOf } from "@/lib/api/writes";
import { forgetLastTap, isSecondTap } from "@/lib/feedback/doubleTap";
import { showFailure } from "@/lib/feedback/failures";
import { requireForager } from "@/lib/session/signInGate";

export interface WriteOptions<E extends Endpoint> {
  onSuccess?: (answer: ResponseOf<E>, input: InputOf<E>) => void;
  /** In place of the toast or upgrade prompt. */
  onError?: (error: ApiError) => void;
}

export interface ApiWrite<E extends Endpoint> {
  send: (input: InputOf<E>) => void;
  isPending: boolean;
  /** What is being sent, for showing a change before the server confirms it. */
  pendingInput: InputOf<E> | undefined;
}

/**
 * `sendWrite` for a screen. A guest is asked to sign in first, and a double tap sends once. It
 * stays pending until the screen's data has been reloaded.
 */
export function useApiWrite<E extends WriteEndpoint>(
  endpoint: E,
  { onSuccess, onError = showFailure }: WriteOptions<E> = {},
): ApiWrite<E> {
  const refreshed = useRef<Promise<void>>(undefined);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: InputOf<E>) =>
      sendWrite(endpoint, input, (wait) => (refreshed.current = wait)),
    onSuccess: (answer, input) => {
      onSuccess?.(answer, input);
      return refreshed.current;
    },
    onError: (error) => {
      forgetLastTap();
      onError(error);
    },
  });
  const pendingInput = isPending ? variables : undefined;
  const isRepeat = (input: InputOf<E>): boolean => {
    const key = writeKeyOf(endpoint, input as AnyInput);
    if (pendingInput && key === writeKeyOf(endpoint, pendingInput)) return true;
    // Once a row is deleted, the next one slides under the finger.
    const deletesRow = endpoint.method === "delete" && !("response" in endpoint);
    return isSecondTap(deletesRow ? endpoint.path : key);
  };
  const needsForager = endpoint.access === "forager" || endpoint.access === "admin";
  return {
    send: async (input) => {
      if (!isRepeat(input) && (!needsForager || (await requireForager()))) mutate(input);
    },
    isPending,
    pendingInput,
  };
}
