import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsForager } from "@/hooks/use-user";
import { IconButton } from "./IconButton";

/** A list's header button, for what only a forager with a connection can add. */
export function AddButton({ onPress }: { onPress: () => void }): ReactNode {
  const isOffline = useIsOffline();
  if (!useIsForager()) return null;
  return (
    <IconButton label={t("Add")} icon="add" look="tinted" disabled={isOffline} onPress={onPress} />
  );
}
