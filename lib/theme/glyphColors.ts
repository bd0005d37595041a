import type { Glyph } from "@/core/plants/glyphs";
import { snackColors } from "./colors";

/** For a glyph's ring, pin and tile, never for text. */
export const glyphColors: Record<Glyph, string> = {
  ...snackColors,
  almond: "#A66A33",
  avocado: "#35662B",
  chestnut: "#7A3B1D",
  cornel: "#CC1F2F",
  currant: "#D81E35",
  garlic: "#2F8545",
  grape: "#6B8D26",
  hawthorn: "#B5222B",
  hazel: "#A8622A",
  lemon: "#B58C05",
  loquat: "#CC7F0A",
  mango: "#DB7414",
  nettle: "#2C7340",
  olive: "#6F8018",
  orange: "#DC700B",
  peach: "#E4623F",
  persimmon: "#E8681A",
  pomegranate: "#C2263C",
  quince: "#AD8A10",
  rosehip: "#DC3A1E",
  rowan: "#E5531C",
  serviceberry: "#5F3577",
  strawberry: "#DF2F3C",
  walnut: "#96602B",
  poisonous: "#B91C1C",
};
