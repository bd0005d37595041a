import { useState, type ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useIsForager } from "@/hooks/use-user";
import { queryClient } from "@/lib/api/queryCache";
import { IconButton } from "./IconButton";

/** Reloads what the screen in view shows, since a browser's lists cannot be pulled down. */
export function RefreshButton(): ReactNode {
  const isOffline = useIsOffline();
  const [isBusy, setIsBusy] = useState(false);
  const refresh = async (): Promise<void> => {
    setIsBusy(true);
    await queryClient.refetchQueries({ type: "active" });
    setIsBusy(false);
  };
  if (!useIsForager()) return null;
  return (
    <IconButton
      icon="refresh"
      label={t("Refresh")}
      color="action"
      disabled={isOffline || isBusy}
      onPress={refresh}
    />
  );
}
