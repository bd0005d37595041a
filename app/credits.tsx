import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { MenuGroup } from "@/components/ui/MenuGroup";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/core/i18n";

const credits = () =>
  [
    {
      icon: "trail-sign-outline",
      title: t("Streets and routes"),
      subtitle: t("© OpenStreetMap contributors, ODbL 1.0"),
      url: "https://www.openstreetmap.org/copyright",
    },
    {
      icon: "search-outline",
      title: t("Place names"),
      subtitle: "GeoNames, CC BY 4.0",
      url: "https://creativecommons.org/licenses/by/4.0/",
    },
    {
      icon: "earth-outline",
      title: t("World outline"),
      subtitle: t("Natural Earth, public domain"),
      url: "https://www.naturalearthdata.com/",
    },
    {
      icon: "text-outline",
      title: t("Typeface"),
      subtitle: t("Inter, SIL Open Font License 1.1"),
      url: "https://openfontlicense.org/",
    },
    {
      icon: "shapes-outline",
      title: t("Icons"),
      subtitle: t("Ionicons, MIT licence"),
      url: "https://ionic.io/ionicons",
    },
  ] as const;

export default function CreditsScreen(): ReactNode {
  return (
    <Screen title={t("Data credits")}>
      <MenuGroup>
        {credits().map(({ url, ...row }) => (
          <MenuRow key={url} {...row} onPress={() => openBrowserAsync(url)} />
        ))}
        <MenuRow
          icon="leaf-outline"
          title={t("Tree inventories")}
          subtitle={t("Each imported spot names its source and licence.")}
        />
        <MenuRow
          icon="language-outline"
          title={t("Translations")}
          subtitle={t("Model-made: written by an AI model, and not checked by native speakers.")}
        />
      </MenuGroup>
      <AppText variant="secondary" color="softInk">
        {t("Plumward {version}", { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
