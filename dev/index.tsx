import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { DevApp } from "./DevApp";
import { loadDevEnvironment } from "./environment/loadDevEnvironment";

const environmentPromise = loadDevEnvironment();

function LoadedDevApp() {
  return <DevApp environment={use(environmentPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <LoadedDevApp />
  </Suspense>
));
