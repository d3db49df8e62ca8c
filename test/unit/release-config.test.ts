import { execSync } from "node:child_process";

function nativeSettings(variant) {
  const output = execSync("npm run -s expo -- config --type introspect --json", {
    env: { ...process.env, APP_VARIANT: variant },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { application, "uses-permission": declared } = android.manifest.manifest;
  const permissions = declared
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  return { permissions, application: application[0].$, ios };
}

test("the release asks for no permission, and stays out of Android's cloud backup", () => {
  const { permissions, application, ios } = nativeSettings("");
  expect(permissions).toEqual([]);
  expect(application["android:allowBackup"]).toBe("false");
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual(
    [],
  );
  expect(ios.entitlements).toEqual({});
});

test("a development build can reach Metro", () => {
  expect(nativeSettings("development").permissions).toEqual(["android.permission.INTERNET"]);
});
