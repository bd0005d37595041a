import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";

export function DownloadProgress({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("Downloading")}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.actionTint },
  done: { height: 6, backgroundColor: colors.action },
}));
