import type { ComponentType, ReactNode } from "react";
import { useMapCode } from "@/components/map/web/use-map-code";
import { AwaitedScreen } from "@/components/shell/AwaitedScreen";
import { IS_LINK_SLOW, useLateCode } from "@/hooks/shell/use-late-code";

const fetchScreens = () => import("./laterScreens");
type ScreenName = keyof Awaited<ReturnType<typeof fetchScreens>>;

/** A screen that is no part of a browser's first download. */
export function later(name: ScreenName): ComponentType {
  return function LaterScreen(props): ReactNode {
    const code = useLateCode("screens", fetchScreens);
    if (!code.data) return <AwaitedScreen code={code} />;
    const Fetched = code.data[name] as ComponentType;
    return <Fetched {...props} />;
  };
}

/**
 * Fetches the rest of the app, and says whether it may start. On a slow link it starts at once, and
 * the screens follow the map. Otherwise it starts whole, so that a signal lost next costs nothing.
 */
export function useLaterParts(): boolean {
  const map = useMapCode();
  const screens = useLateCode("screens", fetchScreens, !IS_LINK_SLOW || map.isFetched);
  return IS_LINK_SLOW || (map.isFetched && screens.isFetched);
}
