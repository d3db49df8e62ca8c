import { toExportFile } from "@/lib/data/workspace";
import { createAppStore } from "@/store";
import { offerFile, servicesInMemory, servicesOn } from "./services";
import { at, THURSDAY } from "./time";

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A workspace's records and settings, in a form that compares regardless of order. */
export function contents(workspace) {
  const byId = (value) =>
    Array.isArray(value) ? Object.fromEntries(value.map((record) => [record.id, record])) : value;
  return Object.fromEntries(
    Object.entries(toExportFile(workspace, 0)).map(([key, value]) => [key, byId(value)]),
  );
}

/** The store as the screens use it: its actions, what it shows, and its prompts and toasts. */
async function launch(services) {
  const { state, actions } = createAppStore(services);
  await actions.open();
  const app = {
    services,
    get state() {
      return state.getState();
    },
    get shown() {
      return app.state.visible;
    },
    get prompt() {
      return app.state.prompts[0];
    },
    get toast() {
      return app.state.toasts.at(-1)?.message;
    },
    async answer(choice) {
      await wait();
      expect([null, ...app.prompt.choices]).toContain(choice);
      app.prompt.answer(choice);
      await wait();
    },
    undo(position = -1) {
      const toast = app.state.toasts.filter(({ action }) => action?.label === "Undo").at(position);
      toast.action.run();
      actions.dismissToast(toast.id);
    },
    async export() {
      await actions.exportData();
      return services.shared.at(-1).text;
    },
    /** Without a mode, it stops at the preview. */
    async import(content, mode) {
      offerFile(services, content);
      await actions.pickImport();
      if (mode) await actions.applyImport(mode);
    },
  };
  return Object.assign(app, actions);
}

export function startApp(records = {}, now = THURSDAY) {
  jest.useFakeTimers({ now: at(now) });
  return anotherDevice(records);
}

export const anotherDevice = (records) => launch(servicesInMemory(records));

export const launchOn = (files) => launch(servicesOn(files));
