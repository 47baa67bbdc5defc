import { sideOf } from "../../functions/domain/match/sides.js";
import { addDays } from "../../functions/domain/time.js";
import { create } from "../newsroomCalls.js";
import { lastPlayedBy, upcomingCoveredMatchesOf } from "./findInRegion.js";

/** The home side of the next covered match has a starter and its coach banned by the judge. */
export async function addDemoSanctions({ region, users: { desk } }) {
  const [{ competitionId, homeTeamId: teamId }] = upcomingCoveredMatchesOf(region);
  const { match, record } = lastPlayedBy(region, teamId);
  const { players, coach } = record.lineups[sideOf(match, teamId)];
  const { playerId } = players.findLast(({ starter }) => starter);

  const about = { competitionId, teamId, day: match.day };
  const until = addDays(match.day, 45);
  await create(desk, "Sanction", { ...about, playerId, kind: "matches", matches: 2 });
  await create(desk, "Sanction", { ...about, role: "coach", name: coach, kind: "until", until });
}
