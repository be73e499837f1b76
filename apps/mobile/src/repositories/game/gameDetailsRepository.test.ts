import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { suggestSeason } from "@shotstone/domain";
import { describe, expect, test } from "vitest";

import { saveTestGames } from "../../testing/saveTestGames";
import { upsertLeague } from "../shared/leagueRepository";
import { updateProfile } from "../shared/profileRepository";
import { upsertSeason } from "../shared/seasonRepository";
import { loadGameRecords } from "../store/recordRepository";
import { getGameWithDraft, saveDetailsDraft } from "./gameDetailsRepository";
import { getGame, saveGameCommand } from "./gameRepository";

async function createStore() {
  const store = await openMemoryStore();
  await updateProfile(store, { club: "Lakeview", team: "Northern Four" });
  const seasonId = await upsertSeason(store, null, suggestSeason("2027-01-07"));
  return { store, seasonId };
}

/** Saves a game that starts on January 7 at 19:00, and reads its draft. */
async function openDraft(store, details = undefined) {
  const [gameId] = await saveTestGames(store, [{ start: "2027-01-07T19:00", details }]);
  const { draft } = await getGameWithDraft(store, gameId);

  async function submitEdits(edits) {
    await saveDetailsDraft(store, gameId, draft, { ...draft.values, ...edits });
    return (await getGame(store, gameId)).details;
  }
  const saveConcurrentEdit = (edit) =>
    saveGameCommand(store, gameId, { type: "saveGameDetails", details: edit });
  return { gameId, values: draft.values, submitEdits, saveConcurrentEdit };
}

describe("the draft", () => {
  test("has the season by date and the profile's club and team", async () => {
    const { store, seasonId } = await createStore();

    const { values } = await openDraft(store);

    expect(values).toMatchObject({ seasonId, club: "Lakeview", team: "Northern Four" });
  });

  test("prefers the club and team of an earlier game of that day's event", async () => {
    const { store } = await createStore();
    await saveTestGames(store, [
      { start: "2027-01-07T08:00", details: { event: "Spiel", club: "Granite", team: "Spares" } },
    ]);

    const { values } = await openDraft(store);

    expect(values).toMatchObject({ club: "Granite", team: "Spares" });
  });

  test("has the event, league and position of the latest earlier game that day", async () => {
    const { store } = await createStore();
    const leagueId = await upsertLeague(store, null, { name: "Open", seasonId: null });
    await saveTestGames(store, [
      { start: "2027-01-07T08:00", details: { event: "Practice" } },
      {
        start: "2027-01-07T11:00",
        details: { opponent: "Berg", event: "Spiel", leagueId, position: "lead" },
      },
      { start: "2027-01-07T15:00" },
    ]);

    const { values } = await openDraft(store);

    expect(values).toMatchObject({ opponent: null, event: "Spiel", leagueId, position: "lead" });
  });

  test.each([
    ["the night before", "2027-01-06T23:30"],
    ["later that day", "2027-01-07T21:30"],
  ])("takes nothing from a game %s", async (_name, start) => {
    const { store } = await createStore();
    await saveTestGames(store, [{ start, details: { event: "Spiel" } }]);

    const { values } = await openDraft(store);

    expect(values.event).toBeNull();
  });

  test("prefills nothing once the details have been saved", async () => {
    const { store } = await createStore();

    const { values } = await openDraft(store, { opponent: "Berg" });

    expect(values).toMatchObject({ opponent: "Berg", seasonId: null, club: null, team: null });
  });
});

describe("saving a draft", () => {
  test("stores prefilled values that the user did not touch", async () => {
    const { store, seasonId } = await createStore();
    const { submitEdits } = await openDraft(store);

    expect(await submitEdits({})).toMatchObject({ seasonId, club: "Lakeview" });
  });

  test("stores a cleared field as null", async () => {
    const { store } = await createStore();
    const { submitEdits } = await openDraft(store, { opponent: "Berg" });

    expect((await submitEdits({ opponent: null })).opponent).toBeNull();
  });

  test("keeps a concurrent edit of a field that the user did not touch", async () => {
    const { store } = await createStore();
    const { submitEdits, saveConcurrentEdit } = await openDraft(store, { sheet: "A" });
    await saveConcurrentEdit({ sheet: "B" });

    expect(await submitEdits({ notes: "Keen" })).toMatchObject({ sheet: "B", notes: "Keen" });
  });

  test("replaces a concurrent edit of a field that the user edited", async () => {
    const { store } = await createStore();
    const { submitEdits, saveConcurrentEdit } = await openDraft(store, { sheet: "A" });
    await saveConcurrentEdit({ sheet: "B" });

    expect((await submitEdits({ sheet: "C" })).sheet).toBe("C");
  });

  test("stores a prefilled value only where a concurrent edit left the field empty", async () => {
    const { store } = await createStore();
    const { submitEdits, saveConcurrentEdit } = await openDraft(store);
    await saveConcurrentEdit({ club: "Pine Ridge" });

    expect(await submitEdits({})).toMatchObject({ club: "Pine Ridge", team: "Northern Four" });
  });

  test("keeps a concurrent choice of no season", async () => {
    const { store } = await createStore();
    const { submitEdits, saveConcurrentEdit } = await openDraft(store);
    await saveConcurrentEdit({ seasonId: null });

    expect((await submitEdits({})).seasonId).toBeNull();
  });

  test("writes no record when nothing changed", async () => {
    const { store } = await createStore();
    const { gameId, submitEdits } = await openDraft(store, { opponent: "Berg" });
    const recordsBefore = await loadGameRecords(store.database, [gameId]);

    await submitEdits({});

    expect(await loadGameRecords(store.database, [gameId])).toEqual(recordsBefore);
  });

  test("fails for a game that was deleted meanwhile", async () => {
    const { store } = await createStore();
    const { gameId, submitEdits } = await openDraft(store);
    await saveGameCommand(store, gameId, { type: "deleteGame" });

    await expect(submitEdits({ sheet: "A" })).rejects.toMatchObject({ code: "gameNotFound" });
  });
});
