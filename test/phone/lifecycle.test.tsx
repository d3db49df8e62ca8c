import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Platform, StatusBar } from "react-native";
import { DEFAULT_SETTINGS } from "@/lib/records";
import { memoryFiles } from "../support/memory-files";
import { openApp, pass, setAppState, tap, type } from "../support/phone";
import { everyKind, file, project, task } from "../support/records";
import { servicesInMemory, servicesOn } from "../support/services";
import { DAY, day } from "../support/time";

test("notes typed in place are saved on leaving the app, and not on a keystroke", async () => {
  const files = memoryFiles(new Map([["duskwork.json", JSON.stringify(file(everyKind()))]]));
  const storedNotes = () => JSON.parse(files.disk.get("duskwork.json")).tasks[0].notes;
  await openApp(servicesOn(files), "tasks/trailer");
  await type("Notes", "Half a thought");
  await pass(1000);
  expect(storedNotes()).toBe("");
  await setAppState("background");
  expect(storedNotes()).toBe("Half a thought");
});

test("the Dashboard catches up when the app returns to the front", async () => {
  await openApp(
    servicesInMemory({ projects: [project("A")], tasks: [task("a", "Ship", { dueAt: day("2027-01-07") })] }),
  );
  expect(screen.getByLabelText("Overdue: 0")).toBeOnTheScreen();
  await setAppState("background");
  jest.setSystemTime(Date.now() + DAY);
  await setAppState("active");
  expect(screen.getByLabelText("Overdue: 1")).toBeOnTheScreen();
});

test("a new time zone waits for an open editor to close", async () => {
  const { region } = await openApp(servicesInMemory(), "edit/project");
  await setAppState("background");
  region.isTimeZoneStale.mockReturnValue(true);
  await setAppState("active");
  expect(region.restartApp).not.toHaveBeenCalled();
  await tap("Close");
  expect(region.restartApp).toHaveBeenCalledTimes(1);
});

test("the status bar follows the stored theme from launch, and a change at once", async () => {
  await openApp(servicesInMemory({ settings: { ...DEFAULT_SETTINGS, theme: "dark" } }), "settings");
  const barStyle = () => screen.UNSAFE_getByType(StatusBar).props.barStyle;
  expect(barStyle()).toBe("light-content");
  await tap("Light");
  expect(barStyle()).toBe("dark-content");
  expect(screen.getByRole("button", { name: "Light" })).toBeSelected();
});

test("Android's back button and iOS's swipe down ask before leaving a changed editor", async () => {
  await openApp(servicesInMemory(), "edit/project");
  await type("Name", "Half a name");
  act(() => {
    if (Platform.OS === "android") DeviceEventEmitter.emit("hardwareBackPress");
    else
      screen
        .UNSAFE_getAllByProps({ preventNativeDismiss: true })[0]
        .props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  });
  await pass();
  await tap("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Half a name");
});

test("an unreadable document is explained, and Retry opens it", async () => {
  let isLocked = true;
  const disk = new Map([["duskwork.json", JSON.stringify(file(everyKind()))]]);
  await openApp(
    servicesOn(
      memoryFiles(disk, () => {
        if (isLocked) throw new Error("Locked");
      }),
    ),
  );
  expect(screen.getByText("Your data can’t be read")).toBeOnTheScreen();
  isLocked = false;
  await tap("Retry");
  await pass();
  expect(screen.getByText("0 of 1 task done")).toBeOnTheScreen();
});

test("a toast is announced", async () => {
  await openApp(servicesInMemory(everyKind()), "edit/idea/daily");
  await tap("Delete idea");
  await pass(500);
  if (Platform.OS === "ios")
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Deleted “Daily”", {
      queue: true,
    });
  else
    expect(
      screen.UNSAFE_getAllByProps({ role: "alert", accessibilityLiveRegion: "polite" }).at(-1),
    ).toHaveTextContent(/Deleted “Daily”/);
});
