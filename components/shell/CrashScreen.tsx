import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/lib/theme/tokens";
import { EmptyState } from "../ui/EmptyState";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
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

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
});
