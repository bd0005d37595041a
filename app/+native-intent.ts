import { Linking, Platform } from "react-native";

const NO_LINK = /^plumward:\/*$/;

/** On Android the return from a social sign-in also arrives as a link, which must not navigate. */
function unlessSignInReturn(link: string): string | null {
  return link.startsWith("plumward://sign-in?") ? null : link;
}

export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): Promise<string | null> | string | null {
  // The router waits only 150 ms for Android to name the link that started the app.
  if (initial && Platform.OS === "android" && NO_LINK.test(path))
    return Linking.getInitialURL().then(
      (link) => unlessSignInReturn(link ?? path),
      () => path,
    );
  return unlessSignInReturn(path);
}
