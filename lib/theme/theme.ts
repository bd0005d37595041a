import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { palerOf, PALETTES, type Colors, type Scheme } from "./colors";

export const SchemeContext = createContext<Scheme>("light");

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** A glyph's colour, for a line or bar that has no plate under it. */
export function useLineColor(color?: string): string | undefined {
  return useScheme() === "dark" && color ? palerOf(color) : color;
}

/** A hook for styles that depend on the theme. Each theme's are made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (colors: Colors) => Styles,
): () => Styles {
  const made = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = made.get(colors) ?? StyleSheet.create(stylesFor(colors));
    made.set(colors, styles);
    return styles;
  };
}
