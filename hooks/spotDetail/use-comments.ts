import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { commentsApi, type CommentPage, type SpotComment } from "@/core/api/comments";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useApiPages, useApiQuery } from "../use-api-query";

const SHOWN_AT_FIRST = 3;

export interface Comments {
  shown: SpotComment[];
  newest: UseQueryResult<CommentPage>;
  /** Null until `showAll`. */
  all: UseInfiniteQueryResult<SpotComment[]> | null;
  showAll: () => void;
}

/** A spot's newest few comments, and on request all of them. */
export function useComments({ id, isWaiting }: ShownSpot): Comments {
  const [wantsAll, setWantsAll] = useState(false);
  const params = { id };
  const newest = useApiQuery(
    commentsApi.listComments,
    { params, query: { limit: SHOWN_AT_FIRST } },
    { enabled: !isWaiting },
  );
  const pages = useApiPages(commentsApi.listComments, { params }, { enabled: wantsAll });
  const all = wantsAll ? pages : null;
  return {
    shown: all?.data ?? newest.data?.items ?? [],
    newest,
    all,
    showAll: () => setWantsAll(true),
  };
}
