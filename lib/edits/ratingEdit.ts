import { z } from "zod";
import { ratingsApi } from "@/core/api/ratings";
import { t } from "@/core/i18n";
import { GRANTS } from "@/core/snackberries";
import type { EditKind } from "./editKind";

const schema = z.object({
  kind: z.literal("rating"),
  body: z.object({ id: z.string(), spotId: z.string(), stars: z.int() }),
  spotTitle: z.string().nullable(),
});

export const ratingEdit: EditKind<z.output<typeof schema>> = {
  schema,
  endpoint: ratingsApi.rateSpot,
  grant: { amount: GRANTS.rating, isPaidOnce: true },
  needs: ({ body }) => body.spotId,
  replaces: ({ body }, earlier) => body.spotId === earlier.body.spotId,

  async send({ body: { spotId, ...body } }, call) {
    const { earned, repaid, ...spot } = await call(ratingsApi.rateSpot, {
      params: { id: spotId },
      body,
    });
    return { earned, repaid, spot };
  },

  overlay: ({ body, refusal }, spot) =>
    spot && !refusal ? { ...spot, myStars: body.stars } : spot,
  describe: ({ body, spotTitle }) => ({
    title: t("Rating of {count, plural, one {# star} other {# stars}}", { count: body.stars }),
    detail: t("For the {spotTitle} spot", { spotTitle }),
  }),
  words: {
    saved: () => t("Rating saved"),
    waiting: () => t("Rating saved on this device, waiting to sync"),
    synced: (count) => t("{count, plural, =1 {Rating synced} other {# ratings synced}}", { count }),
    discard: () => t("Discard this rating"),
    askToDiscard: () => t("Discard this rating?"),
  },
};
