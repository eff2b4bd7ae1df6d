import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useAccountRefresh } from "../hooks/account/useAccountRefresh";
import { useUnansweredConcerns } from "../hooks/listings/useListings";
import { usePartnerPhotoCleanup } from "../hooks/partnership/usePartnerPhotoCleanup";
import { useRequestCounts } from "../hooks/requests/useRequests";
import { useUser } from "../hooks/useUser";
import { useInterruptedDraft } from "../hooks/visits/useInterruptedDraft";
import AccountScreen from "../screens/account/AccountScreen";
import FeedScreen from "../screens/agents/FeedScreen";
import ListingListScreen from "../screens/listings/ListingListScreen";
import MapScreen from "../screens/map/MapScreen";
import InboxScreen from "../screens/requests/InboxScreen";
import RequestListScreen from "../screens/requests/RequestListScreen";
import VisitListScreen from "../screens/visits/VisitListScreen";

import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const TABS = {
  Map: { component: MapScreen, options: { title: "Map", icon: "map" } },
  VisitList: {
    component: VisitListScreen,
    options: { title: "My homes", icon: "home" },
  },
  RequestList: {
    component: RequestListScreen,
    options: { title: "Requests", icon: "message-circle" },
  },
  ListingList: {
    component: ListingListScreen,
    options: { title: "Listings", icon: "key" },
  },
  Inbox: { component: InboxScreen, options: { title: "Inbox", icon: "inbox" } },
  Feed: { component: FeedScreen, options: { title: "Feed", icon: "rss" } },
  Account: {
    component: AccountScreen,
    options: { title: "Account", icon: "user" },
  },
};
const BUYER_TAB_NAMES = ["Map", "VisitList", "RequestList", "Feed", "Account"];
const AGENT_TAB_NAMES = ["Map", "ListingList", "Inbox", "Feed", "Account"];

const TabNavigator = () => {
  useInterruptedDraft();
  usePartnerPhotoCleanup();
  useAccountRefresh();
  const isAgent = useUser().role === "agent";
  const tabNames = isAgent ? AGENT_TAB_NAMES : BUYER_TAB_NAMES;
  const { unreadReplyCount, openReceivedCount } = useRequestCounts();
  const { data: concerns } = useUnansweredConcerns({ enabled: isAgent });
  const badgeCounts = {
    ListingList: concerns?.length,
    RequestList: unreadReplyCount,
    // An agent has no Requests tab, so Inbox also holds the questions that they asked.
    Inbox: openReceivedCount + unreadReplyCount,
  };

  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarBadge: badgeCounts[route.name],
      })}
    >
      {tabNames.map((name) => (
        <Tabs.Screen key={name} name={name} {...TABS[name]} />
      ))}
    </Tabs.Navigator>
  );
};

export default TabNavigator;
