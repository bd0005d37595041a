import type { MapStyleElement } from "react-native-maps";
import type { Scheme } from "@/lib/theme/colors";
import { MAP_COLORS, type MapColors } from "@/lib/theme/mapColors";

/** Google's own markers for shops and sights would be taken for ours. */
const NO_SIGHTS = [
  { featureType: "poi", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "poi.business", stylers: [{ visibility: "off" }] },
];

const DARK_PARTS: [featureType: string, elementType: string, color: keyof MapColors][] = [
  ["all", "geometry", "land"],
  ["all", "labels.text.fill", "streetName"],
  ["all", "labels.text.stroke", "land"],
  ["administrative", "geometry.stroke", "border"],
  ["administrative", "labels.text.fill", "placeName"],
  ["landscape.man_made", "geometry.stroke", "rail"],
  ["poi.park", "geometry", "park"],
  ["poi.park", "labels.text.fill", "parkName"],
  ["road", "geometry.fill", "street"],
  ["road", "geometry.stroke", "streetEdge"],
  ["road.arterial", "geometry.fill", "mainRoad"],
  ["road.highway", "geometry.fill", "motorway"],
  ["transit.line", "geometry", "rail"],
  ["water", "geometry", "water"],
  ["water", "labels.text.fill", "waterName"],
];

/** Google's map takes `userInterfaceStyle` only as it opens, but a style at any time. */
export const GOOGLE_STYLES: Record<Scheme, MapStyleElement[]> = {
  light: NO_SIGHTS,
  dark: [
    ...DARK_PARTS.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color: MAP_COLORS.dark[color] }],
    })),
    ...NO_SIGHTS,
  ],
};
