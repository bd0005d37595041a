import { useEffect, useState } from "react";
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
  const isFocused = useIsInView();
  // A covered screen keeps its last fix, so that it is not redrawn at every step of a walk.
  const followedFix = useWhereabouts((whereabouts) => (isFocused ? whereabouts.fix : undefined));
  const [fix, setFix] = useState(() => useWhereabouts.getState().fix);
  if (followedFix !== undefined && followedFix !== fix) setFix(followedFix);

  useEffect(() => {
    if (!isFocused) return;
    if (status === "unknown") void askForLocation();
    if (status === "granted") return followLocation();
  }, [isFocused, status]);
  return { status, fix };
}
