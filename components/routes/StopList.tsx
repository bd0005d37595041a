import type { ReactNode } from "react";
import { View } from "react-native";
import type { AnimatedRef, default as Animated } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import type { Stop } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { useStopMoves } from "@/hooks/routes/use-stop-moves";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useSteadyValue } from "@/hooks/use-steady";
import { oncePerTap } from "@/lib/feedback/doubleTap";
import { removeStop, useDraft } from "@/lib/routes/draftStore";
import { showLeg } from "@/lib/routes/plannerView";
import { RETURN_KEY, waypointName, waypointsOf } from "@/lib/routes/waypoints";
import { MOTION_MS } from "@/lib/theme/tokens";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { LegFacts } from "./LegFacts";
import { RailRow } from "./RailRow";
import { StartRow } from "./StartRow";
import { StopControls } from "./StopControls";
import { directionsHint, RowNote, StopRow } from "./StopRow";

/** As many as show in the panel at rest. */
const PREVIEWED_STOPS = 3;

interface StopListProps {
  /** What scrolls when a stop is dragged to an edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function StopList({ scrollRef }: StopListProps): ReactNode {
  const draft = useDraft();
  const isOffline = useIsOffline();
  const { movedSpotId, move, pressHandle, dragHandlers } = useStopMoves();
  const { stops, startFromHere, handedOver, guided } = draft;
  const passed = useSteadyValue(guided?.passed ?? handedOver.slice(0, -1));
  const waypoints = useSteadyValue(waypointsOf(draft));
  const wayBack = waypoints.find(({ key }) => key === RETURN_KEY);

  const renderStop = (
    {
      item: { spotId, spot },
      index,
    }: {
      item: Stop;
      index: number;
    },
    hasControls = !isOffline,
  ): ReactNode => {
    const waypoint = waypoints.find(({ key }) => key === spotId);
    const isLastStop = index === stops.length - 1;
    return (
      <StopRow
        key={spotId}
        waypoint={waypoint}
        isFirst={index === 0 && !startFromHere}
        isLast={isLastStop && !wayBack}
        isStart={waypoint === waypoints[0] && !startFromHere}
        isPassed={passed.includes(spotId)}
        showsDescription={
          stops.filter((stop) => stop.spot?.snackType === spot?.snackType).length > 1
        }
        trailing={
          hasControls && (
            <StopControls
              name={waypoint ? waypointName(waypoint) : t("the unavailable spot")}
              isBeingMoved={movedSpotId === spotId}
              onMoveUp={index === 0 ? undefined : () => move(index, index - 1)}
              onMoveDown={isLastStop ? undefined : () => move(index, index + 1)}
              onRemove={oncePerTap("remove stop", () => removeStop(spotId))}
              onHandlePress={() => pressHandle(spotId)}
            />
          )
        }
      />
    );
  };

  return (
    <View role="list" aria-label={t("Stops")}>
      {startFromHere && <StartRow />}
      <AfterFirstFrame
        preview={stops
          .slice(0, PREVIEWED_STOPS)
          .map((item, index) => renderStop({ item, index }, false))}
      >
        <Sortable.Grid
          data={stops}
          keyExtractor={({ spotId }) => spotId}
          renderItem={renderStop}
          scrollableRef={scrollRef}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          activationAnimationDuration={MOTION_MS}
          dropAnimationDuration={MOTION_MS}
          {...dragHandlers}
        />
      </AfterFirstFrame>
      {wayBack && (
        <RailRow
          isLast
          mark="flag"
          markColor="night"
          picture={{ icon: "repeat" }}
          title={t("Back to the start")}
          hint={directionsHint()}
          onPress={wayBack.leg && (() => showLeg(RETURN_KEY))}
        >
          {wayBack.leg ? <LegFacts leg={wayBack.leg} /> : <RowNote text="–" />}
        </RailRow>
      )}
    </View>
  );
}
