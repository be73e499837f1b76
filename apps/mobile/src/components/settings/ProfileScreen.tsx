import { useTranslation } from "@shotstone/i18n";

import { useProfile } from "../../queries/profileQueries";
import { CloseScreenButton, ErrorState, Screen, Skeleton, StackHeader } from "../common";
import { ProfileForm } from "./ProfileForm";

export function ProfileScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { data: profile, isError, refetch } = useProfile();

  if (profile) return <ProfileForm profile={profile} />;
  return (
    <Screen>
      <StackHeader
        title={t("profile.title")}
        leading={<CloseScreenButton label={t("common:actions.close")} />}
      />
      {isError ? <ErrorState onRetry={refetch} /> : <Skeleton heights={[72, 72, 72]} />}
    </Screen>
  );
}
