import { namedLineupOf } from "../../domain/match/namedLineup.js";
import { isUnplayed } from "../../domain/match/resultEntry.js";
import { otherSide, sideOf, SIDES, teamIdOn, teamOn } from "../../domain/match/sides.js";
import { notAllowed } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { readQuery } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";
import { readUpdates } from "../../storage/commentaries.js";
import { readMatchState, requireWholeState } from "../../storage/readMatches.js";
import { readSuspensions } from "../../storage/sanctions.js";

const inputSchema = z.object({ matchId: idSchema });

function lineupIn({ match, record }, teamId) {
  const side = sideOf(match, teamId);
  return {
    day: match.day,
    opponentName: teamOn(match, otherSide(side)).shortName,
    lineup: namedLineupOf(record.lineups[side], record.people),
  };
}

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

  const lastRecord = await db.collection("matchRecords").doc(last.id).get();
  try {
    return lineupIn(requireWholeState(last, lastRecord.data()), teamId);
  } catch (error) {
    // Damage to an earlier match must not keep a reporter out of today's.
    if (error.damage) return null;
    throw error;
  }
}

/** For each side with no line-up yet, the one that it last fielded in any competition, or null. */
async function readLastLineups(db, state) {
  const [home, away] = await Promise.all(SIDES.map((side) => readLastLineup(db, state, side)));
  return { home, away };
}

/** Who is banned from the match. The Console asks often, so none once it has begun with both line-ups. */
async function readBans(context, match) {
  if (!isUnplayed(match) && match.lineupTeamIds.length === SIDES.length) return [];

  const { id: matchId, competitionId, teamIds } = match;
  const suspensions = await readSuspensions(context, { competitionId, matchId, teamIds });
  return Object.values(suspensions).flatMap(({ bans }) => bans);
}

/**
 * A match's `{ match, record, updates, lastLineups, bans }`, for the editors who work on it. The last
 * three come along because they are needed at the ground, where there may be no signal to ask for them.
 * `serverTime` tells the phone how far off its own clock is.
 */
export async function getRecord(context, request) {
  const editorId = await requireEditor(context, request);
  const { matchId } = parseInput(inputSchema, request.data);

  const state = await readMatchState(context.db, matchId);
  if (!state.match.editorIds.includes(editorId)) {
    throw notAllowed("Questa partita è affidata a un altro redattore.");
  }
  const [updates, lastLineups, bans] = await Promise.all([
    readUpdates(context.db, state),
    readLastLineups(context.db, state),
    readBans(context, state.match),
  ]);
  return { ...state, updates, lastLineups, bans, serverTime: context.now() };
}
