import { getBoxScore } from "./getBoxScore.js";
import { getLeaderboard } from "./getLeaderboard.js";
import { getPlayerProfile } from "./getPlayerProfile.js";
import { getTeamProfile } from "./getTeamProfile.js";

export const stats = {
  actions: { getBoxScore, getPlayerProfile, getTeamProfile, getLeaderboard },
};
