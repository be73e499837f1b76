import { type EndScore, type GameFormat, SIDES } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import { listPointRows } from "@shotstone/mobile/src/components/scoring/listPointRows";
import { useEndScoreEntry } from "@shotstone/mobile/src/components/scoring/useEndScoreEntry";

import { WatchButton } from "../parts/WatchButton";
import { WatchButtonRow } from "../parts/WatchButtonRow";
import { WatchPage } from "../parts/WatchPage";

type EndScorePageProps = {
  endNumber: number;
  gameFormat: GameFormat;
  onSave: (score: EndScore) => void;
  onBack: () => void;
};

export function EndScorePage({ endNumber, gameFormat, onSave, onBack }: EndScorePageProps) {
  const { t } = useTranslation(["game", "scoring"]);
  const entry = useEndScoreEntry(onSave);

  if (entry.side === null) {
    return (
      <WatchPage title={`E${endNumber} · Who scored?`} onBack={onBack}>
        <WatchButtonRow flex={2}>
          {SIDES.map((side) => (
            <WatchButton
              key={side}
              label={t(`side.${side}`)}
              size={34}
              onPress={() => entry.selectSide(side)}
            />
          ))}
        </WatchButtonRow>
        <WatchButton label="Blank" spokenLabel="Blank end" onPress={entry.saveBlank} />
      </WatchPage>
    );
  }
  return (
    <WatchPage
      title={`${t(`side.${entry.side}`)}: how many?`}
      onBack={() => entry.selectSide(null)}
    >
      {listPointRows(gameFormat).map((row) => (
        <WatchButtonRow key={row[0]}>
          {row.map((points) => (
            <WatchButton
              key={points}
              variant={points === entry.points ? "primary" : "secondary"}
              label={String(points)}
              spokenLabel={t("scoring:endScore.points", { count: points })}
              onPress={() => entry.selectPoints(points)}
            />
          ))}
        </WatchButtonRow>
      ))}
      <WatchButton
        variant="primary"
        label="Save"
        isDisabled={!entry.canSave}
        onPress={entry.saveScore}
      />
    </WatchPage>
  );
}
