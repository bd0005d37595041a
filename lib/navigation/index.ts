import { createNavigationContainerRef, StackActions } from "@react-navigation/native";
import { openBrowserAsync } from "expo-web-browser";
import { SERVER_URL } from "../api/serverUrl";

/** For code outside components. A component or hook has `useNavigation`. */
export const navigationRef = createNavigationContainerRef();

/** Leaves the top screen, whatever is open over it. The tabs always lie at the bottom. */
export function goBack(): void {
  if (navigationRef.getRootState()?.index) navigationRef.dispatch(StackActions.pop());
}

export function openMap(): void {
  navigationRef.navigate("Tabs", { screen: "Map" });
}

/** Shows one of the server's own pages, such as "/terms". */
export function openServerPage(path: string): void {
  void openBrowserAsync(SERVER_URL + path);
}
