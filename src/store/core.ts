import { createStore, type StoreApi } from "zustand/vanilla";
import type { Change, Stamp } from "@/lib/data/changes";
import { DateFormat } from "@/lib/dates/date-format";
import { dayOf } from "@/lib/dates/days";
import { afterDeletes } from "@/lib/rules/deletion";
import { Backups, listBackups } from "@/services/backups";
import type { Services } from "@/services/services";
import type { AppState } from "./state";

/** What every file of actions works with. */
export interface Core {
  services: Services;
  backups: Backups;
  state: StoreApi<AppState>;
  get: () => AppState;
  set: (patch: Partial<AppState>) => void;
  stamp: () => Stamp;
  /** Brings the state up to date with the repository and the clock. */
  publish: (patch?: Partial<AppState>) => void;
  commit: (changes: readonly Change[]) => void;
}

export function currentFormat({ region }: Services): DateFormat {
  const { tag, uses24HourClock } = region.locale();
  return new DateFormat(tag, uses24HourClock, dayOf(Date.now()));
}

export function createCore(services: Services): Core {
  const { repository, newId } = services;
  const state = createStore<AppState>(() => ({
    launch: "opening",
    all: repository.workspace(),
    visible: repository.workspace(),
    pendingDeletes: [],
    now: Date.now(),
    format: currentFormat(services),
    isInFront: true,
    isSaveFailing: false,
    toasts: [],
    prompts: [],
    stopRequest: null,
    isCelebrating: false,
    dataJob: null,
    backups: listBackups([]),
  }));

  function publish(patch: Partial<AppState> = {}): void {
    const before = state.getState();
    const next = { ...before, ...patch, all: repository.workspace(), now: Date.now() };
    if (next.all !== before.all || patch.pendingDeletes)
      next.visible = afterDeletes(next.all, next.pendingDeletes);
    if (next.format.today !== dayOf(next.now)) next.format = currentFormat(services);
    state.setState(next);
    // Out of the front, the app can be stopped before any timer fires.
    if (!next.isInFront) void repository.flush();
  }

  return {
    services,
    backups: new Backups(services.files),
    state,
    get: state.getState,
    set: state.setState,
    stamp: () => ({ now: Date.now(), newId }),
    publish,
    commit(changes) {
      repository.transaction(changes);
      publish();
    },
  };
}
