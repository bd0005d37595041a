import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { AppState, type ViewStyle } from "react-native";

/** For whatever has a `zIndex`, by which React Native would otherwise sort the map's children. */
export const UNSORTED: ViewStyle = { position: "static" };

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

function withNewOnesLast(before: ReactElement[], now: ReactElement[]): ReactElement[] {
  const places = new Map(before.map(({ key }, index) => [key, index]));
  const placeOf = ({ key }: ReactElement): number => places.get(key) ?? 0;
  return [
    ...now.filter(({ key }) => places.has(key)).sort((a, b) => placeOf(a) - placeOf(b)),
    ...now.filter(({ key }) => !places.has(key)),
  ];
}

/**
 * On Android, react-native-maps loses track of its children when one is added anywhere but at the
 * end, or while the app is paused. Removed lines then stay on the map, and markers stay in memory.
 */
export function InArrivalOrder({ features }: { features: ReactElement[] }): ReactNode {
  const isPaused = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === "background",
  );
  const [given, setGiven] = useState<ReactElement[]>();
  const [drawn, setDrawn] = useState<ReactElement[]>([]);
  if (features !== given && !isPaused) {
    setGiven(features);
    setDrawn(withNewOnesLast(drawn, features));
  }
  return drawn;
}
