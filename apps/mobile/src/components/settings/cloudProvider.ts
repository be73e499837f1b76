import { Platform } from "react-native";

/** Selects the instructions that differ between the two systems. */
export const PLATFORM_NAME = Platform.OS === "android" ? "android" : "ios";

/** A brand name, which is the same in every language. */
export const CLOUD_NAME = PLATFORM_NAME === "android" ? "Google Drive" : "iCloud";
