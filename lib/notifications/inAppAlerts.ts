import { create } from "zustand";
import type { Alert } from "./notifierTypes";

interface InAppAlerts {
  alerts: Alert[];
  onTap: ((path: string) => void) | null;
}

/** Alerts that the app draws itself, where it has no system notifications. */
export const useInAppAlerts = create<InAppAlerts>(() => ({ alerts: [], onTap: null }));

export function dismissInAppAlert(id: string): void {
  useInAppAlerts.setState(({ alerts }) => ({ alerts: alerts.filter((alert) => alert.id !== id) }));
}
