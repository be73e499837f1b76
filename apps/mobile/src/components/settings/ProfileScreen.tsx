import { useTranslation } from "@shotstone/i18n";

import { useProfile } from "../../queries/profileQueries";
import { ErrorState, Screen, Skeleton, StackHeader } from "../common";
import { ProfileForm } from "./ProfileForm";

export function ProfileScreen() {
  const { t } = useTranslation("settings");
  const { data: profile, isError, refetch } = useProfile();

  if (profile) return <ProfileForm profile={profile} />;
  return (
    <Screen>
      <StackHeader title={t("profile.title")} />
      {isError ? <ErrorState onRetry={refetch} /> : <Skeleton heights={[72, 72, 72]} />}
    </Screen>
  );
}
