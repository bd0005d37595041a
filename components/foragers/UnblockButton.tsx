import type { ReactNode } from "react";
import { followsApi } from "@/core/api/follows";
import type { Forager } from "@/core/api/foragers";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showToast } from "@/lib/feedback/toast";
import { Button } from "../ui/Button";

export function UnblockButton({ forager }: { forager: Forager }): ReactNode {
  const unblock = useApiWrite(followsApi.unblock, {
    onSuccess: () => showToast(t("@{handle} is no longer blocked.", { handle: forager.handle })),
  });
  return (
    <Button
      label={t("Unblock")}
      aria-label={t("Unblock @{handle}", { handle: forager.handle })}
      tone="tinted"
      isCompact
      isBusy={unblock.isPending}
      disabled={useIsOffline()}
      onPress={() => unblock.send({ params: { userId: forager.id } })}
    />
  );
}
