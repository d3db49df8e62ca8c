import type { StoreApi } from "zustand/vanilla";
import type { Services } from "@/services/services";
import * as checklist from "./checklist";
import { type Core, createCore } from "./core";
import { deleteRecord } from "./deletes";
import { eraseAll } from "./erase";
import * as sharing from "./exports";
import { confirmDiscard, dismissToast, showToast } from "./feedback";
import * as ideas from "./ideas";
import * as imports from "./imports";
import * as lifecycle from "./lifecycle";
import * as projects from "./projects";
import { updateSettings } from "./settings";
import type { AppState } from "./state";
import * as taskStatus from "./task-status";
import * as tasks from "./tasks";
import * as timeEntries from "./time-entries";
import { startTimer, stopTimer } from "./timer";

const ACTIONS = {
  ...lifecycle,
  ...projects,
  ...tasks,
  ...taskStatus,
  ...checklist,
  ...ideas,
  ...timeEntries,
  ...sharing,
  ...imports,
  startTimer,
  stopTimer,
  deleteRecord,
  updateSettings,
  eraseAll,
  showToast,
  dismissToast,
  confirmDiscard,
};

type Bound<Action> = Action extends (core: Core, ...rest: infer Rest) => infer Result
  ? (...rest: Rest) => Result
  : never;

/** Each action above, with the store already given as its first argument. */
export type Actions = { [Name in keyof typeof ACTIONS]: Bound<(typeof ACTIONS)[Name]> };

export interface AppStore {
  state: StoreApi<AppState>;
  actions: Actions;
}

export function createAppStore(services: Services): AppStore {
  const core = createCore(services);
  const bound = Object.entries<(core: Core, ...rest: never[]) => unknown>(ACTIONS).map(([name, action]) => [
    name,
    action.bind(null, core),
  ]);
  return { state: core.state, actions: Object.fromEntries(bound) as Actions };
}
