import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import type { Context } from "@/server/src/context";
import { watchZones } from "@/server/src/db/tables/zones";
import { createSpot } from "@/server/src/features/spots/spotWrites";
import { sendZoneAlerts } from "@/server/src/features/zones/zoneAlerts";
import { signInForTesting } from "./testLogins";

/** Has another account drop a spot in one of the user's zones, without the hour's wait between pushes. */
export async function causeZoneAlert(context: Context, userId: string): Promise<void> {
  const [zone] = await context.db
    .update(watchZones)
    .set({ lastPushAt: null })
    .where(and(eq(watchZones.userId, userId), eq(watchZones.active, true)))
    .returning();
  if (!zone) return;
  const { user: author } = await signInForTesting(context, { handle: "sample_neighbour" });
  await createSpot(context, author.id, {
    id: randomUUID(),
    lat: zone.lat,
    lng: zone.lng,
    snackType: "plum",
    description: "Dropped to try out a zone alert. (Sample spot)",
    yield: "medium",
    seasonMonths: [8, 9],
    visibility: "public",
  });
  await sendZoneAlerts(context);
}
