import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const isDevelopmentBuild = process.env.APP_VARIANT === "development";
const appId = isDevelopmentBuild ? "app.duskwork.dev" : "app.duskwork";

/** Declared by Expo's template or by a library. The app needs none of them. */
const UNUSED_PERMISSIONS = [
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
];
/** A development build loads its code from Metro. */
const blocked = isDevelopmentBuild ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, "INTERNET"];

const config: ExpoConfig = {
  name: "Duskwork",
  slug: "duskwork",
  scheme: "duskwork",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-foreground.png",
      monochromeImage: "./assets/adaptive-foreground.png",
      backgroundImage: "./assets/adaptive-background.png",
    },
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 128,
        backgroundColor: "#FAF8FF",
        dark: { image: "./assets/splash.png", backgroundColor: "#1A1A2E" },
      },
    ],
  ],
};

export default config;
