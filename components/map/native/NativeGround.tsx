import { memo, type ReactNode } from "react";
import { Polygon, Polyline } from "react-native-maps";
import type { Bbox } from "@/core/geo";
import type { SceneryShape } from "@/lib/areas/keptScenery";
import { toCoordinate } from "@/lib/map/mapRegion";
import { MAP_COLORS } from "@/lib/theme/mapColors";
import { useScheme } from "@/lib/theme/theme";
import { cornersOf } from "../mapShapes";
import { UNSORTED } from "./InArrivalOrder";
import { dashed } from "./NativeShapes";

const STROKES = {
  waterway: { color: "water", width: 3 },
  road: { color: "keptRoad", width: 3 },
  path: { color: "trail", width: 2 },
} as const;
const PATH_DASHES = [5, 3];

/** A kept way or piece of water. Its key tells all about it. */
export const NativeScenery = memo(
  function NativeScenery({ shape: { layer, points, holes } }: { shape: SceneryShape }): ReactNode {
    const colors = MAP_COLORS[useScheme()];
    const shape = { testID: `kept ${layer}`, coordinates: points.map(toCoordinate) };
    return layer === "water" ? (
      <Polygon
        {...shape}
        holes={holes.map((hole) => hole.map(toCoordinate))}
        fillColor={colors.water}
        strokeColor="transparent"
        zIndex={-1}
        style={UNSORTED}
      />
    ) : (
      <Polyline
        {...shape}
        strokeColor={colors[STROKES[layer].color]}
        strokeWidth={STROKES[layer].width}
        {...(layer === "path" && dashed(PATH_DASHES))}
      />
    );
  },
  (before, now) => before.shape.key === now.shape.key,
);

export function NativeShade({ box }: { box: Bbox }): ReactNode {
  return (
    <Polygon
      testID="shade"
      coordinates={cornersOf(box).map(toCoordinate)}
      fillColor={MAP_COLORS[useScheme()].shade}
      strokeColor="transparent"
    />
  );
}
