import type { ResultCounts } from "@shotstone/domain";

export function formatRecord({ wins, losses, ties }: ResultCounts): string {
  return `${wins}–${losses}–${ties}`;
}
