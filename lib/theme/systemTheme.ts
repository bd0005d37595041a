import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { ThemeChoice } from "./themeChoice";

/** Has what the system draws follow the theme: keyboards, pickers and the window behind the app. */
export function applyToSystem(choice: ThemeChoice, pageColor: string): void {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  void setBackgroundColorAsync(pageColor);
}
