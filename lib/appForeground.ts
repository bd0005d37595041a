import { AppState } from "react-native";

/** Calls back each time the user returns to the app. Returns a stop. */
export function onForeground(callback: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") callback();
  });
  return () => subscription.remove();
}

/** Runs `work` now, every so often, and at each return to the app. Returns a stop. */
export function repeatWhileOpen(everyMs: number, work: () => void): () => void {
  const timer = setInterval(work, everyMs);
  const stopWatching = onForeground(work);
  work();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
