import { useEffect } from "react";
import { useOfflineUpkeep } from "@/hooks/use-outbox";
import { usePushes } from "@/hooks/use-pushes";
import { useReminderSchedule } from "@/hooks/use-reminder-schedule";
import { useSessionUpkeep } from "@/hooks/use-session-upkeep";
import { watchConnection } from "@/lib/network/connection";
import { watchRouteOwner } from "@/lib/routes/routeUpkeep";

/** What goes on while the app is open, whichever screen shows. */
export function BackgroundWork(): null {
  useEffect(() => watchConnection(), []);
  useEffect(() => watchRouteOwner(), []);
  useSessionUpkeep();
  useOfflineUpkeep();
  usePushes();
  useReminderSchedule();
  return null;
}
