import { randomUUID } from "node:crypto";
import type { NewSpot } from "@/core/api/spots";

export const LINZ = { lat: 48.3001, lng: 14.294 };

export function newSpot(fields: Partial<NewSpot> = {}): NewSpot {
  return {
    id: randomUUID(),
    ...LINZ,
    snackType: "apple",
    description: "Old tree by the path",
    yield: "medium",
    seasonMonths: [8, 9, 10],
    visibility: "public",
    ...fields,
  };
}
