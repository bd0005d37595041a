import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { openServerPage } from "@/lib/serverPages";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

/** Takes the place of an offer where the app sells nothing. */
export function AskForPremium(): ReactNode {
  return (
    <>
      <AppText color="softInk">
        {t("Premium is not sold here. The people who run this map can give it to you.")}
      </AppText>
      <Button
        label={t("Contact them")}
        icon="mail-outline"
        disabled={useIsOffline()}
        onPress={() => openServerPage("/contact")}
      />
    </>
  );
}
