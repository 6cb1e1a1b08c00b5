import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { AssistantScreen } from "@/screens/assistant/AssistantScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { MapScreen } from "@/screens/map/MapScreen";
import { ProfileScreen } from "@/screens/profile/ProfileScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";

import { AppEffects } from "./AppEffects";
import { TabBar } from "./TabBar";

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  backBehavior: "history",
  tabBar: (props) => <TabBar {...props} />,
  layout: ({ children }) => (
    <>
      {children}
      <AppEffects />
    </>
  ),
  screens: {
    Home: HomeScreen,
    Search: SearchScreen,
    Map: MapScreen,
    Assistant: AssistantScreen,
    Profile: ProfileScreen,
  },
});
