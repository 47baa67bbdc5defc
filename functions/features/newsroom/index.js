import { addPlayerAtPitch } from "./addPlayerAtPitch.js";
import { listArticlesToReview } from "./articlesToReview.js";
import { assignMatch, assignMatchday } from "./coverage.js";
import { deleteCompetition, deletePlayer, deleteTeam } from "./deleteEntities.js";
import { deleteFixtures } from "./deleteFixtures.js";
import { deleteMatch } from "./deleteMatch.js";
import { handOver } from "./handOver.js";
import { getPlayer, setPlayerHidden, transferPlayer } from "./players.js";
import { refreshStaleCopies } from "./refreshCopies.js";
import { saveCompetition } from "./saveCompetition.js";
import { saveMatch } from "./saveMatch.js";
import { savePlayer } from "./savePlayer.js";
import { saveResults } from "./saveResults.js";
import { saveTeam } from "./saveTeam.js";
import { setArchived } from "./setArchived.js";
import { listStaff } from "./staff.js";
import { startSeason } from "./startSeason.js";

export const newsroom = {
  actions: {
    saveCompetition,
    saveTeam,
    savePlayer,
    saveMatch,
    saveResults,
    deleteCompetition,
    deleteTeam,
    deletePlayer,
    deleteMatch,
    deleteFixtures,
    setArchived,
    listStaff,
    handOver,
    assignMatch,
    assignMatchday,
    addPlayerAtPitch,
    getPlayer,
    transferPlayer,
    setPlayerHidden,
    listArticlesToReview,
    startSeason,
  },
  schedules: { refreshStaleCopies: { schedule: "every 5 minutes", handler: refreshStaleCopies } },
  // A rename or a handover rewrites each match of a season.
  options: { timeoutSeconds: 300 },
};
