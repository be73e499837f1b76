import AsyncStorage from "@react-native-async-storage/async-storage";
import { systemServices } from "@shotstone/mobile/src/services/systemServices";
import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

import { createDevEnvironment, type DevEnvironment } from "./createDevEnvironment";
import { clearDatabase, openDevDatabase } from "./devDatabase";
import { SCENARIO_NAMES, type ScenarioName } from "./scenarios";

const SESSION_KEY = "dev.session";

/** `seedTime` is null until the scenario has been seeded completely. */
type DevSession = { scenarioName: ScenarioName; seedTime: number | null };

function getUrlScenarioName(): ScenarioName | null {
  const name = Platform.OS === "web" ? new URLSearchParams(location.search).get("scenario") : null;
  if (name === null) return null;

  const scenarioName = SCENARIO_NAMES.find((candidate) => candidate === name);
  if (!scenarioName) {
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(", ")}, received "${name}"`);
  }
  return scenarioName;
}

async function loadSession(): Promise<DevSession> {
  const saved: DevSession | null = JSON.parse((await AsyncStorage.getItem(SESSION_KEY)) ?? "null");
  const scenarioName = getUrlScenarioName() ?? saved?.scenarioName ?? "liveGame";
  return saved?.scenarioName === scenarioName ? saved : { scenarioName, seedTime: null };
}

function saveSession(session: DevSession): Promise<void> {
  return AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Continues the stored scenario, or starts over if `?scenario=` names another. */
export async function loadDevEnvironment(): Promise<DevEnvironment> {
  const session = await loadSession();
  // In a browser, expo-sqlite cannot open two databases in parallel.
  const phoneDatabase = await openDevDatabase("dev-phone.db");
  const watchDatabase = await openDevDatabase("dev-watch.db");
  if (session.seedTime === null) {
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
    await clearDatabase(phoneDatabase);
    await clearDatabase(watchDatabase);
  }

  const seededSession = { ...session, seedTime: session.seedTime ?? Date.now() };
  const environment = await createDevEnvironment({
    ...systemServices,
    ...seededSession,
    isSeeded: session.seedTime !== null,
    phoneDatabase,
    watchDatabase,
  });
  await saveSession(seededSession);
  return environment;
}

/** Discards all data and restarts the app in the scenario. */
export async function restartScenario(scenarioName: ScenarioName): Promise<void> {
  await saveSession({ scenarioName, seedTime: null });
  if (Platform.OS === "web") history.replaceState(null, "", `?scenario=${scenarioName}`);
  await reloadAppAsync();
}
