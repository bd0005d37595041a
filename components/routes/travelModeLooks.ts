import { modeLabel } from "@/core/routeWords";
import type { TravelMode } from "@/core/travelModes";
import type { IconName } from "../ui/Icon";

export const travelModeLooks = (): Record<TravelMode, { label: string; icon: IconName }> => ({
  walk: { label: modeLabel("walk"), icon: "walk-outline" },
  cycle: { label: modeLabel("cycle"), icon: "bicycle-outline" },
  drive: { label: modeLabel("drive"), icon: "car-outline" },
});
