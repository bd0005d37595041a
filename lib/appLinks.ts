import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";
import { withoutSentenceEnd } from "@/core/pastedLinks";
import { SERVER_URL } from "./api/serverUrl";

/** Which of the links that a phone hands over open a screen. */
export const appLinks: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ["plumward://", SERVER_URL],
  // On Android the return from a social sign-in also arrives as a link.
  filter: (link) => !link.startsWith("plumward://sign-in?"),
  // By default the link that started the app is dropped if it takes over 150 ms to arrive.
  getInitialURL: () => Linking.getInitialURL().catch(() => null),
  getStateFromPath(link, config) {
    // A fragment would be read as part of the id.
    const [path, ...query] = link.split("#")[0].split("?");
    return getStateFromPath([withoutSentenceEnd(path), ...query].join("?"), config);
  },
};
