import { saveCompetition } from "./saveCompetition.js";
import { saveMatch } from "./saveMatch.js";
import { savePlayer } from "./savePlayer.js";
import { saveTeam } from "./saveTeam.js";

export const newsroom = { actions: { saveCompetition, saveTeam, savePlayer, saveMatch } };
