import { useEffect, useRef } from "react";
import { MINUTE_MS } from "@/core/time";
import { repeatWhileOpen } from "@/lib/appForeground";
import { handAreasOver } from "@/lib/areas/areaHandover";
import { refreshAreas } from "@/lib/areas/areaKeeping";
import { useGroupChoices } from "../groups/use-group-choices";
import { useIsOffline } from "../use-is-offline";
import { useAccountId } from "../use-user";

const SPOTS_LAST_MS = 15 * MINUTE_MS;
const LOOK_EVERY_MS = 5 * MINUTE_MS;

/** Refreshes the kept areas while the app is open and has a connection. */
export function useAreaUpkeep(): void {
  const isOffline = useIsOffline();
  const accountId = useAccountId();
  useEffect(() => handAreasOver(), []);

  useEffect(() => {
    if (!isOffline) return repeatWhileOpen(LOOK_EVERY_MS, () => refreshAreas(SPOTS_LAST_MS));
  }, [isOffline, accountId]);

  // A new group brings its spots into sight, and its member may be about to set off.
  const groupIds = useGroupChoices().data?.map(({ id }) => id);
  const knownIds = useRef(groupIds);
  useEffect(() => {
    const before = knownIds.current;
    knownIds.current = groupIds;
    if (before && groupIds?.some((id) => !before.includes(id))) void refreshAreas(0);
  }, [groupIds]);
}
