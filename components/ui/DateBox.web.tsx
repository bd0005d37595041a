import type { CSSProperties, ReactNode } from "react";
import { useColors } from "@/lib/theme/theme";
import { textStyles, type Colors } from "@/lib/theme/tokens";
import type { DateBoxProps } from "./DateBox";
import { boxFrame } from "./PickerBox";

const styleFor = (colors: Colors): CSSProperties => ({
  ...textStyles.input,
  ...boxFrame(colors),
  boxSizing: "border-box",
  width: "100%",
  paddingInline: 14,
  borderStyle: "solid",
  color: colors.ink,
  outlineColor: colors.action,
});

export function DateBox({ label, mode = "date", value, onChange }: DateBoxProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      // Without it, Chromium's year takes six digits.
      max={mode === "date" ? "9999-12-31" : undefined}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={styleFor(colors)}
    />
  );
}
