import { t } from "@/core/i18n";
import { wiring } from "@/lib/wiring";

/** An app that sells nothing offers no upgrade. */
export function upgradeLabel(): string {
  return wiring.billing ? t("Upgrade") : t("Your limits");
}
