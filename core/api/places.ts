import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { latField, lngField, urlNumber } from "./fields";

export const MAX_PLACE_QUERY_LENGTH = 200;

export const placeSchema = z
  .object({
    name: z.string(),
    kind: z.enum(["town", "street", "park", "coordinates"]),
    area: z.string().nullable().describe("A town's state or province, or anything else's town"),
    country: z.string().describe("In English. Empty far out at sea"),
    lat: latField,
    lng: lngField,
    zoom: z.int().describe("A map zoom that shows the place"),
  })
  .meta({ id: "Place" });

export type Place = z.output<typeof placeSchema>;

/** The line under a place's name: "Upper Austria, Austria". */
export function placeWhereabouts({ name, area, country }: Place): string {
  return [area !== name && area, country].filter(Boolean).join(", ");
}

const positionQuery = z.object({ lat: urlNumber(latField), lng: urlNumber(lngField) });

export const placesApi = {
  searchPlaces: {
    method: "get",
    path: "/places",
    summary: "Towns, streets and parks by name, or typed coordinates. Favours those near lat, lng",
    access: "guest",
    query: positionQuery
      .partial()
      .extend({ q: userText(() => t("The search"), 1, MAX_PLACE_QUERY_LENGTH) }),
    response: z.object({ items: z.array(placeSchema), nextCursor: z.null() }),
  },
  namePlace: {
    method: "get",
    path: "/places/at",
    summary: 'Where a position is, such as "Kiln Lane, Vaduz"',
    access: "guest",
    query: positionQuery,
    response: z.object({ name: z.string().nullable() }),
  },
} as const satisfies Endpoints;
