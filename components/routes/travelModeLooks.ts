import type { TravelMode } from "@/core/travelModes";
import type { IconName } from "../ui/Icon";

export const TRAVEL_MODE_LOOKS: Record<TravelMode, { label: string; icon: IconName }> = {
  walk: { label: "Walk", icon: "walk-outline" },
  cycle: { label: "Cycle", icon: "bicycle-outline" },
  drive: { label: "Drive", icon: "car-outline" },
};
