import type { Game, ShotRecord } from "@shotstone/domain";
import { useTranslation } from "@shotstone/i18n";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { Banner, Chip, Text } from "../common";
import { ResultRing } from "../game";
import type { Scoring } from "./useScoring";

const MAX_VISIBLE_STONES = 3;

function EndStones({ shots }: { shots: ShotRecord[] }) {
  const { t } = useTranslation("scoring");
  const hiddenCount = shots.length - MAX_VISIBLE_STONES;

  if (shots.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t("stoneCount", { count: shots.length })}
      className="flex-row items-center gap-1"
    >
      {hiddenCount > 0 && <Text variant="secondary">{`+${hiddenCount}`}</Text>}
      {shots.slice(-MAX_VISIBLE_STONES).map((shot) => (
        <ResultRing key={shot.id} result={shot.result} size={28} />
      ))}
    </View>
  );
}

/** The current step's question, with this end's stones on step 1 and Back on the later steps. */
export function ShotStepHeader({ game, scoring }: { game: Game; scoring: Scoring }) {
  const { t } = useTranslation(["scoring", "game"]);
  const { draft, undoTap } = scoring.shotEntry;

  if (draft.step === "call" && scoring.stoneWarning) {
    return <Banner icon={TriangleAlert} message={`${scoring.stoneWarning}. ${t("stoneHint")}`} />;
  }

  const question = (
    <Text role="heading" variant="heading" className="flex-1 pl-1">
      {t(`question.${draft.step}`)}
    </Text>
  );
  if (draft.step === "call") {
    return (
      <View className="flex-row items-center gap-2 pr-1">
        {question}
        <EndStones shots={game.openEnd?.shots ?? []} />
      </View>
    );
  }

  const call = t(`game:call.${draft.call}`);
  const taps = draft.step === "turn" ? call : `${call} · ${t(`game:shooting.split.${draft.turn}`)}`;
  return (
    <View className="flex-row items-center gap-2">
      <Chip
        isActive
        icon={ChevronLeft}
        label={taps}
        accessibilityLabel={t("back", { taps })}
        onPress={undoTap}
      />
      {question}
    </View>
  );
}
