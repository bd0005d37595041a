import { readFile } from "node:fs/promises";
import express, { Router } from "express";
import sharp from "sharp";
import { GLYPHS, type Glyph } from "@/core/plants/glyphs";
import { DAY_MS, SECOND_MS } from "@/core/time";
import { packageFile } from "../../packageFiles";

const FOLDER = packageFile("assets/glyphs");

/** At the size that link previews expect. They show no SVG. */
async function drawPreview(glyph: Glyph): Promise<Buffer> {
  const drawing = await readFile(`${FOLDER}/${glyph}.svg`, "utf8");
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <rect width="1200" height="630" fill="#0F766E"/>
    <g fill="#FFFFFF" opacity="0.07">
      <circle cx="600" cy="315" r="330"/><circle cx="600" cy="315" r="470"/>
    </g>
    <circle cx="600" cy="315" r="220" fill="#F7F5F0"/>
    <svg x="455" y="165" width="290" height="290">${drawing}</svg>
  </svg>`;
  return sharp(Buffer.from(picture)).png().toBuffer();
}

/** Each glyph, as /glyphs/NAME.svg for pages and /glyphs/NAME.png for link previews. */
export function glyphPictures(): Router {
  const router = Router();
  for (const glyph of GLYPHS) {
    let preview: Buffer | undefined;
    router.get(`/glyphs/${glyph}.png`, async (_request, response) => {
      preview ??= await drawPreview(glyph);
      response
        .type("png")
        .set("Cache-Control", `public, max-age=${DAY_MS / SECOND_MS}`)
        .send(preview);
    });
  }
  return router.use("/glyphs", express.static(FOLDER, { maxAge: DAY_MS }));
}
