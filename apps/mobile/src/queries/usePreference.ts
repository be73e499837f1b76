import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "../services/ServicesContext";

/** The switches that this device remembers. Each is off until it is first set. */
export type PreferenceKey =
  "hasSeenWelcome" | "wasUnlocked" | "isOpponentHidden" | "isPlayerNameHidden";

type Preference = {
  /** Undefined until the stored value has been read. */
  value: boolean | undefined;
  setValue(value: boolean): void;
};

export function usePreference(key: PreferenceKey): Preference {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ["external", "preference", key] as const;

  const { data: value } = useQuery({
    queryKey,
    queryFn: async () => (await keyValueStorage.getItem(key)) === "true",
    throwOnError: true,
  });
  const { mutate: setValue } = useMutation({
    mutationFn: (nextValue: boolean) => keyValueStorage.setItem(key, String(nextValue)),
    onMutate: (nextValue) => queryClient.setQueryData(queryKey, nextValue),
  });
  return { value, setValue };
}
