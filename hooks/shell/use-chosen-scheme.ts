import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PALETTES, type Scheme } from "@/lib/theme/colors";
import { applyToSystem } from "@/lib/theme/systemTheme";
import { useThemeChoice } from "@/lib/theme/themeChoice";

/** The theme chosen in Settings, or else the system's. */
export function useChosenScheme(): Scheme {
  const { choice } = useThemeChoice();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  useEffect(() => applyToSystem(choice, PALETTES[scheme].page), [choice, scheme]);
  return scheme;
}
