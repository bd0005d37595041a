import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

/** Loads a list to its end, for one that is short and of use only whole. */
export function useEveryPage({
  hasNextPage,
  isFetching,
  error,
  data,
  fetchNextPage,
}: UseInfiniteQueryResult): void {
  const wantsMore = hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (wantsMore) void fetchNextPage({ cancelRefetch: false });
  }, [wantsMore, data, fetchNextPage]);
}
