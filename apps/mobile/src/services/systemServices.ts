import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { v4 as createRandomUuid } from "uuid";

import { initializeDatabase } from "../db/initializeDatabase";
import { openExpoConnection } from "../db/openExpoConnection";
import type { AppServices } from "./appServices";
import { captureImage } from "./captureImage";
import { SystemDatePicker } from "./SystemDatePicker";
import { systemFilePicker } from "./systemFilePicker";
import { systemShareSheet } from "./systemShareSheet";

/** The services that every phone provides, with no cloud or store account. */
export const systemServices: Omit<AppServices, "cloudStore" | "purchases"> = {
  openDatabase: async () => initializeDatabase(await openExpoConnection("shotstone.db")),
  keyValueStorage: AsyncStorage,
  clock: { getTime: () => Date.now() },
  createId: () => createRandomUuid({ random: getRandomValues(new Uint8Array(16)) }),
  captureImage,
  shareSheet: systemShareSheet,
  filePicker: systemFilePicker,
  DatePicker: SystemDatePicker,
};
