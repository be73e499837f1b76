import {
  type GameSummary,
  MAX_BUTTON_SCALE,
  MIN_BUTTON_SCALE,
  type WatchSettings,
} from "@shotstone/domain";
import { useDevice } from "@shotstone/mobile/src/device/DeviceProvider";
import type { Device } from "@shotstone/mobile/src/device/openDevice";
import type { PreferenceKey } from "@shotstone/mobile/src/queries/usePreference";
import { listLatestGames } from "@shotstone/mobile/src/repositories/history/gameSummaryRepository";
import {
  getWatchSettings,
  updateProfile,
  updateWatchSettings,
} from "@shotstone/mobile/src/repositories/shared/profileRepository";
import type { LocalStore } from "@shotstone/mobile/src/repositories/store/localStore";
import type { KeyValueStorage } from "@shotstone/sync";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

const SYNC_QUESTION_KEY: PreferenceKey = "hasSeenWelcome";

/** Until its first pull a watch stamps settings with the epoch, so that those in the cloud win. */
function getSettingsStore({ store, syncService }: Device): LocalStore {
  const hasPulled = syncService.getState().lastSyncAt !== null;
  return hasPulled ? store : { ...store, clock: { getTime: () => 0 } };
}

export function useUpdateWatchSettings(): UseMutationResult<void, Error, Partial<WatchSettings>> {
  const device = useDevice();
  return useMutation({
    mutationFn: (changes) => updateWatchSettings(getSettingsStore(device), changes),
  });
}

/** Changes the stored scale by one tenth. The scope queues quick steps, so that each one counts. */
export function useStepButtonScale(): UseMutationResult<void, Error, 1 | -1> {
  const device = useDevice();
  return useMutation({
    scope: { id: "buttonScale" },
    async mutationFn(direction) {
      const settings = await getWatchSettings(device.store);
      const scale = (Math.round(settings.buttonScale * 10) + direction) / 10;
      const buttonScale = Math.min(Math.max(scale, MIN_BUTTON_SCALE), MAX_BUTTON_SCALE);
      await updateWatchSettings(getSettingsStore(device), { buttonScale });
    },
  });
}

export function useUpdateDisplayName(): UseMutationResult<void, Error, string> {
  const device = useDevice();
  return useMutation({
    mutationFn: (displayName) => updateProfile(getSettingsStore(device), { displayName }),
  });
}

export function useLastGame(): UseQueryResult<GameSummary | null> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["history", "lastGame"],
    queryFn: async () => (await listLatestGames(store, {}, 1))[0] ?? null,
  });
}

type SyncQuestion = {
  /** Undefined until the stored answer has been read. */
  isAnswered: boolean | undefined;
  saveAnswer(shouldSync: boolean): void;
};

export function useSyncQuestion(storage: KeyValueStorage): SyncQuestion {
  const { syncService } = useDevice();
  const { data: isAnswered, refetch } = useQuery({
    queryKey: ["external", SYNC_QUESTION_KEY],
    queryFn: async () => (await storage.getItem(SYNC_QUESTION_KEY)) !== null,
  });
  const { mutate: saveAnswer } = useMutation({
    async mutationFn(shouldSync: boolean) {
      if (shouldSync) void syncService.enable();
      await storage.setItem(SYNC_QUESTION_KEY, "true");
    },
    onSuccess: () => refetch(),
  });
  return { isAnswered, saveAnswer };
}
