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

const boardQuery = z.object({
  period: z
    .enum(["month", "allTime"], { error: () => t("The period is month or allTime.") })
    .default("month"),
  scope: z
    .enum(["global", "followed"], { error: () => t("The scope is global or followed.") })
    .default("global"),
});

export type Board = z.output<typeof boardQuery>;

const leaderboardQuery = pageQuery.extend(boardQuery.shape);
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
  getOwnStanding: {
    method: "get",
    path: "/leaderboard/me",
    summary: "One's own place on a leaderboard",
    access: "forager",
    query: boardQuery,
    response: z.object({
      standing: standingSchema.nullable().describe("Null with nothing earned"),
    }),
  },
} as const satisfies Endpoints;
