import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idField, idParams } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";

const userParams = z.object({ userId: idField });

export const followsApi = {
  follow: {
    method: "put",
    path: "/follows/:userId",
    summary: "Follow a forager",
    access: "forager",
    params: userParams,
  },
  unfollow: {
    method: "delete",
    path: "/follows/:userId",
    summary: "Stop following a forager",
    access: "forager",
    params: userParams,
  },
  listFollowers: {
    method: "get",
    path: "/foragers/:id/followers",
    summary: "Who follows a forager, latest first",
    access: "forager",
    params: idParams,
    query: pageQuery,
    response: pageOf(foragerSchema),
  },
  listFollowing: {
    method: "get",
    path: "/foragers/:id/following",
    summary: "Whom a forager follows, latest first",
    access: "forager",
    params: idParams,
    query: pageQuery,
    response: pageOf(foragerSchema),
  },
  block: {
    method: "put",
    path: "/blocks/:userId",
    summary: "Block a forager, which ends follows both ways",
    access: "forager",
    params: userParams,
  },
  unblock: {
    method: "delete",
    path: "/blocks/:userId",
    summary: "Unblock a forager",
    access: "forager",
    params: userParams,
  },
  listBlocked: {
    method: "get",
    path: "/blocks",
    summary: "Whom the caller has blocked, latest first",
    access: "forager",
    query: pageQuery,
    response: pageOf(foragerSchema),
  },
} as const satisfies Endpoints;
