import { useState } from "react";
import type { ShownSpot } from "@/lib/offline/shownSpots";
import { useSpot, type DeviceRead } from "./use-spot";

/**
 * Like `useSpot`, but a spot that anyone may see stays while a change of account empties the
 * caches. The screen so keeps its typed text and open sheet through a sign-in.
 */
export function useSpotDetail(id: string): DeviceRead<ShownSpot> {
  const read = useSpot(id);
  const [last, setLast] = useState(read.data);
  if (read.data && read.data !== last) setLast(read.data);
  const isOpenToAll = last?.visibility === "public" && last.status === "active" && !last.isWaiting;
  if (read.data || !isOpenToAll) return read;
  return { ...read, data: { ...last, myStars: null, likedByMe: false } };
}
