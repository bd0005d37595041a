import { openBrowserAsync } from "expo-web-browser";
import { SERVER_URL } from "./api/serverUrl";

/** Shows one of the server's own pages, such as "/terms". */
export function openServerPage(path: string): void {
  void openBrowserAsync(SERVER_URL + path);
}
