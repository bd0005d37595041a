import { hash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";
import { packageFile } from "@/server/src/packageFiles";
import { ICON_CODES, ICON_FONT } from "./icons";

/** The icons that any string in the app's code names, each also as an outline. */
function namedIcons(): string {
  const words = ["app", "components", "core", "dev/app", "hooks", "lib"]
    .flatMap((folder) => readdirSync(packageFile(folder), { recursive: true, withFileTypes: true }))
    .filter(({ name }) => /\.tsx?$/.test(name))
    .map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), "utf8"))
    .flatMap((source) => source.match(/(?<=")[a-z\d-]+(?=")/g) ?? []);
  const named = new Set(words.flatMap((word) => [word, `${word}-outline`]));
  const codes = Object.entries(ICON_CODES).flatMap(([name, code]) => (named.has(name) ? code : []));
  return String.fromCodePoint(...codes);
}

const fontFace = (url: string): string =>
  `@font-face{font-family:ionicons;src:url("${url}");font-display:block}`;

/**
 * Gives a web export a font of only the icons in use. It is declared as Expo's static pages declare
 * theirs, so the app takes the family as loaded. The whole font is fetched only for an icon it lacks.
 */
export async function buildIconFont(directory: string): Promise<void> {
  const whole = readFileSync(ICON_FONT.file);
  const font = await subsetFont(whole, namedIcons(), { targetFormat: "woff2" });
  const url = `/assets/icons.${hash("md5", font)}.woff2`;
  writeFileSync(path.join(directory, url), font);

  const wholeUrls = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => /Ionicons\.\w+\.ttf$/.test(name))
    .map((name) => `/${name.replaceAll(path.sep, "/")}`);
  const tags =
    `<link rel="preload" href="${url}" as="font" crossorigin>` +
    `<style id="expo-generated-fonts">${[...wholeUrls, url].map(fontFace).join("")}</style>`;
  const page = path.join(directory, "index.html");
  writeFileSync(page, readFileSync(page, "utf8").replace("</head>", `${tags}</head>`));
}
