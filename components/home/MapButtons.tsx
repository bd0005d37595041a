import type { ReactNode } from "react";
import { Platform } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { t } from "@/core/i18n";
import type { MapView } from "@/lib/map/camera";
import { useSidePanelWidth } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, space } from "@/lib/theme/tokens";
import { KeepViewButton } from "../areas/KeepViewButton";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";

interface MapButtonsProps {
  panelTop: SharedValue<number>;
  view: MapView | null;
  isSatellite: boolean;
  isPinning: boolean;
  onSatelliteChange: (isSatellite: boolean) => void;
  onZoom: (steps: number) => void;
  onPin: () => void;
}

/** Rides on the panel's top edge, within reach of a thumb. */
export function MapButtons({
  panelTop,
  view,
  isSatellite,
  isPinning,
  onSatelliteChange,
  onZoom,
  onPin,
}: MapButtonsProps): ReactNode {
  const sideWidth = useSidePanelWidth();
  const styles = useStyles();
  const onPanel = useAnimatedStyle(() => ({ transform: [{ translateY: panelTop.get() }] }));
  return (
    <Animated.View style={[styles.bar, { left: sideWidth }, onPanel]}>
      <Row spreads style={styles.buttons}>
        <Row gap={0} wraps style={styles.tools}>
          <IconButton icon="remove" label={t("Zoom out")} onPress={() => onZoom(-1)} />
          <IconButton icon="add" label={t("Zoom in")} onPress={() => onZoom(1)} />
          {Platform.OS !== "web" && (
            <IconButton
              role="switch"
              aria-checked={isSatellite}
              icon={isSatellite ? "earth" : "earth-outline"}
              label={t("Satellite view")}
              color={isSatellite ? "action" : "ink"}
              onPress={() => onSatelliteChange(!isSatellite)}
            />
          )}
          <KeepViewButton view={view} />
        </Row>
        <Button
          label={t("Pin here")}
          icon="location"
          isBusy={isPinning}
          onPress={onPin}
          style={styles.pin}
        />
      </Row>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { position: "absolute", bottom: "100%", right: 0, pointerEvents: "box-none" },
  buttons: {
    alignItems: "flex-end",
    paddingHorizontal: space.md,
    paddingBottom: 14,
    pointerEvents: "box-none",
  },
  // Leaves room under it for the map's logo and credit, and in a browser its scale.
  tools: {
    maxWidth: "56%",
    marginBottom: Platform.OS === "web" ? 36 : space.md,
    borderRadius: radii.floating,
    backgroundColor: colors.surface,
    boxShadow: shadows.soft,
  },
  pin: { flexShrink: 1, minHeight: 48, borderRadius: radii.pill, boxShadow: shadows.raised },
}));
