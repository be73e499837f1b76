import type { Purchases } from "./appServices";

/** Google Play charges for the download, so an installed Android app is already unlocked. */
export const paidDownloadPurchases: Purchases = {
  isUnlocked: async () => true,
  getPrice: () => Promise.reject(new Error("A paid download has no in-app product")),
  purchaseUnlock: async () => "purchased",
  restorePurchase: async () => true,
  subscribeToChanges: () => () => {},
};
