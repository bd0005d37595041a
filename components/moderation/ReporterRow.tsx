import type { ReactNode } from "react";
import { View } from "react-native";
import { reviewApi, type Reporter } from "@/core/api/review";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useAccountId } from "@/hooks/use-user";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { ForagerName } from "../foragers/ForagerName";
import { AccountRow } from "./AccountRow";
import { DecisionRow } from "./DecisionRow";
import { Reasons } from "./Reasons";

/** A deleted account cannot be suspended, but what it reported can be undone all the same. */
function FormerReporterRow({ reportId }: { reportId: string }): ReactNode {
  const undo = useApiWrite(reviewApi.undoReporter, {
    onSuccess: () => showToast(t("Their reports are undone.")),
  });
  const ask = async (): Promise<void> => {
    const isSure = await askToConfirm({
      title: t("Undo all their reports?"),
      message: t(
        "Spots that they helped to hide come back, and their email address can hide no more.",
      ),
      confirmLabel: t("Undo reports"),
      isDestructive: true,
    });
    if (isSure) undo.send({ params: { id: reportId } });
  };
  return <DecisionRow forager={null} label={t("Undo all")} isBusy={undo.isPending} onPress={ask} />;
}

function ReporterName({ reporter: { forager, reportId } }: { reporter: Reporter }): ReactNode {
  const accountId = useAccountId();
  if (!forager) return <FormerReporterRow reportId={reportId} />;
  if (forager.id === accountId) return <ForagerName forager={forager} />;
  return <AccountRow forager={forager} isSuspended={false} />;
}

export function ReporterRow({ reporter }: { reporter: Reporter }): ReactNode {
  return (
    <View>
      <ReporterName reporter={reporter} />
      <Reasons reasons={reporter.reasons} />
    </View>
  );
}
