import { createFakeClock } from "@shotstone/dev/fakeClock";
import { openMemoryStore } from "@shotstone/dev/openMemoryStore";
import { createTestContext } from "@shotstone/domain/testing/createTestContext";
import { expect, test } from "vitest";

import { saveTestGames } from "../../testing/saveTestGames";
import { getTonightGames } from "./tonightRepository";

async function getFeaturedGameId(store) {
  return (await getTonightGames(store, true)).featuredGame?.id;
}

test("another device's live game dated 2099 does not hide tonight's game", async () => {
  const store = await openMemoryStore();

  const [gameId] = await saveTestGames(store, [
    { start: "2027-01-07T19:00", isFinished: false },
    { start: "2099-01-01T19:00", isFinished: false },
  ]);

  expect(await getFeaturedGameId(store)).toBe(gameId);
});

test("this device's live game is featured even if it is dated 2099", async () => {
  const store = await openMemoryStore();
  const context = createTestContext({ now: Date.parse("2099-01-01"), deviceId: store.deviceId });

  const [gameId] = await saveTestGames(store, [{ context, isFinished: false }]);

  expect(await getFeaturedGameId(store)).toBe(gameId);
});

test("a result is featured for 12 elapsed hours on the night that daylight saving starts", async () => {
  const store = await openMemoryStore(createFakeClock("2027-03-14T11:30:00-04:00"));

  const [gameId] = await saveTestGames(store, [{ start: "2027-03-13T23:00" }]);

  expect(await getFeaturedGameId(store)).toBe(gameId);
});
