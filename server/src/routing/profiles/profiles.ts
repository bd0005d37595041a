import { TRAVEL_MODES, type TravelMode } from "@/core/travelModes";
import { CYCLE } from "./cycle";
import { DRIVE } from "./drive";
import type { Profile } from "./profile";
import { WALK } from "./walk";

export const PROFILES: Record<TravelMode, Profile> = { walk: WALK, cycle: CYCLE, drive: DRIVE };

export function perMode<Value>(valueOf: (mode: TravelMode) => Value): Record<TravelMode, Value> {
  const values = {} as Record<TravelMode, Value>;
  for (const mode of TRAVEL_MODES) values[mode] = valueOf(mode);
  return values;
}
