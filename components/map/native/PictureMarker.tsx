import { createContext, use, type ReactNode } from "react";
import { Marker, type MapMarkerProps } from "react-native-maps";
import { MARKER_PICTURES } from "@/assets/markers";
import type { LatLng } from "@/core/geo";
import { toCoordinate } from "@/lib/map/mapRegion";
import { UNSORTED } from "./InArrivalOrder";

/** Google's map reads out only a marker's title, but a title also opens a bubble on every tap. */
export const TitlesMarkers = createContext(false);

const MIDDLE = { x: 0.5, y: 0.5 };

interface PictureMarkerProps extends LatLng, Omit<MapMarkerProps, "coordinate"> {
  picture: string;
  /** Left out for a part of another marker. */
  name?: string;
}

export function PictureMarker({
  picture,
  name,
  lat,
  lng,
  ...props
}: PictureMarkerProps): ReactNode {
  return (
    <Marker
      coordinate={toCoordinate({ lat, lng })}
      image={MARKER_PICTURES[picture]}
      anchor={MIDDLE}
      title={use(TitlesMarkers) ? name : undefined}
      accessibilityLabel={name}
      tracksViewChanges={false}
      stopPropagation
      style={UNSORTED}
      {...props}
    />
  );
}
