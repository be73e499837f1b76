import {
  findSeasonByDate,
  getLocalDate,
  readSeasonsAndLeagues,
  type SyncRecord,
  saveProfile,
} from "@shotstone/domain";

import { playSampleGame, SAMPLE_WATCH_ID } from "../sampleData/playSampleGame";
import { createRandom } from "../sampleData/random";
import type { Scenario } from "./scenarios";

const SEED = 2027;

/** Returns the profile and the watch's games, which are filed in the seasons of `history`. */
export function createScenarioRecords(
  scenario: Scenario,
  history: SyncRecord[],
  now: number,
): SyncRecord[] {
  const random = createRandom(SEED);
  const context = { now, deviceId: SAMPLE_WATCH_ID, createId: random.createId };
  const { seasons } = readSeasonsAndLeagues(history);

  const gameRecords = scenario.listWatchGames(now).flatMap((script) => {
    const seasonId = findSeasonByDate(seasons, getLocalDate(script.startTime))?.id ?? null;
    const details = script.details && { ...script.details, seasonId };
    return playSampleGame({ ...script, details }, random);
  });
  const profileRecords = saveProfile(
    { profile: null, details: null },
    scenario.profile ?? {},
    context,
  );
  return [...profileRecords, ...gameRecords];
}
