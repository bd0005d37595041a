import type { SnackType } from "@/core/snacks";

export const lightColors = {
  page: "#F7F5F0",
  surface: "#FFFFFF",
  hairline: "#E8E2D8",
  muted: "#D5CEC0",
  fieldEdge: "#8C8577",
  ink: "#1A1A1A",
  softInk: "#5B6370",
  action: "#0F766E",
  actionTint: "#E6F3F1",
  halo: "#0D948833",
  night: "#0F2B33",
  scrim: "#0F2B3373",
  berry: "#8B1E3F",
  berryTint: "#F6E7EC",
  star: "#B7791F",
  premium: "#E6C27A",
  ripe: "#166534",
  ripeTint: "#E4F4E7",
  caution: "#92400E",
  cautionTint: "#FEF3C7",
  error: "#B91C1C",
  errorTint: "#FDECEC",
  location: "#2563EB",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** For glyphs and rings, never for text. */
export const snackColors: Record<SnackType, string> = {
  apple: "#D23B33",
  pear: "#7C8F1A",
  plum: "#7A3E9D",
  cherry: "#B3123B",
  fig: "#7D4668",
  blackberry: "#3B2A5A",
  raspberry: "#D6336C",
  blueberry: "#3B5BC4",
  mulberry: "#701C48",
  elderberry: "#2F3553",
  nut: "#96602B",
  herb: "#2F8545",
  mushroom: "#C2571A",
  other: "#5B6370",
};

/** A six-digit colour at 12%. */
export function tintOf(color: string): string {
  return `${color}1F`;
}
