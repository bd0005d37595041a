import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useToastClearance } from "@/lib/feedback/toast";

/** The `onLayout` of a view at the top of a screen that no toast may cover. */
export function useToastsBelow(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useToastClearance.setState({ top: height });
      return () => useToastClearance.setState({ top: 0 });
    }, [height]),
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
