import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactNode, type Ref } from "react";
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from "react-native";
import { Easing, type SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsInView } from "@/hooks/use-is-in-view";
import { useIsWide, useSidePanelWidth } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { MOTION_MS, radii, shadows, space } from "@/lib/theme/tokens";

export const PANEL_HANDLE_HEIGHT = 14;

const MOTION = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

export interface BottomPanelProps {
  /** The heights at which it rests, in points and rising. */
  heights: number[];
  /** Which of them it rests at. Give the user a button that changes it, too. */
  step: number;
  onStepChange: (step: number) => void;
  /** Follows the lower edge of what shows of the map, measured from the parent's top. */
  top?: SharedValue<number>;
  /** False leaves dragging to the handle, for content with drags of its own. */
  dragsByContent?: boolean;
  /** What scrolls in it is a `PanelList`. */
  children: ReactNode;
}

/** A panel that is dragged up over a map, or on a wide screen stands at its left. It takes its room from its parent. */
export function BottomPanel(props: BottomPanelProps): ReactNode {
  const isWide = useIsWide();
  const isInView = useIsInView();
  const [wasInView, setWasInView] = useState(isInView);
  if (isInView && !wasInView) setWasInView(true);
  if (isWide) return <SidePanel {...props} />;
  // In a browser, the screen under a linked one has no height, so its panel would open collapsed.
  return wasInView && <PlacedPanel {...props} isInView={isInView} />;
}

export type PanelListHandle<Item> = FlatList<Item> & BottomSheetFlatListMethods;

/** A list that drags the panel along, where the panel can be dragged. */
export function PanelList<Item>(
  props: Omit<FlatListProps<Item>, "decelerationRate" | "onScroll" | "scrollEventThrottle"> & {
    ref?: Ref<PanelListHandle<Item>>;
  },
): ReactNode {
  return useIsWide() ? <FlatList {...props} /> : <BottomSheetFlatList {...props} />;
}

function SidePanel({ top, children }: BottomPanelProps): ReactNode {
  const styles = useStyles();
  const width = useSidePanelWidth();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return (
    <View
      style={[styles.side, { width, paddingTop }]}
      onLayout={({ nativeEvent }) => top?.set(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

function PlacedPanel({
  heights,
  step,
  onStepChange,
  top,
  dragsByContent = true,
  isInView,
  children,
}: BottomPanelProps & { isInView: boolean }): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  // Given a new `index`, the library writes to its animation while rendering.
  const [firstStep] = useState(step);
  useEffect(() => {
    if (isInView) sheet.current?.snapToIndex(step);
  }, [step, isInView]);

  const inside = useRef<View>(null);
  const topStep = heights.length - 1;
  useEffect(() => {
    if (Platform.OS !== "web") return;
    // To show a control that Tab has reached, a browser shoves the panel out of its place.
    const riseInstead = ({ target }: Event): void => {
      if (!(target instanceof Element && target.contains(inside.current as Node | null))) return;
      target.scrollTop = 0;
      onStepChange(topStep);
    };
    document.addEventListener("scroll", riseInstead, { capture: true });
    return () => document.removeEventListener("scroll", riseInstead, { capture: true });
  }, [topStep, onStepChange]);

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={heights}
      index={firstStep}
      // A covered screen can lose its height for a moment, and the panel then falls by itself.
      onChange={(index) => isInView && index >= 0 && onStepChange(index)}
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
      <View ref={inside} />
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
  side: {
    flex: 1,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.surface,
  },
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
