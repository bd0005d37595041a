import { useEffect } from "react";
import { useSessionUpkeep } from "@/hooks/use-session-upkeep";
import { watchConnection } from "@/lib/network/connection";

/** What goes on while the app is open, whichever screen shows. */
export function BackgroundWork(): null {
  useEffect(() => watchConnection(), []);
  useSessionUpkeep();
  return null;
}
