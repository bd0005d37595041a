import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Dimensions, Platform } from "react-native";

export const BARS = { top: 50, right: 0, bottom: 30, left: 0 };
export const WINDOW = { x: 0, y: 0, ...Dimensions.get("window") };

const emit = (name: string, event?: unknown) =>
  act(async () => DeviceEventEmitter.emit(name, event));

export function showSystemBars() {
  fireEvent(screen.UNSAFE_getAllByType("RNCSafeAreaProvider")[0], "insetsChange", {
    nativeEvent: { insets: BARS, frame: WINDOW },
  });
}

/** Covers so much of the window, and reports it as each system does. */
export async function openKeyboard(covered: number) {
  const height = covered - (Platform.OS === "android" ? BARS.bottom : 0);
  const event = { endCoordinates: { screenY: WINDOW.height - covered, height } };
  if (Platform.OS === "ios") await emit("keyboardWillShow", event);
  await emit("keyboardDidShow", event);
}

export async function closeKeyboard() {
  const screenY = WINDOW.height - (Platform.OS === "android" ? BARS.top + BARS.bottom : 0);
  const event = { endCoordinates: { screenY, height: 0 } };
  if (Platform.OS === "ios") await emit("keyboardWillHide", event);
  await emit("keyboardDidHide", event);
}

export async function setAppState(state: "active" | "background") {
  AppState.currentState = state;
  await emit("appState change", state);
}

export const pressAndroidBack = () => emit("hardwareBackPress");

export const openLink = (url: string) => emit("url", { url });

export function resizeWindow(size: { width: number; height: number }) {
  const window = { ...Dimensions.get("window"), width: size.width, height: size.height };
  return act(async () => Dimensions.set({ window, screen: window }));
}
