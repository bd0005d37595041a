import { z } from "zod";
import { visitsApi } from "@/core/api/visits";
import { t } from "@/core/i18n";
import { VISIT_STATES, type Sighting } from "@/core/visits";
import { formatSighting } from "../format/dates";
import type { EditKind } from "./editKind";

const schema = z.object({
  kind: z.literal("visit"),
  body: z.object({
    id: z.string(),
    spotId: z.string(),
    state: z.enum(VISIT_STATES),
    seenAt: z.string(),
  }),
  spotTitle: z.string().nullable(),
});

export type VisitEdit = z.output<typeof schema>;

/** `seenAt` is written in the device's time zone, and so starts with its date. */
export function sightingOf({ state, seenAt }: VisitEdit["body"]): Sighting {
  return { state, seenOn: seenAt.slice(0, 10) };
}

export const visitEdit: EditKind<VisitEdit> = {
  schema,
  endpoint: visitsApi.createVisit,
  needs: ({ body }) => body.spotId,

  send: async ({ body: { id, spotId, ...body } }, call) => ({
    spot: await call(visitsApi.createVisit, { params: { id: spotId, visitId: id }, body }),
  }),
  withdraw: ({ body: { id, spotId } }, call) =>
    call(visitsApi.deleteVisit, { params: { id: spotId, visitId: id } }),

  overlay({ body, refusal, revision }, spot) {
    if (!spot || refusal || revision === "discarded") return spot;
    const lastVisit = sightingOf(body);
    return lastVisit.seenOn >= (spot.lastVisit?.seenOn ?? "") ? { ...spot, lastVisit } : spot;
  },
  describe: ({ body, spotTitle }) => ({
    title: formatSighting(sightingOf(body)),
    detail: t("For the {spotTitle} spot", { spotTitle }),
  }),
  words: {
    saved: () => t("Visit saved"),
    waiting: () => t("Visit saved on this device, waiting to sync"),
    synced: (count) => t("{count, plural, =1 {Visit synced} other {# visits synced}}", { count }),
    discard: () => t("Discard this visit"),
    askToDiscard: () => t("Discard this visit?"),
  },
};
