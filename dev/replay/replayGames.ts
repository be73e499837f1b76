import { saveLeague } from "@shotstone/domain";
import { openDevice } from "@shotstone/mobile/src/device/openDevice";
import { saveGameCommand } from "@shotstone/mobile/src/repositories/game/gameRepository";
import type { LocalStore } from "@shotstone/mobile/src/repositories/store/localStore";
import { saveRecords } from "@shotstone/mobile/src/repositories/store/saveRecords";

import { createTestEnvironment } from "../environment/createTestEnvironment";
import { playReplayEntry } from "./playReplayEntry";
import type { ReplayEntry } from "./replayFile";
import { buildGameReport, buildLeagueReport, type Report } from "./replayReports";

type ReplayOutput = { games: Record<string, Report>; leagues: Record<string, Report> };

/** Returns the id of each league that `entries` name. */
async function createLeagues(
  phone: LocalStore,
  entries: ReplayEntry[],
): Promise<Map<string | null, string>> {
  const names = [...new Set(entries.flatMap((entry) => entry.league ?? []))];
  const leagues = await saveRecords(phone, (_, context) =>
    names.map((name) => saveLeague(null, { name, seasonId: null }, context)),
  );
  return new Map(leagues.map((league) => [league.name, league.id]));
}

/** Plays the games on a watch, syncs them to a phone, adds their details there and reads the results. */
export async function replayGames(entries: ReplayEntry[]): Promise<ReplayOutput> {
  const environment = await createTestEnvironment("noGames");
  const watch = await openDevice(environment.watch);
  const phone = await openDevice(environment.phone);

  const playedEntries: (ReplayEntry & { gameId: string })[] = [];
  for (const entry of entries) {
    environment.clock.setTime(Date.parse(`${entry.date}T12:00`));
    playedEntries.push({ ...entry, gameId: await playReplayEntry(watch.store, entry) });
  }
  for (const { syncService } of [watch, phone]) {
    await syncService.start();
    syncService.stop();
  }

  const leagueIds = await createLeagues(phone.store, entries);
  const games = new Map<string, Report>();
  for (const { id, gameId, event, team, opponent, league } of playedEntries) {
    const details = { event, team, opponent, leagueId: leagueIds.get(league) ?? null };
    await saveGameCommand(phone.store, gameId, { type: "saveGameDetails", details });
    games.set(id, await buildGameReport(phone.store, gameId));
  }

  const leagues = new Map<string | null, Report>();
  for (const [name, leagueId] of leagueIds) {
    leagues.set(name, await buildLeagueReport(phone.store, leagueId));
  }
  return { games: Object.fromEntries(games), leagues: Object.fromEntries(leagues) };
}
