import { createPathConfigForStaticNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AppProviders } from "@/components/shell/AppProviders";
import { useAppReady } from "@/hooks/shell/use-app-ready";
import { useLaterParts } from "./later";
import { RootStack } from "./navigators";

const Screens = RootStack.getComponent();
const paths = {
  // A screen opened by a link then has the tabs under it to go back to.
  initialRouteName: "Tabs",
  screens: createPathConfigForStaticNavigation(RootStack) ?? {},
} as const;

export default function App(): ReactNode {
  const mayStart = useLaterParts();
  if (!useAppReady() || !mayStart) return null;
  return (
    <AppProviders paths={paths}>
      <Screens />
    </AppProviders>
  );
}
