import type { EndScore, Scorer, Side } from "@shotstone/domain";
import { useState } from "react";

type EndScoreEntry = {
  side: Side | null;
  points: number | null;
  canSave: boolean;
  selectSide(side: Side | null): void;
  selectPoints(points: number): void;
  saveBlank(): void;
  saveScore(): void;
};

/** Who scored, and how many. A blank saves at once; a score needs both answers. */
export function useEndScoreEntry(
  onSave: (score: EndScore) => void,
  initialScore?: { scorer: Scorer | null; points: number },
): EndScoreEntry {
  const initialScorer = initialScore?.scorer ?? null;
  const [side, setSide] = useState(initialScorer === "blank" ? null : initialScorer);
  const [points, setPoints] = useState(initialScore?.points || null);
  const score = side !== null && points !== null ? { scorer: side, points } : null;

  return {
    side,
    points,
    canSave: score !== null,
    selectSide: setSide,
    selectPoints: setPoints,
    saveBlank: () => onSave({ scorer: "blank", points: 0 }),
    saveScore: () => score && onSave(score),
  };
}
