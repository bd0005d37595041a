import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from "react-native";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { space } from "@/lib/theme/tokens";

/** Fills the screen and shrinks above the keyboard. Edge to edge, Android needs this just as iOS does. */
export function KeyboardRoom({ style, ...props }: ViewProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android reports a closed keyboard as covering the height of both system bars.
      enabled={useIsKeyboardOpen()}
      style={[styles.room, style]}
      {...props}
    />
  );
}

/** What scrolls in that room. As it shrinks, the field being typed in stays in view. */
export function FieldScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  const showField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const hasShrunk = layout.height < shown.current.height;
    shown.current.height = layout.height;
    // A browser does this by itself.
    if (!hasShrunk || Platform.OS === "web" || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + space.md - layout.height;
        if (y > shown.current.top) scroller.current?.scrollTo({ y });
      },
    );
  };

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={showField}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
