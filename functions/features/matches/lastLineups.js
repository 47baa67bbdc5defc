import { namedLineupOf } from "../../domain/match/namedLineup.js";
import { otherSide, SIDES, sideOf, teamIdOn, teamOn } from "../../domain/match/sides.js";
import { readQuery } from "../../lib/documents.js";

async function readLastLineup(db, { match, record }, side) {
  if (record.lineups[side]?.players.length > 0) return null;

  const teamId = teamIdOn(match, side);
  const [last] = await readQuery(
    db
      .collection("matches")
      .where("lineupTeamIds", "array-contains", teamId)
      .where("kickoff", "<", match.kickoff)
      .orderBy("kickoff", "desc")
      .limit(1),
  );
  if (!last) return null;

  const { lineups, people } = (await db.collection("matchRecords").doc(last.id).get()).data();
  const lastSide = sideOf(last, teamId);
  return {
    day: last.day,
    opponentName: teamOn(last, otherSide(lastSide)).shortName,
    lineup: namedLineupOf(lineups[lastSide], people),
  };
}

/** For each side with no line-up yet, the one that it last fielded in any competition, or null. */
export async function readLastLineups(db, state) {
  const [home, away] = await Promise.all(SIDES.map((side) => readLastLineup(db, state, side)));
  return { home, away };
}
