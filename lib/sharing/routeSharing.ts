import dayjs from "dayjs";
import { z } from "zod";
import {
  availableSpots,
  ROUTE_VISIBILITIES,
  type RouteChanges,
  type SavedRoute,
} from "@/core/api/routes";
import { chooseGroupMessage } from "@/core/api/spots";
import { capitalised, t } from "@/core/i18n";
import { SERVER_URL } from "../api/serverUrl";
import { clockOf, dateOf, localTime } from "../format/calendar";
import { formatStart } from "../format/dates";

export type ShareableRoute = Pick<
  SavedRoute,
  "id" | "name" | "stops" | "visibility" | "groupId" | "startsAt"
>;

const SATURDAY = 6;
const USUAL_CLOCK = "10:00";

export const sharingSchema = z
  .object({
    visibility: z.enum(ROUTE_VISIBILITIES),
    groupId: z.string().nullable(),
    startsAt: z.object({ date: z.string(), clock: z.string() }).nullable(),
  })
  .refine(({ visibility, groupId }) => visibility !== "group" || groupId, {
    path: ["groupId"],
    error: chooseGroupMessage,
  })
  .refine(
    ({ startsAt }) => !startsAt || dayjs(localTime(startsAt.date, startsAt.clock)).isValid(),
    {
      path: ["startsAt"],
      error: () => t("Choose a date and a time."),
    },
  );

/** What the form for sharing a route holds. Its time is by the device's clock. */
export type Sharing = z.output<typeof sharingSchema>;

/** Whoever opens the form on a private route means to share it. */
export function sharingOf({ visibility, groupId, startsAt }: ShareableRoute): Sharing {
  const time = startsAt === null ? null : new Date(startsAt);
  return {
    visibility: visibility === "private" ? "link" : visibility,
    groupId,
    startsAt: time && { date: dateOf(time), clock: clockOf(time) },
  };
}

export function nextSaturday(): NonNullable<Sharing["startsAt"]> {
  return { date: dateOf(dayjs().add(1, "day").day(SATURDAY)), clock: USUAL_CLOCK };
}

export function changesOf({ startsAt, ...audience }: Sharing): RouteChanges {
  if (!startsAt) return { ...audience, startsAt };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return {
    ...audience,
    startsAt: localTime(startsAt.date, startsAt.clock).toISOString(),
    timeZone,
  };
}

/** The stops that some of this audience cannot see. */
export function hiddenStopCount(
  { stops }: ShareableRoute,
  { visibility, groupId }: Sharing,
): number {
  if (visibility === "private") return 0;
  const sharedGroupId = visibility === "group" ? groupId : null;
  return availableSpots(stops).filter(
    (spot) => spot.visibility !== "public" && !(spot.groupId && spot.groupId === sharedGroupId),
  ).length;
}

export function routeLink({ id }: ShareableRoute): string {
  return `${SERVER_URL}/r/${id}`;
}

export function routeMessage(route: ShareableRoute): string {
  const { name, visibility, startsAt } = route;
  // A message can be forwarded beyond the group.
  if (visibility !== "link") return routeLink(route);
  return [name, ...(startsAt ? [capitalised(formatStart(startsAt))] : []), routeLink(route)].join(
    "\n",
  );
}
