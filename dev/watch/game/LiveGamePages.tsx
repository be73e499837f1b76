import { type Game, getCurrentEndNumber, type WatchSettings } from "@shotstone/domain";
import { useFinishQuestion } from "@shotstone/mobile/src/components/scoring/useFinishQuestion";
import { useScoring } from "@shotstone/mobile/src/components/scoring/useScoring";
import { useState } from "react";

import { WatchButton } from "../parts/WatchButton";
import { WatchPage } from "../parts/WatchPage";
import { EndScorePage } from "./EndScorePage";
import { GameMenuPage } from "./GameMenuPage";
import { LoggerPage } from "./LoggerPage";

export function LiveGamePages({ game, settings }: { game: Game; settings: WatchSettings }) {
  const scoring = useScoring(game, settings.haptics);
  const question = useFinishQuestion(game, scoring);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (isMenuOpen) {
    return (
      <GameMenuPage
        game={game}
        settings={settings}
        scoring={scoring}
        onClose={() => setIsMenuOpen(false)}
      />
    );
  }
  if (question) {
    return (
      <WatchPage title={question.title} message={question.message} onBack={scoring.closePrompt}>
        {question.actions.map((action) => (
          <WatchButton key={action.label} {...action} />
        ))}
      </WatchPage>
    );
  }
  if (scoring.prompt === "endScore") {
    return (
      <EndScorePage
        endNumber={getCurrentEndNumber(game)}
        gameFormat={game.gameFormat}
        onSave={scoring.scoreEnd}
        onBack={scoring.closePrompt}
      />
    );
  }
  return <LoggerPage game={game} scoring={scoring} onOpenMenu={() => setIsMenuOpen(true)} />;
}
