import type { End } from "@shotstone/domain";

export function formatEndScore({ scorer, points }: End): string {
  if (scorer === null) return "Score end";
  if (scorer === "blank") return "Blank";
  return `${scorer === "us" ? "Us" : "Them"} ${points}`;
}
