import { expect, test } from "vitest";
import { safeFileName } from "@/lib/files/sharedFile";

test.each([
  ["plumward-spots.geojson", "plumward-spots.geojson"],
  ["Äpfel am Fluß.gpx", "Äpfel-am-Fluß.gpx"],
  ["../a/b\\c: 100%?#d.gpx", "a-b-c-100-d.gpx"],
  ["🍐🍐.gpx", "plumward.gpx"],
])("%s is saved as %s", (name, saved) => {
  expect(safeFileName(name)).toBe(saved);
});
