import type { ReactNode } from "react";
import type { Spot } from "@/core/api/spots";
import { currentMonth } from "@/lib/format/dates";
import { Pill } from "../ui/Pill";

/** What sets a spot apart right now, for a wrapping row beside its title. */
export function SpotPills({ spot }: { spot: Spot & { isWaiting?: boolean } }): ReactNode {
  return (
    <>
      {spot.seasonMonths.includes(currentMonth()) && <Pill label="In season" tone="ripe" />}
      {spot.visibility === "private" && <Pill label="Private" tone="night" icon="lock-closed" />}
      {spot.visibility === "group" && <Pill label="Group" tone="night" icon="people" />}
      {spot.isWaiting && <Pill label="Waiting to sync" tone="caution" icon="time-outline" />}
      {spot.status === "hidden" && <Pill label="Under review" tone="error" />}
    </>
  );
}
