import fs from "node:fs";
import { expect, test } from "vitest";
import * as glyphElements from "@/components/spots/glyphElements.web";
import { GLYPHS } from "@/core/plants/glyphs";

test("a browser has every element that a glyph is drawn with", () => {
  const drawings = GLYPHS.map((glyph) => fs.readFileSync(`assets/glyphs/${glyph}.svg`, "utf8"));
  const tags = [...new Set(drawings.join().match(/(?<=<)\w+/g))];
  expect(Object.values(glyphElements).sort()).toEqual(tags.sort());
});
