import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { flattenGameRecords } from "@shotstone/domain";
import { buildGameRecords } from "@shotstone/domain/testing/buildGame";
import { buildNewerVersion, buildRecord } from "@shotstone/sync/testing/buildRecords";
import { expect, test } from "vitest";

import { getGame } from "../game/gameRepository";
import { mergeRecords, saveRecords } from "./saveRecords";

const GAME = buildGameRecords({ ends: [{ scorer: "us", points: 2 }] });
const OTHER_GAME_ID = "aaaaaaaa-0000-4000-8000-000000000001";

test.each([
  ["type", buildNewerVersion(buildRecord({ id: GAME.game.id, updatedAt: GAME.game.updatedAt }))],
  ["game", buildNewerVersion(GAME.ends[0], { gameId: OTHER_GAME_ID })],
])("a pulled record that reuses an id with another %s is ignored", async (_name, record) => {
  const store = await openMemoryStore();
  await saveRecords(store, () => flattenGameRecords(GAME));

  await store.database.runTransaction((transaction) => mergeRecords(transaction, [record]));

  expect(await getGame(store, GAME.game.id)).toMatchObject({ score: { us: 2, them: 0 } });
});
