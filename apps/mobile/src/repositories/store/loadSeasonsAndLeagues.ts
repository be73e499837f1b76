import { readSeasonsAndLeagues, type SeasonsAndLeagues } from "@shotstone/domain";

import type { SqlReader } from "../../db/database";
import { listSharedRecords } from "./recordRepository";

export async function loadSeasonsAndLeagues(reader: SqlReader): Promise<SeasonsAndLeagues> {
  return readSeasonsAndLeagues(await listSharedRecords(reader));
}
