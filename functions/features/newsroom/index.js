import { refreshNotedCopies, refreshStaleCopies } from "../../storage/refreshCopies.js";
import { deleteCompetition } from "./competitions/deleteCompetition.js";
import { saveCompetition } from "./competitions/saveCompetition.js";
import { compareEntities } from "./duplicates/compareEntities.js";
import { listDuplicates, markDistinct } from "./duplicates/likelyPairs.js";
import { listMerges, merge, previewMerge, undoMerge } from "./duplicates/merges.js";
import { answerRequest, askForHandOver } from "./duplicates/handOverRequests.js";
import { deleteFixtures } from "./fixtures/deleteFixtures.js";
import { deleteMatch } from "./fixtures/deleteMatch.js";
import { saveMatch } from "./fixtures/saveMatch.js";
import { deleteGround } from "./grounds/deleteGround.js";
import { saveGround } from "./grounds/saveGround.js";
import { addPlayerAtPitch } from "./players/addPlayerAtPitch.js";
import { listArticlesToReview } from "./players/articlesToReview.js";
import { deletePlayer } from "./players/deletePlayer.js";
import { listLookalikes, setPlayerHidden } from "./players/hiding.js";
import { getPlayer, transferPlayer } from "./players/players.js";
import { savePlayer } from "./players/savePlayer.js";
import { deleteSanction, getSanction, listSanctions } from "./sanctions/sanctions.js";
import { saveSanction } from "./sanctions/saveSanction.js";
import { getSeasonEnd } from "./seasons/getSeasonEnd.js";
import { moveSquadsUp } from "./seasons/moveSquadsUp.js";
import { startSeason } from "./seasons/startSeason.js";
import { setArchived } from "./setArchived.js";
import { assignMatch, assignMatchday, assignSeason } from "./staff/coverage.js";
import { handOver } from "./staff/handOver.js";
import { listStaff } from "./staff/staff.js";
import { clearDisputedMatches } from "./stages/clearDisputedMatches.js";
import { saveStages } from "./stages/saveStages.js";
import { deleteClub } from "./teams/deleteClub.js";
import { deleteTeam } from "./teams/deleteTeam.js";
import { saveClub } from "./teams/saveClub.js";
import { saveTeam } from "./teams/saveTeam.js";

export const newsroom = {
  actions: {
    saveCompetition,
    saveGround,
    saveClub,
    saveTeam,
    savePlayer,
    saveMatch,
    deleteCompetition,
    deleteGround,
    deleteClub,
    deleteTeam,
    deletePlayer,
    deleteMatch,
    deleteFixtures,
    setArchived,
    listStaff,
    handOver,
    assignMatch,
    assignMatchday,
    assignSeason,
    addPlayerAtPitch,
    getPlayer,
    transferPlayer,
    setPlayerHidden,
    listLookalikes,
    listArticlesToReview,
    listDuplicates,
    markDistinct,
    previewMerge,
    merge,
    listMerges,
    undoMerge,
    askForHandOver,
    answerRequest,
    getSeasonEnd,
    startSeason,
    moveSquadsUp,
    saveStages,
    clearDisputedMatches,
    listSanctions,
    getSanction,
    saveSanction,
    deleteSanction,
  },
  triggers: {
    refreshCopies: { on: "created", document: "staleCopies/{noteId}", handler: refreshNotedCopies },
  },
  schedules: {
    refreshStaleCopies: { schedule: "every 2 minutes", handler: refreshStaleCopies },
    compareEntities: { schedule: "every 15 minutes", handler: compareEntities },
  },
  // A rename or a handover rewrites each match of a season.
  options: { timeoutSeconds: 300 },
};
