import { namedLineupOf } from "../../domain/match/namedLineup.js";
import { otherSide, SIDES, sideOf, teamIdOn, teamOn } from "../../domain/match/sides.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { readQuery } from "../../lib/documents.js";
import { readOwned } from "../../lib/entities.js";
import { requireEditor } from "../../lib/guards.js";

const inputSchema = z.object({ matchId: idSchema, side: z.enum(SIDES, "Scegli la squadra.") });

/** The line-up that a side of the match last fielded before it, in any competition, or null. */
export async function getLastLineup(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { matchId, side } = parseInput(inputSchema, request.data);
  const match = await readOwned(context, "match", matchId, editorId);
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

  const { lineups, people } = (await db.collection("matchSheets").doc(last.id).get()).data();
  const lastSide = sideOf(last, teamId);
  return {
    day: last.day,
    opponentName: teamOn(last, otherSide(lastSide)).shortName,
    lineup: namedLineupOf(lineups[lastSide], people),
  };
}
