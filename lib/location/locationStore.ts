import { create } from "zustand";
import { SECOND_MS } from "@/core/time";
import { onForeground } from "../appForeground";
import { wiring } from "../wiring";
import type { Fix } from "./locator";

export interface Whereabouts {
  status: "unknown" | "granted" | "denied";
  /** The latest one, of any age. */
  fix: Fix | null;
}

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const FIX_WAIT_MS = 4 * SECOND_MS;

export const useWhereabouts = create<Whereabouts>(() => ({ status: "unknown", fix: null }));

let asking: Promise<boolean> | null = null;

export function askForLocation(): Promise<boolean> {
  asking ??= wiring.locator
    .requestPermission()
    .catch(() => false)
    .then((isGranted) => {
      asking = null;
      useWhereabouts.setState(isGranted ? { status: "granted" } : { status: "denied", fix: null });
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
    useWhereabouts.setState({ status: "unknown", fix: null });
}
onForeground(checkPermission);

function noteFix(fix: Fix): void {
  useWhereabouts.setState({ fix });
}

/** Returns a stop. With the phone's location switched off, no fix ever comes. */
export function followLocation(): () => void {
  const watching = wiring.locator.watch(noteFix).catch(() => null);
  return () => void watching.then((stop) => stop?.());
}

function recentFix(): Fix | null {
  const { fix } = useWhereabouts.getState();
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
