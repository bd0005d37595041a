import { AppState } from "react-native";

/** Calls back each time the user returns to the app. Returns a stop. */
export function onForeground(callback: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") callback();
  });
  return () => subscription.remove();
}
