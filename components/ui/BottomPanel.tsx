import BottomSheet from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, type SharedValue } from "react-native-reanimated";
import { themedStyles } from "@/lib/theme/theme";
import { MOTION_MS, radii, shadows } from "@/lib/theme/tokens";

export const PANEL_HANDLE_HEIGHT = 14;

const MOTION = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

export interface BottomPanelProps {
  /** The heights at which it rests, in points and rising. */
  heights: number[];
  /** Which of them it rests at. Give the user a button that changes it, too. */
  step: number;
  onStepChange: (step: number) => void;
  /** Follows the panel's top edge, measured from its parent's. */
  top?: SharedValue<number>;
  /** False leaves dragging to the handle, for content with drags of its own. */
  dragsByContent?: boolean;
  /** What scrolls in it is a `BottomSheetFlatList` or `BottomSheetScrollView`. */
  children: ReactNode;
}

/** A panel that is dragged up over a map. It takes its room from its parent. */
export function BottomPanel(props: BottomPanelProps): ReactNode {
  const isInView = useIsFocused();
  const [wasInView, setWasInView] = useState(isInView);
  if (isInView && !wasInView) setWasInView(true);
  // In a browser, the screen under a linked one has no height, so its panel would open collapsed.
  return wasInView && <PlacedPanel {...props} />;
}

function PlacedPanel({
  heights,
  step,
  onStepChange,
  top,
  dragsByContent = true,
  children,
}: BottomPanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  // Given a new `index`, the library writes to its animation while rendering.
  const [firstStep] = useState(step);
  useEffect(() => {
    sheet.current?.snapToIndex(step);
  }, [step]);

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={heights}
      index={firstStep}
      onChange={(index) => index >= 0 && onStepChange(index)}
      animatedPosition={top}
      animationConfigs={MOTION}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enableContentPanningGesture={dragsByContent}
      handleComponent={Handle}
      backgroundComponent={Background}
      // By default the whole panel is one slider to a screen reader, which hides what is in it.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheet>
  );
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background(): ReactNode {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

const useStyles = themedStyles((colors) => ({
  handle: { height: PANEL_HANDLE_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  grip: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.muted },
  background: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: "none",
  },
}));
