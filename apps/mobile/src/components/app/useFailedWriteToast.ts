import { useTranslation } from "@shotstone/i18n";
import type { QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useShowToast } from "../common";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: { hasOwnErrorMessage?: boolean };
  }
}

/** Reports every failed mutation, except those with `meta.hasOwnErrorMessage`. */
export function useFailedWriteToast(queryClient: QueryClient | undefined): void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  useEffect(() => {
    return queryClient?.getMutationCache().subscribe((event) => {
      const hasFailed = event.type === "updated" && event.action.type === "error";
      if (hasFailed && !event.mutation.meta?.hasOwnErrorMessage) {
        showToast(t("errors.writeFailed"), "error");
      }
    });
  }, [queryClient, showToast, t]);
}
