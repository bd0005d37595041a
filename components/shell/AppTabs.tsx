import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { JSXElementConstructor, ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { useUnreadCount, useWaitingCounts } from "@/hooks/inbox/use-badge-counts";
import { useLanguage } from "@/hooks/shell/use-language";
import { tabRouter } from "@/lib/navigation/routers";
import { useIsWide } from "@/lib/theme/layout";
import { useColors } from "@/lib/theme/theme";
import { fonts, space } from "@/lib/theme/tokens";
import { Icon } from "../ui/Icon";
import { InCurrentLanguage } from "./InCurrentLanguage";
import { InViewProvider } from "./InViewProvider";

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
    screenLayout?: (props: { children: ReactElement }) => ReactElement;
    UNSTABLE_router?: typeof tabRouter;
  }>;
}

export function AppTabs({ Navigator }: AppTabsProps): ReactNode {
  const newCount = useUnreadCount() + (useWaitingCounts()?.total ?? 0);
  return <BadgedTabs Navigator={Navigator} newCount={newCount} />;
}

/** Apart from the reads of its count, which would draw every tab again as a screen covers them. */
function BadgedTabs({ Navigator, newCount }: AppTabsProps & { newCount: number }): ReactNode {
  // The compiler cannot see that the titles depend on the language.
  "use no memo";
  useLanguage();
  const isWide = useIsWide();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bar = { tabBarStyle: { height: 58 + insets.bottom, paddingTop: 2 } };
  const rail: BottomTabNavigationOptions = {
    tabBarPosition: "left",
    tabBarVariant: "material",
    tabBarActiveBackgroundColor: colors.actionTint,
    tabBarStyle: {
      width: 84,
      minWidth: 0,
      paddingTop: insets.top + space.xs,
      paddingStart: space.xs,
      paddingEnd: space.xs,
      borderRightWidth: 1,
    },
    tabBarItemStyle: { flex: 1, maxHeight: 66, marginVertical: 2 },
    sceneStyle: { paddingBottom: insets.bottom },
  };
  return (
    <Navigator
      screenLayout={({ children }) => (
        <InViewProvider>
          <InCurrentLanguage>{children}</InCurrentLanguage>
        </InViewProvider>
      )}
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
        ...(isWide ? rail : bar),
        title: TABS[name].title(),
        tabBarAccessibilityLabel: TABS[name].title(),
        ...(name === "Profile" &&
          newCount > 0 && {
            tabBarBadge: newCount > 99 ? "99+" : newCount,
            tabBarBadgeStyle: {
              backgroundColor: colors.berry,
              color: colors.surface,
              fontFamily: fonts.bold,
              fontSize: 11,
            },
            tabBarAccessibilityLabel: t("Profile, {count, number} new", { count: newCount }),
          }),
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
