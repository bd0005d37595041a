import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, type ProviderProps } from "react-native-paper";
import { PALETTES, type Scheme } from "./colors";
import { fonts } from "./tokens";

/** Not built on Paper's own themes, as importing one puts the whole library into the bundle. */
export function paperTheme(scheme: Scheme): ProviderProps["theme"] {
  const colors = PALETTES[scheme];
  return {
    dark: scheme === "dark",
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      primary: colors.action,
      primaryContainer: colors.actionTint,
      onPrimaryContainer: colors.action,
      secondary: colors.night,
      secondaryContainer: colors.actionTint,
      onSecondaryContainer: colors.action,
      tertiary: colors.berry,
      background: colors.page,
      onBackground: colors.ink,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.page,
      onSurfaceVariant: colors.softInk,
      surfaceDisabled: colors.hairline,
      onSurfaceDisabled: colors.softInk,
      outline: colors.fieldEdge,
      outlineVariant: colors.hairline,
      error: colors.error,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const colors = PALETTES[scheme];
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.surface,
      text: colors.ink,
      border: colors.hairline,
      notification: colors.action,
    },
  };
}
