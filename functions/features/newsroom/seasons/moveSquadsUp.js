import { hasOutgrown, nextCategoryOf, seasonAfter } from "../../../domain/competitions/season.js";
import { groupBy } from "../../../domain/groupBy.js";
import { playerIn } from "../../../domain/players/player.js";
import { parseInput } from "../../../domain/schema.js";
import { isSameSuffix, newTeamOf } from "../../../domain/teams/team.js";
import { versionAfter } from "../../../domain/versioning.js";
import { commitTransaction } from "../../../lib/commit.js";
import { derivedId } from "../../../lib/derivedId.js";
import { readAll, readQuery } from "../../../lib/documents.js";
import { collectionOf, entityRef, readEntity } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { storeEntity, storeMovedSquad } from "../../../storage/changeEntities.js";
import { competitionsOf, seasonInputSchema } from "./getSeasonEnd.js";

/** The club's team that a squad goes up to, if it has one. Few clubs field an Under 18. */
function nextTeamOf(team, clubTeams) {
  const categories = team.category === "u17" ? ["u18", "u19"] : [nextCategoryOf(team.category)];
  const older = categories.flatMap((category) =>
    clubTeams.filter((other) => other.category === category && !other.archived),
  );
  const olderWith = (suffix) => older.find((other) => isSameSuffix(other.suffix, suffix));
  return olderWith(team.suffix) ?? olderWith(null);
}

/** Gives how many players moved. `move` is the `{ editorId, season, mustMove }` of the whole job. */
function moveSquad(context, { team, clubTeams, movers }, { editorId, season, mustMove }) {
  const { db } = context;
  const category = nextCategoryOf(team.category);
  const id = nextTeamOf(team, clubTeams)?.id ?? derivedId(team.clubId, category, season);
  const playerRefs = movers.map((player) => entityRef(db, "player", player.id));

  async function storeNextTeam(store) {
    const club = await readEntity(store, "club", team.clubId);
    const nextTeam = newTeamOf(club, { id, ownerId: editorId, name: club.name, category });
    return storeEntity(store, "team", null, nextTeam);
  }

  return commitTransaction(context, async (store) => {
    const [stored, ...players] = await readAll(store.reader, [
      entityRef(db, "team", id),
      ...playerRefs,
    ]);
    const nextTeam = stored ?? (await storeNextTeam(store));
    const moved = players
      .filter((player) => player?.teamId === team.id && mustMove(player))
      .map((player) => ({
        ...playerIn(player, nextTeam),
        ...versionAfter(player),
        movedUpFor: season,
      }));
    storeMovedSquad(store, team, moved);
    return moved.length;
  });
}

async function moveClubUp(context, teams, move) {
  const { db } = context;
  const clubTeams = await readQuery(
    collectionOf(db, "team").where("clubId", "==", teams[0].clubId),
  );
  const own = collectionOf(db, "player")
    .where("ownerId", "==", move.editorId)
    .where("archived", "==", false);
  const rosters = await Promise.all(
    teams.map(({ id }) => readQuery(own.where("teamId", "==", id))),
  );

  let moved = 0;
  for (const [index, team] of teams.entries()) {
    const movers = rosters[index].filter(move.mustMove);
    if (movers.length > 0) moved += await moveSquad(context, { team, clubTeams, movers }, move);
  }
  return {
    moved,
    ofUnknownAge: rosters.flat().filter(({ birthYear }) => birthYear === null).length,
  };
}

async function readYouthTeams(db, season, editorId) {
  const own = competitionsOf(db, season).where("ownerId", "==", editorId).select("teamIds");
  const teamIds = new Set((await readQuery(own)).flatMap((competition) => competition.teamIds));
  const teams = await readAll(
    db,
    [...teamIds].map((id) => entityRef(db, "team", id)),
  );
  return teams.filter((team) => team && !team.archived && nextCategoryOf(team.category));
}

/**
 * Moves the editor's players who outgrow a youth team after `season` to the club's next team. Each
 * notes the season, so nobody climbs twice. Those who were imported into the new season are already
 * where they belong. Replies with how many `moved`, and how many stay for being `ofUnknownAge`.
 */
export async function moveSquadsUp(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { season: ended } = parseInput(seasonInputSchema, request.data);
  const season = seasonAfter(ended);
  const following = await readQuery(competitionsOf(db, season).select());

  const mustMove = (player) =>
    player.ownerId === editorId &&
    player.movedUpFor !== season &&
    !following.some(({ id }) => id === player.importedInto) &&
    hasOutgrown(player, player.category, season);
  const clubs = groupBy(await readYouthTeams(db, ended, editorId), ({ clubId }) => clubId);
  const outcomes = await mapConcurrently([...clubs.values()], (teams) =>
    moveClubUp(context, teams, { editorId, season, mustMove }),
  );

  const totalOf = (count) => outcomes.reduce((sum, outcome) => sum + outcome[count], 0);
  return { moved: totalOf("moved"), ofUnknownAge: totalOf("ofUnknownAge") };
}
