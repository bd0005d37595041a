import { z } from "zod";
import { idField, timeField } from "@/core/api/fields";
import { newHarvestSchema } from "@/core/api/harvests";
import { newRatingSchema } from "@/core/api/ratings";
import { newSpotSchema } from "@/core/api/spots";
import { TIER_LIMIT_NAMES } from "@/core/tierLimits";

// This is what phones have stored. Any change needs a new version, and a reader for this one.

const spotTitle = z.string().nullable();

const writeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("spot"), body: newSpotSchema }),
  z.object({
    kind: z.literal("photo"),
    body: z.object({ id: idField, spotId: idField }),
    spotTitle,
  }),
  z.object({
    kind: z.literal("rating"),
    body: newRatingSchema.extend({ spotId: idField }),
    spotTitle,
  }),
  z.object({ kind: z.literal("harvest"), body: newHarvestSchema, spotTitle }),
]);

const progressSchema = z.object({
  version: z.literal(1),
  /** Orders the queue, which the device's clock cannot be trusted to do. */
  place: z.int(),
  queuedAt: timeField,
  refusal: z.object({ message: z.string(), limit: z.enum(TIER_LIMIT_NAMES).optional() }).nullable(),
  /**
   * The server may have accepted the item and its answer been lost. So an edit is also sent as an
   * edit, and a discarded item stays, unseen, until it has been sent as a deletion.
   */
  revision: z.enum(["edited", "discarded"]).nullable(),
});

const itemSchema = writeSchema.and(progressSchema);

export type OutboxWrite = z.output<typeof writeSchema>;
export type OutboxItem = z.output<typeof itemSchema>;
export type OutboxKind = OutboxItem["kind"];
export type ItemOfKind<Kind extends OutboxKind> = Extract<OutboxItem, { kind: Kind }>;

/** Null for what is damaged or was written by a later release. */
export function readItem(stored: string | null): OutboxItem | null {
  try {
    return itemSchema.parse(JSON.parse(stored ?? ""));
  } catch {
    return null;
  }
}

/** The spot that must have reached the server before this can. */
export function spotNeededBy(write: OutboxWrite): string | null {
  return write.kind === "spot" ? null : (write.body.spotId ?? null);
}

export function itemsOfKind<Kind extends OutboxKind>(
  items: OutboxItem[],
  kind: Kind,
): ItemOfKind<Kind>[] {
  return items.filter((item): item is ItemOfKind<Kind> => item.kind === kind);
}
