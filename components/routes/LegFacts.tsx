import type { ReactNode } from "react";
import type { Leg } from "@/core/api/plans";
import { t } from "@/core/i18n";
import { useShownLeg } from "@/hooks/routes/use-shown-leg";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { Pill } from "../ui/Pill";
import { ClimbText } from "./ClimbText";
import { warningsOf } from "./legWarnings";
import { TravelText } from "./TravelText";

const LEAST_NOTED_CLIMB_M = 10;

/** A leg's time, length and climb, and unless brief what to expect on it. For a wrapping row. */
export function LegFacts({ leg, isBrief }: { leg: Leg; isBrief?: boolean }): ReactNode {
  const formatDistance = useDistanceFormat();
  const shown = useShownLeg(leg);
  const ascentM = leg.ascentM ?? 0;
  const walkM = (leg.startParking?.walkM ?? 0) + (leg.endParking?.walkM ?? 0);
  return (
    <>
      <TravelText {...shown} />
      {ascentM >= LEAST_NOTED_CLIMB_M && <ClimbText direction="up" heightM={ascentM} />}
      {!isBrief && (leg.onFoot || walkM > 0) && (
        <Pill
          icon="footsteps-outline"
          label={
            leg.onFoot ? t("On foot") : t("{distance} on foot", { distance: formatDistance(walkM) })
          }
        />
      )}
      {!isBrief && warningsOf(leg).map((warning) => <Pill key={warning.label} {...warning} />)}
    </>
  );
}
