import { CloudError } from "../cloud/cloudError";
import type { CloudStore } from "../cloud/cloudStore";
import { runWithTimeout } from "../cloud/runWithTimeout";
import type { SyncRepository } from "./syncRepository";

const REQUEST_TIMEOUT_MS = 30_000;
// One page holds up to 1,000 records and can take a store several requests.
const PAGE_TIMEOUT_MS = 120_000;

export interface AccountBoundStore extends Pick<CloudStore, "listRecords" | "putRecord"> {
  /** Asks for authorization and records the user's consent for the signed-in account. */
  bindCurrentAccount(): Promise<void>;
}

/**
 * The only path from the sync algorithm to the cloud. A call goes out only while `isActive()`,
 * only to the account that the user consented to, and with a timeout.
 */
export function createAccountBoundStore(
  cloudStore: CloudStore,
  repository: SyncRepository,
  isActive: () => boolean,
): AccountBoundStore {
  let boundAccountId: string | null = null;

  function assertActive(): void {
    if (!isActive()) throw new Error("Sync was turned off or stopped during a round");
  }

  function callCloud<Result>(call: () => Promise<Result>, timeoutMs: number): Promise<Result> {
    assertActive();
    return runWithTimeout(call, timeoutMs);
  }

  async function checkAccount({ hasNewConsent }: { hasNewConsent: boolean }): Promise<void> {
    const cloud = await callCloud(() => cloudStore.getStatus(), REQUEST_TIMEOUT_MS);
    if (cloud.status !== "ok") {
      const code = cloud.status === "error" ? "unavailable" : cloud.status;
      throw new CloudError(code, `getStatus returned "${cloud.status}"`);
    }

    boundAccountId ??= await repository.getAccountId();
    if (cloud.accountId === boundAccountId) return;
    if (boundAccountId !== null && !hasNewConsent) {
      throw new CloudError("accountChanged", "accountId differs from the stored accountId");
    }
    await repository.saveAccountId(cloud.accountId);
    boundAccountId = cloud.accountId;
  }

  return {
    async bindCurrentAccount() {
      assertActive();
      // No timeout: the consent prompt stays open for as long as the user needs.
      await cloudStore.requestAuthorization();
      await checkAccount({ hasNewConsent: true });
    },

    async listRecords(sinceCursor) {
      await checkAccount({ hasNewConsent: false });
      return callCloud(() => cloudStore.listRecords(sinceCursor), PAGE_TIMEOUT_MS);
    },

    async putRecord(record) {
      await checkAccount({ hasNewConsent: false });
      await callCloud(() => cloudStore.putRecord(record), REQUEST_TIMEOUT_MS);
    },
  };
}
