import { useLocalSearchParams } from "expo-router";
import { z } from "zod";
import { latField, lngField, urlNumber } from "@/core/api/fields";

const originSchema = z.object({
  lat: urlNumber(latField),
  lng: urlNumber(lngField),
  source: z.enum(["press", "fix", "centre"]).catch("press"),
  accuracyM: urlNumber(z.number().min(0)).optional().catch(undefined),
});

export type PinOrigin = z.output<typeof originSchema>;

/** How the pin came to be where it is. */
export type PinSource = Pick<PinOrigin, "source" | "accuracyM">;

/** Where the route says that a new pin was dropped. */
export function usePinOrigin(): PinOrigin | undefined {
  return originSchema.safeParse(useLocalSearchParams()).data;
}
