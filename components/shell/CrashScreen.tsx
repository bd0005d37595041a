import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { EmptyState } from "../ui/EmptyState";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Whatever you saved is safe, including anything waiting to sync."
        action={{ label: "Try again", onPress: retry }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
}));
