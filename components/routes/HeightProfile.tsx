import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import { t } from "@/core/i18n";
import { useHeightFormat } from "@/hooks/use-distance-format";
import type { Climb, ProfilePoint } from "@/lib/routes/climb";
import { useColors } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/tokens";

const HEIGHT = 72;
const STOP_RADIUS = 9;
const INSET = STOP_RADIUS + 1;
const LABELS_WIDTH = 52;
/** So that a few metres of rise do not look like a mountain. */
const LEAST_RANGE_M = 40;

interface HeightProfileProps {
  climb: Climb;
  /** Per end of a leg, the number of the stop there. A start from the user's position has none. */
  stopNumbers: (number | undefined)[];
}

export function HeightProfile({ climb, stopNumbers }: HeightProfileProps): ReactNode {
  const colors = useColors();
  const formatHeight = useHeightFormat();
  const [width, setWidth] = useState(0);
  const { profile, ends, lowestM, highestM } = climb;
  const topM = Math.max(highestM, lowestM + LEAST_RANGE_M);
  const right = width - LABELS_WIDTH - INSET;
  const lengthM = ends[ends.length - 1].alongM || 1;
  const xOf = ({ alongM }: ProfilePoint): number => INSET + ((right - INSET) * alongM) / lengthM;
  const yOf = (heightM: number): number =>
    INSET + ((HEIGHT - 2 * INSET) * (topM - heightM)) / (topM - lowestM);
  const ridge = profile
    .map((point) => `${xOf(point).toFixed(1)} ${yOf(point.heightM).toFixed(1)}`)
    .join("L");

  // The more stops there are, the more room their numbers leave for the line.
  const numbered: number[] = [];
  ends.forEach((end, index) => {
    const hasRoom = numbered.every(
      (other) => xOf(end) - xOf(ends[other]) >= 2 * INSET + ends.length / 2,
    );
    if (stopNumbers[index] && hasRoom) numbered.push(index);
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t("Height profile, between {lowest} and {highest}", {
        lowest: formatHeight(lowestM),
        highest: formatHeight(highestM),
      })}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} aria-hidden>
          {[lowestM, topM].map((heightM) => (
            <G key={heightM}>
              <Line
                x1={INSET}
                x2={right}
                y1={yOf(heightM)}
                y2={yOf(heightM)}
                stroke={colors.hairline}
              />
              <Text
                x={width}
                y={yOf(heightM) + 4}
                textAnchor="end"
                fontFamily={fonts.regular}
                fontSize={11}
                fill={colors.softInk}
              >
                {formatHeight(heightM)}
              </Text>
            </G>
          ))}
          <Path d={`M${ridge}V${HEIGHT}H${INSET}Z`} fill={colors.halo} />
          <Path
            d={`M${ridge}`}
            fill="none"
            stroke={colors.action}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {ends.map((end, index) => (
            <Circle
              key={index}
              cx={xOf(end)}
              cy={yOf(end.heightM)}
              r={3.5}
              fill={colors.action}
              stroke={colors.surface}
            />
          ))}
          {numbered.map((index) => {
            const [x, y, number] = [xOf(ends[index]), yOf(ends[index].heightM), stopNumbers[index]];
            return (
              <G key={index}>
                <Circle
                  cx={x}
                  cy={y}
                  r={STOP_RADIUS}
                  fill={number === 1 ? colors.night : colors.action}
                  stroke={colors.surface}
                  strokeWidth={1.5}
                />
                <Text
                  x={x}
                  y={y + 3.5}
                  textAnchor="middle"
                  fontFamily={fonts.heavy}
                  fontSize={10}
                  fill={colors.surface}
                >
                  {number}
                </Text>
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, marginBottom: 4 } });
