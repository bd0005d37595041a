import { useEffect } from "react";
import {
  askForLocation,
  followLocation,
  useWhereabouts,
  type Whereabouts,
} from "@/lib/location/locationStore";
import { useIsInView } from "./use-is-in-view";

export { freshFix } from "@/lib/location/locationStore";

/** Follows the device while this screen is in view, asking for permission the first time. */
export function useLocation(): Pick<Whereabouts, "status" | "fix"> {
  const status = useWhereabouts((whereabouts) => whereabouts.status);
  const fix = useWhereabouts((whereabouts) => whereabouts.fix);
  const isFocused = useIsInView();

  useEffect(() => {
    if (!isFocused) return;
    if (status === "unknown") void askForLocation();
    if (status === "granted") return followLocation();
  }, [isFocused, status]);
  return { status, fix };
}
