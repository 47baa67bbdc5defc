import { refreshLeaderboards } from "../../storage/leaderboards/refresh.js";
import { getBoxScore } from "./getBoxScore.js";
import { getCategoryScorers } from "./getCategoryScorers.js";
import { getLeaderboard } from "./getLeaderboard.js";
import { getMeetings } from "./getMeetings.js";
import { getOpponents } from "./getOpponents.js";
import { getPlayerProfile } from "./getPlayerProfile.js";
import { getSuspensions } from "./getSuspensions.js";
import { getTeamProfile } from "./getTeamProfile.js";

export const stats = {
  actions: {
    getBoxScore,
    getPlayerProfile,
    getTeamProfile,
    getLeaderboard,
    getCategoryScorers,
    getSuspensions,
    getOpponents,
    getMeetings,
  },
  schedules: {
    refreshLeaderboards: { schedule: "every 2 minutes", handler: refreshLeaderboards },
  },
};
