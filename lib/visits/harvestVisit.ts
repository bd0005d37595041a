import dayjs from "dayjs";
import { z } from "zod";
import type { VisitEdit } from "../edits/visitEdit";
import { createStoredState } from "../storage/storedState";
import { newVisit } from "./visitSaving";

/** Whether a harvest also leaves a "ripe" visit. Off until the user first turns it on. */
export const useRipeOffer = createStoredState({
  name: "ripeOffer",
  scope: "account",
  schema: z.object({ isTaken: z.boolean() }),
  initial: { isTaken: false },
});

interface Picking {
  spotId?: string | null;
  date: string;
}

/** A harvest may bear any date, but only one of the past year says something about its spot. */
export function canLeaveVisit(harvest: Picking): harvest is Picking & { spotId: string } {
  const day = dayjs(harvest.date);
  return Boolean(harvest.spotId) && !day.isAfter(dayjs()) && dayjs().diff(day, "year") < 1;
}

/** None or one. */
export function visitsOfHarvest(harvest: Picking, title: string | null, id?: string): VisitEdit[] {
  if (!useRipeOffer.getState().isTaken || !canLeaveVisit(harvest)) return [];
  const day = dayjs(harvest.date);
  const seenAt = day.isSame(dayjs(), "day") ? new Date() : day.hour(12).toDate();
  return [newVisit({ id: harvest.spotId, title }, "ripe", { id, seenAt })];
}
