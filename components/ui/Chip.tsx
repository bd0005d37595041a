import type { ReactNode } from "react";
import { themedStyles } from "@/lib/theme/theme";
import { fonts, radii, shadows } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  /** An icon or glyph, which a tick replaces while chosen. */
  leading?: ReactNode;
  /** "radio" when only one of a set can be chosen. */
  role?: "checkbox" | "radio";
  isFloating?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  isChosen,
  onPress,
  leading,
  role = "checkbox",
  isFloating,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.chip, isFloating && styles.floating, isChosen && styles.chosen]}>
        {isChosen ? <Icon name="checkmark" size={16} color="surface" /> : leading}
        <AppText
          variant="strong"
          color={isChosen ? "surface" : "ink"}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 32,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: shadows.soft },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1, fontFamily: fonts.semibold },
}));
