import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useInbox } from "@/hooks/inbox/use-inbox";
import type { EmptyStateProps } from "../ui/EmptyState";
import { PagedList } from "../ui/PagedList";
import { InboxRow } from "./InboxRow";

export function inboxPitch(): EmptyStateProps {
  return {
    icon: "file-tray-outline",
    title: t("News of your spots comes here"),
    message: t(
      "Comments, visits and corrections, new followers, and new spots in your watch zones.",
    ),
  };
}

export function InboxList(): ReactNode {
  const { query, isNew } = useInbox();
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      renderItem={(item) => <InboxRow item={item} isNew={isNew(item)} />}
      empty={inboxPitch()}
    />
  );
}
