import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";

export function Reasons({ reasons }: { reasons: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.reasons}>
      {[...new Set(reasons)].map((reason) => (
        <AppText key={reason} variant="secondary" color="caution">
          {t("“{words}”", { words: reason })}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  reasons: {
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.cautionTint,
  },
}));
