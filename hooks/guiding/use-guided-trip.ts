import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useLayoutEffect, useState } from "react";
import { onForeground } from "@/lib/appForeground";
import { leaveTrip, openTrip } from "@/lib/guiding/tripSteps";
import { useDraft } from "@/lib/routes/draftStore";
import type { GuidedTrip } from "@/lib/routes/guidedTrip";

/** The trip on the planner's route, open for as long as this screen is. Null with no route. */
export function useGuidedTrip(): GuidedTrip | null {
  useLayoutEffect(() => {
    openTrip();
    return leaveTrip;
  }, []);
  // Another tab may have left it meanwhile.
  useEffect(() => onForeground(openTrip), []);
  return useDraft(({ guided }) => guided);
}

export function useAwakeScreen(): void {
  // A browser lets the lock go when the page is hidden, and a new tag takes it again.
  const [returns, setReturns] = useState(0);
  useEffect(() => onForeground(() => setReturns((count) => count + 1)), []);
  useKeepAwake(`guide ${returns}`, { suppressDeactivateWarnings: true });
}
