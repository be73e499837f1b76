import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ShareSheet } from "./appServices";

// The file stays in the cache, because the receiving app may read it after the sheet has closed.
export const systemShareSheet: ShareSheet = {
  async shareImage({ fileName, uri }) {
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "image/png" });
  },

  async shareTextFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
