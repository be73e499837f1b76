import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { FilePicker } from "./appServices";

export const systemFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: mail and chat apps often save a JSON file under a generic MIME type.
    // Android reads the original, because it would copy an oversized file on the main thread.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === "ios" });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: file.size,
      // On iOS, `file.text()` throws on invalid UTF-8, which would hide the cause from the user.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
};
