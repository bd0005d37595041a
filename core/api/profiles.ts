import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { idParams } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

const profileSchema = z
  .object({
    ...foragerSchema.shape,
    balance: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    followedByMe: z.boolean(),
    blockedByMe: z.boolean(),
  })
  .meta({ id: "Profile" });

export type Profile = z.output<typeof profileSchema>;

export const profilesApi = {
  searchForagers: {
    method: "get",
    path: "/foragers",
    summary: "Foragers whose handle starts with `q`, in any case and with or without its @",
    access: "forager",
    query: pageQuery.extend({ q: userText(() => t("The search"), 1, 100) }),
    response: pageOf(foragerSchema),
  },
  getProfile: {
    method: "get",
    path: "/foragers/:id",
    summary: "A forager's profile",
    access: "guest",
    params: idParams,
    response: profileSchema,
  },
  listProfileSpots: {
    method: "get",
    path: "/foragers/:id/spots",
    summary: "A forager's public spots, or all of one's own, newest first",
    access: "guest",
    params: idParams,
    query: pageQuery,
    response: pageOf(spotSchema),
  },
} as const satisfies Endpoints;
