import { useState } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import { space } from "@/lib/theme/tokens";

export interface ErrorScroll {
  /** The scroll view's `ref`. */
  attach: (scroller: ScrollView | null) => void;
  /** The `onLayout` of the scroll view's child that holds this field. */
  place: (field: string) => (event: LayoutChangeEvent) => void;
  showFirst: (errors: object) => void;
}

/** Brings a long form's first error into view. */
export function useErrorScroll(): ErrorScroll {
  const [scroller, attach] = useState<ScrollView | null>(null);
  const [tops] = useState(() => new Map<string, number>());
  return {
    attach,
    place: (field) => (event) => tops.set(field, event.nativeEvent.layout.y),
    showFirst(errors) {
      const top = Math.min(...Object.keys(errors).map((field) => tops.get(field) ?? 0));
      scroller?.scrollTo({ y: Math.max(0, top - space.md) });
    },
  };
}
