import { router } from "expo-router";

/** Goes to the map when a link opened this screen and there is nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
