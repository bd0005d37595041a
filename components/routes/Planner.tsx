import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDraftSaving } from "@/hooks/routes/use-draft-saving";
import { usePlannerScene, type PlannerScene } from "@/hooks/routes/use-planner-scene";
import type { MapView } from "@/lib/map/camera";
import { useSidePanelWidth } from "@/lib/theme/layout";
import { space } from "@/lib/theme/tokens";
import type { MapHandle } from "../map/MapSurface";
import { PlaceSearch } from "../map/PlaceSearch";
import { StatusBarFade } from "../map/StatusBarFade";
import { OfflineBanner } from "../ui/OfflineBanner";
import { panelHeights, RESTING_STEP } from "./panelHeights";
import { PlannerFooter } from "./PlannerFooter";
import { PlannerHeader } from "./PlannerHeader";
import { PlannerMap } from "./PlannerMap";
import { PlannerPanel } from "./PlannerPanel";

/** At the usual text size, until they are measured. */
const USUAL_HEIGHTS = { header: 56, footerAndTabs: 130 };

function useHeight(usual: number): [number, (event: LayoutChangeEvent) => void] {
  const [measured, setMeasured] = useState(0);
  return [measured || usual, ({ nativeEvent }) => setMeasured(nativeEvent.layout.height)];
}

/** Each scene opens with the panel at rest. */
function usePanelStep(kind: PlannerScene["kind"]): [number, (step: number) => void] {
  const [chosen, setChosen] = useState({ kind, step: RESTING_STEP });
  if (chosen.kind !== kind) setChosen({ kind, step: RESTING_STEP });
  return [chosen.step, (step) => setChosen({ kind, step })];
}

export function Planner(): ReactNode {
  const sideWidth = useSidePanelWidth();
  const scene = usePlannerScene();
  const saving = useDraftSaving();
  const mapRef = useRef<MapHandle>(null);
  const [view, setView] = useState<MapView | null>(null);

  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [room, measureRoom] = useHeight(height - insets.bottom - USUAL_HEIGHTS.footerAndTabs);
  const [headerHeight, measureHeader] = useHeight(insets.top + USUAL_HEIGHTS.header);
  const [step, setStep] = usePanelStep(scene.kind);
  const heights = panelHeights(scene.kind, room - headerHeight);

  // The map comes last, so that a keyboard or screen reader reaches the stops before its markers.
  return (
    <>
      <View style={styles.room} onLayout={measureRoom}>
        <View
          style={[styles.header, { marginLeft: sideWidth, paddingTop: insets.top + space.sm }]}
          // Search results lie over the map, and take no room from it.
          onLayout={(event) => scene.kind !== "picker" && measureHeader(event)}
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
          <StatusBarFade />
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
          padding={{
            top: headerHeight,
            bottom: sideWidth > 0 ? 0 : heights[Math.min(step, RESTING_STEP)],
          }}
          style={[StyleSheet.absoluteFill, { left: sideWidth }]}
          onViewChange={setView}
        />
      </View>
      {sideWidth === 0 && <PlannerFooter kind={scene.kind} />}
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
  overMap: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: "box-none" },
});
