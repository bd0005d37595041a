import { mapApi } from "@/core/api/map";
import { LINZ } from "./factories";

/** Those within a kilometre, nearest first. */
export const spotsSeenBy = async (reader, around = LINZ) =>
  (await reader.call(mapApi.listNearby, { query: { ...around, radiusM: 1000 } })).items;
