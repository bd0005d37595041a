import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles, useLineColor } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";

/** `share` runs from 0 to 1. */
export function ShareBar({ share, color }: { share: number; color: string }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useLineColor(color);
  return (
    <View style={styles.track}>
      {share > 0 && <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor }]} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexGrow: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.page },
  bar: { minWidth: 8, height: 8, borderRadius: radii.pill },
}));
