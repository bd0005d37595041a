import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useIsOffline } from "@/hooks/use-is-offline";
import { Notice } from "./Notice";

export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    useIsOffline() && <Notice text="Offline" icon="cloud-offline-outline" isBold style={style} />
  );
}
