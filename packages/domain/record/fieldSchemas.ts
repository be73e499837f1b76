import { z } from "zod";

export const RECORD_FORMAT_VERSION = 1;
export const MAX_TEXT_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
const MAX_SEQUENCE_NUMBER = 1_000_000;

export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "must be a lowercase UUID");

export const timestampSchema = z.iso.datetime({ precision: 3 });

export const dateSchema = z.iso.date();

export const sequenceNumberSchema = z.int().min(1).max(MAX_SEQUENCE_NUMBER);

/** Accepts `null` or an absent field, and reads both as `null`. */
export function makeOptional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

/** Trims the text, limits it to `maxLength` UTF-16 code units and reads empty text as `null`. */
function createTextSchema(maxLength: number): z.ZodType<string | null> {
  return makeOptional(
    z
      .string()
      .trim()
      // max() counts code points in later zod releases; the record format counts code units.
      .refine((text) => text.length <= maxLength, `must be at most ${maxLength} characters`)
      .transform((text) => text || null),
  );
}

export const textSchema = createTextSchema(MAX_TEXT_LENGTH);

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

export const recordHeaderSchema = z.object({
  formatVersion: z.literal(RECORD_FORMAT_VERSION),
  id: idSchema,
  updatedAt: timestampSchema,
  deviceId: idSchema,
  deleted: z.boolean(),
});

export type RecordHeader = z.infer<typeof recordHeaderSchema>;

/** The fields of a record that belong to its type rather than to every record. */
export type RecordFields<Type extends RecordHeader> = Omit<Type, keyof RecordHeader | "recordType">;
