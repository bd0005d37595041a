import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/core/i18n";
import { space } from "@/lib/theme/tokens";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";

const STEP_M = 2;

const ARROW_PAIRS = [
  [
    { way: "west", icon: "arrow-back", northM: 0, eastM: -STEP_M },
    { way: "east", icon: "arrow-forward", northM: 0, eastM: STEP_M },
  ],
  [
    { way: "north", icon: "arrow-up", northM: STEP_M, eastM: 0 },
    { way: "south", icon: "arrow-down", northM: -STEP_M, eastM: 0 },
  ],
] as const;

/** Moves the pin in small steps, from either side of it. */
export function PinArrows({
  onStep,
}: {
  onStep: (northM: number, eastM: number) => void;
}): ReactNode {
  return (
    <Row spreads style={styles.arrows}>
      {ARROW_PAIRS.map((pair) => (
        <Row key={pair[0].way}>
          {pair.map(({ way, icon, northM, eastM }) => (
            <IconButton
              key={way}
              icon={icon}
              label={t(
                "Move the pin {way, select, north {north} south {south} east {east} other {west}}",
                { way },
              )}
              look="floating"
              onPress={() => onStep(northM, eastM)}
            />
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ arrows: { marginTop: space.xs, pointerEvents: "box-none" } });
