import type { Game } from "@shotstone/domain";
import { DoubleTapGuard, Icon } from "@shotstone/mobile/src/components/common";
import type { Scoring } from "@shotstone/mobile/src/components/scoring/useScoring";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { Pressable } from "react-native";

import { useButtonScale } from "../settings/useButtonScale";
import { LoggerHeader } from "./LoggerHeader";
import { LoggerToolbar } from "./LoggerToolbar";
import { ShotChoiceRows } from "./ShotChoiceRows";

const COLLAPSED_HEADER_SCALE = 1.2;
const COLLAPSED_TOOLBAR_SCALE = 1.4;

type LoggerPageProps = { game: Game; scoring: Scoring; onOpenMenu: () => void };

export function LoggerPage({ game, scoring, onOpenMenu }: LoggerPageProps) {
  const { scale } = useButtonScale();

  return (
    <DoubleTapGuard
      contentKey={scoring.controlsKey}
      isBusy={scoring.isSaving}
      className="flex-1 gap-[5px]"
    >
      <LoggerHeader
        game={game}
        stoneWarning={scoring.stoneWarning}
        isCollapsed={scale >= COLLAPSED_HEADER_SCALE}
      />
      {/* Replaces the swipe to the second page. */}
      <Pressable
        role="button"
        aria-label="More"
        onPress={() => onOpenMenu()}
        className="absolute top-0 right-0 h-10 w-10 items-center justify-center active:opacity-60"
      >
        <Icon icon={Ellipsis} />
      </Pressable>
      <ShotChoiceRows shotEntry={scoring.shotEntry} />
      <LoggerToolbar scoring={scoring} isCollapsed={scale >= COLLAPSED_TOOLBAR_SCALE} />
    </DoubleTapGuard>
  );
}
