import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { t } from "@/core/i18n";
import { goBack } from "@/lib/navigation";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { PinArrows } from "./PinArrows";
import { AccuracyPill } from "./PinNotice";

/** The map has no room for text any larger. */
const MAX_TEXT_SCALE = 1.3;

/** The phones' maps start a marker's drag only after a long press. */
const dragHint = () => (Platform.OS === "web" ? t("Drag to adjust") : t("Hold to drag"));

interface PinControlsProps {
  title: string;
  accuracyM: number | undefined;
  isFolded: boolean;
  onLocate: () => void;
  onStep: (northM: number, eastM: number) => void;
}

/** What floats over the form's map. */
export function PinControls({
  title,
  accuracyM,
  isFolded,
  onLocate,
  onStep,
}: PinControlsProps): ReactNode {
  const styles = useStyles();
  const [showsArrows, setShowsArrows] = useState(false);
  const close = (
    <Touchable aria-label={t("Close {title}", { title })} onPress={goBack} style={styles.close}>
      <Icon name="close" size={22} />
      <AppText variant="button" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {title}
      </AppText>
    </Touchable>
  );
  return (
    <>
      <Row spreads style={styles.line}>
        {close}
        {!isFolded && (
          <IconButton
            icon="locate-outline"
            label={t("Move the pin to my location")}
            look="floating"
            color="action"
            onPress={onLocate}
          />
        )}
      </Row>
      {!isFolded && (
        <Row spreads style={styles.line}>
          <View style={styles.accuracy}>
            {accuracyM !== undefined && <AccuracyPill accuracyM={accuracyM} />}
          </View>
          <Touchable
            aria-label={t("{dragHint}, or use arrows", { dragHint: dragHint() })}
            aria-expanded={showsArrows}
            onPress={() => setShowsArrows(!showsArrows)}
            style={styles.hintTarget}
          >
            <Row gap={5} style={styles.hint}>
              <Icon name="move" size={14} color="surface" />
              <AppText variant="pill" color="surface" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {dragHint()}
              </AppText>
            </Row>
          </Touchable>
        </Row>
      )}
      {showsArrows && !isFolded && <PinArrows onStep={onStep} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { pointerEvents: "box-none" },
  close: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: 14,
    borderRadius: radii.floating,
    backgroundColor: colors.surface,
    boxShadow: shadows.soft,
  },
  accuracy: { flexShrink: 1, pointerEvents: "none" },
  hintTarget: { justifyContent: "center" },
  hint: {
    minHeight: 26,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.night,
  },
}));
