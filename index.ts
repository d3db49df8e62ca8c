import { registerRootComponent } from "expo";
import { phoneServices } from "@/services/phone";
import { createApp } from "./app/_layout";

registerRootComponent(createApp(phoneServices()));
