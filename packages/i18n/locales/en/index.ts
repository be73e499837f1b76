import about from "./about.json";
import backup from "./backup.json";
import card from "./card.json";
import common from "./common.json";
import details from "./details.json";
import game from "./game.json";
import games from "./games.json";
import recap from "./recap.json";
import scoring from "./scoring.json";
import seasons from "./seasons.json";
import settings from "./settings.json";
import share from "./share.json";
import tonight from "./tonight.json";
import unlock from "./unlock.json";
import welcome from "./welcome.json";

export const en = {
  about,
  backup,
  card,
  common,
  details,
  game,
  games,
  recap,
  scoring,
  seasons,
  settings,
  share,
  tonight,
  unlock,
  welcome,
};
