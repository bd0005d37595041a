import { create } from "zustand";
import { notifier } from "./notifier";
import type { NotificationPermission } from "./notifierTypes";

/** Null until the system has answered. */
export const useNotificationPermission = create<{ permission: NotificationPermission | null }>(
  () => ({ permission: null }),
);

export async function checkNotificationPermission(): Promise<void> {
  useNotificationPermission.setState({ permission: await notifier.getPermission() });
}

export async function requestNotificationPermission(): Promise<void> {
  useNotificationPermission.setState({ permission: await notifier.requestPermission() });
}
