import { router } from "expo-router";
import type { ReactNode } from "react";
import { CommunitySections } from "@/components/community/CommunitySections";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function CommunityTab(): ReactNode {
  const search = (
    <IconButton
      icon="person-add-outline"
      label={t("Find a forager")}
      look="tinted"
      onPress={() => router.push("/foragers")}
    />
  );
  return (
    <Screen title={t("Community")} actions={search} scrolls={false}>
      <CommunitySections />
    </Screen>
  );
}
