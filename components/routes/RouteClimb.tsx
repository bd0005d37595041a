import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { climbOver } from "@/lib/routes/climb";
import { useDraft } from "@/lib/routes/draftStore";
import { waypointsOf } from "@/lib/routes/waypoints";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { ClimbText } from "./ClimbText";
import { HeightProfile } from "./HeightProfile";

/** On flatter routes the stops need the room more than the profile does. */
const HILLY_RANGE_M = 30;

/** The route's climb, which opens and closes its profile. For a wrapping row. */
export function RouteClimb(): ReactNode {
  const draft = useDraft();
  const { legs } = draft;
  const climb = useMemo(() => climbOver(legs), [legs]);
  const [choice, setChoice] = useState<boolean>();
  if (!climb) {
    return (
      <AppText variant="secondary" color="softInk">
        {legs.some((leg) => leg.profile)
          ? t("Some hills are not counted")
          : t("Hills are not counted")}
      </AppText>
    );
  }

  const isOpen = choice ?? climb.highestM - climb.lowestM >= HILLY_RANGE_M;
  const waypoints = waypointsOf(draft);
  const numbers = waypoints.map(({ stop }) => stop?.number);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        accessibilityHint={t("Shows or hides the height profile")}
        onPress={() => setChoice(!isOpen)}
        style={styles.toggle}
      >
        <ClimbText direction="up" heightM={climb.ascentM} />
        <ClimbText direction="down" heightM={climb.descentM} />
        <Icon name={isOpen ? "analytics" : "analytics-outline"} size={20} color="action" />
      </Touchable>
      {isOpen && (
        <View style={styles.wholeRow}>
          <HeightProfile
            climb={climb}
            stopNumbers={waypoints[0].leg ? [undefined, ...numbers] : numbers}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: "row", alignItems: "center", gap: 6 },
  wholeRow: { width: "100%" },
});
