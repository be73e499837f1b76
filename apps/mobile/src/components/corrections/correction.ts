import type { End, ShotRecord } from "@shotstone/domain";

/** The correction that the user has opened. */
export type Correction =
  | { type: "addEnd" }
  | { type: "updateEnd" | "deleteEnd" | "addShot"; end: End }
  | { type: "updateShot"; end: End; shot: ShotRecord };
