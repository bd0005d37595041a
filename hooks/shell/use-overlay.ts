import { useEffect, useEffectEvent, useId } from "react";
import { Platform } from "react-native";
import { addOverlay, openOverlays } from "@/lib/navigation/overlays";

/** Lets Back and Escape close something that is open over a screen, the topmost first. */
export function useOverlay(onClose: () => void, isOpen = true): void {
  const key = useId();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (isOpen) return addOverlay(key, () => close());
  }, [key, isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== "web") return;
    const closeOnEscape = (event: KeyboardEvent): void => {
      if (event.key !== "Escape" || event.isComposing || openOverlays().at(-1) !== key) return;
      event.stopImmediatePropagation();
      close();
    };
    // A text field keeps its keys from bubbling.
    document.addEventListener("keydown", closeOnEscape, { capture: true });
    return () => document.removeEventListener("keydown", closeOnEscape, { capture: true });
  }, [key, isOpen]);
}
