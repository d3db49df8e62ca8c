import { phoneServices } from "@/services/phone";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "../app/_layout";
import { browserServices } from "./browser/services";

if (Platform.OS === "web")
  void browserServices().then((services) => registerRootComponent(createApp(services)));
else registerRootComponent(createApp(phoneServices()));
