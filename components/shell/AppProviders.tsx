import { NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useChosenScheme } from "@/hooks/shell/use-chosen-scheme";
import { queryClient } from "@/lib/api/queryCache";
import { queryPersistence } from "@/lib/api/queryPersistence";
import { appLinks } from "@/lib/appLinks";
import { navigationRef } from "@/lib/navigation";
import { navigationTheme, paperTheme } from "@/lib/theme/libraryThemes";
import { SchemeContext } from "@/lib/theme/theme";
import { InAppAlert } from "../notifications/InAppAlert";
import { BackgroundWork } from "./BackgroundWork";
import { ConfirmDialog } from "./ConfirmDialog";
import { CrashScreen } from "./CrashScreen";
import { InCurrentLanguage } from "./InCurrentLanguage";
import { ToastHost } from "./ToastHost";
import { UpgradePrompt } from "./UpgradePrompt";

interface AppProvidersProps extends PropsWithChildren {
  /** The address of each screen. */
  paths: LinkingOptions<ReactNavigation.RootParamList>["config"];
}

export function AppProviders({ paths, children }: AppProvidersProps): ReactNode {
  const scheme = useChosenScheme();
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PersistQueryClientProvider client={queryClient} persistOptions={queryPersistence}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <NavigationContainer
                ref={navigationRef}
                theme={navigationTheme(scheme)}
                linking={{ ...appLinks, config: paths }}
                documentTitle={{ enabled: false }}
              >
                <PaperProvider theme={paperTheme(scheme)}>
                  <StatusBar style={scheme === "dark" ? "light" : "dark"} />
                  {children}
                  <BackgroundWork />
                  <InCurrentLanguage>
                    <UpgradePrompt />
                    <ConfirmDialog />
                  </InCurrentLanguage>
                </PaperProvider>
              </NavigationContainer>
            </ErrorBoundary>
          </PersistQueryClientProvider>
          <InCurrentLanguage>
            <InAppAlert />
          </InCurrentLanguage>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
