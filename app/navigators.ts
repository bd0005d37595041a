import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  createNativeStackNavigator,
  createNativeStackScreen,
} from "@react-navigation/native-stack";
import { AppStack } from "@/components/shell/AppStack";
import { AppTabs } from "@/components/shell/AppTabs";
import { later } from "./later";
import SignInScreen from "./sign-in";
import SpotScreen from "./spot/detail";
import MapTab from "./tabs/map";

const Tabs = createBottomTabNavigator({
  screens: {
    Map: { screen: MapTab, linking: "" },
    Routes: { screen: later("Routes"), linking: "routes" },
    Harvests: { screen: later("Harvests"), linking: "harvests" },
    Community: { screen: later("Community"), linking: "community" },
    Profile: { screen: later("Profile"), linking: "profile" },
  },
}).with(AppTabs);

/**
 * Every screen, with its address. A screen's props give the type of its parameters. An alias is a
 * link to one of the server's pages, which a phone hands to the app instead.
 */
export const RootStack = createNativeStackNavigator({
  initialRouteName: "Tabs",
  screens: {
    Tabs,
    Spot: createNativeStackScreen({
      screen: SpotScreen,
      linking: { path: "spot/:id", alias: ["s/:id"] },
    }),
    NewSpot: { screen: later("NewSpot"), linking: "spot/new" },
    EditSpot: { screen: later("EditSpot"), linking: "spot/edit/:id" },
    CorrectSpot: { screen: later("CorrectSpot"), linking: "spot/correct/:id" },
    Route: createNativeStackScreen({
      screen: later("Route"),
      linking: { path: "route/:id", alias: ["r/:id"] },
    }),
    Guide: { screen: later("Guide"), linking: "guide" },
    SavedRoutes: { screen: later("SavedRoutes"), linking: "saved-routes" },
    Collections: { screen: later("Collections"), linking: "collections" },
    Collection: { screen: later("Collection"), linking: "collection/:id" },
    NewHarvest: { screen: later("NewHarvest"), linking: "harvest/new" },
    EditHarvest: { screen: later("EditHarvest"), linking: "harvest/:id" },
    Forager: { screen: later("Forager"), linking: "forager/:id" },
    Followers: { screen: later("Followers"), linking: "forager/:id/followers" },
    Following: { screen: later("Following"), linking: "forager/:id/following" },
    FindForager: { screen: later("FindForager"), linking: "foragers" },
    Blocked: { screen: later("Blocked"), linking: "blocked" },
    Group: { screen: later("Group"), linking: "group/:id" },
    Invite: createNativeStackScreen({
      screen: later("Invite"),
      linking: { path: "invite/:code", alias: ["join/:code"] },
    }),
    WatchZones: { screen: later("WatchZones"), linking: "watch-zones" },
    NewZone: { screen: later("NewZone"), linking: "zone/new" },
    Alert: { screen: later("Alert"), linking: "alert/:id" },
    Reminders: { screen: later("Reminders"), linking: "reminders" },
    Inbox: { screen: later("Inbox"), linking: "inbox" },
    KeptAreas: { screen: later("KeptAreas"), linking: "kept-areas" },
    Outbox: { screen: later("Outbox"), linking: "outbox" },
    Shop: { screen: later("Shop"), linking: "shop" },
    Upgrade: { screen: later("Upgrade"), linking: "upgrade" },
    Review: { screen: later("Review"), linking: "review" },
    Settings: { screen: later("Settings"), linking: "settings" },
    Imports: { screen: later("Imports"), linking: "imports" },
    Credits: { screen: later("Credits"), linking: "credits" },
    DeleteAccount: { screen: later("DeleteAccount"), linking: "account/delete" },
    SignIn: createNativeStackScreen({
      screen: SignInScreen,
      // A mailed link joins the sign-in that is already open.
      getId: () => "only",
      linking: { path: "sign-in", alias: ["sign-in/link"] },
    }),
    NotFound: { screen: later("NotFound"), linking: "*" },
  },
}).with(AppStack);

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
  interface RootNavigator extends RootStackType {}
}
