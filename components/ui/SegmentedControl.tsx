import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { radii, type ColorName } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName | ((color: ColorName) => ReactNode);
}

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the whole control. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(({ icon, ...segment }) => {
        const isChosen = segment.value === value;
        const ink = isChosen ? "surface" : "softInk";
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <Row style={[styles.segment, isChosen && styles.chosen]}>
              {typeof icon === "string" ? <Icon name={icon} size={17} color={ink} /> : icon?.(ink)}
              <AppText variant="control" color={ink}>
                {segment.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.control - 3,
  },
  chosen: { backgroundColor: colors.action },
}));
