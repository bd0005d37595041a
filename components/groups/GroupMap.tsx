import type { ReactNode } from "react";
import type { Group } from "@/core/api/groups";
import type { Padding } from "@/lib/map/camera";
import { lastCamera } from "@/lib/map/lastCamera";
import { BrowsingMap } from "../map/BrowsingMap";

/** Shows the group's spots or, while it has none, where the Map tab was left. */
export function GroupMap({
  group,
  padding,
}: {
  group: Group;
  padding?: Partial<Padding>;
}): ReactNode {
  return (
    <BrowsingMap
      choice={{ groupId: group.id }}
      fit={group.corners}
      camera={lastCamera() ?? undefined}
      padding={padding}
    />
  );
}
