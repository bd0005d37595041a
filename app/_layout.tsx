import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppProviders } from "@/components/shell/AppProviders";
import { useAppReady } from "@/hooks/shell/use-app-ready";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

// A screen opened by a link then has the tabs under it to go back to.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  if (!useAppReady()) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
