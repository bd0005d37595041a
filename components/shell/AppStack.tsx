import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { JSXElementConstructor, ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { stackRouter } from "@/lib/navigation/routers";
import { wiring } from "@/lib/wiring";
import { InCurrentLanguage } from "./InCurrentLanguage";
import { InViewProvider } from "./InViewProvider";

interface AppStackProps {
  Navigator: JSXElementConstructor<{
    screenOptions?: NativeStackNavigationOptions;
    layout?: (props: { children: ReactNode }) => ReactElement;
    screenLayout?: (props: { route: { name: string }; children: ReactElement }) => ReactElement;
    UNSTABLE_router?: typeof stackRouter;
  }>;
}

export function AppStack({ Navigator }: AppStackProps): ReactNode {
  const { left, right } = useSafeAreaInsets();
  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere would go back, taking the drag from a map or slider.
        fullScreenGestureEnabled: false,
        // A phone on its side has its notch at the left or right.
        contentStyle: { paddingLeft: left, paddingRight: right },
      }}
      layout={({ children }) => <wiring.Frame>{children}</wiring.Frame>}
      // The tabs would forget which is open, so each does this for itself.
      screenLayout={({ route, children }) => (
        <InViewProvider>
          {route.name === "Tabs" ? children : <InCurrentLanguage>{children}</InCurrentLanguage>}
        </InViewProvider>
      )}
      UNSTABLE_router={stackRouter}
    />
  );
}
