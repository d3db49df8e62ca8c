jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const logged = jest.spyOn(console, "error");
beforeEach(() => logged.mockClear());
afterEach(() => expect(logged).not.toHaveBeenCalled());
