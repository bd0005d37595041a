import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform } from "react-native";

/** A light tap, for dropping a pin, reordering and saving. */
export function tick(): void {
  if (Platform.OS !== "web") void impactAsync(ImpactFeedbackStyle.Light);
}
