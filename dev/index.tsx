import "@expo/metro-runtime";

import { App } from "@shotstone/mobile/src/App";
import { registerRootComponent } from "expo";

registerRootComponent(App);
