import { useEffect } from "react";
import { useAreaUpkeep } from "@/hooks/areas/use-area-upkeep";
import { useTripResuming } from "@/hooks/guiding/use-trip-resuming";
import { usePushes } from "@/hooks/notifications/use-pushes";
import { useOfflineUpkeep } from "@/hooks/outbox/use-outbox";
import { usePremiumUpkeep } from "@/hooks/premium/use-premium-upkeep";
import { useMailTimeZone } from "@/hooks/reminders/use-mail-time-zone";
import { useReminderSchedule } from "@/hooks/reminders/use-reminder-schedule";
import { useRouteUpkeep } from "@/hooks/routes/use-route-upkeep";
import { useLanguageUpkeep } from "@/hooks/shell/use-language";
import { useSessionUpkeep } from "@/hooks/shell/use-session-upkeep";
import { watchConnection } from "@/lib/api/connection";
import { keepAppInstalled } from "@/lib/installing/appInstall";

/** What goes on while the app is open, whichever screen shows. */
export function BackgroundWork(): null {
  useEffect(() => watchConnection(), []);
  useEffect(() => keepAppInstalled(), []);
  useSessionUpkeep();
  useLanguageUpkeep();
  useOfflineUpkeep();
  useRouteUpkeep();
  useAreaUpkeep();
  usePremiumUpkeep();
  usePushes();
  useReminderSchedule();
  useMailTimeZone();
  useTripResuming();
  return null;
}
