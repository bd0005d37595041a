import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { Turn } from "@/core/api/plans";
import { useColors } from "@/lib/theme/theme";
import { type ColorName } from "@/lib/theme/tokens";
import { Icon, type IconName } from "../ui/Icon";

/** Ionicons has no turn arrows, so those are strokes on a 24 grid. */
const DRAWINGS: Record<Turn, IconName | { path: string }> = {
  depart: "navigate-outline",
  straight: { path: "M12 20V4M7 9l5-5 5 5" },
  slight_left: { path: "M15 20v-7L7 5M7 11V5h6" },
  slight_right: { path: "M9 20v-7l8-8M17 11V5h-6" },
  left: { path: "M18 20v-8a3 3 0 0 0-3-3H5M9.5 4.5 5 9l4.5 4.5" },
  right: { path: "M6 20v-8a3 3 0 0 1 3-3h10M14.5 4.5 19 9l-4.5 4.5" },
  sharp_left: { path: "M17 20V5L6 16M6 10v6h6" },
  sharp_right: { path: "M7 20V5l11 11M18 10v6h-6" },
  u_turn: { path: "M18 20V9A5 5 0 0 0 8 9v8M4 13l4 4 4-4" },
  roundabout: { path: "M10 21v-4a4 4 0 1 0-.01 0M13 10l6-6M14 4h5v5" },
  ferry: "boat-outline",
  off_road: "footsteps-outline",
  arrive: "flag-outline",
};

interface TurnIconProps {
  turn: Turn;
  color: ColorName;
  size?: number;
}

export function TurnIcon({ turn, color, size = 22 }: TurnIconProps): ReactNode {
  const colors = useColors();
  const drawing = DRAWINGS[turn];
  if (typeof drawing === "string") return <Icon name={drawing} size={size - 2} color={color} />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={drawing.path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
