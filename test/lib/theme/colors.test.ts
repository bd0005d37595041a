import { expect, test } from "vitest";
import { palerOf, PALETTES } from "@/lib/theme/colors";
import { glyphColors } from "@/lib/theme/glyphColors";
import { MAP_COLORS } from "@/lib/theme/mapColors";

function luminanceOf(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it. */
function contrastOf(...pair: string[]) {
  const levels = pair.map((color) => luminanceOf(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const tooFaint = (colors, groundsByInk) =>
  Object.entries(groundsByInk).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => contrastOf(colors[ink], colors[ground]) < 4.5)
      .map((ground) => `${ink} on ${ground}`),
  );

test.each(["light", "dark"])("%s text has a contrast of 4.5 on each of its grounds", (scheme) => {
  const tones = ["action", "berry", "ripe", "caution", "error"];
  const grounds = {
    ...Object.fromEntries(tones.map((tone) => [tone, ["page", "surface", `${tone}Tint`]])),
    ink: ["page", "surface", "actionTint"],
    softInk: ["page", "surface", "actionTint"],
    surface: [...tones, "night"],
    premium: ["night"],
    onBand: ["band"],
  };
  expect(tooFaint(PALETTES[scheme], grounds)).toEqual([]);
});

test("names and routes read on the dark map, and so does a ring in any glyph's colour", () => {
  const { dark } = MAP_COLORS;
  const grounds = {
    streetName: ["land", "street", "mainRoad"],
    parkName: ["park", "wood", "orchard"],
    waterName: ["water"],
    placeName: ["land"],
    route: ["routeCasing", "land", "street"],
  };
  expect(tooFaint(dark, grounds)).toEqual([]);
  const rings = Object.values(glyphColors).map(palerOf);
  expect(rings.filter((ring) => contrastOf(ring, dark.land) < 3)).toEqual([]);
});
