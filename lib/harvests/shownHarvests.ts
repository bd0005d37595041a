import type { Harvest } from "@/core/api/harvests";
import type { Spot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import type { QueuedEdit } from "../edits/editKinds";

/** A harvest from the server, or one that is still in the outbox. */
export type ShownHarvest = Omit<Harvest, "userId"> & { queueState?: "waiting" | "refused" };

/** It takes its spot's plant, as the server will once it has synced. */
export function toShownHarvest(
  { body, spotTitle, queuedAt, refusal }: QueuedEdit<"harvest">,
  spot?: Spot,
): ShownHarvest {
  return {
    ...body,
    spotId: body.spotId ?? null,
    spotTitle,
    plantId: spot?.snackType === body.snackType ? spot.plantId : null,
    note: body.note ?? null,
    createdAt: queuedAt,
    queueState: refusal ? "refused" : "waiting",
  };
}

/** The queued ones lead. One whose answer was lost is in both lists, and shows once. */
export function queuedThenSynced(queued: ShownHarvest[], synced: Harvest[] = []): ShownHarvest[] {
  const queuedIds = new Set(queued.map(({ id }) => id));
  return [...queued, ...synced.filter(({ id }) => !queuedIds.has(id))];
}

export function harvestPlace({
  spotId,
  spotTitle,
}: {
  spotId?: string | null;
  spotTitle: string | null;
}): string | null {
  if (!spotId) return null;
  return spotTitle ? t("{spotTitle} spot", { spotTitle }) : t("Spot unavailable");
}
