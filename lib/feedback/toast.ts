import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";

export function showToast(message: string, tone: "success" | "info" | "danger" = "success"): void {
  showMessage({ message, type: tone, duration: 2500 + 40 * message.length });
  AccessibilityInfo.announceForAccessibility(message);
}
