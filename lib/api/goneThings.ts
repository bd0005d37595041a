import type { InfiniteData, Query } from "@tanstack/react-query";
import type { AnyInput } from "@/core/api/endpoint";
import type { Page } from "@/core/api/paging";

type List = Page<{ id?: string }>;
type Answer = Partial<List & InfiniteData<List>> | null | undefined;

/** What a read is about: the last id in its path, such as the group of `/groups/:id/members`. */
export function subjectOf({ queryKey }: Pick<Query, "queryKey">): unknown {
  const lastParam = /:(\w+)[^:]*$/.exec(String(queryKey[1]))?.[1];
  return lastParam && (queryKey[2] as AnyInput | undefined)?.params?.[lastParam];
}

/** Takes a thing out of a read's list, if it has one. */
export function unlist(query: Query, id: unknown): void {
  const answer = query.state.data as Answer;
  const pages = answer?.pages ?? [answer];
  if (!pages.some((page) => page?.items?.some((item) => item.id === id))) return;
  const left = pages.map((page) => ({
    ...page,
    items: page?.items?.filter((item) => item.id !== id),
  }));
  query.setState({
    data: answer?.pages ? { ...answer, pages: left } : left[0],
    isInvalidated: true,
  });
}

/** One read's 404 holds for every read about that thing, and for every list that has it. */
export function spreadNotFound(
  queries: Query[],
  id: unknown,
  error: Query["state"]["error"],
): void {
  for (const query of queries) {
    if (subjectOf(query) === id) query.setState({ data: undefined, status: "error", error });
    else unlist(query, id);
  }
}
