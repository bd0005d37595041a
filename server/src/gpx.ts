import XMLBuilder from "fast-xml-builder";

/** XML 1.0 has no way to write these, not even as a character reference. */
const NOT_IN_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  tagValueProcessor: (_tag, value) => String(value).replace(NOT_IN_XML, "\uFFFD"),
});

/** GPX takes plain decimals, and writes the antimeridian as −180 only. */
export function gpxPoint(
  lat: number,
  lng: number,
  decimals: number,
): Record<"@lat" | "@lon", string> {
  const lon = lng.toFixed(decimals);
  return { "@lat": lat.toFixed(decimals), "@lon": Number(lon) === 180 ? `-${lon}` : lon };
}

/** In `content`, a key that starts with @ is an attribute. */
export function xmlOf(content: object): string {
  return builder.build(content);
}

export function gpxDocument(content: object): string {
  return xmlOf({
    "?xml": { "@version": "1.0", "@encoding": "UTF-8" },
    gpx: {
      "@xmlns": "http://www.topografix.com/GPX/1/1",
      "@version": "1.1",
      "@creator": "Plumward",
      ...content,
    },
  });
}
