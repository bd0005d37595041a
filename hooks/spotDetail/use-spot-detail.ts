import { useState } from "react";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useSpot, type DeviceRead } from "../spots/use-spot";

function isOpenToAll({ visibility, status, isWaiting }: ShownSpot): boolean {
  return visibility === "public" && status === "active" && !isWaiting;
}

/**
 * Like `useSpot`, but a spot that anyone may see stays while a change of account empties the
 * caches. The screen so keeps its typed text and open sheet through a sign-in.
 */
export function useSpotDetail(id: string): DeviceRead<ShownSpot> {
  const read = useSpot(id);
  const [kept, setKept] = useState<ShownSpot | null>(null);
  if (read.data) {
    const keepable = isOpenToAll(read.data) ? read.data : null;
    if (keepable !== kept) setKept(keepable);
    return read;
  }
  if (kept && read.error?.kind === "not_found") setKept(null);
  return kept ? { ...read, data: { ...kept, myStars: null, likedByMe: false } } : read;
}
