import type { Spot } from "@/core/api/spots";
import type { LatLng } from "@/core/geo";
import type { SnackType } from "@/core/snacks";

/** A spot with the user's unsent edits laid over it. */
export interface ShownSpot extends Spot {
  /** The spot itself is still in the outbox. */
  isWaiting?: boolean;
  /** And there it stays until the user mends or discards it. */
  isRefused?: boolean;
}

/** A spot in any of the shapes that answers carry it in. */
export interface SpotTrace extends LatLng {
  id: string;
  snackType: SnackType;
  groupId?: string | null;
}

/** What holds for a spot that the server has not seen, and for fields that a stored one predates. */
export const SPOT_DEFAULTS: Omit<
  Spot,
  | keyof LatLng
  | "id"
  | "snackType"
  | "description"
  | "yield"
  | "seasonMonths"
  | "visibility"
  | "createdAt"
  | "updatedAt"
> = {
  plantName: null,
  plantId: null,
  isPoisonous: false,
  yieldIsKnown: true,
  access: "unknown",
  lastVisit: null,
  groupId: null,
  seasonIsUsual: false,
  status: "active",
  authorId: null,
  author: null,
  credit: null,
  photoIds: [],
  ratingSum: 0,
  ratingCount: 0,
  likeCount: 0,
  myStars: null,
  likedByMe: false,
};
