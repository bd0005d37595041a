import { z } from "zod";
import { spotsApi, VISIBILITIES, type NewSpot } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { PICKING_ACCESSES } from "@/core/pickingAccess";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { GRANTS } from "@/core/snackberries";
import { SNACK_TYPES, spotTitle, YIELDS } from "@/core/snacks";
import { fieldsOf } from "../outbox/outboxItem";
import { SPOT_DEFAULTS } from "../spots/spotShapes";
import type { EditKind } from "./editKind";

export const storedSpotSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  snackType: z.enum(SNACK_TYPES),
  description: z.string(),
  yield: z.enum(YIELDS),
  seasonMonths: z.array(z.int()),
  visibility: z.enum(VISIBILITIES),
  groupId: z.string().nullish(),
  plantName: z.string().nullish(),
  plantId: z.string().nullish(),
  access: z.enum(PICKING_ACCESSES).optional(),
  yieldIsKnown: z.boolean().optional(),
} satisfies Record<keyof NewSpot, z.ZodType>);

const schema = z.object({ kind: z.literal("spot"), body: storedSpotSchema });

export const spotEdit: EditKind<z.output<typeof schema>> = {
  schema,
  endpoint: spotsApi.createSpot,
  grant: { amount: GRANTS.pin },

  async send({ body, revision, changedFields }, call) {
    const { earned, repaid, ...made } = await call(spotsApi.createSpot, { body });
    const changes = { params: { id: body.id }, body: fieldsOf(body, changedFields) };
    return { earned, repaid, spot: revision ? await call(spotsApi.updateSpot, changes) : made };
  },
  withdraw: ({ body: { id } }, call) => call(spotsApi.deleteSpot, { params: { id } }),

  overlay({ body, queuedAt, refusal, revision }, _known, author) {
    if (revision === "discarded") return undefined;
    const given = Object.entries(body).filter(([, value]) => value !== undefined);
    const fields = { ...body, ...SPOT_DEFAULTS, ...Object.fromEntries(given) };
    return {
      ...fields,
      isPoisonous: namesPoisonousPlant(fields),
      authorId: author.id,
      author,
      createdAt: queuedAt,
      updatedAt: queuedAt,
      isWaiting: true,
      isRefused: refusal !== null,
    };
  },
  describe: ({ body }) => ({
    title: t("{spotTitle} spot", { spotTitle: spotTitle(body) }),
    detail: body.description,
  }),
  words: {
    saved: () => t("Spot saved"),
    waiting: () => t("Spot saved on this device, waiting to sync"),
    synced: (count) => t("{count, plural, =1 {Spot synced} other {# spots synced}}", { count }),
    discard: () => t("Discard this spot"),
    askToDiscard: () => t("Discard this spot?"),
  },
};
