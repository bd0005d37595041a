import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDraftSaving } from "@/hooks/use-draft-saving";
import { usePlannerScene } from "@/hooks/use-planner-scene";
import type { MapView } from "@/lib/map/camera";
import { space } from "@/lib/theme/tokens";
import type { MapHandle } from "../map/MapSurface";
import { PlaceSearch } from "../map/PlaceSearch";
import { OfflineBanner } from "../ui/OfflineBanner";
import { panelHeights, RESTING_STEP } from "./panelHeights";
import { PlannerFooter } from "./PlannerFooter";
import { PlannerHeader } from "./PlannerHeader";
import { PlannerMap } from "./PlannerMap";
import { PlannerPanel } from "./PlannerPanel";

/** About what the tab bar and the footer take, until the room is measured. */
const BARS_HEIGHT = 130;

export function Planner(): ReactNode {
  const scene = usePlannerScene();
  const saving = useDraftSaving();
  const mapRef = useRef<MapHandle>(null);
  const [view, setView] = useState<MapView | null>(null);

  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [room, setRoom] = useState(height - insets.bottom - BARS_HEIGHT);
  const [headerHeight, setHeaderHeight] = useState(insets.top + 56);
  const [step, setStep] = useState(RESTING_STEP);
  const [stepKind, setStepKind] = useState(scene.kind);
  if (stepKind !== scene.kind) {
    setStepKind(scene.kind);
    setStep(RESTING_STEP);
  }
  const heights = panelHeights(scene.kind, room - headerHeight);

  // The map comes last, so that a keyboard or screen reader reaches the stops before its markers.
  return (
    <>
      <View
        style={styles.room}
        // In a browser, a screen that is out of view has no size.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}
      >
        <View
          style={[styles.header, { paddingTop: insets.top + space.sm }]}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && scene.kind !== "picker" && setHeaderHeight(layout.height)
          }
        >
          {scene.kind === "picker" ? (
            <PlaceSearch
              near={view?.centre}
              onChoose={(place) => mapRef.current?.moveTo(place, place.zoom)}
            />
          ) : (
            <PlannerHeader saving={saving} />
          )}
          <OfflineBanner />
        </View>
        <View style={styles.overMap}>
          <PlannerPanel
            scene={scene}
            view={view}
            saving={saving}
            room={room}
            heights={heights}
            step={step}
            onStepChange={setStep}
          />
        </View>
        <PlannerMap
          scene={scene}
          view={view}
          mapRef={mapRef}
          padding={{ top: headerHeight, bottom: heights[Math.min(step, RESTING_STEP)] }}
          onViewChange={setView}
        />
      </View>
      <PlannerFooter kind={scene.kind} />
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: "hidden" },
  header: {
    zIndex: 2,
    maxHeight: "100%",
    gap: space.xs,
    paddingHorizontal: space.md,
    pointerEvents: "box-none",
  },
  overMap: { ...StyleSheet.absoluteFillObject, zIndex: 1, pointerEvents: "box-none" },
});
