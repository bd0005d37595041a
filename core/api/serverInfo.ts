import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { latField, lngField } from "./fields";

const serverInfoSchema = z.object({
  operatorName: z.string().nullable(),
  isEveryonePremium: z.boolean(),
  homeArea: z
    .tuple([lngField, latField, lngField, latField])
    .nullable()
    .describe("West, south, east and north of where most public spots are, or else of a region"),
});

export type ServerInfo = z.output<typeof serverInfoSchema>;

export const serverInfoApi = {
  getServerInfo: {
    method: "get",
    path: "/server",
    summary: "Who runs this map, and where it opens",
    access: "guest",
    response: serverInfoSchema,
  },
} as const satisfies Endpoints;
