import { phoneServices } from "@/services/phone";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "../app/_layout";
import { endLongPressesQuietly } from "./browser/long-press";
import { browserServices } from "./browser/services";

if (Platform.OS === "web") {
  endLongPressesQuietly();
  void browserServices().then((services) => registerRootComponent(createApp(services)));
} else {
  registerRootComponent(createApp(phoneServices()));
}
