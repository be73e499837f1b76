import { getGame } from "@shotstone/mobile/src/repositories/game/gameRepository";
import { expect } from "vitest";

import { listStoredRecords } from "../../testing/openTestDevice";

async function describeDevice({ store, service }) {
  const { status, pendingCount, rejectedCount } = service.getState();
  return {
    syncState: { status, pendingCount, rejectedCount },
    records: await listStoredRecords(store),
    summaries: await store.database.queryRows("SELECT * FROM game_summaries ORDER BY id"),
  };
}

export async function expectDevicesToAgree([firstDevice, ...otherDevices]) {
  const expected = await describeDevice(firstDevice);
  expect(expected.syncState).toEqual({ status: "ok", pendingCount: 0, rejectedCount: 0 });
  for (const device of otherDevices) {
    expect(await describeDevice(device), "devices disagree").toEqual(expected);
  }
}

export async function expectNoLostWrite(store, finalVersions) {
  const records = await listStoredRecords(store);
  const writtenIds = new Set(finalVersions.map(({ id }) => id));
  expect(records.map(({ id }) => id)).toEqual([...writtenIds].sort());
  for (const record of records) {
    expect(finalVersions.filter(({ id }) => id === record.id)).toContainEqual(record);
  }
}

/** An item may be missing only if a user deleted it, its end or its game, or reopened the end. */
export async function expectItemsDisplayedOnce(store, finalVersions) {
  const deletedIds = new Set(finalVersions.filter(({ deleted }) => deleted).map(({ id }) => id));
  const keptVersions = finalVersions.filter(
    ({ id, endId }) => !deletedIds.has(id) && !deletedIds.has(endId),
  );

  for (const { id } of keptVersions.filter(({ recordType }) => recordType === "game")) {
    const game = await getGame(store, id);
    const selectVersions = (type) =>
      keptVersions.filter(({ recordType, gameId }) => recordType === type && gameId === id);
    expectShotsDisplayed(game, selectVersions("shot"));
    expectScoredEndsDisplayed(game, selectVersions("end"), finalVersions);
    expectDetailsDisplayed(game, selectVersions("gameDetails"));
  }
}

function expectShotsDisplayed(game, shots) {
  for (const shot of shots) {
    expect(game.shots.filter(({ id }) => id === shot.id)).toHaveLength(1);
  }
}

/** Ends that two devices created with one number are one end. */
function expectScoredEndsDisplayed(game, ends, finalVersions) {
  const unscoredIds = ends.filter(({ scorer }) => scorer === null).map(({ id }) => id);
  const displayedNumbers = game.ends
    .filter(({ scorer }) => scorer !== null)
    .map((end) => finalVersions.find(({ id }) => id === end.id).number);
  for (const end of ends.filter(({ id }) => !unscoredIds.includes(id))) {
    expect(displayedNumbers.filter((number) => number === end.number)).toHaveLength(1);
  }
}

function expectDetailsDisplayed(game, detailsVersions) {
  if (detailsVersions.length === 0) return;
  expect(detailsVersions).toContainEqual(expect.objectContaining(game.details));
}
