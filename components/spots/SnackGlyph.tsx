import type { ReactNode } from "react";
import apple from "@/assets/glyphs/apple.svg";
import blackberry from "@/assets/glyphs/blackberry.svg";
import blueberry from "@/assets/glyphs/blueberry.svg";
import cherry from "@/assets/glyphs/cherry.svg";
import elderberry from "@/assets/glyphs/elderberry.svg";
import fig from "@/assets/glyphs/fig.svg";
import herb from "@/assets/glyphs/herb.svg";
import mulberry from "@/assets/glyphs/mulberry.svg";
import mushroom from "@/assets/glyphs/mushroom.svg";
import nut from "@/assets/glyphs/nut.svg";
import other from "@/assets/glyphs/other.svg";
import pear from "@/assets/glyphs/pear.svg";
import plum from "@/assets/glyphs/plum.svg";
import raspberry from "@/assets/glyphs/raspberry.svg";
import type { SnackType } from "@/core/snacks";

const GLYPHS = {
  apple,
  blackberry,
  blueberry,
  cherry,
  elderberry,
  fig,
  herb,
  mulberry,
  mushroom,
  nut,
  other,
  pear,
  plum,
  raspberry,
};

export function SnackGlyph({ snackType, size }: { snackType: SnackType; size: number }): ReactNode {
  const Glyph = GLYPHS[snackType];
  return <Glyph width={size} height={size} aria-hidden />;
}
