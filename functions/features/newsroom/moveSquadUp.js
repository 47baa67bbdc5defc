import { playerIn } from "../../domain/player.js";
import { hasOutgrown, nextCategoryOf } from "../../domain/season.js";
import { newTeam, teamWith } from "../../domain/team.js";
import { versionAfter } from "../../domain/versioning.js";
import { derivedId } from "../../lib/derivedId.js";
import { dataOf, readQuery } from "../../lib/documents.js";
import { entityRef, readEntity } from "../../lib/entities.js";
import { changePlayer } from "./changeEntities.js";
import { mapConcurrently } from "./mapConcurrently.js";
import { storeTeam } from "./storeEntities.js";

/** The id of the same club's side in another category, which is made if the club has none. */
async function sideIdFor(db, team, category, { season, editorId }) {
  const namesakes = await readQuery(db.collection("teams").where("sortName", "==", team.sortName));
  const found = namesakes.find((side) => side.category === category && !side.archived);
  if (found) return found.id;

  const id = derivedId(team.sortName, category, season);
  const fields = { name: team.name, shortName: team.shortName, category };
  await db.runTransaction(async (writer) => {
    const stored = dataOf(await writer.get(entityRef(db, "team", id)));
    if (!stored) storeTeam({ db, writer }, teamWith(newTeam(id, editorId), fields));
  });
  return id;
}

/**
 * Moves an editor's players who have outgrown a youth team to the club's next side. Each notes the
 * season, so nobody climbs twice, in whichever order the categories start theirs. Those who were
 * imported into the new season, `competitionId`, are already where they belong.
 */
export async function moveSquadUp(context, team, { competitionId, season, editorId }) {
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
