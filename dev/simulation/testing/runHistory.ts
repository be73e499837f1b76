import { listStoredRecords } from "../../testing/openTestDevice";
import { createFaultyNetwork, waitForPendingWork } from "./faultyNetwork";
import { expectDevicesToAgree, expectItemsDisplayedOnce, expectNoLostWrite } from "./invariants";
import { openSimulatedDevice } from "./simulatedDevice";
import { runUserCommand, startUserGame } from "./userActions";
import { createWriteLog } from "./writeLog";

const DEVICE_NAMES = ["watch", "phone", "tablet"];

function createIdSequence() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `aaaaaaaa-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
  };
}

async function syncWithoutFaults(device, network) {
  void device.service.pullChanges();
  await network.deliverRequestsOf(device.name);
}

async function runStep(step, { devices, network, writeLog }) {
  const device = devices[step.deviceIndex];
  const actionsByType = {
    startGame: () => startUserGame(device, writeLog),
    runCommand: () => runUserCommand(device, writeLog, step),
    deliverRequest: () => network.deliverRequest(step.requestIndex, step.fault),
    syncWithoutFaults: () => syncWithoutFaults(device, network),
    pull: () => void device.service.pullChanges(),
    syncNow: () => void device.service.syncNow(),
    restart: () => device.restartApp(),
    failStatement: () => device.failStatementAfter(step.statementCount),
    advanceClocks() {
      for (const { store } of devices) store.clock.advanceTime(step.durationMs);
    },
  };
  await actionsByType[step.type]();
  await waitForPendingWork();
}

/** Uses only ordinary pulls, because a full listing would repair a lost record and hide the bug. */
async function endFaults(devices, network) {
  for (const device of devices) device.failStatementAfter(Number.POSITIVE_INFINITY);
  for (const device of devices) await syncWithoutFaults(device, network);
  await network.deliverAllRequests();
  // Twice, because a pull that closes a game in play makes its scoring device write.
  for (const device of [...devices, ...devices]) await syncWithoutFaults(device, network);
}

/** The only writes that no user makes: `keepGameLive` copies a live game and its details. */
async function logGamesKeptLive({ store }, writeLog) {
  const records = await listStoredRecords(store);
  writeLog.addCopies(
    records.filter(({ recordType, status }) => status === "live" || recordType === "gameDetails"),
  );
}

/** Plays one history on three devices that share `cloud`, and throws if an invariant fails. */
export async function runHistory({ clockOffsets, steps }, cloud) {
  const network = createFaultyNetwork(cloud);
  const writeLog = createWriteLog();
  const createId = createIdSequence();
  const devices = [];
  for (const [index, name] of DEVICE_NAMES.entries()) {
    const clockOffset = clockOffsets[index];
    devices.push(await openSimulatedDevice({ name, network, clockOffset, createId }));
  }
  const [watch, phone] = devices;

  try {
    await startUserGame(watch, writeLog);
    for (const step of steps) await runStep(step, { devices, network, writeLog });
    await endFaults(devices, network);
    await logGamesKeptLive(phone, writeLog);

    await expectDevicesToAgree(devices);
    await expectNoLostWrite(phone.store, writeLog.listFinalVersions());
    await expectItemsDisplayedOnce(phone.store, writeLog.listFinalVersions());
  } finally {
    for (const { service, store } of devices) {
      service.stop();
      await store.database.close();
    }
  }
}
