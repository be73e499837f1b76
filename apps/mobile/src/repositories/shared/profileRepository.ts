import {
  PROFILE_DETAILS_ID,
  PROFILE_ID,
  type Profile,
  type ProfileRecords,
  readProfile,
  readWatchSettings,
  saveProfile,
  saveWatchSettings,
  WATCH_SETTINGS_ID,
  type WatchSettings,
} from "@shotstone/domain";

import type { SqlReader } from "../../db/database";
import type { LocalStore } from "../store/localStore";
import { findRecord } from "../store/recordRepository";
import { saveRecords } from "../store/saveRecords";

async function loadProfileRecords(reader: SqlReader): Promise<ProfileRecords> {
  return {
    profile: await findRecord(reader, "profile", PROFILE_ID),
    details: await findRecord(reader, "profileDetails", PROFILE_DETAILS_ID),
  };
}

export async function getProfile(store: LocalStore): Promise<Profile> {
  return readProfile(await loadProfileRecords(store.database));
}

export async function updateProfile(store: LocalStore, changes: Partial<Profile>): Promise<void> {
  await saveRecords(store, async (transaction, context) =>
    saveProfile(await loadProfileRecords(transaction), changes, context),
  );
}

export async function getWatchSettings(store: LocalStore): Promise<WatchSettings> {
  return readWatchSettings(await findRecord(store.database, "watchSettings", WATCH_SETTINGS_ID));
}

export async function updateWatchSettings(
  store: LocalStore,
  changes: Partial<WatchSettings>,
): Promise<void> {
  await saveRecords(store, async (transaction, context) => {
    const previous = await findRecord(transaction, "watchSettings", WATCH_SETTINGS_ID);
    return [saveWatchSettings(previous, changes, context)];
  });
}
