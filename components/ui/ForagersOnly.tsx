import { Fragment, type ReactNode } from "react";
import { t } from "@/core/i18n";
import { useAccountId, useIsForager } from "@/hooks/use-user";
import { requireForager } from "@/lib/session/signInGate";
import { EmptyState, type EmptyStateProps } from "./EmptyState";

interface ForagersOnlyProps extends Pick<EmptyStateProps, "icon" | "title" | "message"> {
  children: ReactNode;
}

/** Tells a guest what the screen is for. Its children start afresh for each account. */
export function ForagersOnly({ children, ...pitch }: ForagersOnlyProps): ReactNode {
  const accountId = useAccountId();
  if (useIsForager()) return <Fragment key={accountId}>{children}</Fragment>;
  return <EmptyState {...pitch} action={{ label: t("Sign in"), onPress: requireForager }} />;
}
