import { createNavigationContainerRef, StackActions } from "@react-navigation/native";

/** For code outside components. A component or hook has `useNavigation`. */
export const navigationRef = createNavigationContainerRef();

/** Leaves the top screen, whatever is open over it. The tabs always lie at the bottom. */
export function goBack(): void {
  if (navigationRef.getRootState()?.index) navigationRef.dispatch(StackActions.pop());
}

export function openMap(): void {
  navigationRef.navigate("Tabs", { screen: "Map" });
}
