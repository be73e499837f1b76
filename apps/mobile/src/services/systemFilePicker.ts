import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "./appServices";

export const systemFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: mail and chat apps often save a JSON file under a generic MIME type.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { fileName: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
