import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { REMINDER_HOUR } from "@/core/alerts";
import { t } from "@/core/i18n";
import type { Alert, NotificationPermission, Notifier } from "./notifierTypes";

const androidChannels = () => ({ zones: t("Watch zone alerts"), reminders: t("Season reminders") });

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission prompt until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [id, name] of Object.entries(androidChannels())) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "blocked";
}

async function schedule(
  { id, title, body, path }: Alert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger,
  });
}

export const notifier: Notifier = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  show: (alert) => schedule(alert, { channelId: "zones" }),

  onTap(handler) {
    // A launching tap can be reported both as the last response and to the listener.
    let lastTap: string | undefined;
    const handleOnce = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      const { request, date } = response.notification;
      const tap = `${request.identifier} ${date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      Notifications.clearLastNotificationResponse();
      handler(String(request.content.data?.path));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleOnce);
    handleOnce(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async scheduleYearly(alerts) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const alert of alerts) {
      await schedule(alert, {
        type: Notifications.SchedulableTriggerInputTypes.YEARLY,
        channelId: "reminders",
        // The trigger counts months from 0.
        month: alert.month - 1,
        day: 1,
        hour: REMINDER_HOUR,
        minute: 0,
      });
    }
  },
};
