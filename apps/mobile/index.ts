import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import type { AppServices } from "./src/services/appServices";
import { createPlatformServices } from "./src/services/createPlatformServices";
import { systemServices } from "./src/services/systemServices";

const services: AppServices = { ...systemServices, ...createPlatformServices() };

registerRootComponent(() => createElement(App, { services }));
