import { readFile } from "node:fs/promises";
import express, { Router } from "express";
import sharp from "sharp";
import { SNACK_TYPES, type SnackType } from "@/core/snacks";
import { DAY_MS, SECOND_MS } from "@/core/time";
import { packageFile } from "../../packageFiles";

const GLYPHS = packageFile("assets/glyphs");

/** At the size that link previews expect. They show no SVG. */
async function drawPreview(snackType: SnackType): Promise<Buffer> {
  const glyph = await readFile(`${GLYPHS}/${snackType}.svg`, "utf8");
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <rect width="1200" height="630" fill="#0F766E"/>
    <g fill="#FFFFFF" opacity="0.07">
      <circle cx="600" cy="315" r="330"/><circle cx="600" cy="315" r="470"/>
    </g>
    <circle cx="600" cy="315" r="220" fill="#F7F5F0"/>
    <svg x="455" y="165" width="290" height="290">${glyph}</svg>
  </svg>`;
  return sharp(Buffer.from(picture)).png().toBuffer();
}

/** Each snack type's glyph, as /glyphs/TYPE.svg for pages and /glyphs/TYPE.png for link previews. */
export function glyphPictures(): Router {
  const router = Router();
  for (const snackType of SNACK_TYPES) {
    let preview: Buffer | undefined;
    router.get(`/glyphs/${snackType}.png`, async (_request, response) => {
      preview ??= await drawPreview(snackType);
      response
        .type("png")
        .set("Cache-Control", `public, max-age=${DAY_MS / SECOND_MS}`)
        .send(preview);
    });
  }
  return router.use("/glyphs", express.static(GLYPHS, { maxAge: DAY_MS }));
}
