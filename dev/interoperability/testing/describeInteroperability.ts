import {
  calculateHammerFigures,
  calculateShooting,
  flattenGameRecords,
  parseRecord,
  saveProfile,
  saveWatchSettings,
  summarizeGame,
} from "@shotstone/domain";
import { buildGameRecords } from "@shotstone/domain/testing/buildGame";
import { createTestContext } from "@shotstone/domain/testing/createTestContext";
import { getGame } from "@shotstone/mobile/src/repositories/game/gameRepository";
import { getWatchSettings } from "@shotstone/mobile/src/repositories/shared/profileRepository";
import { describe, expect, test } from "vitest";

import { createFakeCloud } from "../../fakeCloudStore";
import { openTestDevice } from "../../testing/openTestDevice";

const WATCH_TAPS = [
  ["Haptics", "Back", "Start Game", "Them"],
  ["Draw", "In", "Perfect", "Hit", "Out", "Miss", "End score", "Us", "2", "Save"],
  ["Draw", "Out", "Good", "Hit", "In", "Poor", "Undo last", "End score", "Blank"],
  ["Hit", "In", "Fair", "End score", "Us", "4", "Save", "Undo last"],
  ["End score", "Them", "1", "Save"],
  ["End score", "Us", "3", "Save"],
  ["Finish game", "Finish game"],
].flat();

function buildPhonePayloads() {
  const context = createTestContext();
  const game = buildGameRecords({
    ends: [
      { scorer: "us", points: 3, shots: ["draw in good"] },
      { scorer: "them", points: 5 },
    ],
    details: { opponent: "Gagné" },
    context,
  });
  return [
    ...flattenGameRecords(game),
    ...saveProfile({ profile: null, details: null }, { displayName: "Zoé 🥌" }, context),
    saveWatchSettings(null, { buttonScale: 1.3, defaultEnds: 6 }, context),
  ].map((record) => JSON.stringify(record));
}

/**
 * Exchanges records between the phone's code and a watch core. In `runWatch({ payloads, taps })` a
 * new watch pulls `payloads`, opens Settings and taps the buttons titled `taps`. It resolves to the
 * `homeRows` and `settingsRows` shown after the pull, and the `payloads` that the watch uploaded.
 */
export function describeInteroperability(coreName, runWatch) {
  describe(`${coreName} and the phone`, async () => {
    const watch = await runWatch({ payloads: buildPhonePayloads(), taps: WATCH_TAPS });

    async function pullToPhone() {
      const cloud = createFakeCloud();
      for (const payload of watch.payloads) cloud.addRawPayload(payload);
      const { store } = await openTestDevice(cloud.createStore("phone"));
      const records = watch.payloads.map((payload) => JSON.parse(payload));
      const gameId = records.find((record) => record.recordType === "game").id;
      return { store, game: await getGame(store, gameId) };
    }

    test("the watch shows the result of the phone's game", () => {
      expect(watch.homeRows).toContain("Last game: L 3–5");
    });

    test("the watch shows the phone's settings and name", () => {
      expect(watch.settingsRows).toEqual(
        expect.arrayContaining(["Button size: 1.3×", "Game length: 6 ends", "Name: Zoé 🥌"]),
      );
    });

    test("every record from the watch is valid", () => {
      const results = watch.payloads.map(parseRecord);

      expect(results).toHaveLength(13);
      expect(results.filter((result) => !result.isValid)).toEqual([]);
    });

    test("the phone reads the watch's ends, hammers and result", async () => {
      const { game } = await pullToPhone();

      expect(game).toMatchObject({
        status: "final",
        plannedEnds: 6,
        score: { us: 5, them: 1 },
        ends: [
          { number: 1, hammer: "them", scorer: "us", points: 2 },
          { number: 2, hammer: "them", scorer: "blank", points: 0 },
          { number: 3, hammer: "them", scorer: "them", points: 1 },
          { number: 4, hammer: "us", scorer: "us", points: 3 },
        ],
      });
    });

    test("the recap marks the steal, the force and the conversion", async () => {
      const { game } = await pullToPhone();

      expect(calculateHammerFigures(summarizeGame(game), "us")).toMatchObject({
        steals: 1,
        forces: 1,
        conversion: { count: 1, total: 1 },
      });
    });

    test("the recap's shooting leaves out the undone shot", async () => {
      const counts = summarizeGame((await pullToPhone()).game);

      expect(calculateShooting(counts, "draw")).toMatchObject({ shotCount: 2, percent: 88 });
      expect(calculateShooting(counts, "hit")).toMatchObject({ shotCount: 2, percent: 25 });
    });

    test("the phone reads a setting changed on the watch", async () => {
      const { store } = await pullToPhone();

      expect(await getWatchSettings(store)).toMatchObject({ haptics: false, buttonScale: 1.3 });
    });
  });
}
