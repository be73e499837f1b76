import type { ShotRecord } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import type { GameWriter } from "@shotstone/mobile/src/components/scoring/useGameWriter";
import { useState } from "react";

import { formatShot } from "../game/formatShot";
import { WatchButton } from "../parts/WatchButton";
import { WatchPage } from "../parts/WatchPage";
import { ShotEntryPage } from "./ShotEntryPage";

type EditShotPageProps = Pick<GameWriter, "saveCommand"> & {
  shot: ShotRecord;
  onClose: () => void;
};

export function EditShotPage({ shot, saveCommand, onClose }: EditShotPageProps) {
  const { t } = useTranslation("game");
  const [isChanging, setIsChanging] = useState(false);
  const shotId = shot.id;

  if (isChanging) {
    return (
      <ShotEntryPage
        title="Change shot"
        onSave={(input) => saveCommand({ type: "updateShot", shotId, ...input }, onClose)}
        onBack={() => setIsChanging(false)}
      />
    );
  }
  return (
    <WatchPage title={formatShot(shot)} message={t(`rating.${shot.result}`)} onBack={onClose}>
      <WatchButton label="Change shot" onPress={() => setIsChanging(true)} />
      <WatchButton
        variant="danger"
        label="Delete shot"
        onPress={() => saveCommand({ type: "deleteShot", shotId }, onClose)}
      />
    </WatchPage>
  );
}
