/** Fixed when a phone app is built. The web build talks to the server that served it. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin
).replace(/\/$/, "");
