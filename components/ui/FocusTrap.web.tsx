import { createFocusTrap } from "focus-trap";
import { useEffect, useRef, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";

/** Keeps the keyboard's focus inside while it is drawn, and gives it back afterwards. */
export function FocusTrap(props: ViewProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  // The trap listens to every touch, which makes the browser paint the whole page again.
  const isPastFirstFrame = useIsPastFirstFrame();
  useEffect(() => {
    const element = view.current;
    if (!element || !isPastFirstFrame) return;
    const trap = createFocusTrap(element, {
      initialFocus: element.contains(document.activeElement) ? undefined : element,
      fallbackFocus: element,
      allowOutsideClick: true,
      escapeDeactivates: false,
      preventScroll: true,
    }).activate();
    return () => void trap.deactivate();
  }, [isPastFirstFrame]);
  return (
    <View
      ref={view}
      tabIndex={-1}
      {...props}
      style={[props.style, { outlineWidth: 0, outlineStyle: "solid" }]}
    />
  );
}
