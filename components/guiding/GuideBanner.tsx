import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import type { Reception } from "@/hooks/guiding/use-guidance";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import type { Guidance } from "@/lib/guiding/Follower";
import type { Stretch } from "@/lib/guiding/stretch";
import { TurnIcon } from "../routes/TurnIcon";
import { Banner, SIGN_SIZE } from "./Banner";
import { BeelineBanner } from "./BeelineBanner";

export interface GuidedProps {
  stretch: Stretch;
  guidance: Guidance | null;
  reception: Reception;
}

export function GuideBanner({ stretch, guidance, reception }: GuidedProps): ReactNode {
  const formatDistance = useDistanceFormat();
  const { goal, arrival } = stretch;
  if (!guidance) {
    if (arrival)
      return <Banner sign="flag" headline={t("You're there")} advice={t("Look around you")} />;
    if (reception === "denied") {
      const advice = t("Allow it in your settings, or follow the line yourself.");
      return <Banner isAlarm sign="locate" headline={t("Location is off")} advice={advice} />;
    }
    const advice = t("It is quickest under an open sky.");
    return <Banner sign="locate" headline={t("Finding you…")} advice={advice} />;
  }

  const { state, next, leftM } = guidance;
  if (arrival || state === "beeline" || state === "arrived")
    return <BeelineBanner goal={goal.position} guidance={guidance} hasArrived={Boolean(arrival)} />;
  if (state === "off_route") {
    const advice = t("Make your way back to the line.");
    return <Banner isAlarm sign="warning" headline={t("Off the route")} advice={advice} />;
  }
  if (state === "wrong_way") {
    const advice = t("Turn around where it is safe.");
    return <Banner isAlarm sign="arrow-undo" headline={t("Wrong way")} advice={advice} />;
  }
  // The steps call every waypoint a stop.
  const isLastCue =
    next?.step.turn === "arrive" || (next?.step.turn === "off_road" && !next.step.way);
  const advice = isLastCue && !goal.stop ? t("Return to where you started") : next?.step.text;
  return (
    <Banner
      sign={(ink) => <TurnIcon turn={next?.step.turn ?? "straight"} size={SIGN_SIZE} color={ink} />}
      headline={next?.inM === 0 ? t("Now") : formatDistance(next?.inM ?? leftM)}
      advice={advice ?? t("Follow the line")}
    />
  );
}
