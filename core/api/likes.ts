import type { Endpoints } from "./endpoint";
import { idParams } from "./fields";
import { spotSchema } from "./spots";

const like = {
  path: "/spots/:id/like",
  access: "forager",
  params: idParams,
  response: spotSchema,
} as const;

export const likesApi = {
  likeSpot: { ...like, method: "put", summary: "Like a spot" },
  unlikeSpot: { ...like, method: "delete", summary: "Take back a like" },
} as const satisfies Endpoints;
