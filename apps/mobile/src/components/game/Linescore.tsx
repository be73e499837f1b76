import {
  buildLinescore,
  type Game,
  type LinescoreCell,
  type LinescoreColumn,
  SIDES,
  type Side,
} from "@shotstone/domain";
import { type TFunction, useTranslation } from "@shotstone/i18n";
import { type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { useFontScale } from "../../theme";
import { Text } from "../common";
import { describeEndOutcome } from "./describeEndOutcome";

// At a font scale of 1, ten ends fit between the pinned columns on a 320 pt screen.
const MAX_FITTING_END_COUNT = 10;
const MIN_END_WIDTH = 18.5;
/** Separates two-digit headings, and leaves part of a column in view as a hint to scroll. */
const SCROLLING_END_WIDTH = 22;
const ROW_HEIGHT = 40;

function describeColumn(t: TFunction<"game">, game: Game, column: LinescoreColumn): string {
  const end = game.ends[column.endNumber - 1];
  const unplayedOutcome = t(game.status === "live" ? "end.notPlayed" : "end.notScored");
  const outcome = end ? describeEndOutcome(t, end, column.isOpen) : unplayedOutcome;
  const label = t("linescore.endLabel", { number: column.endNumber, outcome });
  const hammer = SIDES.find((side) => column[side].hasHammer);
  return hammer ? `${label}. ${t("scoreboard.hammer", { side: t(`side.${hammer}`) })}` : label;
}

function EndCell({ cell, side }: { cell: LinescoreCell; side: Side }) {
  if (cell.isSteal) {
    return (
      <View
        className={`w-full max-w-6 items-center rounded-md py-px ${side === "us" ? "bg-us" : "bg-them"}`}
      >
        <Text variant="heading" weight="bold" color="onWin">
          {cell.text}
        </Text>
      </View>
    );
  }
  const hasPoints = cell.points > 0;
  return (
    <>
      <Text
        variant="heading"
        weight={hasPoints ? "semibold" : "regular"}
        color={hasPoints ? "text" : "textSecondary"}
      >
        {cell.text}
      </Text>
      {cell.hasHammer && (
        <View className="absolute bottom-[3px] h-[5px] w-[5px] rounded-full bg-text" />
      )}
    </>
  );
}

type ColumnProps = { heading: string; isOpen?: boolean; renderCell: (side: Side) => ReactNode };

function Column({ heading, isOpen = false, renderCell }: ColumnProps) {
  const height = ROW_HEIGHT * useFontScale();
  return (
    <>
      <Text
        variant="caption"
        weight="medium"
        color={isOpen ? "text" : "textSecondary"}
        className="pb-1 text-center"
      >
        {heading}
      </Text>
      {SIDES.map((side) => (
        <View
          key={side}
          className={`items-center justify-center border-white/10 border-t ${isOpen ? "bg-white/10" : ""}`}
          style={{ height }}
        >
          {renderCell(side)}
        </View>
      ))}
    </>
  );
}

export function Linescore({ game }: { game: Game }) {
  const { t } = useTranslation("game");
  const scrollViewRef = useRef<ScrollView>(null);
  const columns = buildLinescore(game);
  const canOverflow = columns.length > MAX_FITTING_END_COUNT;
  const minWidth = (canOverflow ? SCROLLING_END_WIDTH : MIN_END_WIDTH) * useFontScale();

  function revealOpenLastEnd(): void {
    if (columns.at(-1)?.isOpen) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View className="flex-row items-end">
      <View aria-hidden>
        <Column
          heading=""
          renderCell={(side) => (
            <Text variant="caption" weight="semibold" color={side} className="self-start pr-1">
              {t(`side.${side}`)}
            </Text>
          )}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        indicatorStyle="white"
        onContentSizeChange={revealOpenLastEnd}
        className="flex-1"
        contentContainerClassName="grow"
      >
        {columns.map((column) => (
          <View
            key={column.endNumber}
            accessible
            role="img"
            aria-label={describeColumn(t, game, column)}
            style={{ flexGrow: 1, width: minWidth }}
          >
            <Column
              heading={String(column.endNumber)}
              isOpen={column.isOpen}
              renderCell={(side) => <EndCell cell={column[side]} side={side} />}
            />
          </View>
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t("linescore.totalLabel", game.score)}
        className={`min-w-[13%] ${canOverflow ? "border-white/20 border-l" : ""}`}
      >
        <Column
          heading={t("linescore.total")}
          renderCell={(side) => (
            <Text size={19} weight="bold" color={side}>
              {game.score[side]}
            </Text>
          )}
        />
      </View>
    </View>
  );
}
