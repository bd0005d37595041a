import type { JSXElementConstructor, ReactElement, ReactNode } from "react";
import { stackRouter } from "@/lib/navigation/routers";
import { wiring } from "@/lib/wiring";

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere would go back, taking the drag from a map or slider.
  fullScreenGestureEnabled: false,
};

interface AppStackProps {
  Navigator: JSXElementConstructor<{
    screenOptions?: typeof SCREEN_OPTIONS;
    layout?: (props: { children: ReactNode }) => ReactElement;
    UNSTABLE_router?: typeof stackRouter;
  }>;
}

export function AppStack({ Navigator }: AppStackProps): ReactNode {
  return (
    <Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={({ children }) => <wiring.Frame>{children}</wiring.Frame>}
      UNSTABLE_router={stackRouter}
    />
  );
}
