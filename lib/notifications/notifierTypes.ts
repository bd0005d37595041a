import type { AlertWords } from "@/core/alerts";

export interface Alert extends AlertWords {
  id: string;
}

/** "blocked" can be undone only in the system's settings. */
export type NotificationPermission = "granted" | "unasked" | "blocked";

/** The device's own notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(alert: Alert): Promise<void>;
  /** Also reports the tap that launched the app. Returns a stop. */
  onTap(handler: (path: string) => void): () => void;
  /** Takes away what has been shown. */
  dismissAll(): Promise<void>;
  /** Replaces the whole schedule. Each alert shows at 09:00 on the 1st of its month, from 1 to 12. */
  scheduleYearly?(alerts: (Alert & { month: number })[]): Promise<void>;
}
