import { type MutationStatus, useMutation } from "@tanstack/react-query";

import { useDevice } from "../../device/DeviceProvider";
import {
  previewRestore,
  type RestorePreview,
  restoreRecords,
} from "../../repositories/backup/restoreRepository";
import { useServices } from "../../services/ServicesContext";
import { useExclusiveAction } from "../common";
import { useProgressPercent } from "./useProgressPercent";

type Restore = {
  /** True while the picker is open, and while the picked file is validated. */
  isReading: boolean;
  readError: Error | null;
  preview: RestorePreview | null;
  restoreStatus: MutationStatus;
  /** The progress of reading or of restoring, whichever is running. */
  percent: number;
  chooseFile(): void;
  restoreBackup(preview: RestorePreview): void;
};

export function useRestore(): Restore {
  const { store } = useDevice();
  const { filePicker } = useServices();
  const { percent, setProgress } = useProgressPercent();
  const commonOptions = {
    meta: { hasOwnErrorMessage: true },
    onMutate: () => setProgress(0),
    // Releases the backup's records as soon as the screen closes.
    gcTime: 0,
  };

  const readMutation = useMutation({
    ...commonOptions,
    async mutationFn() {
      const file = await filePicker.pickFile();
      return file && previewRestore(store, file, setProgress);
    },
  });
  const restoreMutation = useMutation({
    ...commonOptions,
    mutationFn: ({ records }: RestorePreview) => restoreRecords(store, records, setProgress),
  });
  const chooseFile = useExclusiveAction<void>(readMutation.mutateAsync);
  const restoreBackup = useExclusiveAction(restoreMutation.mutateAsync);

  return {
    isReading: readMutation.isPending,
    readError: readMutation.error,
    preview: readMutation.data ?? null,
    restoreStatus: restoreMutation.status,
    percent,
    chooseFile,
    restoreBackup,
  };
}
