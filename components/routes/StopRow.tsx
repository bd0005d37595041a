import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { briefDescriptionOf } from "@/core/spotDescription";
import { monthOfOuting } from "@/lib/format/dates";
import { useDraft } from "@/lib/routes/draftStore";
import { showLeg } from "@/lib/routes/plannerView";
import type { Waypoint } from "@/lib/routes/waypoints";
import { PoisonousPill } from "../plants/PoisonousPill";
import { AppText } from "../ui/AppText";
import { LegFacts } from "./LegFacts";
import { RailRow, type RailEnds } from "./RailRow";

export const directionsHint = (): string => t("Shows the directions that lead here");

export function RowNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="secondary" color="softInk">
      {text}
    </AppText>
  );
}

interface StopRowProps extends RailEnds {
  /** Absent for a stop whose spot is unavailable. */
  waypoint: Waypoint | undefined;
  showsDescription: boolean;
  isStart: boolean;
  isPassed: boolean;
  trailing: ReactNode;
}

export function StopRow({
  waypoint,
  showsDescription,
  isStart,
  isPassed,
  ...row
}: StopRowProps): ReactNode {
  const navigation = useNavigation();
  const isSeenRipe = useDraft(({ suggestion }) =>
    Boolean(waypoint && suggestion?.seenRipeOn[waypoint.key]),
  );
  const month = useDraft(({ saved }) => monthOfOuting(saved?.startsAt));
  if (!waypoint?.stop) {
    return (
      <RailRow
        {...row}
        mark="remove"
        markColor="fieldEdge"
        picture={{ icon: "eye-off-outline" }}
        title={t("Spot unavailable")}
      >
        <RowNote text={t("Left out of the route")} />
      </RailRow>
    );
  }
  const {
    key,
    leg,
    stop: { number, spot },
  } = waypoint;
  const isOutOfSeason = spot.seasonMonths.length > 0 && !spot.seasonMonths.includes(month);
  return (
    <RailRow
      {...row}
      mark={isPassed ? "checkmark" : number}
      markColor={number === 1 ? "night" : "action"}
      picture={spot}
      title={spotTitle(spot)}
      aside={showsDescription ? briefDescriptionOf(spot) : undefined}
      hint={leg ? directionsHint() : t("Opens the spot")}
      onPress={() => (leg ? showLeg(key) : navigation.navigate("Spot", { id: spot.id }))}
    >
      {leg ? <LegFacts leg={leg} /> : <RowNote text={isStart ? t("Starting point") : "–"} />}
      {isPassed && (
        <AppText variant="pill" color="action">
          {t("Passed")}
        </AppText>
      )}
      {spot.isPoisonous && <PoisonousPill />}
      {isOutOfSeason && !isSeenRipe && (
        <AppText variant="pill" color="caution">
          {t("Out of season")}
        </AppText>
      )}
    </RailRow>
  );
}
