import { CloudError, type CloudStore } from "@shotstone/sync";

import type { CloudKitModule, CloudKitResult } from "../../modules/cloud-kit";

function unwrapResult<Value>(result: CloudKitResult<Value>): Value {
  if (!("error" in result)) return result.value;
  const { code, message, retryAfterMs } = result.error;
  throw new CloudError(code, message, { retryAfterMs });
}

/** Conflicts, cursors and the zone are handled in Swift, in the code that the watch also runs. */
export function createCloudKitStore(cloudKit: CloudKitModule): CloudStore {
  return {
    listRecords: async (sinceCursor) => unwrapResult(await cloudKit.listRecords(sinceCursor)),
    async putRecord(record) {
      unwrapResult(await cloudKit.putRecord(JSON.stringify(record)));
    },
    getStatus: () => cloudKit.getStatus(),
    async requestAuthorization() {
      unwrapResult(await cloudKit.requestAuthorization());
    },
    subscribeToChanges(listener) {
      const subscription = cloudKit.addListener("onChange", listener);
      return () => subscription.remove();
    },
  };
}
