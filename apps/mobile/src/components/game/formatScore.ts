export function formatScore(pointsFor: number, pointsAgainst: number): string {
  return `${pointsFor}–${pointsAgainst}`;
}
