import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CommunitySections } from "@/components/community/CommunitySections";
import { IconButton } from "@/components/ui/IconButton";
import { RefreshButton } from "@/components/ui/RefreshButton";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function CommunityTab({
  route,
}: StaticScreenProps<{ section?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const actions = (
    <>
      <RefreshButton />
      <IconButton
        icon="person-add-outline"
        label={t("Find a forager")}
        look="tinted"
        onPress={() => navigation.navigate("FindForager")}
      />
    </>
  );
  return (
    <Screen title={t("Community")} actions={actions} scrolls={false}>
      <CommunitySections chosen={route.params?.section} />
    </Screen>
  );
}
