import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Forager } from "@/core/api/foragers";
import { lightColors } from "@/lib/theme/colors";
import { fonts, radii, snackColors } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { CosmeticArt } from "./CosmeticArt";

// Each carries pale text at a contrast of 4.5 or more.
const FILLS = [
  lightColors.berry,
  lightColors.action,
  snackColors.blueberry,
  snackColors.plum,
  snackColors.nut,
];

// A frame hangs over the edge, so that framed and bare avatars line up.
const FRAME_SCALE = 1.32;

/** `forager` is null for a deleted account. */
export function Avatar({
  forager,
  size = 32,
}: {
  forager: Forager | null;
  size?: number;
}): ReactNode {
  const backgroundColor = forager
    ? FILLS[parseInt(forager.id.slice(0, 4), 16) % FILLS.length]
    : lightColors.softInk;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <AppText
        color="onBand"
        allowFontScaling={false}
        style={{ fontFamily: fonts.heavy, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {forager?.handle[0].toUpperCase() ?? "?"}
      </AppText>
      {forager && (
        <CosmeticArt id={forager.avatarFrameId} size={size * FRAME_SCALE} style={styles.frame} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  frame: { position: "absolute" },
});
