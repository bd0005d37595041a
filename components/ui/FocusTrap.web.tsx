import { createFocusTrap } from "focus-trap";
import { useEffect, useRef, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** Keeps the keyboard's focus inside while it is drawn, and gives it back afterwards. */
export function FocusTrap(props: ViewProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  useEffect(() => {
    const element = view.current;
    if (!element) return;
    const trap = createFocusTrap(element, {
      initialFocus: element.contains(document.activeElement) ? undefined : element,
      fallbackFocus: element,
      allowOutsideClick: true,
      escapeDeactivates: false,
      preventScroll: true,
    }).activate();
    return () => void trap.deactivate();
  }, []);
  return (
    <View
      ref={view}
      tabIndex={-1}
      {...props}
      style={[props.style, { outlineWidth: 0, outlineStyle: "solid" }]}
    />
  );
}
