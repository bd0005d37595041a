import { z } from "zod";
import { t } from "../i18n";
import { textLength, userText } from "../text";
import type { Endpoints } from "./endpoint";
import { latField, lngField, urlNumber } from "./fields";

export const MAX_PLACE_NAME_LENGTH = 200;
/** Google's links run to many hundreds of characters. */
export const MAX_PLACE_QUERY_LENGTH = 2000;

/** The link in pasted text, which may have lost its "https://". */
export function linkIn(text: string): string | undefined {
  return text
    .split(/\s+/)
    .find((word) => /^(https?:\/\/|geo:\S|[a-z][a-z.]*\.[a-z]+\/)/i.test(word));
}

export const placeSchema = z
  .object({
    name: z.string(),
    kind: z.enum(["country", "town", "street", "park", "coordinates"]),
    area: z.string().nullable().describe("A town's state or province, or anything else's town"),
    country: z.string().describe("In the language of Accept-Language. Empty far out at sea"),
    lat: latField,
    lng: lngField,
    zoom: z.int().describe("A map zoom that shows the place"),
  })
  .meta({ id: "Place" });

export type Place = z.output<typeof placeSchema>;

/** The line under a place's name: "Upper Austria, Austria". */
export function placeWhereabouts({ name, kind, area, country }: Place): string {
  return [area !== name && area, kind === "country" ? t("Country") : country]
    .filter(Boolean)
    .join(", ");
}

const positionQuery = z.object({ lat: urlNumber(latField), lng: urlNumber(lngField) });

const searchField = userText(() => t("The search"), 1, MAX_PLACE_QUERY_LENGTH).refine(
  (text) => textLength(text) <= MAX_PLACE_NAME_LENGTH || linkIn(text),
  {
    error: () =>
      t("The search can be at most {max} characters, unless it is a link.", {
        max: MAX_PLACE_NAME_LENGTH,
      }),
  },
);

export const placesApi = {
  searchPlaces: {
    method: "get",
    path: "/places",
    summary: "Places by name, coordinates, plus code or map link. Favours those near lat, lng",
    access: "guest",
    query: positionQuery.partial().extend({ q: searchField }),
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
