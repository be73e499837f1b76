import {
  GAME_FORMATS,
  MAX_END_POINTS,
  plannedEndsSchema,
  SHOT_CALLS,
  SHOT_POINTS,
  SHOT_TURNS,
  SIDES,
  textSchema,
} from "@shotstone/domain";
import { z } from "zod";

const pointsSchema = z.int().min(0);

const entrySchema = z
  .object({
    id: z.string(),
    event: textSchema,
    date: z.iso.date(),
    gameFormat: z.enum(GAME_FORMATS),
    team: textSchema,
    opponent: textSchema,
    league: textSchema,
    plannedEnds: plannedEndsSchema,
    hammerFirstEnd: z.enum(SIDES),
    ends: z.array(
      z
        .object({ us: pointsSchema, them: pointsSchema })
        .refine((end) => end.us === 0 || end.them === 0, "us or them must be 0"),
    ),
    shots: z.array(
      z.object({
        endNumber: z.int().min(1),
        call: z.enum(SHOT_CALLS),
        turn: z.enum(SHOT_TURNS),
        points: pointsSchema.max(SHOT_POINTS.perfect),
      }),
    ),
  })
  .superRefine(({ gameFormat, ends, shots }, context) => {
    function checkMaximum(path: PropertyKey[], value: number, maximum: number): void {
      const message = `must be at most ${maximum}, received ${value}`;
      if (value > maximum) context.addIssue({ code: "custom", path, message });
    }
    for (const [index, end] of ends.entries()) {
      for (const side of SIDES) {
        checkMaximum(["ends", index, side], end[side], MAX_END_POINTS[gameFormat]);
      }
    }
    for (const [index, shot] of shots.entries()) {
      checkMaximum(["shots", index, "endNumber"], shot.endNumber, ends.length + 1);
    }
  });

export type ReplayEntry = z.infer<typeof entrySchema>;

/** Throws an error that names the first invalid entry and its fields. */
export function parseReplayFile(text: string): ReplayEntry[] {
  const values: unknown = JSON.parse(text);
  if (!Array.isArray(values)) throw new Error("the file must hold a JSON array of games");

  const ids = new Set<string>();
  return values.map((value, index) => {
    const entryName = `entry ${index} (id ${JSON.stringify(value?.id)})`;
    const { data: entry, error } = entrySchema.safeParse(value);
    if (error) throw new Error(`${entryName} is invalid:\n${z.prettifyError(error)}`);
    if (ids.has(entry.id)) throw new Error(`${entryName} is invalid: id must be unique`);
    ids.add(entry.id);
    return entry;
  });
}
