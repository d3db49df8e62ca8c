import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import release from "../app.config";

const config: ExpoConfig = {
  ...release,
  platforms: ["ios", "android", "web"],
  icon: "../assets/icon.png",
  android: { package: release.android?.package },
  plugins: [],
  web: { output: "single", favicon: `${__dirname}/../assets/icon.png`, lang: "en" },
};

export default config;
