import type { Visibility } from "@/core/api/spots";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import type { GlyphSubject } from "@/core/plants/glyphs";
import { spotTitle } from "@/core/snacks";
import type { MarkedState, Sighting } from "@/core/visits";

export interface MarkedSpot extends LatLng, GlyphSubject {
  id: string;
  visibility?: Visibility;
  lastVisit?: Sighting | null;
  isWaiting?: boolean;
  isRefused?: boolean;
  /** Its place in a route, from 1. */
  stopNumber?: number;
}

/** In points, for the phones' pictures and the browser's markers alike. */
export const MARKER_SIZES = {
  disc: 34,
  ring: 2,
  glyph: 22,
  badge: 19,
  stopBadge: 20,
  /** From the disc's middle to a badge's, along each axis. */
  badgeOffset: 14,
  halo: 5,
};

/** Its tip is at the middle of its bottom edge, and its face is a circle. */
export const PIN_SHAPE = {
  width: 48,
  height: 62,
  face: { x: 24, y: 24, radius: 17 },
  glyph: 26,
  outline: "M24 60.5C17 50 1.5 39 1.5 24a22.5 22.5 0 0 1 45 0C46.5 39 31 50 24 60.5Z",
};

export const badges = () =>
  ({
    private: { icon: "lock-closed", label: t("private") },
    group: { icon: "people", label: t("group") },
    waiting: { icon: "time", label: t("waiting to sync") },
    refused: { icon: "alert", label: t("refused") },
  }) as const;

export type Badge = keyof ReturnType<typeof badges>;

export const GONE_OPACITY = 0.45;

export function markedStateName(state: MarkedState): string {
  return state === "ripe" ? t("seen ripe") : t("seen as gone");
}

type SpotLook = Omit<MarkedSpot, "id" | "lat" | "lng"> & { markedState?: MarkedState };

export function badgeOf({ visibility, isWaiting, isRefused }: SpotLook): Badge | undefined {
  if (isRefused) return "refused";
  if (isWaiting) return "waiting";
  return visibility === "public" ? undefined : visibility;
}

/** "Plum spot", "Fig spot, private", "Apple spot, stop 2". */
export function spotMarkerName(spot: SpotLook): string {
  const badge = badgeOf(spot);
  const stop = spot.stopNumber && t("stop {stopNumber}", { stopNumber: spot.stopNumber });
  return [
    t("{snack} spot", { snack: spotTitle(spot) }),
    spot.isPoisonous && t("poisonous"),
    spot.markedState && markedStateName(spot.markedState),
    badge && badges()[badge].label,
    stop,
  ]
    .filter(Boolean)
    .join(", ");
}

export function clusterName(count: number): string {
  return t("Cluster of {count, plural, one {{count} spot} other {{count} spots}}", { count });
}

/** Exact for as long as it fits in five figures. */
export function clusterText(count: number): string {
  return count >= 100_000 ? `${Math.floor(count / 1000)}k` : String(count);
}

export function clusterSize(count: number): number {
  if (count >= 10_000) return 58;
  if (count >= 1000) return 52;
  if (count >= 100) return 46;
  return count >= 10 ? 40 : 34;
}

/** Phones have a picture for each count below this, and put a larger one together from figures. */
export const PICTURED_COUNTS = 100;

/** A figure's picture is wider than any number, so that an anchor within it can place it. */
export const CLUSTER_FIGURE = { advance: 9.2, width: 48, height: 16 };

export function clusterTextSize(count: number): number {
  return count >= 100 ? 14 : 15;
}
