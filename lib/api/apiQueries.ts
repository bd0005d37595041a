import type { AnyInput, Endpoint, InputOf, ResponseOf } from "@/core/api/endpoint";
import type { Page } from "@/core/api/paging";
import { callApiUntil } from "./client";
import { queryKeyOf } from "./queryCache";

type Cursor = string | null;

interface ApiQuery<E extends Endpoint, Call = unknown> {
  queryKey: unknown[];
  queryFn: (call: Call & { signal: AbortSignal }) => Promise<ResponseOf<E>>;
}

interface PagesQuery<E extends Endpoint> extends ApiQuery<E, { pageParam: Cursor }> {
  initialPageParam: Cursor;
  getNextPageParam: (page: ResponseOf<E>) => Cursor;
}

/** How the cache of answers names and makes one read. */
export function answerQuery<E extends Endpoint>(
  accountId: string | null,
  endpoint: E,
  input: InputOf<E>,
): ApiQuery<E> {
  return {
    queryKey: queryKeyOf(accountId, endpoint, input),
    queryFn: ({ signal }) => callApiUntil(signal, endpoint, input),
  };
}

/** Like `answerQuery`, for a paged list. */
export function pagesQuery<E extends Endpoint>(
  accountId: string | null,
  endpoint: E,
  input: InputOf<E>,
): PagesQuery<E> {
  return {
    queryKey: [...queryKeyOf(accountId, endpoint, input), "pages"],
    queryFn: ({ signal, pageParam: cursor }) => {
      const given = input as AnyInput;
      const pageInput = { ...given, query: { ...given.query, cursor } } as InputOf<E>;
      return callApiUntil(signal, endpoint, pageInput);
    },
    initialPageParam: null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  };
}
