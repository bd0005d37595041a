import { Fragment, type ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { Circle, Polyline } from "react-native-maps";
import { toCoordinate } from "@/lib/map/mapRegion";
import { colors, tintOf } from "@/lib/theme/tokens";
import type { MapContent } from "../mapProps";
import { DASHES, LINE_WIDTHS, outlineOf } from "../mapShapes";

/** Android counts dashes in pixels, and turns them into dots under a round cap. */
function dashed(pattern: number[]): { lineDashPattern: number[]; lineCap: "butt" } {
  const scale = Platform.OS === "android" ? PixelRatio.get() : 1;
  return { lineDashPattern: pattern.map((length) => length * scale), lineCap: "butt" };
}

export function NativeShapes({
  circles = [],
  lines = [],
}: Pick<MapContent, "circles" | "lines">): ReactNode {
  const courses = (isDashed: boolean) =>
    lines
      .filter((line) => Boolean(line.isDashed) === isDashed && line.points.length > 1)
      .map(({ points }) => points.map(toCoordinate));
  const solid = courses(false);

  return (
    <>
      {circles.map(({ color = colors.action, ...circle }, index) => (
        <Fragment key={`${index} ${circle.isDashed}`}>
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
      {/* Apple's map stacks lines in the order they were added, so all are added again together. */}
      <Fragment key={solid.length}>
        {solid.map((coordinates, index) => (
          <Polyline
            key={`casing ${index}`}
            coordinates={coordinates}
            strokeColor={colors.surface}
            strokeWidth={LINE_WIDTHS.casing}
            zIndex={1}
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
          />
        ))}
      </Fragment>
      {courses(true).map((coordinates, index) => (
        <Polyline
          key={index}
          testID="dashed line"
          coordinates={coordinates}
          strokeColor={colors.action}
          strokeWidth={LINE_WIDTHS.dashed}
          zIndex={2}
          {...dashed(DASHES.line)}
        />
      ))}
    </>
  );
}
