import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  createNativeStackNavigator,
  createNativeStackScreen,
} from "@react-navigation/native-stack";
import { AppStack } from "@/components/shell/AppStack";
import { AppTabs } from "@/components/shell/AppTabs";
import DeleteAccountScreen from "./account/delete";
import AlertScreen from "./alert";
import BlockedScreen from "./blocked";
import CollectionScreen from "./collection";
import CollectionsScreen from "./collections";
import CreditsScreen from "./credits";
import FollowersScreen from "./forager/followers";
import FollowingScreen from "./forager/following";
import ForagerScreen from "./forager/profile";
import FindForagerScreen from "./foragers";
import GroupScreen from "./group";
import EditHarvestScreen from "./harvest/edit";
import NewHarvestScreen from "./harvest/new";
import ImportsScreen from "./imports";
import InboxScreen from "./inbox";
import InviteScreen from "./invite";
import NotFoundScreen from "./not-found";
import OutboxScreen from "./outbox";
import RemindersScreen from "./reminders";
import ReviewScreen from "./review";
import RouteScreen from "./route";
import SavedRoutesScreen from "./saved-routes";
import SettingsScreen from "./settings";
import ShopScreen from "./shop";
import SignInScreen from "./sign-in";
import CorrectSpotScreen from "./spot/correct";
import SpotScreen from "./spot/detail";
import EditSpotScreen from "./spot/edit";
import NewSpotScreen from "./spot/new";
import CommunityTab from "./tabs/community";
import HarvestsTab from "./tabs/harvests";
import MapTab from "./tabs/map";
import ProfileTab from "./tabs/profile";
import RoutesTab from "./tabs/routes";
import UpgradeScreen from "./upgrade";
import WatchZonesScreen from "./watch-zones";
import NewZoneScreen from "./zone/new";

const Tabs = createBottomTabNavigator({
  screens: {
    Map: { screen: MapTab, linking: "" },
    Routes: { screen: RoutesTab, linking: "routes" },
    Harvests: { screen: HarvestsTab, linking: "harvests" },
    Community: { screen: CommunityTab, linking: "community" },
    Profile: { screen: ProfileTab, linking: "profile" },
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
    NewSpot: { screen: NewSpotScreen, linking: "spot/new" },
    EditSpot: { screen: EditSpotScreen, linking: "spot/edit/:id" },
    CorrectSpot: { screen: CorrectSpotScreen, linking: "spot/correct/:id" },
    Route: createNativeStackScreen({
      screen: RouteScreen,
      linking: { path: "route/:id", alias: ["r/:id"] },
    }),
    SavedRoutes: { screen: SavedRoutesScreen, linking: "saved-routes" },
    Collections: { screen: CollectionsScreen, linking: "collections" },
    Collection: { screen: CollectionScreen, linking: "collection/:id" },
    NewHarvest: { screen: NewHarvestScreen, linking: "harvest/new" },
    EditHarvest: { screen: EditHarvestScreen, linking: "harvest/:id" },
    Forager: { screen: ForagerScreen, linking: "forager/:id" },
    Followers: { screen: FollowersScreen, linking: "forager/:id/followers" },
    Following: { screen: FollowingScreen, linking: "forager/:id/following" },
    FindForager: { screen: FindForagerScreen, linking: "foragers" },
    Blocked: { screen: BlockedScreen, linking: "blocked" },
    Group: { screen: GroupScreen, linking: "group/:id" },
    Invite: createNativeStackScreen({
      screen: InviteScreen,
      linking: { path: "invite/:code", alias: ["join/:code"] },
    }),
    WatchZones: { screen: WatchZonesScreen, linking: "watch-zones" },
    NewZone: { screen: NewZoneScreen, linking: "zone/new" },
    Alert: { screen: AlertScreen, linking: "alert/:id" },
    Reminders: { screen: RemindersScreen, linking: "reminders" },
    Inbox: { screen: InboxScreen, linking: "inbox" },
    Outbox: { screen: OutboxScreen, linking: "outbox" },
    Shop: { screen: ShopScreen, linking: "shop" },
    Upgrade: { screen: UpgradeScreen, linking: "upgrade" },
    Review: { screen: ReviewScreen, linking: "review" },
    Settings: { screen: SettingsScreen, linking: "settings" },
    Imports: { screen: ImportsScreen, linking: "imports" },
    Credits: { screen: CreditsScreen, linking: "credits" },
    DeleteAccount: { screen: DeleteAccountScreen, linking: "account/delete" },
    SignIn: createNativeStackScreen({
      screen: SignInScreen,
      // A mailed link joins the sign-in that is already open.
      getId: () => "only",
      linking: { path: "sign-in", alias: ["sign-in/link"] },
    }),
    NotFound: { screen: NotFoundScreen, linking: "*" },
  },
}).with(AppStack);

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
  interface RootNavigator extends RootStackType {}
}
