import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { t } from "@/core/i18n";
import { useRestingView } from "@/hooks/map/use-map-spots";
import { useDraftPlanning } from "@/hooks/routes/use-draft-planning";
import type { DraftSaving } from "@/hooks/routes/use-draft-saving";
import type { PlannerScene } from "@/hooks/routes/use-planner-scene";
import type { MapView } from "@/lib/map/camera";
import { useIsWide } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { LoopChooser } from "../suggestions/LoopChooser";
import { BottomPanel, PANEL_HANDLE_HEIGHT, type BottomPanelProps } from "../ui/BottomPanel";
import { Coverable } from "../ui/Coverable";
import { IconButton } from "../ui/IconButton";
import { LegDirections } from "./LegDirections";
import { PlannerFooter } from "./PlannerFooter";
import { RouteOverview } from "./RouteOverview";
import { StopPicker } from "./StopPicker";

interface PlannerPanelProps extends Pick<BottomPanelProps, "heights" | "step" | "onStepChange"> {
  scene: PlannerScene;
  view: MapView | null;
  saving: DraftSaving;
  /** The height of its parent. */
  room: number;
}

export function PlannerPanel({
  scene,
  view,
  saving,
  room,
  ...panel
}: PlannerPanelProps): ReactNode {
  const isWide = useIsWide();
  const styles = useStyles();
  const planning = useDraftPlanning(useIsFocused());
  const centre = useRestingView(view)?.centre;
  const top = useSharedValue(room - panel.heights[panel.step]);
  // The content is only as tall as what shows of the panel, so it scrolls to its end at any height.
  const shownPart = useAnimatedStyle(() => ({
    height: Math.max(0, room - top.get() - PANEL_HANDLE_HEIGHT),
  }));

  const nextStep = (panel.step + 1) % panel.heights.length;
  const resizeButton = !isWide && (
    <IconButton
      icon={nextStep > 0 ? "chevron-up" : "chevron-down"}
      label={nextStep > 0 ? t("Raise the panel") : t("Lower the panel")}
      color="action"
      onPress={() => panel.onStepChange(nextStep)}
    />
  );

  const showsLeg = scene.kind === "leg";
  const content = (
    <>
      {/* The stops stay under a leg's directions, and so are back at once, scrolled as they were. */}
      {(scene.kind === "route" || showsLeg) && (
        <View aria-hidden={showsLeg} style={styles.content}>
          <Coverable isCovered={showsLeg}>
            <RouteOverview planning={planning} saving={saving} resizeButton={resizeButton} />
          </Coverable>
        </View>
      )}
      {showsLeg && (
        <View style={styles.cover}>
          <LegDirections {...scene} />
        </View>
      )}
      {scene.kind === "picker" && centre && (
        <StopPicker centre={centre} resizeButton={resizeButton} />
      )}
      {scene.kind === "empty" && <LoopChooser view={view} />}
    </>
  );

  return (
    <BottomPanel {...panel} top={top} dragsByContent={false}>
      {isWide ? (
        <>
          <View style={styles.content}>{content}</View>
          <PlannerFooter kind={scene.kind} />
        </>
      ) : (
        <Animated.View style={shownPart}>{content}</Animated.View>
      )}
    </BottomPanel>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flex: 1 },
  cover: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
