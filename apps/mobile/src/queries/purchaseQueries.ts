import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";

import type { PurchaseOutcome, Purchases } from "../services/appServices";
import { useServices } from "../services/ServicesContext";
import { usePreference } from "./usePreference";

export type UnlockMethod = "purchase" | "restore";
export type UnlockOutcome = PurchaseOutcome | "restored" | "notFound";

const IS_UNLOCKED_KEY = ["external", "isUnlocked"] as const;

async function fetchIsUnlocked(purchases: Purchases, wasUnlocked: boolean): Promise<boolean> {
  if (await purchases.isUnlocked()) return true;
  // An offline store can report no purchase instead of failing. getPrice() does fail offline,
  // so only a reachable store revokes an unlock.
  if (wasUnlocked) await purchases.getPrice();
  return false;
}

/**
 * Returns the store's answer, or its last saved answer while the store is slow or unreachable.
 * It is undefined only while there is no saved unlock and the store has not responded.
 */
export function useIsUnlocked(): boolean | undefined {
  const { purchases } = useServices();
  const { value: wasUnlocked, setValue: setWasUnlocked } = usePreference("wasUnlocked");
  const { data, isFetched, refetch } = useQuery({
    queryKey: IS_UNLOCKED_KEY,
    queryFn: () => fetchIsUnlocked(purchases, wasUnlocked === true),
    enabled: wasUnlocked !== undefined,
    refetchOnWindowFocus: "always",
  });

  useEffect(() => purchases.subscribeToChanges(() => void refetch()), [purchases, refetch]);
  useEffect(() => {
    if (data !== undefined) setWasUnlocked(data);
  }, [data, setWasUnlocked]);

  if (!wasUnlocked && !isFetched) return undefined;
  return data ?? wasUnlocked;
}

export function useUnlockPrice(): UseQueryResult<string> {
  const { purchases } = useServices();
  return useQuery({ queryKey: ["external", "unlockPrice"], queryFn: () => purchases.getPrice() });
}

async function requestUnlock(purchases: Purchases, method: UnlockMethod): Promise<UnlockOutcome> {
  if (method === "purchase") return purchases.purchaseUnlock();
  return (await purchases.restorePurchase()) ? "restored" : "notFound";
}

export function useUnlockRequest(
  onUnlocked: (outcome: "purchased" | "restored") => void,
): UseMutationResult<UnlockOutcome, Error, UnlockMethod> {
  const { purchases } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (method) => requestUnlock(purchases, method),
    meta: { hasOwnErrorMessage: true },
    async onSuccess(outcome) {
      if (outcome !== "purchased" && outcome !== "restored") return;
      // A check that began before the purchase must not overwrite its result.
      await queryClient.cancelQueries({ queryKey: IS_UNLOCKED_KEY });
      queryClient.setQueryData(IS_UNLOCKED_KEY, true);
      onUnlocked(outcome);
    },
  });
}
