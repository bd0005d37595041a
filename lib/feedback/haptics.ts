import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { Platform } from "react-native";

/** A light tap, for dropping a pin, reordering and saving. */
export function tick(): void {
  if (Platform.OS !== "web") void impactAsync(ImpactFeedbackStyle.Light);
}

const BUZZES = {
  turn: () => impactAsync(ImpactFeedbackStyle.Heavy),
  astray: () => notificationAsync(NotificationFeedbackType.Error),
  arrival: () => notificationAsync(NotificationFeedbackType.Success),
};

/** For someone who is not looking at the screen, so each feels different. */
export function buzz(news: keyof typeof BUZZES): void {
  void BUZZES[news]();
}
