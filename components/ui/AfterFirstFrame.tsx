import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";

interface AfterFirstFrameProps {
  /** The room that the children will take, so that nothing moves when they come. */
  height?: number;
  /** A light likeness of their top, which is only to be looked at. */
  preview?: ReactNode;
  children: ReactNode;
}

/** Leaves a costly part out of the frame that answers a tap. */
export function AfterFirstFrame({ height, preview, children }: AfterFirstFrameProps): ReactNode {
  if (useIsPastFirstFrame()) return children;
  return (
    <View aria-hidden style={{ height, pointerEvents: "none" }}>
      {preview}
    </View>
  );
}
