import { readFile } from "node:fs/promises";

import { parseReplayFile } from "./replayFile";
import { replayGames } from "./replayGames";

const [filePath] = process.argv.slice(2);

try {
  if (!filePath) throw new Error("usage: npm run replay -- FILE");
  const entries = parseReplayFile(new TextDecoder().decode(await readFile(filePath)));
  console.log(JSON.stringify(await replayGames(entries)));
} catch (error) {
  console.error(`${filePath ?? "replay"}: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
