import { z } from "zod";
import { t } from "../i18n";
import type { Endpoints } from "./endpoint";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";

const standingSchema = z
  .object({
    place: z.int().describe("Ties share a place: 1, 1, 3"),
    forager: foragerSchema,
    earned: z.int(),
  })
  .meta({ id: "Standing" });

export type Standing = z.output<typeof standingSchema>;

const leaderboardQuery = pageQuery.extend({
  period: z
    .enum(["month", "allTime"], { error: () => t("The period is month or allTime.") })
    .default("month"),
  scope: z
    .enum(["global", "followed"], { error: () => t("The scope is global or followed.") })
    .default("global"),
});

export type LeaderboardQuery = z.output<typeof leaderboardQuery>;

export const leaderboardsApi = {
  listStandings: {
    method: "get",
    path: "/leaderboard",
    summary: "Foragers ranked by Snackberries earned",
    access: "forager",
    query: leaderboardQuery,
    response: pageOf(standingSchema),
  },
} as const satisfies Endpoints;
