import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from "react-native";

/** Fills the screen and shrinks above the keyboard. Edge to edge, Android needs this just as iOS does. */
export function KeyboardRoom({ style, ...props }: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" style={[styles.room, style]} {...props} />;
}

const styles = StyleSheet.create({ room: { flex: 1 } });
