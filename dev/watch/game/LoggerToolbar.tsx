import { Icon, Text } from "@shotstone/mobile/src/components/common";
import type { Scoring } from "@shotstone/mobile/src/components/scoring/useScoring";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Flag from "lucide-react-native/icons/flag";
import Undo2 from "lucide-react-native/icons/undo-2";
import { Pressable, View } from "react-native";

import { WatchButton } from "../parts/WatchButton";
import { formatShot } from "./formatShot";

type LoggerToolbarProps = {
  scoring: Scoring;
  /** Leaves Undo last and Finish game to the second page. */
  isCollapsed: boolean;
};

export function LoggerToolbar({ scoring, isCollapsed }: LoggerToolbarProps) {
  const { draft, undoTap } = scoring.shotEntry;

  if (draft.step !== "call") {
    return (
      <Pressable
        role="button"
        aria-label={`Back, ${formatShot(draft)}`}
        onPress={undoTap}
        className={`flex-row items-center justify-center gap-1 pr-2 active:opacity-60 ${isCollapsed ? "h-9" : "h-[46px]"}`}
      >
        <Icon icon={ChevronLeft} size={18} />
        <Text size={17} color="textSecondary">
          {formatShot(draft)}
        </Text>
      </Pressable>
    );
  }
  return (
    <View className="h-[46px] flex-row gap-1 px-4">
      {!isCollapsed && (
        <WatchButton
          icon={Undo2}
          spokenLabel="Undo last"
          isDisabled={!scoring.canUndo}
          onPress={scoring.undoLastAction}
          className="w-[46px] rounded-full"
        />
      )}
      <WatchButton
        variant="primary"
        label="End score"
        size={isCollapsed ? 22 : 17}
        onPress={() => scoring.openPrompt("endScore")}
        className="flex-1 rounded-full"
      />
      {!isCollapsed && (
        <WatchButton
          icon={Flag}
          spokenLabel="Finish game"
          onPress={() => scoring.openPrompt("finish")}
          className="w-[46px] rounded-full"
        />
      )}
    </View>
  );
}
