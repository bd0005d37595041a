import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { SERVER_URL } from "./api/serverUrl";

/** Goes to the map when a link opened this screen and there is nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Shows one of the server's own pages, such as "/terms". */
export function openServerPage(path: string): void {
  void openBrowserAsync(SERVER_URL + path);
}
