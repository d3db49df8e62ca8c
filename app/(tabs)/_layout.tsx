import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/basics/AppText";
import { Icon, type IconName } from "@/components/basics/Icon";
import { ScreenStore } from "@/context/ScreenStore";
import { useGutter } from "@/hooks/useLook";
import type { TabRoutes } from "@/lib/routes";
import { SPACE, TAB_BAR_HEIGHT } from "@/theme/tokens";
import DashboardScreen from "./dashboard";
import IdeasScreen from "./ideas";
import ProjectsScreen from "./projects";
import SettingsScreen from "./settings";
import StatsScreen from "./stats";

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: "home",
  Projects: "folder",
  Ideas: "bulb",
  Stats: "stats-chart",
  Settings: "settings",
};

export default function TabsLayout(): ReactNode {
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom,
    paddingTop: SPACE.xs,
    paddingHorizontal: useGutter() - SPACE.lg,
  };
  return (
    <Navigator
      screenLayout={({ children }) => <ScreenStore>{children}</ScreenStore>}
      screenOptions={({ route }) => ({
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarStyle,
        tabBarHideOnKeyboard: Platform.OS === "android",
        tabBarLabelPosition: "below-icon",
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[route.name]} size={24} tone={focused ? "accent" : "secondary"} />
        ),
        tabBarLabel: ({ focused }) => (
          // Five labels have no room to grow. iOS shows a large one on a long press.
          <AppText
            variant="badge"
            tone={focused ? "accent" : "secondary"}
            allowFontScaling={false}
            centered
            style={styles.label}
          >
            {route.name}
          </AppText>
        ),
      })}
    >
      <Screen name="Dashboard" getComponent={() => DashboardScreen} />
      <Screen name="Projects" getComponent={() => ProjectsScreen} />
      <Screen name="Ideas" getComponent={() => IdeasScreen} />
      <Screen name="Stats" getComponent={() => StatsScreen} />
      <Screen name="Settings" getComponent={() => SettingsScreen} />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: "transparent" },
  // Reaches into the tab's padding, which "Dashboard" needs on the narrowest phones.
  label: { width: 72, maxWidth: 72, letterSpacing: -0.3 },
});
