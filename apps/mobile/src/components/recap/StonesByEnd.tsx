import type { Game } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { Columns, SectionHeader, Text } from "../common";
import { EndCard } from "../game";
import { RECAP_TWO_COLUMN_MIN_WIDTH } from "./recapLayout";

export function StonesByEnd({ game }: { game: Game }) {
  const { t } = useTranslation("recap");
  const cards = game.ends.map((end) => (
    <EndCard key={end.id} end={end} isOpen={end.id === game.openEnd?.id} />
  ));
  const splitIndex = Math.ceil(cards.length / 2);

  return (
    <>
      <SectionHeader title={t("stones")} />
      {game.shots.length === 0 ? (
        <Text variant="secondary" className="px-1 pb-2">
          {t("noStones")}
        </Text>
      ) : (
        <Columns
          minWidth={RECAP_TWO_COLUMN_MIN_WIDTH}
          left={cards.slice(0, splitIndex)}
          right={cards.slice(splitIndex)}
        />
      )}
    </>
  );
}
