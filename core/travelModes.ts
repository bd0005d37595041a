export const TRAVEL_MODES = ["walk", "cycle", "drive"] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];
