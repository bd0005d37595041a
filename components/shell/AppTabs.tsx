import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { useColors } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/tokens";
import { Icon } from "../ui/Icon";

const tabs = () =>
  [
    { name: "index", title: t("Map"), icon: "map" },
    { name: "routes", title: t("Routes"), icon: "trail-sign" },
    { name: "harvests", title: t("Harvests"), icon: "basket" },
    { name: "community", title: t("Community"), icon: "people" },
    { name: "profile", title: t("Profile"), icon: "person" },
  ] as const;

export function AppTabs(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.softInk,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 14,
          // "Community" needs its tab's padding too on the narrowest phones.
          marginHorizontal: -5,
          maxWidth: 80,
        },
        tabBarStyle: { height: 58 + insets.bottom, paddingTop: 2 },
      }}
    >
      {tabs().map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "action" : "softInk"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
