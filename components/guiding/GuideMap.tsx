import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { linesOf } from "@/core/legLines";
import { useSteadyValue } from "@/hooks/use-steady";
import type { Guidance } from "@/lib/guiding/Follower";
import { legsOf } from "@/lib/guiding/stretch";
import { ZOOMS, type Camera } from "@/lib/map/camera";
import { goBack } from "@/lib/navigation";
import { parkingBeads } from "@/lib/routes/routeMarks";
import { space } from "@/lib/theme/tokens";
import { MapSurface, type MapHandle, type MapSurfaceProps } from "../map/MapSurface";
import { IconButton } from "../ui/IconButton";
import type { GuidedProps } from "./GuideBanner";

const ZOOMS_BY_PACE = { walk: ZOOMS.street, cycle: ZOOMS.neighbourhood, drive: ZOOMS.town + 2 };

function cameraOn({ fix, state, pace }: Guidance): Camera {
  return { centre: fix, zoom: state === "arrived" ? ZOOMS.tree : ZOOMS_BY_PACE[pace] };
}

/** Keeps to the traveller until it is dragged. It draws one stretch, so a loop cannot confuse. */
export function GuideMap({ stretch, guidance }: Omit<GuidedProps, "reception">): ReactNode {
  const navigation = useNavigation();
  const mapRef = useRef<MapHandle>(null);
  const { goal, later, arrival } = stretch;
  const legs = useSteadyValue(arrival ? legsOf(later.slice(0, 1)) : stretch.legs);
  const lines = useMemo(() => legs.flatMap(linesOf), [legs]);
  const spots = [goal, ...later].flatMap(({ stop }) =>
    stop ? { ...stop.spot, stopNumber: stop.number } : [],
  );

  const following = ((): Pick<MapSurfaceProps, "camera" | "fit"> => {
    if (!guidance) return { fit: [goal.position, ...lines.flatMap(({ points }) => points)] };
    if (guidance.state === "beeline") return { fit: [guidance.fix, goal.position] };
    if (guidance.rejoinAt && !arrival) return { fit: [guidance.fix, guidance.rejoinAt] };
    return { camera: cameraOn(guidance) };
  })();
  const [held, setHeld] = useState<typeof following | null>(null);
  const hold = (): void => setHeld(held ?? following);

  return (
    <View style={styles.room}>
      <View style={styles.map} onTouchMove={hold} onPointerDown={hold}>
        <MapSurface
          {...(held ?? following)}
          ref={mapRef}
          lines={lines}
          spots={spots}
          beads={parkingBeads(legs)}
          pin={goal.stop ? null : goal.position}
          userPosition={guidance?.fix}
          onSpotPress={(id) => navigation.navigate("Spot", { id })}
        />
      </View>
      <IconButton
        icon="arrow-back"
        look="floating"
        label={t("Pause guiding")}
        onPress={goBack}
        style={styles.pause}
      />
      {held && guidance && (
        <IconButton
          icon="locate"
          look="floating"
          color="action"
          label={t("Follow me")}
          onPress={() => {
            mapRef.current?.moveTo(guidance.fix, cameraOn(guidance).zoom);
            setHeld(null);
          }}
          style={styles.follow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: 130 },
  map: { flex: 1 },
  pause: { position: "absolute", top: space.sm, left: space.md },
  follow: { position: "absolute", right: space.md, bottom: space.sm },
});
