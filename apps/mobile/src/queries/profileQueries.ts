import type { Profile, WatchSettings } from "@shotstone/domain";
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { useDevice } from "../device/DeviceProvider";
import {
  getProfile,
  getWatchSettings,
  updateProfile,
} from "../repositories/shared/profileRepository";

export function useProfile(): UseQueryResult<Profile> {
  const { store } = useDevice();
  return useQuery({ queryKey: ["shared", "profile"], queryFn: () => getProfile(store) });
}

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<Profile>> {
  const { store } = useDevice();
  return useMutation({ mutationFn: (changes) => updateProfile(store, changes) });
}

export function useWatchSettings(): UseQueryResult<WatchSettings> {
  const { store } = useDevice();
  return useQuery({
    queryKey: ["shared", "watchSettings"],
    queryFn: () => getWatchSettings(store),
  });
}
