import type { StoreKitModule } from "../../modules/store-kit";
import type { Purchases } from "./appServices";

/** The non-consumable product in App Store Connect. */
const PRODUCT_ID = "shotstone.unlock";

export function createStoreKitPurchases(storeKit: StoreKitModule): Purchases {
  return {
    isUnlocked: () => storeKit.isUnlocked(PRODUCT_ID),
    getPrice: () => storeKit.getPrice(PRODUCT_ID),
    purchaseUnlock: () => storeKit.purchaseUnlock(PRODUCT_ID),
    restorePurchase: () => storeKit.restorePurchase(PRODUCT_ID),
    subscribeToChanges(listener) {
      const subscription = storeKit.addListener("onChange", listener);
      return () => subscription.remove();
    },
  };
}
