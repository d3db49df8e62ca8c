import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useMemo } from "react";
import { ScreenFrame } from "@/components/shell/ScreenFrame";
import { useIsMotionReduced, usePalette } from "@/hooks/useLook";
import type { StackRoutes } from "@/lib/routes";
import { navigationTheme } from "@/theme/library-themes";
import TabsLayout from "./(tabs)/_layout";
import { LINKS } from "./_links";
import { useWarmUp } from "./_warm-up";
import IdeaEditorScreen from "./idea/editor";
import NotFoundScreen from "./not-found";
import ProjectScreen from "./project/detail";
import ProjectEditorScreen from "./project/editor";
import SearchScreen from "./search";
import SnapshotsScreen from "./snapshots";
import TaskScreen from "./task/detail";
import TaskEditorScreen from "./task/editor";
import UrgentScreen from "./task/urgent";
import EntryEditorScreen from "./time/editor";
import TimeLogScreen from "./time/log";

const { Navigator, Screen, Group } = createNativeStackNavigator<StackRoutes>();

/** With inline requires, `getComponent` puts off loading a screen's code until it first opens. */
export default function AppStack(): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const animation = useIsMotionReduced() ? "fade" : "default";
  useWarmUp();
  return (
    <NavigationContainer theme={theme} linking={LINKS} documentTitle={{ enabled: false }}>
      <Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ route, options, children }) => (
          <ScreenFrame isModal={options.presentation === "modal"} hasTabBar={route.name === "Tabs"}>
            {children}
          </ScreenFrame>
        )}
      >
        <Screen name="Tabs" component={TabsLayout} />
        <Screen name="Project" getComponent={() => ProjectScreen} />
        <Screen name="Task" getComponent={() => TaskScreen} />
        <Screen name="Urgent" getComponent={() => UrgentScreen} />
        <Screen name="TimeLog" getComponent={() => TimeLogScreen} />
        <Screen name="Search" getComponent={() => SearchScreen} />
        <Screen name="Snapshots" getComponent={() => SnapshotsScreen} />
        <Screen name="NotFound" getComponent={() => NotFoundScreen} />
        <Group screenOptions={{ presentation: "modal" }}>
          <Screen name="ProjectEditor" getComponent={() => ProjectEditorScreen} />
          <Screen name="TaskEditor" getComponent={() => TaskEditorScreen} />
          <Screen name="IdeaEditor" getComponent={() => IdeaEditorScreen} />
          <Screen name="EntryEditor" getComponent={() => EntryEditorScreen} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}
