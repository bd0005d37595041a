import { Fragment, type ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { Circle, Polyline } from "react-native-maps";
import { toCoordinate } from "@/lib/map/mapRegion";
import { useColors } from "@/lib/theme/theme";
import { tintOf } from "@/lib/theme/tokens";
import type { MapContent } from "../mapProps";
import { DASHES, LINE_WIDTHS, outlineOf } from "../mapShapes";
import { UNSORTED } from "./InArrivalOrder";

type Shapes = Pick<MapContent, "circles" | "lines">;

/** Android counts dashes in pixels, and turns them into dots under a round cap. */
export function dashed(pattern: number[]): { lineDashPattern: number[]; lineCap: "butt" } {
  const scale = Platform.OS === "android" ? PixelRatio.get() : 1;
  return { lineDashPattern: pattern.map((length) => length * scale), lineCap: "butt" };
}

/** A key that has all shapes added again together, as Apple's map stacks them in that order. */
export function shapeKindsOf({ circles = [], lines = [] }: Shapes): string {
  const drawnLines = lines.filter(({ points }) => points.length > 1);
  return [circles, drawnLines]
    .map((shapes) => shapes.map(({ isDashed }) => (isDashed ? "dashed" : "solid")))
    .join(" circles, ");
}

export function NativeShapes({ circles = [], lines = [] }: Shapes): ReactNode {
  const colors = useColors();
  const courses = (isDashed: boolean) =>
    lines
      .filter((line) => Boolean(line.isDashed) === isDashed && line.points.length > 1)
      .map(({ points }) => points.map(toCoordinate));
  const solid = courses(false);

  return (
    <>
      {circles.map(({ color = colors.action, ...circle }, index) => (
        <Fragment key={index}>
          <Circle
            center={toCoordinate(circle.centre)}
            radius={circle.radiusM}
            fillColor={tintOf(color)}
            strokeColor="transparent"
          />
          {/* The library's circles cannot be dashed. */}
          <Polyline
            coordinates={outlineOf(circle).map(toCoordinate)}
            strokeColor={color}
            strokeWidth={LINE_WIDTHS.circle}
            {...(circle.isDashed && dashed(DASHES.circle))}
          />
        </Fragment>
      ))}
      {solid.map((coordinates, index) => (
        <Polyline
          key={`casing ${index}`}
          coordinates={coordinates}
          strokeColor={colors.surface}
          strokeWidth={LINE_WIDTHS.casing}
          zIndex={1}
          style={UNSORTED}
        />
      ))}
      {solid.map((coordinates, index) => (
        <Polyline
          key={index}
          testID="solid line"
          coordinates={coordinates}
          strokeColor={colors.action}
          strokeWidth={LINE_WIDTHS.solid}
          zIndex={2}
          style={UNSORTED}
        />
      ))}
      {courses(true).map((coordinates, index) => (
        <Polyline
          key={index}
          testID="dashed line"
          coordinates={coordinates}
          strokeColor={colors.action}
          strokeWidth={LINE_WIDTHS.dashed}
          zIndex={2}
          style={UNSORTED}
          {...dashed(DASHES.line)}
        />
      ))}
    </>
  );
}
