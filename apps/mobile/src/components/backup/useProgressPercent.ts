import type { ProgressListener } from "@shotstone/sync";
import { useState } from "react";

/** Holds a task's progress as a whole percentage, which limits the task to 100 renders. */
export function useProgressPercent(): { percent: number; setProgress: ProgressListener } {
  const [percent, setPercent] = useState(0);
  return { percent, setProgress: (fraction) => setPercent(Math.round(fraction * 100)) };
}
