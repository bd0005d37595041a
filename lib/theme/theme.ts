import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { lightColors, type Colors } from "./colors";

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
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
