import { type Profile, profileSchema } from "@shotstone/domain";
import { type UseFormReturn, useForm } from "react-hook-form";
import type { z } from "zod";

import { useUpdateProfile } from "../../queries/profileQueries";
import { createFormResolver } from "../common";

type ProfileFormState = {
  form: UseFormReturn<z.input<typeof profileSchema>, unknown, Profile>;
  saveProfile(values: Profile): Promise<void>;
};

export function useProfileForm(profile: Profile): ProfileFormState {
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({ resolver: createFormResolver(profileSchema), defaultValues: profile });

  /** Saves only the edited fields, so that a name changed on the watch meanwhile is kept. */
  function saveProfile(values: Profile): Promise<void> {
    const changes: Partial<Profile> = {};
    for (const fieldName of profileSchema.keyof().options) {
      if (form.getFieldState(fieldName).isDirty) changes[fieldName] = values[fieldName];
    }
    return updateProfile(changes);
  }

  return { form, saveProfile };
}
