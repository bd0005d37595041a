import { useMutation } from "@tanstack/react-query";
import type { Endpoint, InputOf, ResponseOf } from "@/core/api/endpoint";
import { unreachableError, type ApiError } from "@/lib/api/apiError";
import { callApiUntil } from "@/lib/api/client";
import { refreshAfterWrite } from "@/lib/api/queryCache";
import { showFailure } from "@/lib/feedback/failures";
import { requireForager } from "@/lib/session/signInGate";
import { useIsOffline } from "./use-is-offline";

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
 * A write that needs a connection. A guest is asked to sign in first. It stays pending until the
 * screen's data has been reloaded.
 */
export function useApiWrite<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onError = showFailure }: WriteOptions<E> = {},
): ApiWrite<E> {
  const isOffline = useIsOffline();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: InputOf<E>) =>
      isOffline ? Promise.reject(unreachableError()) : callApiUntil(undefined, endpoint, input),
    onSuccess: (answer, input) => {
      onSuccess?.(answer, input);
      return refreshAfterWrite();
    },
    onError: (error) => onError(error),
  });
  const needsForager = endpoint.access === "forager" || endpoint.access === "admin";
  return {
    send: async (input) => {
      if (!needsForager || (await requireForager())) mutate(input);
    },
    isPending,
    pendingInput: isPending ? variables : undefined,
  };
}
