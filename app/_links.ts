import type { LinkingOptions, NavigatorScreenParams } from "@react-navigation/native";
import type { StackRoutes, TabRoutes } from "@/lib/routes";

export const LINKS: LinkingOptions<Omit<StackRoutes, "Tabs"> & { Tabs: NavigatorScreenParams<TabRoutes> }> = {
  prefixes: ["duskwork://"],
  config: {
    // A screen opened by a link always has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Dashboard: "",
          Projects: "projects",
          Ideas: "ideas",
          Stats: "stats",
          Settings: "settings",
        },
      },
      Project: "projects/:id",
      Task: "tasks/:id",
      Urgent: "urgent",
      TimeLog: "time-log",
      Search: "search",
      Snapshots: "snapshots",
      ProjectEditor: "edit/project",
      TaskEditor: "edit/task",
      IdeaEditor: "edit/idea/:id",
      EntryEditor: "edit/time",
      NotFound: "*",
    },
  },
};
