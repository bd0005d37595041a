import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Plumward">
      <EmptyState
        icon="compass-outline"
        title="That link leads nowhere"
        message="Check that it was copied whole."
        action={{ label: "Open the map", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
