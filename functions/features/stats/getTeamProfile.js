import { teamMatchesPath, teamStatsPath } from "../../domain/projections/statsPaths.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { entriesInOrder } from "../../domain/stats/entries.js";
import { competitionsOf, nextMatchOf, teamSeasonOf } from "../../domain/stats/teamSeason.js";
import { dayOf } from "../../domain/time.js";
import { readAll } from "../../lib/documents.js";
import { entityRef, requireEntity } from "../../lib/entities.js";
import { requireEntitlement } from "../../lib/guards.js";
import { readPublishedAnalysis } from "../reports/teamAnalysis.js";

const inputSchema = z.object({ teamId: idSchema, competitionId: idSchema.nullish() });

async function readCompetitions({ db, now }, reader, { teamId, competitionId }) {
  const matchesSnapshot = await reader.get(db.doc(teamMatchesPath(teamId)));
  const allMatches = entriesInOrder(matchesSnapshot.data());
  if (allMatches.length === 0) {
    requireEntity("team", await reader.get(entityRef(db, "team", teamId)));
    return { competitions: [], competition: null, season: null, nextMatch: null };
  }

  const competitions = competitionsOf(allMatches);
  const competition = competitions.find(({ id }) => id === competitionId) ?? competitions[0];
  const matches = allMatches.filter((match) => match.competition.id === competition.id);
  const [ledger, teamStats] = await readAll(reader, [
    db.collection("ledgers").doc(competition.id),
    db.doc(teamStatsPath(competition.id, teamId)),
  ]);
  const season = teamSeasonOf(teamId, { matches, ledger, teamStats });
  return { competitions, competition, season, nextMatch: nextMatchOf(allMatches, dayOf(now())) };
}

/** A team's analysis and next match, and its season in `competitionId` or in its latest one. */
export async function getTeamProfile(context, request) {
  const { db } = context;
  await requireEntitlement(context, request);
  const input = parseInput(inputSchema, request.data);

  // A read-only transaction takes no lock, and sees its documents as of one instant.
  const [profile, analysis] = await Promise.all([
    db.runTransaction((reader) => readCompetitions(context, reader, input), { readOnly: true }),
    readPublishedAnalysis(db, input.teamId),
  ]);
  return { ...profile, analysis };
}
