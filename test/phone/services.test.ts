import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { getCalendars } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { phoneServices } from "@/services/phone";
import { createAppStore } from "@/store";
import { everyKind, file, titles } from "../support/records";

// Files go to the in-memory file system that expo-file-system ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "de-DE" }],
  getCalendars: jest.fn(() => [{ timeZone: "Europe/Berlin", uses24hourClock: true }]),
}));

const namesIn = (folder) => folder.list().map(({ name }) => name);

async function launch() {
  const services = phoneServices();
  const { state, actions } = createAppStore(services);
  await actions.open();
  return { ...services, state, actions };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 15) });
  for (const folder of [Paths.document, Paths.cache]) folder.list().forEach((entry) => entry.delete());
});

test("the document is saved over itself in the document directory, and opens again", async () => {
  const { repository } = await launch();
  repository.importAll(file(everyKind()), "replace");
  expect(await repository.flush()).toBe(true);
  repository.delete("ideas", "daily");
  expect(await repository.flush()).toBe(true);
  expect(namesIn(Paths.document).filter((name) => name.startsWith("duskwork.json"))).toEqual([
    "duskwork.json",
  ]);
  expect((await launch()).repository.exportAll()).toEqual(repository.exportAll());
});

test("an export goes from the cache to one share sheet, and erase removes it", async () => {
  const { repository, actions } = await launch();
  repository.importAll(file(everyKind()), "replace");
  await Promise.all([actions.exportData(), actions.exportData()]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, options]).toEqual([
    `${Paths.cache.uri}exports/duskwork-2027-01-07.json`,
    { mimeType: "application/json", UTI: "public.json" },
  ]);
  expect(JSON.parse(await new File(uri).text())).toEqual(repository.exportAll());
  await actions.eraseAll();
  expect([namesIn(Paths.cache), namesIn(Paths.document)]).toEqual([[], ["duskwork.json"]]);
});

test("a picked file of any name and type imports, and its cached copy is removed", async () => {
  const picked = new File(Paths.cache, "DocumentPicker", "backup.bin");
  picked.create({ intermediates: true });
  picked.write(`\ufeff${JSON.stringify(file(everyKind()))}`);
  const { repository, actions, state } = await launch();

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await actions.pickImport();
  expect(state.getState()).toMatchObject({ dataJob: null, prompts: [] });

  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: picked.uri, name: "backup.bin" }],
  });
  await actions.pickImport();
  await actions.applyImport("merge");
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
  expect(titles(repository.list("tasks"))).toEqual(["Trailer", "Shots"]);
  expect(repository.get("projects", "game").description).toBe("Café 🎮\nSecond line");
  expect(namesIn(Paths.cache)).toEqual([]);
});

test("a tick uses the haptics that need no permission", () => {
  phoneServices().haptics.tick();
  const calls = [performAndroidHapticsAsync, impactAsync].map(({ mock }) => mock.calls.length);
  expect(calls).toEqual(Platform.OS === "android" ? [1, 0] : [0, 1]);
});

test("the region comes from the device, and notices a new time zone", () => {
  const { region } = phoneServices();
  expect([region.locale(), region.isTimeZoneStale()]).toEqual([
    { tag: "de-DE", uses24HourClock: true },
    false,
  ]);
  getCalendars.mockReturnValueOnce([{ timeZone: "Pacific/Auckland" }]);
  expect(region.isTimeZoneStale()).toBe(true);
});
