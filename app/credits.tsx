import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { MenuGroup } from "@/components/ui/MenuGroup";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";

const CREDITS = [
  {
    icon: "trail-sign-outline",
    title: "Streets and routes",
    subtitle: "© OpenStreetMap contributors, ODbL 1.0",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    icon: "search-outline",
    title: "Place names",
    subtitle: "GeoNames, CC BY 4.0",
    url: "https://creativecommons.org/licenses/by/4.0/",
  },
  {
    icon: "earth-outline",
    title: "World outline",
    subtitle: "Natural Earth, public domain",
    url: "https://www.naturalearthdata.com/",
  },
  {
    icon: "text-outline",
    title: "Typeface",
    subtitle: "Inter, SIL Open Font License 1.1",
    url: "https://openfontlicense.org/",
  },
  {
    icon: "shapes-outline",
    title: "Icons",
    subtitle: "Ionicons, MIT licence",
    url: "https://ionic.io/ionicons",
  },
] as const;

export default function CreditsScreen(): ReactNode {
  return (
    <Screen title="Data credits">
      <MenuGroup>
        {CREDITS.map(({ url, ...row }) => (
          <MenuRow key={url} {...row} onPress={() => openBrowserAsync(url)} />
        ))}
        <MenuRow
          icon="leaf-outline"
          title="Tree inventories"
          subtitle="Each imported spot names its source and licence."
        />
      </MenuGroup>
      <AppText variant="secondary" color="softInk">
        Plumward {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
