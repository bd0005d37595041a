import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { JSXElementConstructor, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { tabRouter } from "@/lib/navigation/routers";
import { useColors } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/tokens";
import { Icon } from "../ui/Icon";

const TABS = {
  Map: { title: () => t("Map"), icon: "map" },
  Routes: { title: () => t("Routes"), icon: "trail-sign" },
  Harvests: { title: () => t("Harvests"), icon: "basket" },
  Community: { title: () => t("Community"), icon: "people" },
  Profile: { title: () => t("Profile"), icon: "person" },
} as const;

interface AppTabsProps {
  Navigator: JSXElementConstructor<{
    screenOptions?: (tab: { route: { name: keyof typeof TABS } }) => BottomTabNavigationOptions;
    UNSTABLE_router?: typeof tabRouter;
  }>;
}

export function AppTabs({ Navigator }: AppTabsProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Navigator
      UNSTABLE_router={tabRouter}
      screenOptions={({ route: { name } }) => ({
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
        title: TABS[name].title(),
        tabBarAccessibilityLabel: TABS[name].title(),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TABS[name].icon : `${TABS[name].icon}-outline`}
            size={24}
            color={focused ? "action" : "softInk"}
          />
        ),
      })}
    />
  );
}
