import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { freeLimitMessage, TIER_LIMITS } from "@/core/tierLimits";
import { closeUpgradePrompt, useUpgradePrompt } from "@/lib/feedback/upgradePrompt";
import { navigationRef } from "@/lib/navigation";
import { wiring } from "@/lib/wiring";
import { AskForPremium } from "../premium/AskForPremium";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";

function openUpgrade(): void {
  closeUpgradePrompt();
  navigationRef.navigate("Upgrade");
}

/** The one prompt for all five tier limits. It lies over the form, which keeps what was typed. */
export function UpgradePrompt(): ReactNode {
  const { limit } = useUpgradePrompt();
  if (!limit) return null;
  const { premium } = TIER_LIMITS[limit];
  return (
    <Sheet title={t("You've reached the free limit")} isOpen onClose={closeUpgradePrompt}>
      <AppText color="softInk">
        {freeLimitMessage(limit)}{" "}
        {premium === Infinity
          ? t("Premium has no limit.")
          : t("Premium allows {premium}.", { premium })}
      </AppText>
      {wiring.billing ? (
        <Button label={t("See Premium")} icon="sparkles" onPress={openUpgrade} />
      ) : (
        <AskForPremium />
      )}
      <Button label={t("Not now")} tone="tinted" onPress={closeUpgradePrompt} />
    </Sheet>
  );
}
