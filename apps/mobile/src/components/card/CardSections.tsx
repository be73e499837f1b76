import type { PlayerCard } from "../../repositories/history/cardRepository";
import { Columns } from "../common";
import { CallTurnCard, HammerCard } from "../game";
import { FirstHammerCard } from "./FirstHammerCard";
import { GamePhaseCard } from "./GamePhaseCard";
import { LastFiveCard } from "./LastFiveCard";
import { PlayerPanel } from "./PlayerPanel";
import { PositionCard } from "./PositionCard";
import { PracticeCard } from "./PracticeCard";
import { TrendCard } from "./TrendCard";

export function CardSections({ card }: { card: PlayerCard }) {
  return (
    <Columns
      left={
        <>
          <PlayerPanel card={card} />
          <LastFiveCard games={card.latestGames} />
          <TrendCard trend={card.trend} />
        </>
      }
      right={
        <>
          <CallTurnCard counts={card.counts} />
          {card.practiceFocus && <PracticeCard focus={card.practiceFocus} />}
          <GamePhaseCard counts={card.counts} />
          <HammerCard counts={card.counts} />
          <FirstHammerCard splits={card.firstHammerSplits} />
          <PositionCard splits={card.positionSplits} />
        </>
      }
    />
  );
}
