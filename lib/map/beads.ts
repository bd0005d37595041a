import type { LatLng } from "@/core/geo";
import type { ColorName } from "../theme/colors";

/** A mark small enough to sit on a route's line without hiding it. */
export interface Bead extends LatLng {
  /** A stop's number, or a dot where even that has no room. */
  face: number | "dot" | "parking";
  name: string;
}

export function beadLook(face: Bead["face"]): { size: number; color: ColorName; text: string } {
  if (face === "dot") return { size: 12, color: "night", text: "" };
  if (face === "parking") return { size: 22, color: "location", text: "P" };
  return { size: 22, color: "night", text: String(face) };
}

export const beadKey = ({ face, name, lat, lng }: Bead): string => [face, name, lat, lng].join();
