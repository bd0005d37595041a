import { t } from "@/core/i18n";
import type { TravelMode } from "@/core/travelModes";
import type { IconName } from "../ui/Icon";

export const travelModeLooks = (): Record<TravelMode, { label: string; icon: IconName }> => ({
  walk: { label: t("Walk"), icon: "walk-outline" },
  cycle: { label: t("Cycle"), icon: "bicycle-outline" },
  drive: { label: t("Drive"), icon: "car-outline" },
});
