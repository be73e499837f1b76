import { type Game, getGameResult, hasRecordedPlay } from "@shotstone/domain";
import type { TFunction } from "@shotstone/i18n";

/** English says "an 8–4 win" but "a 7–4 win". */
const VOWEL_SOUND_SCORES = [8, 11, 18];

/** Returns the confirmation that states the result, such as "Finish as a 5–6 loss?". */
export function formatFinishQuestion(t: TFunction<"game">, game: Game): string {
  if (!hasRecordedPlay(game)) return t("finish.abandoned");
  const suffix = VOWEL_SOUND_SCORES.includes(game.score.us) ? "_vowel" : "";
  return t(`finish.${getGameResult(game.score)}${suffix}`, game.score);
}
