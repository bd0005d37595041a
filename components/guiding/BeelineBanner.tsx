import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { headingOf } from "@/core/api/plans";
import { distanceM, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { useCompass } from "@/hooks/guiding/use-compass";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { bearingOf } from "@/lib/guiding/bearings";
import { ARRIVAL, type Guidance } from "@/lib/guiding/Follower";
import { useColors } from "@/lib/theme/theme";
import { radii, type ColorName } from "@/lib/theme/tokens";
import { Banner, SIGN_SIZE } from "./Banner";

/** Any nearer, and the arrow would only follow the receiver's error. */
const NEAREST_M = 5;

function Arrow({ degrees, ink }: { degrees: number; ink: ColorName }): ReactNode {
  const color = useColors()[ink];
  const hour = ((Math.round(degrees / 30) % 12) + 12) % 12 || 12;
  return (
    <View
      accessible
      role="img"
      aria-label={t("Arrow to {hour} o'clock", { hour })}
      style={[styles.dial, { borderColor: color, transform: [{ rotate: `${degrees}deg` }] }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 24 24" aria-hidden>
        <Path d="M12 2.5l6 16-6-3.5-6 3.5z" fill={color} />
      </Svg>
    </View>
  );
}

interface BeelineBannerProps {
  goal: LatLng;
  guidance: Guidance;
  hasArrived: boolean;
}

/** The arrow turns with the compass, or else with the way one goes. Until then, north is up. */
export function BeelineBanner({ goal, guidance, hasArrived }: BeelineBannerProps): ReactNode {
  const facing = useCompass() ?? guidance.travelBearing ?? 0;
  const awayM = distanceM(guidance.fix, goal);
  const distance = useDistanceFormat()(awayM);
  const bearing = bearingOf(guidance.fix, goal);
  const headline = hasArrived && awayM <= ARRIVAL.mostM ? t("You're there") : distance;
  if (awayM < NEAREST_M)
    return <Banner sign="flag" headline={headline} advice={t("Look around you")} />;
  return (
    <Banner
      sign={(ink) => <Arrow degrees={Math.round(bearing - facing)} ink={ink} />}
      headline={headline}
      advice={t(
        "It lies to the {heading, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}}",
        { heading: headingOf(bearing) },
      )}
    />
  );
}

const styles = StyleSheet.create({
  dial: { width: SIGN_SIZE, height: SIGN_SIZE, borderRadius: radii.pill, borderWidth: 2 },
});
