import { z } from "zod";
import { t } from "../i18n";
import { tileName, tileNamed } from "../tiles";
import type { Endpoints } from "./endpoint";
import { urlList, urlNumber, wholeNumberWithin } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

/** A device keeps spots by square: a tile of this zoom, which is 1.2 km wide at the equator. */
export const SQUARE_ZOOM = 15;
export const MAX_TILES_PER_CALL = 400;
export const MAX_SURVEYED_SPOTS = 20_000;
export const SQUARE_PAGE_SIZE = 500;

function tilesField(leastZoom: number): z.ZodType<string[], readonly string[] | string> {
  const isTile = (name: string): boolean => {
    const tile = tileNamed(name);
    const isOnWorld = Math.max(tile.x, tile.y) < 2 ** tile.z;
    const isWellWritten = /^[\d-]+$/.test(name) && tileName(tile) === name;
    return isWellWritten && isOnWorld && tile.z >= leastZoom && tile.z <= SQUARE_ZOOM;
  };
  const isList = (names: string[]): boolean =>
    names.length <= MAX_TILES_PER_CALL &&
    new Set(names).size === names.length &&
    names.every(isTile);
  const error = (): string =>
    t("List up to {max} different tiles as zoom-x-y, with a zoom of {least} to {most}.", {
      max: MAX_TILES_PER_CALL,
      least: leastZoom,
      most: SQUARE_ZOOM,
    });
  return urlList(z.array(z.string(), { error }).refine(isList, { error }));
}

const surveySchema = z.object({
  tileCount: z.int().describe("How many of the tiles, from the first, fit within the limit"),
  squares: z
    .array(
      z.object({
        name: z.string(),
        count: z.int(),
        stamp: z.string().describe("Changes when one of its spots does, or comes or goes"),
      }),
    )
    .describe("Every square of those tiles in which the caller can see a spot"),
});

export type Survey = z.output<typeof surveySchema>;
export type SurveyedSquare = Survey["squares"][number];

export const squaresApi = {
  surveySquares: {
    method: "get",
    path: "/squares",
    summary: "Which squares (tiles of zoom 15) hold spots, and whether they have changed",
    access: "guest",
    query: z.object({
      tiles: tilesField(0).describe("Each as zoom-x-y, the most wanted first"),
      limit: urlNumber(
        wholeNumberWithin(1, MAX_SURVEYED_SPOTS, () =>
          t("The limit is 1 to {max} spots.", { max: MAX_SURVEYED_SPOTS }),
        ),
      ).default(MAX_SURVEYED_SPOTS),
    }),
    response: surveySchema,
  },
  listSquareSpots: {
    method: "get",
    path: "/squares/spots",
    summary: "The whole spots of some squares, 500 to a page",
    access: "guest",
    query: pageQuery.pick({ cursor: true }).extend({ squares: tilesField(SQUARE_ZOOM) }),
    response: pageOf(spotSchema),
  },
} as const satisfies Endpoints;
