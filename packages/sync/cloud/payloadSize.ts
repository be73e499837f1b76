export const MAX_PAYLOAD_BYTES = 65_536;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function exceedsByteLength(text: string, maxByteLength: number): boolean {
  // The two bounds avoid encoding each of the 55,000 payloads of a large first sync.
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteLength) return false;
  return text.length > maxByteLength || new TextEncoder().encode(text).length > maxByteLength;
}

export function isOversizedPayload(payload: string): boolean {
  return exceedsByteLength(payload, MAX_PAYLOAD_BYTES);
}
