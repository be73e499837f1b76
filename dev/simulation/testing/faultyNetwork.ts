import { CloudError } from "@shotstone/sync";

import { dropNotifications } from "../../testing/openTestDevice";

/** Everything but the network runs in microtasks, so one turn of the event loop completes it. */
export function waitForPendingWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Holds every listing and upload until the simulation delivers it, with or without a fault. */
export function createFaultyNetwork(cloud) {
  // A request without a `caller` is still in transit, but nothing waits for its response.
  const requests = [];

  function connectDevice(deviceName) {
    const store = dropNotifications(cloud.createStore(deviceName));
    function sendRequest(execute, hasCursor) {
      return new Promise((resolve, reject) => {
        requests.push({ execute, hasCursor, caller: { deviceName, resolve, reject } });
      });
    }
    return {
      ...store,
      listRecords: (cursor) => sendRequest(() => store.listRecords(cursor), cursor !== null),
      putRecord: (record) => sendRequest(() => store.putRecord(record), false),
    };
  }

  async function deliverRequest(requestIndex, fault) {
    if (requests.length === 0) return;
    const [{ execute, hasCursor, caller }] = requests.splice(requestIndex % requests.length, 1);

    if (fault === "duplicate" || fault === "reordering") requests.push({ execute });
    if (fault === "lostAcknowledgement") await execute();

    if (fault === "none" || fault === "duplicate") {
      const response = await execute();
      caller?.resolve(response);
    } else {
      const code = fault === "expiredCursor" && hasCursor ? "cursorExpired" : "offline";
      caller?.reject(new CloudError(code, `Injected fault "${fault}"`));
    }
  }

  /** Delivers the matching requests, and the matching ones that their responses cause. */
  async function deliverRequests(isMatch) {
    await waitForPendingWork();
    while (requests.some(isMatch)) {
      await deliverRequest(requests.findIndex(isMatch), "none");
      await waitForPendingWork();
    }
  }

  return {
    connectDevice,
    deliverRequest,
    deliverAllRequests: () => deliverRequests(() => true),
    deliverRequestsOf: (name) => deliverRequests(({ caller }) => caller?.deviceName === name),
    disconnectDevice(deviceName) {
      for (const request of requests) {
        if (request.caller?.deviceName === deviceName) request.caller = undefined;
      }
    },
  };
}
