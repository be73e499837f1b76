import { type Game, getClosedEnds, getGameResult, hasRecordedPlay } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";

import { formatFinishQuestion } from "../game";
import type { Scoring } from "./useScoring";

export type QuestionAction = {
  label: string;
  variant: "primary" | "secondary" | "danger";
  onPress: () => void;
};

type FinishQuestion = { title: string; message?: string; actions: QuestionAction[] };

/** Returns the text and buttons of the current prompt if it offers to finish the game. */
export function useFinishQuestion(game: Game, scoring: Scoring): FinishQuestion | null {
  const { t } = useTranslation(["game", "scoring", "common"]);
  const { prompt, openPrompt, closePrompt, finishGame } = scoring;
  const closedEndCount = getClosedEnds(game).length;
  const isEmpty = !hasRecordedPlay(game);

  const title = isEmpty ? t("scoring:finish.discardQuestion") : formatFinishQuestion(t, game);
  const finish: QuestionAction = isEmpty
    ? { label: t("scoring:finish.discard"), variant: "danger", onPress: finishGame }
    : { label: t("finish.action"), variant: "primary", onPress: finishGame };

  function listFinishFirst(label: string, onPress: () => void): QuestionAction[] {
    return [finish, { label, variant: "secondary", onPress }];
  }

  function listFinishLast(label: string, onPress: () => void): QuestionAction[] {
    return [
      { label, variant: "primary", onPress },
      { ...finish, variant: "secondary" },
    ];
  }

  if (prompt === "idle") {
    return {
      title: t("scoring:finish.idleQuestion"),
      message: t("scoring:finish.idleMessage"),
      actions: listFinishLast(t("scoring:finish.resume"), closePrompt),
    };
  }
  if (prompt === "lastEnd") {
    const listActions = getGameResult(game.score) === "tie" ? listFinishLast : listFinishFirst;
    return {
      title,
      message: t("scoring:finish.endsPlayed", { count: closedEndCount }),
      actions: listActions(t("end.extra"), closePrompt),
    };
  }
  if (prompt !== "finish") return null;
  if (game.openEnd && game.openEnd.shots.length > 0) {
    return {
      title,
      message: t("scoring:finish.unscoredEnd", { number: game.openEnd.number }),
      actions: listFinishLast(t("scoring:finish.scoreEnd"), () => openPrompt("endScore")),
    };
  }
  return { title, actions: listFinishFirst(t("common:actions.cancel"), closePrompt) };
}
