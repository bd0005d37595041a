import type { ReactNode } from "react";
import type { Forager } from "@/core/api/foragers";
import { reviewApi } from "@/core/api/review";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { DecisionRow } from "./DecisionRow";

interface AccountRowProps {
  forager: Forager;
  isSuspended: boolean;
  detail?: string;
}

/** A forager, with the button that suspends them or lifts their suspension. */
export function AccountRow({ forager, isSuspended, detail }: AccountRowProps): ReactNode {
  const write = useApiWrite(isSuspended ? reviewApi.liftSuspension : reviewApi.suspendUser, {
    onSuccess: () => showToast(isSuspended ? t("Suspension lifted.") : t("Account suspended.")),
  });
  const change = async (): Promise<void> => {
    const isSure =
      isSuspended ||
      (await askToConfirm({
        title: t("Suspend @{handle}?", { handle: forager.handle }),
        message: t(
          "They can only browse as a guest until you lift it. Their spots and comments stay, and their routes and collections become private. Their visits, corrections and reports are withdrawn, and spots that they helped to hide come back.",
        ),
        confirmLabel: t("Suspend account"),
        isDestructive: true,
      }));
    if (isSure) write.send({ params: { id: forager.id } });
  };
  return (
    <DecisionRow
      forager={forager}
      detail={detail}
      label={isSuspended ? t("Lift suspension") : t("Suspend")}
      aria-label={isSuspended ? undefined : t("Suspend @{handle}", { handle: forager.handle })}
      isBusy={write.isPending}
      onPress={change}
    />
  );
}
