import type { CSSProperties, ReactNode } from "react";
import { colors, textStyles } from "@/lib/theme/tokens";
import type { DateBoxProps } from "./DateBox";
import { BOX_FRAME } from "./PickerBox";

const STYLE: CSSProperties = {
  ...textStyles.input,
  ...BOX_FRAME,
  boxSizing: "border-box",
  width: "100%",
  paddingInline: 14,
  borderStyle: "solid",
  color: colors.ink,
  outlineColor: colors.action,
};

export function DateBox({ label, date, onChange }: DateBoxProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      // Without it, Chromium's year takes six digits.
      max="9999-12-31"
      value={date}
      onChange={({ target }) => onChange(target.value)}
      style={STYLE}
    />
  );
}
