/** Returns what the file picker gives for a file that holds `content`. */
export function createPickedFile(content) {
  return {
    fileName: "shotstone-backup.json",
    byteCount: Buffer.byteLength(content),
    readText: async () => content,
  };
}
