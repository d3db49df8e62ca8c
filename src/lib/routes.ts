import type { ConversionTarget } from "./records";

export interface RecordLink {
  type: ConversionTarget;
  id: string;
}

export const RECORD_ROUTES = { project: "Project", task: "Task" } as const;

export type TabRoutes = {
  Dashboard: undefined;
  Projects: undefined;
  Ideas: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: { screen: keyof TabRoutes } | undefined;
  Project: { id: string };
  Task: { id: string };
  Urgent: undefined;
  /** `from` and `to` are ISO dates. */
  TimeLog: { projectId?: string; from?: string; to?: string } | undefined;
  Search: { query?: string } | undefined;
  Snapshots: undefined;
  NotFound: undefined;
  ProjectEditor: { id?: string; fromIdeaId?: string } | undefined;
  TaskEditor: { id?: string; projectId?: string; fromIdeaId?: string } | undefined;
  IdeaEditor: { id: string };
  EntryEditor: { id?: string; projectId?: string; taskId?: string } | undefined;
};

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: undefined extends StackRoutes[Name] ? { params?: StackRoutes[Name] } : { params: StackRoutes[Name] };
}
