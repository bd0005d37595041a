import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Forager } from "@/core/api/foragers";
import type { EmptyStateProps } from "../ui/EmptyState";
import { PagedList } from "../ui/PagedList";
import { ForagerCard } from "./ForagerCard";

interface ForagerListProps {
  query: UseInfiniteQueryResult<Forager[]>;
  empty: EmptyStateProps;
  trailingOf?: (forager: Forager) => ReactNode;
}

export function ForagerList({ trailingOf, ...list }: ForagerListProps): ReactNode {
  return (
    <PagedList
      {...list}
      keyOf={({ id }) => id}
      renderItem={(forager) => <ForagerCard forager={forager} trailing={trailingOf?.(forager)} />}
    />
  );
}
