import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { Button } from "./Button";

/** Loads the next page of a short list that does not scroll by itself. */
export function ShowMore({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const isOffline = useIsOffline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? t("That didn't load. Retry") : t("Show more")}
      tone="plain"
      isCompact
      disabled={isOffline}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
