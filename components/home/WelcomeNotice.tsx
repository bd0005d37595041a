import { useState, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { t } from "@/core/i18n";
import { useServerInfo } from "@/hooks/use-server-info";
import { lastCamera } from "@/lib/map/lastCamera";
import { Notice } from "../ui/Notice";

/** Tells a first visitor whose map this is. */
export function WelcomeNotice({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const [isDue, setIsDue] = useState(() => lastCamera() === null);
  const name = useServerInfo(isDue)?.operatorName;
  if (!isDue || !name) return null;
  return (
    <Notice
      tone="action"
      icon="leaf-outline"
      isBold
      text={t("Welcome! This map is run by {name}.", { name })}
      action={{ label: t("Got it"), onPress: () => setIsDue(false) }}
      style={style}
    />
  );
}
