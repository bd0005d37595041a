import { followsApi } from "@/core/api/follows";
import type { Forager } from "@/core/api/foragers";
import { t } from "@/core/i18n";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { useApiWrite } from "../use-api-write";

/** Blocks a forager, after saying what that does. */
export function useBlock(): (forager: Forager) => Promise<void> {
  const block = useApiWrite(followsApi.block, {
    onSuccess: () => showToast(t("Forager blocked.")),
  });
  return async ({ id, handle }) => {
    const isConfirmed = await askToConfirm({
      title: t("Block @{handle}?", { handle }),
      message: t(
        "You will stop following each other and their comments will be hidden from you. They won't be able to follow you or comment on your spots.",
      ),
      confirmLabel: t("Block"),
      isDestructive: true,
    });
    if (isConfirmed) block.send({ params: { userId: id } });
  };
}
