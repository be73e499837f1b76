import { type Game, getCurrentEndNumber } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { Button, DoubleTapGuard, Sheet, Text } from "../common";
import { EndScorePicker } from "./EndScorePicker";
import { useFinishQuestion } from "./useFinishQuestion";
import type { Scoring } from "./useScoring";

/** One sheet for every prompt, so that moving from one to the next presents no second modal. */
export function ScoringPromptSheet({ game, scoring }: { game: Game; scoring: Scoring }) {
  const { t } = useTranslation("scoring");
  const question = useFinishQuestion(game, scoring);

  return (
    <Sheet
      isVisible={scoring.prompt !== null}
      title={question?.title ?? t("endScore.title", { number: getCurrentEndNumber(game) })}
      onClose={scoring.closePrompt}
    >
      <DoubleTapGuard contentKey={scoring.controlsKey} className="gap-2">
        {question ? (
          <>
            {question.message !== undefined && (
              <Text color="textSecondary" className="px-1 pb-3">
                {question.message}
              </Text>
            )}
            {question.actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </>
        ) : (
          <EndScorePicker gameFormat={game.gameFormat} onSave={scoring.scoreEnd} />
        )}
      </DoubleTapGuard>
    </Sheet>
  );
}
