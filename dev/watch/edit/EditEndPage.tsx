import type { End, GameFormat } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { formatDeleteEndQuestion } from "@shotstone/mobile/src/components/corrections/formatDeleteEndQuestion";
import type { GameWriter } from "@shotstone/mobile/src/components/scoring/useGameWriter";
import { useState } from "react";

import { EndScorePage } from "../game/EndScorePage";
import { WatchButton } from "../parts/WatchButton";
import { WatchPage } from "../parts/WatchPage";
import { formatEndScore } from "./formatEndScore";
import { ShotEntryPage } from "./ShotEntryPage";

type EditEndPageProps = Pick<GameWriter, "saveCommand"> & {
  end: End;
  gameFormat: GameFormat;
  onClose: () => void;
};

export function EditEndPage({ end, gameFormat, saveCommand, onClose }: EditEndPageProps) {
  const { t } = useTranslation("scoring");
  const [page, setPage] = useState<"score" | "addShot" | "delete" | null>(null);
  const endId = end.id;

  switch (page) {
    case "score":
      return (
        <EndScorePage
          endNumber={end.number}
          gameFormat={gameFormat}
          onSave={(score) => saveCommand({ type: "updateEnd", endId, ...score }, onClose)}
          onBack={() => setPage(null)}
        />
      );
    case "addShot":
      return (
        <ShotEntryPage
          title="Add shot"
          onSave={(shot) => saveCommand({ type: "addShot", endId, ...shot }, onClose)}
          onBack={() => setPage(null)}
        />
      );
    case "delete":
      return (
        <WatchPage title={formatDeleteEndQuestion(t, end)} onBack={() => setPage(null)}>
          <WatchButton
            variant="danger"
            label="Delete end"
            onPress={() => saveCommand({ type: "deleteEnd", endId }, onClose)}
          />
          <WatchButton label="Cancel" onPress={() => setPage(null)} />
        </WatchPage>
      );
    case null:
      return (
        <WatchPage title={`End ${end.number}`} message={formatEndScore(end)} onBack={onClose}>
          <WatchButton label="Change score" onPress={() => setPage("score")} />
          <WatchButton label="Add shot" onPress={() => setPage("addShot")} />
          <WatchButton variant="danger" label="Delete end" onPress={() => setPage("delete")} />
        </WatchPage>
      );
  }
}
