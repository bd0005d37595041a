import type { NavigationAction, NavigationState } from "@react-navigation/native";
import { Platform } from "react-native";
import { navigationRef } from ".";

/**
 * An overlay is a sheet, dialog or view that Back closes before it leaves the screen. Each is an
 * entry in the root stack's history, which React Navigation mirrors in the browser's.
 */
export interface OverlayEntry {
  type: "overlay";
  key: string;
}

export interface OverlayAction {
  type: "SET_OVERLAYS";
  payload: { keys: string[] };
}

const isOverlay = (entry: unknown): entry is OverlayEntry =>
  (entry as Partial<OverlayEntry>).type === "overlay";

/** Their keys, with the topmost last. */
export function openOverlays(
  state: NavigationState | undefined = navigationRef.current?.getRootState(),
): string[] {
  return state?.history?.filter(isOverlay).map(({ key }) => key) ?? [];
}

function setOverlays(keys: string[]): void {
  navigationRef.dispatch({ type: "SET_OVERLAYS", payload: { keys } } satisfies OverlayAction);
}

/** Calls `onBack` once Back has taken the overlay out of the history. Returns its removal. */
export function addOverlay(key: string, onBack: () => void): () => void {
  let isAdded = false;
  const sync = (): void => {
    if (!navigationRef.isReady() || openOverlays().includes(key)) return;
    if (isAdded) return onBack();
    isAdded = true;
    setOverlays([...openOverlays(), key]);
  };
  sync();
  const stopWatching = navigationRef.addListener("state", sync);
  return () => {
    stopWatching();
    const keys = openOverlays();
    if (keys.includes(key)) setOverlays(keys.filter((other) => other !== key));
  };
}

const UNDO_WAIT_MS = 500;

/**
 * When a screen refuses the browser's Back, React Navigation steps forward again. An overlay added
 * before that step lands would take the screen's place in the browser's history.
 */
export async function browserBackUndone({ type }: NavigationAction): Promise<void> {
  if (Platform.OS !== "web" || (type !== "GO_BACK" && type !== "RESET")) return;
  await new Promise((resolve) => {
    addEventListener("popstate", resolve, { once: true });
    // There is no step after a reload, which empties the library's copy of the history.
    setTimeout(resolve, UNDO_WAIT_MS);
  });
}
