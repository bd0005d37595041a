import type { ReactNode } from "react";
import { followsApi } from "@/core/api/follows";
import type { Forager } from "@/core/api/foragers";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { showToast } from "@/lib/feedback/toast";
import { Button } from "../ui/Button";

export function UnblockButton({ forager }: { forager: Forager }): ReactNode {
  const unblock = useApiWrite(followsApi.unblock, {
    onSuccess: () => showToast(`@${forager.handle} is no longer blocked.`),
  });
  return (
    <Button
      label="Unblock"
      aria-label={`Unblock @${forager.handle}`}
      tone="tinted"
      isCompact
      isBusy={unblock.isPending}
      disabled={useIsOffline()}
      onPress={() => unblock.send({ params: { userId: forager.id } })}
    />
  );
}
