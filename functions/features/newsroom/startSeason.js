import { competitionSchema, competitionWith, newCompetition } from "../../domain/competition.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { parseInput } from "../../domain/schema.js";
import { newSeasonSchema, seasonAfter } from "../../domain/season.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { entityRef, readOwned } from "../../lib/entities.js";
import { requireEditor } from "../../lib/guards.js";
import { commitEntity } from "./changeEntities.js";
import { moveSquadUp } from "./moveSquadUp.js";

async function readActiveTeams({ db, reader = db }, competition) {
  const references = competition.teamIds.map((teamId) => entityRef(db, "team", teamId));
  return (await readAll(reader, references)).filter((team) => team && !team.archived);
}

function storeNextSeason(context, previous, id, fields) {
  const { db } = context;
  return commitEntity(context, "competition", async (reader) => {
    const [before] = await readAll(reader, [entityRef(db, "competition", id)]);
    const teams = await readActiveTeams({ db, reader }, previous);
    const teamIds = teams.map((team) => team.id);
    const base = { ...newCompetition(id, previous.ownerId), seriesId: previous.seriesId };
    return { before, after: before ?? competitionWith(base, { ...fields, teamIds }, teams) };
  });
}

async function findOrStoreSeason(context, previous, season) {
  const { seriesId } = previous;
  const competitions = context.db.collection("competitions");
  const series = await readQuery(competitions.where("seriesId", "==", seriesId));
  const started = series.find((competition) => competition.season === season);
  if (started) return started.id;

  const id = derivedId(seriesId, season);
  if (series.some((competition) => competition.id === id)) {
    throw notPossibleNow(
      `La stagione ${season} era già stata creata, e poi le è stato cambiato l'anno.`,
    );
  }
  const fields = parseInput(competitionSchema, {
    ...previous,
    season,
    penalties: [],
    exclusions: [],
  });
  await storeNextSeason(context, previous, id, fields);
  return id;
}

/**
 * Starts the season after a competition's, with its teams and rules but no penalties, exclusions
 * or matches. A season that exists stays as it is, so calling again finishes a call that was cut
 * off, or moves up the squads of a season that was prepared early.
 */
export async function startSeason(context, request) {
  const editorId = await requireEditor(context, request);
  const { competitionId, moveSquadsUp } = parseInput(newSeasonSchema, request.data);
  const previous = await readOwned(context, "competition", competitionId, editorId);
  const season = seasonAfter(previous.season);

  const id = await findOrStoreSeason(context, previous, season);
  if (moveSquadsUp) {
    for (const team of await readActiveTeams(context, previous)) {
      await moveSquadUp(context, team, { competitionId: id, season, editorId });
    }
  }
  return { id };
}
