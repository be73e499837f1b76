import type { TrendPoint } from "@shotstone/domain";

const TICK_STEP = 10;
const MIN_AXIS_SPAN = 20;

const DATE_LABEL_WIDTH = 34;

export type DateLabel = { text: string; x: number };

/** Returns the percentage axis: the narrowest range of round values that contains `points`. */
export function calculatePercentRange(points: TrendPoint[]): [min: number, max: number] {
  const percents = points.map((point) => point.percent);
  const lowest = Math.floor(Math.min(...percents) / TICK_STEP) * TICK_STEP;
  const highest = Math.ceil(Math.max(...percents) / TICK_STEP) * TICK_STEP;
  const min = Math.min(lowest, 100 - MIN_AXIS_SPAN);
  return [min, Math.max(highest, min + MIN_AXIS_SPAN)];
}

/** Keeps the first label of each run of equal texts, unless it would overlap the previous one. */
export function selectDateLabels(candidates: DateLabel[], chartWidth: number): DateLabel[] {
  const labels: DateLabel[] = [];
  let minX = 0;
  for (const [index, candidate] of candidates.entries()) {
    const x = Math.min(candidate.x, chartWidth - DATE_LABEL_WIDTH / 2);
    if (candidate.text === candidates[index - 1]?.text || x < minX) continue;
    labels.push({ text: candidate.text, x });
    minX = x + DATE_LABEL_WIDTH * 1.2;
  }
  return labels;
}
