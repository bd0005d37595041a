import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { currentMonth } from "@/lib/format/dates";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { ItemStatus } from "../outbox/ItemStatus";
import { PoisonousPill } from "../plants/PoisonousPill";
import { Pill } from "../ui/Pill";

/** What sets a spot apart right now, for a wrapping row beside its title. */
export function SpotPills({ spot }: { spot: ShownSpot }): ReactNode {
  return (
    <>
      {spot.isPoisonous && <PoisonousPill />}
      {!spot.isPoisonous &&
        spot.lastVisit?.state !== "gone" &&
        spot.seasonMonths.includes(currentMonth()) && <Pill label={t("In season")} tone="ripe" />}
      {spot.visibility === "private" && (
        <Pill label={t("Private")} tone="night" icon="lock-closed" />
      )}
      {spot.visibility === "group" && <Pill label={t("Group")} tone="night" icon="people" />}
      {spot.isWaiting && <ItemStatus isRefused={Boolean(spot.isRefused)} />}
      {spot.status === "hidden" && <Pill label={t("Under review")} tone="error" />}
    </>
  );
}
