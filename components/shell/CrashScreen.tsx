import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { t } from "@/core/i18n";
import { themedStyles } from "@/lib/theme/theme";
import { EmptyState } from "../ui/EmptyState";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t("Something went wrong")}
        message={t("Whatever you saved is safe, including anything waiting to sync.")}
        action={{ label: t("Try again"), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
}));
