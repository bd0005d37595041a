import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";
import { SERVER_URL } from "./api/serverUrl";

/** Which of the links that a phone hands over open a screen. */
export const appLinks: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ["plumward://", SERVER_URL],
  // On Android the return from a social sign-in also arrives as a link.
  filter: (link) => !link.startsWith("plumward://sign-in?"),
  // By default the link that started the app is dropped if it takes over 150 ms to arrive.
  getInitialURL: () => Linking.getInitialURL().catch(() => null),
  // A fragment would be read as part of the id.
  getStateFromPath: (path, config) => getStateFromPath(path.split("#")[0], config),
};
