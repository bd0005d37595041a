import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";
import { create } from "zustand";

/** Where the screen's own words at the top end, if no toast may cover them. */
export const useToastClearance = create(() => ({ top: 0 }));

export function showToast(message: string, tone: "success" | "info" | "danger" = "success"): void {
  showMessage({ message, type: tone, duration: 2500 + 40 * message.length });
  AccessibilityInfo.announceForAccessibility(message);
}
