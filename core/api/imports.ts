import { z } from "zod";
import { t } from "../i18n";
import { isNameAnswer } from "../importedNames";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { callerIdField, idField, idParams, timeField, urlFlag, urlList } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { chooseGroupMessage, spotSchema } from "./spots";

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_ROWS = 10_000;

export const IMPORT_SKIP_REASONS = [
  "no_position",
  "no_point",
  "misaligned",
  "gone",
  "left_out",
  "already_there",
  "over_quota",
] as const;
export type ImportSkipReason = (typeof IMPORT_SKIP_REASONS)[number];

const answerField = z.string().refine((text) => isNameAnswer(/^\d+:(.+)/.exec(text)?.[1]), {
  error: () => t("An answer is a name's number, a colon, and a plant's id, a snack type or skip."),
});

const importQuery = z
  .object({
    id: callerIdField,
    fileName: userText(() => t("The file name"), 1, 255),
    visibility: spotSchema.shape.visibility.default("private"),
    groupId: idField.optional(),
    dryRun: urlFlag.optional().describe("Saves nothing, and answers with the spots too"),
    answers: urlList(z.array(answerField))
      .optional()
      .describe(
        "What the unknownNames are, by their places from 0: 0:castanea-sativa,1:plum,2:skip",
      ),
  })
  .refine((query) => query.visibility !== "group" || query.groupId, {
    path: ["groupId"],
    error: chooseGroupMessage,
  });

export type ImportQuery = z.output<typeof importQuery>;

const previewSpotSchema = spotSchema
  .pick({ lat: true, lng: true, snackType: true, plantId: true, plantName: true })
  .extend({
    unknownName: z.int().nullable().describe("The place of its name in unknownNames"),
    widestAudience: spotSchema.shape.visibility.describe("As its row is marked"),
  });

export type PreviewSpot = z.output<typeof previewSpotSchema>;

const importOutcomeSchema = z.object({
  id: idField.nullable().describe("Null in a dry run, and when nothing was added"),
  added: z.int(),
  skipped: z.array(z.object({ reason: z.enum(IMPORT_SKIP_REASONS), count: z.int() })),
  unknownNames: z.array(z.string()).describe("Unless answered, each becomes the type other"),
  shortenedNotes: z.int(),
  unreadSeasons: z.int(),
  spots: z.array(previewSpotSchema).optional(),
});

export type ImportOutcome = z.output<typeof importOutcomeSchema>;

const pastImportSchema = z.object({
  id: idField,
  fileName: z.string(),
  spotCount: z.int().describe("Those of its spots that have not been deleted"),
  createdAt: timeField,
});

export type PastImport = z.output<typeof pastImportSchema>;

export const importsApi = {
  importSpots: {
    method: "post",
    path: "/me/imports",
    summary: "Make spots of one's own from a CSV, Excel, GeoJSON, KML, KMZ or GPX file",
    access: "forager",
    query: importQuery,
    upload: {
      kind: "list",
      maxBytes: MAX_IMPORT_MEGABYTES * 1_000_000,
      tooLargeMessage: (): string =>
        t("A list can be at most {megabytes} MB. Split it.", { megabytes: MAX_IMPORT_MEGABYTES }),
    },
    response: importOutcomeSchema,
  },
  listImports: {
    method: "get",
    path: "/me/imports",
    summary: "One's own imports, newest first",
    access: "forager",
    query: pageQuery,
    response: pageOf(pastImportSchema),
  },
  undoImport: {
    method: "delete",
    path: "/me/imports/:id",
    summary: "Delete all the spots that an import made",
    access: "forager",
    params: idParams,
    response: z.object({ spotIds: z.array(idField) }),
  },
} as const satisfies Endpoints;
