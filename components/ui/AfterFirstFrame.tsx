import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";

interface AfterFirstFrameProps {
  /** The room that the children will take, so that nothing moves when they come. */
  height: number;
  children: ReactNode;
}

/** Leaves a costly part out of the frame that answers a tap. */
export function AfterFirstFrame({ height, children }: AfterFirstFrameProps): ReactNode {
  return useIsPastFirstFrame() ? children : <View style={{ height }} />;
}
