import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { LoadingState } from "./LoadingState";
import { RetryNotice } from "./RetryNotice";

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error" | "isFetching"> & { refetch: () => unknown };
  skeletons?: number;
  /** What to show once the server says that the thing is gone. */
  missing?: EmptyStateProps;
  /** Given when the data holds nothing. It is not claimed while the latest read has failed. */
  empty?: EmptyStateProps | false;
  children?: (data: Data) => ReactNode;
}

/** Shows a read's data and any failure to refresh it, or why there is none: loading, offline or gone. */
export function QueryState<Data>({
  query,
  skeletons,
  missing,
  empty,
  children,
}: QueryStateProps<Data>): ReactNode {
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = query;
  if (error?.kind === "not_found") {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t("Not available")}
        message={error.message}
        {...missing}
      />
    );
  }
  if (data !== undefined && empty && !error) return <EmptyState {...empty} />;
  if (data !== undefined && !empty) {
    return (
      <>
        {error && !isFetching && !isOffline && <RetryNotice error={error} onRetry={refetch} />}
        {children?.(data)}
      </>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("Not downloaded yet")}
        message={t("It will load as soon as you have a connection.")}
      />
    );
  }
  if (!error || isFetching) return <LoadingState skeletons={skeletons} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("That didn't load")}
      message={error.message}
      action={{ label: t("Retry"), onPress: refetch }}
    />
  );
}
