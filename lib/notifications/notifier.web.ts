import { useInAppAlerts } from "./inAppAlerts";
import type { Notifier } from "./notifierTypes";

/** A closed page cannot be woken without a push vendor, so alerts show in the open app. */
export const notifier: Notifier = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  show: async (alert) => useInAppAlerts.setState(({ alerts }) => ({ alerts: [...alerts, alert] })),
  onTap(onTap) {
    useInAppAlerts.setState({ onTap });
    return () => useInAppAlerts.setState({ onTap: null });
  },
  dismissAll: async () => useInAppAlerts.setState({ alerts: [] }),
};
