import { foragerSchema, type Forager } from "@/core/api/foragers";
import type { Spot } from "@/core/api/spots";
import type { ItemOfKind } from "../outbox/outboxItem";

/** A spot from the server, or one that `isWaiting` in the outbox. */
export type ShownSpot = Spot & { isWaiting?: boolean };

export function toWaitingSpot({ body, queuedAt }: ItemOfKind<"spot">, author: Forager): ShownSpot {
  return {
    ...body,
    plantName: body.plantName ?? null,
    plantId: body.plantId ?? null,
    isPoisonous: false,
    yieldIsKnown: body.yieldIsKnown ?? true,
    access: body.access ?? "unknown",
    lastVisit: null,
    groupId: body.groupId ?? null,
    seasonIsUsual: false,
    status: "active",
    authorId: author.id,
    author: foragerSchema.parse(author),
    credit: null,
    photoIds: [],
    ratingSum: 0,
    ratingCount: 0,
    likeCount: 0,
    myStars: null,
    likedByMe: false,
    createdAt: queuedAt,
    updatedAt: queuedAt,
    isWaiting: true,
  };
}

/** Each spot once. Where both lists have it, `newer` wins. */
export function mergeSpots<Item extends { id: string }>(older: Item[], newer: Item[]): Item[] {
  return [...new Map([...older, ...newer].map((spot) => [spot.id, spot])).values()];
}
