import "./global.css";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "@/app/app";
import { openFarm } from "@/hooks/settings";

void preventAutoHideAsync();
openFarm();
registerRootComponent(App);
