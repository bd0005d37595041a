import { create } from "zustand";
import { distanceM } from "@/core/geo";
import { SECOND_MS } from "@/core/time";
import { onForeground } from "../appForeground";
import type { Fix } from "../locator/locator";
import { wiring } from "../wiring";

export interface Whereabouts {
  status: "unknown" | "granted" | "denied";
  /** Of any age. It stays put for a fix a step away, so that screens are not redrawn every second. */
  fix: Fix | null;
  latestFix: Fix | null;
}

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const SHOWN_STEP_M = 5;
const FIX_WAIT_MS = 4 * SECOND_MS;

export const useWhereabouts = create<Whereabouts>(() => ({
  status: "unknown",
  fix: null,
  latestFix: null,
}));

let asking: Promise<boolean> | null = null;

export function askForLocation(): Promise<boolean> {
  asking ??= wiring.locator
    .requestPermission()
    .catch(() => false)
    .then((isGranted) => {
      asking = null;
      useWhereabouts.setState(
        isGranted ? { status: "granted" } : { status: "denied", fix: null, latestFix: null },
      );
      return isGranted;
    });
  return asking;
}

/** The user may have been to the system's settings, and "allow once" runs out. */
async function checkPermission(): Promise<void> {
  const isGranted = await wiring.locator.hasPermission?.();
  const { status } = useWhereabouts.getState();
  if (isGranted && status === "denied") useWhereabouts.setState({ status: "granted" });
  if (isGranted === false && status === "granted")
    useWhereabouts.setState({ status: "unknown", fix: null, latestFix: null });
}
onForeground(checkPermission);

function noteFix(latestFix: Fix): void {
  useWhereabouts.setState(({ fix }) => ({
    latestFix,
    fix: fix && distanceM(fix, latestFix) < SHOWN_STEP_M ? fix : latestFix,
  }));
}

/** Returns a stop. With the phone's location switched off, no fix ever comes. */
export function followLocation(): () => void {
  const watching = wiring.locator.watch(noteFix).catch(() => null);
  return () => void watching.then((stop) => stop?.());
}

function recentFix(): Fix | null {
  const fix = useWhereabouts.getState().latestFix;
  return fix && Date.now() - fix.takenAtMs <= MAX_FIX_AGE_MS ? fix : null;
}

/** A fix no older than 30 s, or null if none comes in a few seconds. Asks for permission if needed. */
export async function freshFix(): Promise<Fix | null> {
  if (recentFix()) return recentFix();
  if (useWhereabouts.getState().status !== "granted" && !(await askForLocation())) return null;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, FIX_WAIT_MS);
    void wiring.locator
      .currentFix()
      .then(noteFix, () => {})
      .then(() => {
        clearTimeout(timer);
        resolve();
      });
  });
  return recentFix();
}

/** Tells of each fresh fix, however long the first takes. Returns a stop. */
export function followFreshFixes(onFix: (fix: Fix) => void): () => void {
  const tell = (): void => {
    const fix = recentFix();
    if (fix) onFix(fix);
  };
  const stops = [useWhereabouts.subscribe(tell), followLocation()];
  tell();
  // A browser's watch stays silent for as long as the device stays still.
  void freshFix();
  return () => stops.forEach((stop) => stop());
}
