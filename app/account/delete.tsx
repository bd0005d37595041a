import type { ReactNode } from "react";
import { AccountDeletion } from "@/components/settings/AccountDeletion";
import { ForagersOnly } from "@/components/ui/ForagersOnly";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";
import { useAccountId } from "@/hooks/use-user";

export default function DeleteAccountScreen(): ReactNode {
  // An account may delete itself before it has chosen a handle.
  const hasAccount = useAccountId() !== null;
  return (
    <Screen title={t("Delete account")}>
      {hasAccount ? (
        <AccountDeletion />
      ) : (
        <ForagersOnly
          icon="trash-outline"
          title={t("Sign in first")}
          message={t("Only its owner can delete an account.")}
        >
          {null}
        </ForagersOnly>
      )}
    </Screen>
  );
}
