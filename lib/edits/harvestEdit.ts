import { z } from "zod";
import { harvestsApi, type NewHarvest } from "@/core/api/harvests";
import { t } from "@/core/i18n";
import { HARVEST_UNITS } from "@/core/quantities";
import { GRANTS } from "@/core/snackberries";
import { SNACK_TYPES, snackLabel } from "@/core/snacks";
import { formatDay } from "../format/calendar";
import { formatQuantity } from "../format/quantity";
import { fieldsOf } from "../outbox/outboxItem";
import type { EditKind } from "./editKind";

const schema = z.object({
  kind: z.literal("harvest"),
  body: z.object({
    id: z.string(),
    snackType: z.enum(SNACK_TYPES),
    quantity: z.number(),
    unit: z.enum(HARVEST_UNITS),
    date: z.string(),
    spotId: z.string().nullish(),
    note: z.string().nullish(),
  } satisfies Record<keyof NewHarvest, z.ZodType>),
  spotTitle: z.string().nullable(),
});

export const harvestEdit: EditKind<z.output<typeof schema>> = {
  schema,
  endpoint: harvestsApi.createHarvest,
  grant: { amount: GRANTS.harvest },
  needs: ({ body }) => body.spotId ?? null,
  orphaned: ({ kind, body }) => ({ kind, body: { ...body, spotId: null }, spotTitle: null }),

  async send({ body, revision, changedFields }, call) {
    const { earned, repaid } = await call(harvestsApi.createHarvest, { body });
    const changes = { params: { id: body.id }, body: fieldsOf(body, changedFields) };
    if (revision) await call(harvestsApi.updateHarvest, changes);
    return { earned, repaid };
  },
  withdraw: ({ body: { id } }, call) => call(harvestsApi.deleteHarvest, { params: { id } }),

  describe: ({ body }) => ({
    title: t("{snack} harvest", { snack: snackLabel(body.snackType) }),
    detail: t("{quantity} on {date}", {
      quantity: formatQuantity(body),
      date: formatDay(body.date),
    }),
  }),
  words: {
    saved: () => t("Harvest saved"),
    waiting: () => t("Harvest saved on this device, waiting to sync"),
    synced: (count) =>
      t("{count, plural, =1 {Harvest synced} other {# harvests synced}}", { count }),
    discard: () => t("Discard this harvest"),
    askToDiscard: () => t("Discard this harvest?"),
  },
};
