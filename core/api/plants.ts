import { z } from "zod";
import { t } from "../i18n";
import { optionalUserText } from "../text";
import type { Endpoints } from "./endpoint";
import { latField, lngField, snackTypeField, urlNumber } from "./fields";

export const MAX_PLANT_QUERY_LENGTH = 200;
export const NEARBY_PLANT_RADIUS_M = 5000;

const foundPlantSchema = z
  .object({
    id: z.string().describe("The botanical name as a slug, such as juglans-regia or juglans"),
    name: z.string().describe("In the language of Accept-Language"),
    botanicalName: z.string(),
    snackType: snackTypeField,
    isPoisonous: z.boolean(),
    growsNearby: z
      .boolean()
      .describe("The caller can see a spot of it within 5 km or so of lat, lng. Needs q"),
  })
  .meta({ id: "Plant" });

export type FoundPlant = z.output<typeof foundPlantSchema>;

export const plantsApi = {
  searchPlants: {
    method: "get",
    path: "/plants",
    summary:
      "The catalogue's plants by name, best first and those nearby before all. Without q, all",
    access: "guest",
    query: z.object({
      q: optionalUserText(() => t("The search"), MAX_PLANT_QUERY_LENGTH),
      lat: urlNumber(latField).optional(),
      lng: urlNumber(lngField).optional(),
    }),
    response: z.object({ items: z.array(foundPlantSchema), nextCursor: z.null() }),
  },
} as const satisfies Endpoints;
