import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

export default function NotFoundScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Plumward">
      <EmptyState
        icon="compass-outline"
        title={t("That link leads nowhere")}
        message={t("Check that it was copied whole.")}
        action={{
          label: t("Open the map"),
          onPress: () => navigation.navigate("Tabs", { screen: "Map" }),
        }}
      />
    </Screen>
  );
}
