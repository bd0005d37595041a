import type { ReactNode } from "react";
import { MapScreen } from "@/components/home/MapScreen";
import { useEndedSignInCount } from "@/hooks/home/use-ended-sign-in-count";

/** The map starts afresh when a sign-in ends, since it may be showing where a private spot is. */
export default function MapTab(): ReactNode {
  return <MapScreen key={useEndedSignInCount()} />;
}
