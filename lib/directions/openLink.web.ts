import { Linking } from "react-native";

/** Opens a new tab, where expo-linking would replace the app's own page. */
export function openLink(url: string): Promise<void> {
  return Linking.openURL(url);
}
