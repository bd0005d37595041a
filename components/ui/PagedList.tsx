import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { space } from "@/lib/theme/tokens";
import type { EmptyStateProps } from "./EmptyState";
import { Notice } from "./Notice";
import { QueryState } from "./QueryState";
import { RetryNotice } from "./RetryNotice";
import { Spinner } from "./Spinner";

interface PagedListProps<Item> {
  /** From `useApiPages`. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps;
  missing?: EmptyStateProps;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactElement;
  /** Set while the items are only those that wait on the device. */
  isPartial?: boolean;
}

/** A list that draws only what shows and loads more at its end, with all of its states. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  missing,
  header,
  isPartial = false,
}: PagedListProps<Item>): ReactNode {
  const isOffline = useIsOffline();
  const [isPulled, setIsPulled] = useState(false);
  const { error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = error?.kind === "not_found" ? undefined : query.data;
  const hasItems = Boolean(items?.length);

  const refresh = (): void => {
    setIsPulled(true);
    void refetch().then(() => setIsPulled(false));
  };
  const failure = hasItems && error && !isFetching && !isOffline && (
    <RetryNotice error={error} onRetry={query.isFetchNextPageError ? fetchNextPage : refetch} />
  );
  const cutShort = hasItems && isOffline && (hasNextPage || isPartial) && (
    <Notice
      tone="quiet"
      icon="cloud-offline-outline"
      text={t("This is only what is saved on this device. The rest needs a connection.")}
    />
  );

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeletons={3} missing={missing} empty={empty} />
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : failure || cutShort || null}
      onEndReached={() => hasNextPage && !error && fetchNextPage({ cancelRefetch: false })}
      refreshing={isPulled}
      onRefresh={isOffline ? undefined : refresh}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.md, paddingTop: space.xs },
});
