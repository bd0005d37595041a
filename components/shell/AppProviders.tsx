import { ThemeProvider } from "@react-navigation/native";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { queryClient } from "@/lib/api/queryCache";
import { queryPersistence } from "@/lib/api/queryPersistence";
import { navigationTheme, paperTheme } from "@/lib/theme/libraryThemes";
import { wiring } from "@/lib/wiring";
import { InAppAlert } from "../notifications/InAppAlert";
import { BackgroundWork } from "./BackgroundWork";
import { ConfirmDialog } from "./ConfirmDialog";
import { ToastHost } from "./ToastHost";
import { UpgradePrompt } from "./UpgradePrompt";

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <PersistQueryClientProvider client={queryClient} persistOptions={queryPersistence}>
        <ThemeProvider value={navigationTheme}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <wiring.Frame>{children}</wiring.Frame>
            <BackgroundWork />
            <UpgradePrompt />
            <ConfirmDialog />
          </PaperProvider>
        </ThemeProvider>
      </PersistQueryClientProvider>
      <InAppAlert />
      <ToastHost />
    </GestureHandlerRootView>
  );
}
