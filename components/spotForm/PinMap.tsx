import { useRef, useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DUPLICATE_RADIUS_M } from "@/core/api/spots";
import { offsetBy, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { glyphOf } from "@/core/plants/glyphs";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { usePinFollowing } from "@/hooks/spotForm/use-pin-following";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { freshFix } from "@/hooks/use-location";
import { tick } from "@/lib/feedback/haptics";
import { showToast } from "@/lib/feedback/toast";
import type { Fix } from "@/lib/locator/locator";
import { ZOOMS } from "@/lib/map/camera";
import type { PinSource } from "@/lib/spotForm/pinOrigin";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { glyphColors } from "@/lib/theme/glyphColors";
import { useIsWide } from "@/lib/theme/layout";
import { useLineColor } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { MapSurface, type MapHandle } from "../map/MapSurface";
import { PinControls } from "./PinControls";

const LEAST_HEIGHT = 218;
const HEIGHT_UNDER_STATUS_BAR = 182;
const HEADER_HEIGHT = 66;

interface PinMapProps {
  title: string;
  form: UseFormReturn<SpotDraft>;
  source: PinSource;
  onPlaced: (source: PinSource) => void;
}

function sourceOf({ accuracyM }: Fix): PinSource {
  return { source: "fix", accuracyM: accuracyM ?? undefined };
}

/** The form's live map. On a narrow screen it runs under the panel, and folds to its header while typing. */
export function PinMap({ title, form, source, onPlaced }: PinMapProps): ReactNode {
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  const isFolded = useIsKeyboardOpen() && !isWide;
  const [lat, lng, snackType, plantId, plantName] = useWatch({
    control: form.control,
    name: ["lat", "lng", "snackType", "plantId", "plantName"],
  });
  const isPoisonous = namesPoisonousPlant({ plantId, plantName });
  const glyph = glyphOf({ snackType, plantId, isPoisonous });
  const ringColor = useLineColor(glyphColors[glyph]);
  const [camera] = useState({ centre: { lat, lng }, zoom: ZOOMS.tree });
  const map = useRef<MapHandle>(null);
  const moveCount = useRef(0);

  const place = (to: LatLng, placedBy: PinSource, shouldDirty: boolean): void => {
    form.setValue("lat", to.lat, { shouldDirty });
    form.setValue("lng", to.lng, { shouldDirty });
    map.current?.moveTo(to);
    onPlaced(placedBy);
  };
  usePinFollowing(source, (fix) => place(fix, sourceOf(fix), false));

  const move = (to: LatLng, placedBy: PinSource = { source: "press" }): void => {
    moveCount.current += 1;
    place(to, placedBy, true);
    tick();
  };
  const moveToUser = async (): Promise<void> => {
    const askedAtMove = moveCount.current;
    const fix = await freshFix();
    if (moveCount.current !== askedAtMove) return;
    if (fix) move(fix, sourceOf(fix));
    else showToast(t("Your location isn't available. Move the pin by hand."), "info");
  };

  const height = Math.max(LEAST_HEIGHT, top + HEIGHT_UNDER_STATUS_BAR) + radii.panel;
  const shownHeight = isFolded ? top + HEADER_HEIGHT + radii.panel : height;
  return (
    <View style={isWide ? StyleSheet.absoluteFill : [styles.frame, { height: shownHeight }]}>
      <MapSurface
        ref={map}
        camera={camera}
        padding={{ top: top + HEADER_HEIGHT, bottom: isWide ? 0 : radii.panel }}
        pin={{ lat, lng, glyph }}
        circles={[
          {
            centre: { lat, lng },
            radiusM: DUPLICATE_RADIUS_M,
            color: ringColor,
            isDashed: true,
          },
        ]}
        isStill={isFolded}
        onPinMove={(to) => move(to)}
        onPress={(to) => move(to)}
        style={isWide ? undefined : { height }}
      />
      <View style={[styles.controls, { top: top + space.sm }]}>
        <PinControls
          title={title}
          accuracyM={source.accuracyM}
          isFolded={isFolded}
          onLocate={moveToUser}
          onStep={(northM, eastM) => move(offsetBy({ lat, lng }, northM, eastM))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: -radii.panel, overflow: "hidden" },
  controls: { position: "absolute", left: space.md, right: space.md, pointerEvents: "box-none" },
});
