import { z } from "zod";
import { latField, lngField, urlNumber } from "@/core/api/fields";

const originSchema = z.object({
  lat: urlNumber(latField),
  lng: urlNumber(lngField),
  source: z.enum(["press", "fix", "centre", "restored"]).catch("press"),
  accuracyM: urlNumber(z.number().min(0)).optional().catch(undefined),
});

export type PinOrigin = z.output<typeof originSchema>;

/** How the pin came to be where it is. */
export type PinSource = Pick<PinOrigin, "source" | "accuracyM">;

/** Where a new pin was dropped. A link gives these as text, and may give anything. */
export function pinOriginOf(params: unknown): PinOrigin | undefined {
  return originSchema.safeParse(params).data;
}

export const GOOD_ACCURACY_M = 25;

/** Never true of a pin that was dragged, long-pressed or restored. */
export function awaitsBetterFix({ source, accuracyM = 0 }: PinSource): boolean {
  return source === "centre" || (source === "fix" && accuracyM > GOOD_ACCURACY_M);
}
