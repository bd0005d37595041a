import type { Endpoints } from "./endpoint";

export const healthApi = {
  getHealth: {
    method: "get",
    path: "/health",
    summary: "Whether the server and its database are ready",
    access: "guest",
  },
} as const satisfies Endpoints;
