import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsForager } from "@/hooks/use-user";
import { requireForager } from "@/lib/session/signInGate";
import { Notice } from "../ui/Notice";

/** Stands over a Save button, and says what saving is waiting for. */
export function SaveNotice({ needsConnection }: { needsConnection: boolean }): ReactNode {
  if (!useIsForager()) {
    return (
      <Notice
        tone="action"
        icon="person-outline"
        text={t("Saving needs an account. What you enter is kept.")}
        action={{ label: t("Sign in"), onPress: requireForager }}
      />
    );
  }
  return (
    needsConnection && (
      <Notice
        tone="quiet"
        icon="cloud-offline-outline"
        text={t("Saving an edit needs a connection.")}
      />
    )
  );
}
