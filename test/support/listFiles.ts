import { zipSync } from "fflate";
import { importsApi } from "@/core/api/imports";
import { ownDataApi } from "@/core/api/ownData";

const escaped = (text) => String(text).replace(/[&<]/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const zipOf = (parts: Record<string, string | Buffer>) =>
  zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, Buffer.from(text)])),
    {
      mtime: "2026-01-01",
    },
  );

function cellXml(value, address) {
  if (value instanceof Date) return `<c r="${address}" s="1"><v>${+value / 864e5 + 25569}</v></c>`;
  return typeof value === "number"
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

function sheetXml(rows: unknown[][]) {
  const cells = (row, at) => row.map((value, column) => cellXml(value, "ABCDEFGHIJ"[column] + at));
  const xml = rows.map(
    (row, index) => `<row r="${index + 1}">${cells(row, index + 1).join("")}</row>`,
  );
  return `<worksheet><sheetData>${xml.join("")}</sheetData></worksheet>`;
}

/** For `zipOf`. */
export function workbookParts(...sheets: unknown[][][]) {
  const kinds = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const each = (xmlOf) => sheets.map((_, at) => xmlOf(at + 1)).join("");
  return {
    "xl/workbook.xml": `<workbook xmlns:r="${kinds}"><sheets>${each((n) => `<sheet name="Sheet ${n}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="r0" Type="${kinds}/styles" Target="styles.xml"/>${each((n) => `<Relationship Id="r${n}" Type="${kinds}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map((rows, at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetXml(rows)]),
    ),
  };
}

export const kmlOf = (...placemarks: string[]) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks
    .map(
      (content) =>
        `<Placemark>${content}<Point><coordinates>9.5102,47.1651,0</coordinates></Point></Placemark>`,
    )
    .join("")}</Document></kml>`;

export const importList = (member, content: string | Uint8Array, query = {}) =>
  member.call(importsApi.importSpots, {
    body: Buffer.from(content),
    query: { fileName: "finds.csv", ...query },
  });

/** A member's spots as they are stored, from south to north. */
export async function ownSpots(member) {
  const { features } = JSON.parse(String(await member.call(ownDataApi.exportSpots)));
  return features
    .map(
      ({
        id,
        geometry: {
          coordinates: [lng, lat],
        },
        properties,
      }) => ({ id, lat, lng, ...properties }),
    )
    .sort((a, b) => a.lat - b.lat || String(a.plantName).localeCompare(b.plantName));
}
