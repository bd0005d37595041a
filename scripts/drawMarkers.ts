// Draws the phones' map markers into assets/markers, since Android clips markers made of views.
// Run with `npx tsx scripts/drawMarkers.ts` after a change to a glyph, a colour or lib/map/markers.ts.
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import sharp, { type OverlayOptions } from "sharp";
import { GLYPHS, type Glyph } from "@/core/plants/glyphs";
import { TIER_LIMITS } from "@/core/tierLimits";
import { MARKED_STATES } from "@/core/visits";
import { beadLook } from "@/lib/map/beads";
import {
  badges,
  CLUSTER_FIGURE,
  clusterSize,
  clusterText,
  clusterTextSize,
  MARKER_SIZES,
  PICTURED_COUNTS,
  PIN_SHAPE,
} from "@/lib/map/markers";
import { lightColors as colors, tintOf } from "@/lib/theme/colors";
import { glyphColors } from "@/lib/theme/glyphColors";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { ICON_CODES, ICON_FONT } from "./icons";

interface Lettering {
  text: string;
  font: { family: string; file: string };
  size: number;
  color: string;
  x: number;
  y: number;
}

interface Picture {
  name: string;
  shapes: string;
  lettering?: Lettering;
  width: number;
  height: number;
}

const require = createRequire(import.meta.url);
const FOLDER = "assets/markers";
/** Phones scale this one density to their own. */
const SCALE = 3;
const NUMBER_FONT = {
  family: "Inter Ultra-Bold",
  file: require.resolve("@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf"),
};
const { disc, ring, badge, stopBadge, badgeOffset, halo } = MARKER_SIZES;

const upTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);

function circle(size: number, fill: string, stroke = "none", more = ""): string {
  return `<circle r="${(size - ring) / 2}" fill="${fill}" stroke="${stroke}" stroke-width="${ring}" ${more}/>`;
}

async function drawingOf(glyph: Glyph, size: number): Promise<string> {
  const drawing = await readFile(`assets/glyphs/${glyph}.svg`, "utf8");
  const frame = `x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"`;
  return drawing.replace("<svg ", `<svg ${frame} `);
}

/** Every picture is drawn around its middle, so a badge's lies right when put on its disc's point. */
function square(name: string, side: number, shapes: string, lettering?: Lettering): Picture {
  return { name, shapes, lettering, width: side, height: side };
}

async function discOf(glyph: Glyph, isWaiting: boolean): Promise<Picture> {
  const shapes = [
    circle(disc, colors.surface, colors.surface, 'filter="url(#shadow)"'),
    circle(disc, "none", glyphColors[glyph], isWaiting ? 'stroke-dasharray="4.2 2.08"' : ""),
    await drawingOf(glyph, MARKER_SIZES.glyph),
  ];
  return square(`${isWaiting ? "waiting" : "spot"}_${glyph}`, 44, shapes.join(""));
}

async function pinOf(glyph: Glyph | null): Promise<Picture> {
  const { width, height, face, outline } = PIN_SHAPE;
  const fill = glyph ? glyphColors[glyph] : colors.action;
  const shapes = `<g transform="translate(${-width / 2} ${-height / 2})">
    <path d="${outline}" fill="${fill}" stroke="${colors.surface}" stroke-width="${ring}" stroke-linejoin="round"/>
    <g transform="translate(${face.x} ${face.y})">
      <circle r="${glyph ? face.radius : face.radius / 2}" fill="${colors.surface}"/>
      ${glyph ? await drawingOf(glyph, PIN_SHAPE.glyph) : ""}
    </g></g>`;
  return { name: `pin_${glyph ?? "plain"}`, shapes, width, height };
}

function badgePicture(name: string, size: number, fill: string, lettering: Lettering): Picture {
  const place = `cx="${lettering.x}" cy="${lettering.y}"`;
  const side = 2 * badgeOffset + stopBadge + 2 * ring;
  return square(name, side, circle(size + ring, fill, colors.surface, place), lettering);
}

function countLettering(text: string, count: number): Lettering {
  return {
    text,
    font: NUMBER_FONT,
    size: clusterTextSize(count),
    color: colors.action,
    x: 0,
    y: 0,
  };
}

function clusterPicture(name: string, size: number, lettering?: Lettering): Picture {
  const side = size + 2 * halo;
  const shapes = circle(side + ring, colors.halo) + circle(size, colors.surface, colors.action);
  return square(name, side, shapes, lettering);
}

const onBadge = { color: colors.surface, size: 11, x: badgeOffset };

const pictures: Picture[] = await Promise.all([
  ...GLYPHS.flatMap((glyph) => [discOf(glyph, false), discOf(glyph, true)]),
  ...[...GLYPHS, null].map(pinOf),
  ...Object.entries(badges()).map(([name, { icon }]) =>
    badgePicture(`badge_${name}`, badge, colors.night, {
      ...onBadge,
      text: String.fromCodePoint(ICON_CODES[icon]),
      font: ICON_FONT,
      y: badgeOffset,
    }),
  ),
  ...MARKED_STATES.map((state) =>
    badgePicture(`seen_${state}`, badge, colors[VISIT_LOOKS[state].color], {
      ...onBadge,
      text: String.fromCodePoint(ICON_CODES[VISIT_LOOKS[state].icon]),
      font: ICON_FONT,
      size: 12,
      x: -badgeOffset,
      y: -badgeOffset,
    }),
  ),
  // A route that starts from the user's position has one number more than it has stops.
  ...upTo(TIER_LIMITS.routeStops.premium + 1).map((number) =>
    badgePicture(`stop_${number}`, stopBadge, number === 1 ? colors.night : colors.action, {
      ...onBadge,
      text: String(number),
      font: NUMBER_FONT,
      y: -badgeOffset,
    }),
  ),
  ...([...upTo(TIER_LIMITS.routeStops.premium), "dot", "parking"] as const).map((face) => {
    const { size, color, text } = beadLook(face);
    const lettering = text ? { ...onBadge, text, font: NUMBER_FONT, x: 0, y: 0 } : undefined;
    return square(`bead_${face}`, 44, circle(size, colors[color], colors.surface), lettering);
  }),
  ...upTo(PICTURED_COUNTS - 1).map((count) =>
    clusterPicture(
      `cluster_${count}`,
      clusterSize(count),
      countLettering(clusterText(count), count),
    ),
  ),
  ...[100, 1000, 10_000].map(clusterSize).map((size) => clusterPicture(`disc_${size}`, size)),
  ...Array.from("0123456789k", (figure) => ({
    ...CLUSTER_FIGURE,
    name: `figure_${figure}`,
    shapes: "",
    lettering: countLettering(figure, PICTURED_COUNTS),
  })),
  square(
    "user",
    48,
    circle(48, tintOf(colors.location)) +
      circle(22, colors.surface, colors.surface, 'filter="url(#shadow)"') +
      circle(18, colors.location),
  ),
]);

async function letter({ width, height }: Picture, lettering: Lettering): Promise<OverlayOptions> {
  const { text, font, size, color, x, y } = lettering;
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `${font.family} ${size}`,
      fontfile: font.file,
      dpi: 72 * SCALE,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round((width / 2 + x) * SCALE - info.width / 2),
    top: Math.round((height / 2 + y) * SCALE - info.height / 2),
  };
}

await rm(FOLDER, { recursive: true, force: true });
await mkdir(FOLDER);
for (const picture of pictures) {
  const { name, shapes, lettering, width, height } = picture;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * SCALE}" height="${height * SCALE}" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feDropShadow dx="0" dy="1.5" stdDeviation="1.3" flood-opacity="0.22"/></filter>
    ${shapes}</svg>`;
  await sharp(Buffer.from(drawing))
    .composite(lettering ? [await letter(picture, lettering)] : [])
    .png({ palette: true, quality: 80, dither: 0 })
    .toFile(`${FOLDER}/${name}@${SCALE}x.png`);
}

await writeFile(
  `${FOLDER}/index.ts`,
  [
    "// Written by scripts/drawMarkers.ts.",
    "export const MARKER_PICTURES: Record<string, number> = {",
    ...pictures.map(({ name }) => `  ${name}: require("./${name}.png"),`),
    "};\n",
  ].join("\n"),
);
