import type { ComponentType, ReactNode } from "react";
import { useMapCode } from "@/components/map/web/use-map-code";
import { AwaitedScreen } from "@/components/shell/AwaitedScreen";
import { useLateCode } from "@/hooks/shell/use-late-code";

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

/** Fetches them as soon as the map has arrived, so that a tap seldom waits for them. */
export function useScreensAhead(): void {
  useLateCode("screens", fetchScreens, useMapCode().isFetched);
}
