import { router } from "expo-router";
import type { ReactNode } from "react";
import { CommunitySections } from "@/components/community/CommunitySections";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";

export default function CommunityTab(): ReactNode {
  const search = (
    <IconButton
      icon="person-add-outline"
      label="Find a forager"
      look="tinted"
      onPress={() => router.push("/foragers")}
    />
  );
  return (
    <Screen title="Community" actions={search} scrolls={false}>
      <CommunitySections />
    </Screen>
  );
}
