import { hash } from "node:crypto";
import type { LatLng } from "@/core/geo";

export interface TreeIdentity {
  id: string;
  /** From 1, among the file's trees of this name on this point. */
  occurrence: number;
}

/** About 10 cm, so that an export with more or fewer digits still names the same trees. */
const DECIMALS = 6;

/** A UUID of version 8, which is the one for ids made from a hash of one's own. */
function toUuid(hex: string): string {
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/**
 * Gives each tree of one file its spot's id, from its position, its botanical name and its
 * occurrence. The same tree gets the same id in every run and every release.
 */
export function treeIdMaker(): (position: LatLng, nameKey: string) => TreeIdentity {
  // Keyed by 48 bits of a hash, which takes far less memory than a million names would.
  const counts = new Map<number, number>();
  return ({ lat, lng }, nameKey) => {
    const digest = hash("sha256", `${lat.toFixed(DECIMALS)} ${lng.toFixed(DECIMALS)} ${nameKey}`);
    const key = parseInt(digest.slice(-12), 16);
    const occurrence = (counts.get(key) ?? 0) + 1;
    counts.set(key, occurrence);
    return {
      id: toUuid(occurrence === 1 ? digest : hash("sha256", `${digest} ${occurrence}`)),
      occurrence,
    };
  };
}
