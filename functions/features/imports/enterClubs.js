import { competitionWith } from "../../domain/competitions/competition.js";
import { notFound } from "../../domain/refusal.js";
import { clubWith, foundClub } from "../../domain/teams/club.js";
import { newTeamOf, splitTeamName, teamIn } from "../../domain/teams/team.js";
import { versionAfter } from "../../domain/versioning.js";
import { commitTransaction } from "../../lib/commit.js";
import { readAll } from "../../lib/documents.js";
import { entityRef, readOwned } from "../../lib/entities.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { requireGrounds } from "./grounds.js";

const JUST_DELETED_MESSAGE = "Una delle squadre è appena stata eliminata: ripeti l'importazione.";

function clubFoundedBy({ id, name, ground }, ownerId) {
  const club = foundClub({ id, ownerId, name: splitTeamName(name).clubName });
  return ground ? clubWith(club, { ...club, groundId: ground.id }, ground) : club;
}

/** Stores new teams, and the clubs that they found. Gives the teams. */
async function createTeams(store, newTeams, { ownerId, category }) {
  await requireGrounds(store, newTeams);
  const references = newTeams.map(({ clubId }) => entityRef(store.db, "club", clubId));
  const stored = (await readAll(store.reader, references)).filter(Boolean);
  const clubs = new Map(stored.map((club) => [club.id, club]));

  return newTeams.map((planned) => {
    const { id, name, clubId, ground } = planned;
    if (clubId === id && !clubs.has(id)) {
      clubs.set(id, storeEntity(store, "club", null, clubFoundedBy(planned, ownerId)));
    }
    const club = clubs.get(clubId);
    if (!club) throw notFound(JUST_DELETED_MESSAGE);

    const team = newTeamOf(club, { id, ownerId, name, category });
    const playsElsewhere = ground && ground.id !== club.groundId;
    const placed = playsElsewhere ? teamIn({ ...team, groundId: ground.id, ground }, club) : team;
    return storeEntity(store, "team", null, placed);
  });
}

/** Creates the spreadsheet's new teams, and lists all of its teams in the competition. */
export async function enterClubs(context, { competition, editorId, teamIdByName }, newTeams) {
  const listedTeamIds = [...teamIdByName.values()];
  if (listedTeamIds.every((teamId) => competition.teamIds.includes(teamId))) return;

  await commitTransaction(context, async (store) => {
    const stored = await readOwned(store, "competition", competition.id, editorId);
    const teamIds = [...new Set([...stored.teamIds, ...listedTeamIds])];
    const references = teamIds.map((id) => entityRef(store.db, "team", id));
    const found = (await readAll(store.reader, references)).filter(Boolean);
    const missing = newTeams.filter(({ id }) => !found.some((team) => team.id === id));
    if (found.length + missing.length < teamIds.length) throw notFound(JUST_DELETED_MESSAGE);
    const created = await createTeams(store, missing, stored);

    const fields = { ...stored, teamIds, ...versionAfter(stored) };
    storeEntity(
      store,
      "competition",
      stored,
      competitionWith(stored, fields, [...found, ...created]),
    );
  });
}
