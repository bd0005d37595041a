import { StyleSheet, useWindowDimensions } from "react-native";

/** A tablet, a laptop, or a phone on its side. */
const WIDE_FROM = 640;
const SIDE_PANEL = { least: 320, share: 0.42, most: 420 };

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** The width of the panel beside a map, or 0 on a screen that has no room for one. */
export function useSidePanelWidth(): number {
  const { width } = useWindowDimensions();
  const { least, share, most } = SIDE_PANEL;
  return width < WIDE_FROM ? 0 : Math.round(Math.min(Math.max(least, share * width), most));
}

/** Centred widths, which change nothing on an upright phone. */
export const columns = StyleSheet.create({
  page: { width: "100%", maxWidth: WIDE_FROM, alignSelf: "center" },
  dialog: { width: "100%", maxWidth: 480, alignSelf: "center" },
});
