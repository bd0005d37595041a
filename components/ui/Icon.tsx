import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useColors } from "@/lib/theme/theme";
import { type ColorName } from "@/lib/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "ink" }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
