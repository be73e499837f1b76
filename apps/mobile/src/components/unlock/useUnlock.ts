import { useTranslation } from "@shotstone/i18n";

import {
  type UnlockMethod,
  type UnlockOutcome,
  useUnlockPrice,
  useUnlockRequest,
} from "../../queries/purchaseQueries";
import { useExclusiveAction, useShowToast } from "../common";

export type UnlockNotice =
  Exclude<UnlockOutcome, "purchased" | "restored"> | `${UnlockMethod}Failed` | "priceFailed";

export type Unlock = {
  /** Undefined while it loads, and after it has failed to. */
  price: string | undefined;
  isPriceLoading: boolean;
  reloadPrice(): void;
  /** The request that the store has not answered yet. */
  activeMethod: UnlockMethod | null;
  notice: UnlockNotice | null;
  requestUnlock(method: UnlockMethod): void;
};

export function useUnlock(): Unlock {
  const { t } = useTranslation("unlock");
  const showToast = useShowToast();
  const priceQuery = useUnlockPrice();
  const request = useUnlockRequest((outcome) => showToast(t(`success.${outcome}`)));
  const requestUnlock = useExclusiveAction(request.mutateAsync);

  function getNotice(): UnlockNotice | null {
    if (request.isError) return `${request.variables}Failed`;
    if (request.data === "purchased" || request.data === "restored") return null;
    return request.data ?? (priceQuery.isError ? "priceFailed" : null);
  }

  return {
    price: priceQuery.data,
    isPriceLoading: priceQuery.isFetching,
    reloadPrice: priceQuery.refetch,
    activeMethod: request.isPending ? request.variables : null,
    notice: getNotice(),
    requestUnlock,
  };
}
