import {
  competitionSchema,
  competitionWith,
  newCompetition,
} from "../../../domain/competitions/competition.js";
import {
  hasOutgrown,
  newSeasonSchema,
  nextCategoryOf,
  seasonAfter,
} from "../../../domain/competitions/season.js";
import { playerIn } from "../../../domain/players/player.js";
import { notPossibleNow } from "../../../domain/refusal.js";
import { parseInput } from "../../../domain/schema.js";
import { isSameSuffix, newTeamOf } from "../../../domain/teams/team.js";
import { versionAfter } from "../../../domain/versioning.js";
import { commitTransaction } from "../../../lib/commit.js";
import { derivedId } from "../../../lib/derivedId.js";
import { dataOf, readAll, readQuery } from "../../../lib/documents.js";
import { entityRef, readEntity, readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { changePlayer, commitEntity, storeEntity } from "../../../storage/changeEntities.js";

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
    tieOrders: [],
  });
  await storeNextSeason(context, previous, id, fields);
  return id;
}

/** The id of the same club's side in another category, which is made if the club has none. */
async function sideIdFor(db, team, category, { season, editorId }) {
  const sides = await readQuery(db.collection("teams").where("clubId", "==", team.clubId));
  const ofCategory = sides.filter((side) => side.category === category && !side.archived);
  const sideWith = (suffix) => ofCategory.find((side) => isSameSuffix(side.suffix, suffix));
  const found = sideWith(team.suffix) ?? sideWith(null);
  if (found) return found.id;

  const id = derivedId(team.clubId, category, season);
  await commitTransaction({ db }, async (store) => {
    const stored = dataOf(await store.reader.get(entityRef(db, "team", id)));
    const club = await readEntity(store, "club", team.clubId);
    const side = newTeamOf(club, { id, ownerId: editorId, name: club.name, category });
    if (!stored) storeEntity(store, "team", null, side);
  });
  return id;
}

/**
 * Moves an editor's players who have outgrown a youth team to the club's next side. Each notes the
 * season, so nobody climbs twice, in whichever order the categories start theirs. Those who were
 * imported into the new season, `competitionId`, are already where they belong.
 */
async function moveSquadUp(context, team, { competitionId, season, editorId }) {
  const { db } = context;
  const category = nextCategoryOf(team.category);
  if (!category) return;

  const mustMove = (player) =>
    player.ownerId === editorId &&
    !player.archived &&
    player.movedUpFor !== season &&
    player.importedInto !== competitionId &&
    hasOutgrown(player, team.category, season);
  const roster = await readQuery(db.collection("playerDetails").where("teamId", "==", team.id));
  const movers = roster.filter(mustMove);
  if (movers.length === 0) return;

  const sideId = await sideIdFor(db, team, category, { season, editorId });
  async function moveUp(player, reader) {
    if (!mustMove(player)) return player;
    const side = await readEntity({ db, reader }, "team", sideId);
    return { ...playerIn(player, side), ...versionAfter(player), movedUpFor: season };
  }
  await mapConcurrently(movers, ({ id }) => changePlayer(context, id, moveUp));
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
