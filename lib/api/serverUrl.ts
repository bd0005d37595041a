/** Fixed when the app is bundled. A release bundle is refused without it. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? "").replace(/\/$/, "");
