import type { Cluster } from "@/core/api/map";
import type { Bbox, LatLng } from "@/core/geo";
import type { Glyph } from "@/core/plants/glyphs";
import type { Bead } from "@/lib/map/beads";
import type { Camera, MapView, Padding, Size } from "@/lib/map/camera";
import type { MarkedSpot } from "@/lib/map/markers";

export interface MapPin extends LatLng {
  /** A plain pin without one. */
  glyph?: Glyph;
}

export interface MapCircle {
  centre: LatLng;
  radiusM: number;
  /** Six digits. The action colour by default. */
  color?: string;
  isDashed?: boolean;
}

export interface MapLine {
  points: readonly LatLng[];
  isDashed?: boolean;
}

/** What a map shows and reports, the same on phones and in a browser. */
export interface MapContent {
  spots?: readonly MarkedSpot[];
  clusters?: readonly Cluster[];
  beads?: readonly Bead[];
  pin?: MapPin | null;
  circles?: readonly MapCircle[];
  lines?: readonly MapLine[];
  /** Boxes to grey out. They neither overlap nor cross the antimeridian. */
  shades?: readonly Bbox[];
  userPosition?: LatLng | null;
  /** A picture: it takes no gestures and lets the page scroll. */
  isStill?: boolean;
  /** Phones only. */
  isSatellite?: boolean;
  onSpotPress?: (spotId: string) => void;
  onClusterPress?: (cluster: Cluster) => void;
  onBeadPress?: (bead: Bead) => void;
  /** Makes the pin draggable. */
  onPinMove?: (position: LatLng) => void;
  onPress?: (position: LatLng) => void;
  onLongPress?: (position: LatLng) => void;
}

export interface MapCanvasProps extends MapContent {
  /** The map opens here, and moves here whenever this is a new object. */
  destination: Camera;
  /** Where it last came to rest, or is moving to. */
  view: MapView;
  size: Size;
  padding: Padding;
  onCameraChange: (camera: Camera) => void;
}
