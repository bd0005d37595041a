import { text as joined } from "node:stream/consumers";
import { gpx, kml } from "@tmcw/togeojson";
import { DOMParser, type Document } from "@xmldom/xmldom";
import { compile } from "html-to-text";
import { VISIBILITIES } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { asListFault } from "../ListFault";
import { cellsOfFeature, type LooseFeature } from "./featureCells";
import { tableOfNamedCells, unknownFormat, type Table } from "./table";
import { textOf, type Bytes } from "./text";

const MARKUP = /<\/?(a|b|br|div|em|font|h\d|i|img|li|p|span|strong|table|u)\b[^<>]*>|&#?\w+;/i;
const MAX_HTML_LENGTH = 20_000;

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 30 },
  selectors: [
    { selector: "img", format: "skip" },
    { selector: "a", options: { hideLinkHrefIfSameAsText: true } },
    { selector: "td", format: "block" },
  ],
});

/** Map editors write descriptions as HTML, which togeojson may wrap in an object. */
function plainText(description: string | { value: string } = ""): string {
  const text = typeof description === "object" ? description.value : String(description);
  return MARKUP.test(text) ? htmlToText(text.slice(0, MAX_HTML_LENGTH)) : text;
}

function kmlFeatures(document: Document): LooseFeature[] {
  // togeojson would read a column of this name as KML's own flag, for which "private" means shown.
  for (const tag of ["Data", "SimpleData"]) {
    for (const field of document.getElementsByTagName(tag)) {
      if (field.getAttribute("name") === "visibility") field.setAttribute("name", "audience");
    }
  }
  return kml(document).features.map(({ properties, ...feature }) => ({
    ...feature,
    properties: {
      name: "",
      ...properties,
      visibility: "",
      description: plainText(properties?.description),
    },
  }));
}

/** Plumward's own GPX has a spot's fields as extensions, and its audience as the type too. */
function gpxColumn(name: string, value: unknown): string {
  const isAudience = name === "type" && VISIBILITIES.some((visibility) => visibility === value);
  return isAudience ? "audience" : name.replace(/^plumward_/, "");
}

function gpxFeatures(document: Document): LooseFeature[] {
  return gpx(document).features.map(({ geometry, properties }) => {
    const desc = properties?.plumward_id ? properties.desc : plainText(properties?.desc);
    const values = Object.entries({ name: "", ...properties, desc });
    const named = values.map(([name, value]) => [gpxColumn(name, value), value]);
    return { geometry, properties: Object.fromEntries(named) as object };
  });
}

const READERS = new Map([
  ["kml", kmlFeatures],
  ["gpx", gpxFeatures],
]);

/** KML or GPX. */
export async function xmlTable(bytes: Bytes): Promise<Table> {
  try {
    const xml = (await joined(textOf(bytes))).trimStart();
    // It still throws for what it cannot read past. A bare "&" it can.
    const document = new DOMParser({ onError() {}, locator: false }).parseFromString(
      xml,
      "text/xml",
    );
    const features = READERS.get(document.documentElement?.localName ?? "")?.(document);
    if (!features) throw unknownFormat();
    return tableOfNamedCells(
      "feature",
      features.map((feature, index) => cellsOfFeature(feature, index + 1)),
    );
  } catch (error) {
    throw asListFault(error, t("The file is cut short or is not valid KML or GPX."));
  }
}
