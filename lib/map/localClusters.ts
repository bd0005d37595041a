import Supercluster from "supercluster";
import { MAX_ZOOM, type Cluster } from "@/core/api/map";
import type { Bbox } from "@/core/geo";
import { worldSizeAt } from "./camera";
import type { MapArea } from "./mapArea";
import { clusterSize, type MarkedSpot } from "./markers";

export interface MapMarks {
  spots: MarkedSpot[];
  clusters: Cluster[];
}

function indexSpots(spots: readonly MarkedSpot[]): Supercluster<MarkedSpot> {
  const options = { extent: worldSizeAt(0), radius: clusterSize(Infinity), maxZoom: MAX_ZOOM };
  return new Supercluster<MarkedSpot>(options).load(
    spots.map((spot) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [spot.lng, spot.lat] },
      properties: spot,
    })),
  );
}

function boundsOf(spots: MarkedSpot[]): Bbox {
  const [lats, lngs] = [spots.map(({ lat }) => lat), spots.map(({ lng }) => lng)];
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

/** Clusters on the device, for when the server cannot. */
export function marksIn(spots: readonly MarkedSpot[], { bbox, zoom }: MapArea): MapMarks {
  const index = indexSpots(spots);
  const marks: MapMarks = { spots: [], clusters: [] };
  for (const { properties, geometry } of index.getClusters(bbox, zoom)) {
    if (!("cluster" in properties)) {
      marks.spots.push(properties);
      continue;
    }
    const members = index.getLeaves(properties.cluster_id, Infinity);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    marks.clusters.push({
      lat: geometry.coordinates[1],
      lng: geometry.coordinates[0],
      count: properties.point_count,
      bounds: boundsOf(members.map((member) => member.properties)),
      expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
    });
  }
  return marks;
}
