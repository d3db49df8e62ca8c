import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { createApp } from "../../app/_layout";
import { at, THURSDAY } from "./time";

export const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app as a phone would from a `duskwork://` link. */
export async function openApp(services, path = "", now = THURSDAY) {
  jest.useFakeTimers({ now: at(now) });
  AppState.addEventListener.mockClear();
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(`duskwork://${path}`);
  const App = createApp(services);
  render(<App />);
  await pass();
  await pass();
  return services;
}

export async function followLink(path) {
  act(() => Linking.addEventListener.mock.calls.at(-1)[1]({ url: `duskwork://${path}` }));
  await pass();
}

export async function setAppState(status) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
  await pass(0);
}

export async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(0);
}

export async function addLine(label, text) {
  await type(label, text);
  fireEvent(screen.getByLabelText(label), "submitEditing");
  await pass();
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
