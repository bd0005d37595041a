import type { VisitState } from "@/core/visits";
import type { ColorName } from "../theme/colors";

/** Each state has an icon of its own, so that its colour never carries the meaning alone. */
export const VISIT_LOOKS = {
  unripe: { icon: "hourglass", color: "caution" },
  ripe: { icon: "basket", color: "ripe" },
  over: { icon: "leaf", color: "softInk" },
  gone: { icon: "close", color: "error" },
} as const satisfies Record<VisitState, { icon: string; color: ColorName }>;
