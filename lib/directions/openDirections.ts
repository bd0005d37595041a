import { Platform } from "react-native";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import type { TravelMode } from "@/core/travelModes";
import { showToast } from "../feedback/toast";
import { navigationLinks, type Device } from "./navigationLinks";
import { openLink } from "./openLink";

export function thisDevice(): Device {
  return { os: Platform.OS, version: String(Platform.Version) };
}

/** Hands a place, or several in order, to the device's navigation. Says so if nothing opens. */
export async function openDirections(
  places: LatLng | LatLng[],
  mode: TravelMode = "walk",
): Promise<boolean> {
  for (const link of navigationLinks(thisDevice(), [places].flat(), mode)) {
    // Asking first with canOpenURL fails for any scheme that the app has not declared.
    const isOpen = await openLink(link).then(
      () => true,
      () => false,
    );
    if (isOpen) return true;
  }
  showToast(t("No maps app could be opened. Install one and try again."), "danger");
  return false;
}
