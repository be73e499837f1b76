import type { PurchaseOutcome, Purchases } from "@shotstone/mobile/src/services/appServices";
import { createEmitter } from "@shotstone/sync";

export type FakePurchaseState = {
  isUnlocked: boolean;
  /** How the next purchase ends. */
  outcome: PurchaseOutcome | "failed";
  /** Whether Restore finds an earlier purchase. */
  canRestore: boolean;
  /** Every call rejects while this is true. */
  isOffline: boolean;
  delayMs: number;
};

export interface FakePurchases extends Purchases {
  getState(): FakePurchaseState;
  setState(changes: Partial<FakePurchaseState>): void;
}

export function createFakePurchases(initialState: Partial<FakePurchaseState> = {}): FakePurchases {
  const changeEmitter = createEmitter();
  let state: FakePurchaseState = {
    isUnlocked: true,
    outcome: "purchased",
    canRestore: false,
    isOffline: false,
    delayMs: 0,
    ...initialState,
  };

  function setState(changes: Partial<FakePurchaseState>): void {
    state = { ...state, ...changes };
    changeEmitter.emit();
  }

  function assertOnline(): void {
    if (state.isOffline) throw new Error("The fake store is unreachable: isOffline is true");
  }

  async function waitForStore(): Promise<void> {
    if (state.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, state.delayMs));
    assertOnline();
  }

  return {
    getState: () => state,
    setState,

    async isUnlocked() {
      assertOnline();
      return state.isUnlocked;
    },

    async getPrice() {
      assertOnline();
      return "$9.99";
    },

    async purchaseUnlock() {
      await waitForStore();
      const { outcome } = state;
      if (outcome === "failed") throw new Error('The fake purchase failed: outcome is "failed"');
      if (outcome === "purchased") setState({ isUnlocked: true });
      return outcome;
    },

    async restorePurchase() {
      await waitForStore();
      if (state.canRestore) setState({ isUnlocked: true });
      return state.isUnlocked;
    },

    subscribeToChanges: changeEmitter.subscribe,
  };
}
