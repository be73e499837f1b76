import { formatTimestamp } from "../time/timestamp";
import { RECORD_FORMAT_VERSION, type RecordHeader } from "./fieldSchemas";

/** The impure inputs of a command, supplied by its caller. */
export type CommandContext = {
  /** Milliseconds since the Unix epoch. */
  now: number;
  deviceId: string;
  createId(): string;
};

export type RecordVersion = Pick<RecordHeader, "updatedAt" | "deviceId">;

/** The conflict rule: the greater (`updatedAt`, `deviceId`) wins. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.deviceId > current.deviceId;
}

/** Returns the header of a version that beats `previous`, even if this device's clock is behind. */
export function createRecordHeader(
  id: string,
  previous: RecordVersion | null,
  context: CommandContext,
): RecordHeader {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : context.now;
  return {
    formatVersion: RECORD_FORMAT_VERSION,
    id,
    updatedAt: formatTimestamp(Math.max(context.now, earliestTime)),
    deviceId: context.deviceId,
    deleted: false,
  };
}

/** Returns the next version of `record`, with `changes` applied. */
export function reviseRecord<Type extends RecordHeader>(
  record: Type,
  changes: Partial<NoInfer<Type>>,
  context: CommandContext,
): Type {
  return { ...record, ...createRecordHeader(record.id, record, context), ...changes };
}
