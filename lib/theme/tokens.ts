import type { TextStyle } from "react-native";

export { snackColors, tintOf, type ColorName, type Colors } from "./colors";

export const radii = {
  control: 12,
  floating: 14,
  card: 18,
  panel: 24,
  band: 30,
  pill: 999,
} as const;

export const space = { xs: 6, sm: 10, md: 16, lg: 22, xl: 30 } as const;

/** A shadow is lost on a dark ground, and this rim on a pale one. */
const RIM = "0 0 0 1px rgba(255, 255, 255, 0.12)";

export const shadows = {
  soft: `${RIM}, 0 8px 14px rgba(0, 0, 0, 0.08)`,
  raised: `${RIM}, 0 12px 20px rgba(0, 0, 0, 0.12)`,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.9;
export const DISABLED_OPACITY = 0.45;
export const MOTION_MS = 220;

/** What a browser draws with until Inter arrives, and for scripts that Inter lacks. */
const FALLBACK = process.env.EXPO_OS === "web" ? ",system-ui" : "";

/** Each weight is a family of its own, so set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: `Inter_400Regular${FALLBACK}`,
  semibold: `Inter_600SemiBold${FALLBACK}`,
  bold: `Inter_700Bold${FALLBACK}`,
  heavy: `Inter_800ExtraBold${FALLBACK}`,
} as const;

export const textStyles = {
  screenTitle: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  cardTitle: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  panelTitle: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  label: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  strong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  pill: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
