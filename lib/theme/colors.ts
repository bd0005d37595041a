import type { SnackType } from "@/core/snacks";

/** Text and icons on a strong fill (`action`, `night`, `error`) are `surface` in both themes. */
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
  band: "#0F766E",
  onBand: "#FFFFFF",
  /** Under a glyph, which is drawn for a pale ground. */
  plate: "#FFFFFF",
  halo: "#0D948833",
  night: "#0F2B33",
  letterbox: "#0F2B33",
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

export const darkColors: Colors = {
  page: "#101615",
  surface: "#1C2423",
  hairline: "#2F3A38",
  muted: "#4A5755",
  fieldEdge: "#7F8C89",
  ink: "#F1EFE9",
  softInk: "#A8B3B1",
  action: "#5CCFBF",
  actionTint: "#173B37",
  band: "#124F4A",
  onBand: "#F1EFE9",
  plate: "#DDD9CF",
  halo: "#5CCFBF33",
  night: "#D3E3E5",
  letterbox: "#000000",
  scrim: "#000000A6",
  berry: "#F29BB6",
  berryTint: "#42202C",
  star: "#E9B452",
  premium: "#6E4A00",
  ripe: "#86DB9F",
  ripeTint: "#193823",
  caution: "#F5C871",
  cautionTint: "#3D2F10",
  error: "#FF9F97",
  errorTint: "#46201E",
  location: "#7FA8FF",
};

export const PALETTES = { light: lightColors, dark: darkColors };

export type Scheme = keyof typeof PALETTES;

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

/** A six-digit colour, half way to white. */
export function palerOf(color: string): string {
  return color.replace(/\w\w/g, (channel) => ((parseInt(channel, 16) + 255) >> 1).toString(16));
}
