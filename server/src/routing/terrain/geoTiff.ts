import type { GeoTIFFImage } from "geotiff";
import type { LatLng } from "@/core/geo";
import { coordinateSystem, PLAIN_DEGREES, type CoordinateSystem } from "../coordinateSystem";
import { TerrainError, type Raster } from "./raster";

// The codes are those of the GeoTIFF standard.
const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const METRES_PER_UNIT: Partial<Record<number, number>> = { 9002: 0.3048, 9003: 1200 / 3937 };

const CONVERT = "Convert it with: gdalwarp -t_srs EPSG:4326";

function systemOf(image: GeoTIFFImage): CoordinateSystem {
  const keys = image.getGeoKeys();
  if (!keys) throw new TerrainError("is a picture that does not say where it lies.");
  if (keys.GTModelTypeGeoKey === GEOGRAPHIC_MODEL) return PLAIN_DEGREES;
  try {
    return coordinateSystem(String(keys.ProjectedCSTypeGeoKey ?? keys.GeographicTypeGeoKey));
  } catch (cause) {
    throw new TerrainError(`is in a coordinate system that is not read. ${CONVERT}`, { cause });
  }
}

/** The middle of the first cell, and the steps to the next column and row. */
function placingOf(image: GeoTIFFImage): { x: number; y: number; dx: number; dy: number } {
  const matrix = image.fileDirectory.getValue("ModelTransformation");
  if (matrix?.[1] || matrix?.[4]) throw new TerrainError(`has a rotated grid. ${CONVERT}`);
  const [dx, dy] = matrix ? [matrix[0], matrix[5]] : image.getResolution();
  const [x, y] = image.getOrigin();
  const toMiddle = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  return { x: x + toMiddle * dx, y: y + toMiddle * dy, dx, dy };
}

export function geoTiffRaster(image: GeoTIFFImage): Raster {
  if (image.getSamplesPerPixel() > 2) throw new TerrainError("holds colours, not heights.");
  const system = systemOf(image);
  const { x, y, dx, dy } = placingOf(image);
  const [rows, columns] = [image.getHeight(), image.getWidth()];
  const outline = [0, 0.5, 1].flatMap((down) =>
    [0, 0.5, 1].map((across) =>
      system.toPosition([x + across * (columns - 1) * dx, y + down * (rows - 1) * dy]),
    ),
  );
  const along = (axis: keyof LatLng): number[] => outline.map((position) => position[axis]);
  const [lats, lngs] = [along("lat"), along("lng")];
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const metresPerUnit = METRES_PER_UNIT[image.getGeoKeys()?.VerticalUnitsGeoKey] ?? 1;
  return {
    rows,
    columns,
    bbox: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)],
    cellAt(position) {
      const [east, north] = system.toPair(position);
      return [(north - y) / dy, (east - x) / dx];
    },
    async read(window) {
      const values = await image.readRasters({ window, samples: [0], interleave: true });
      return new Float32Array(values).map((value) =>
        value === noData ? NaN : value * metresPerUnit,
      );
    },
  };
}
