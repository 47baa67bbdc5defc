import { competitionWith, entrantsOf, maxTeamsOf } from "../../domain/competitions/competition.js";
import { invalidInput, notFound } from "../../domain/refusal.js";
import { nameKey, searchTermOf } from "../../domain/search.js";
import { matchClubs } from "../../domain/spreadsheets/matchClubs.js";
import { SENIOR_CATEGORIES } from "../../domain/teams/categories.js";
import { foundClub } from "../../domain/teams/club.js";
import { newTeamOf, splitTeamName } from "../../domain/teams/team.js";
import { versionAfter } from "../../domain/versioning.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readHoldingAny, readQuery } from "../../lib/documents.js";
import { entityRef } from "../../lib/entities.js";
import { requireOwner } from "../../lib/guards.js";
import { changeEntity, storeEntity } from "../../storage/changeEntities.js";
import { readPlayingTeamIds } from "../../storage/readMatches.js";

const MAX_SPELLINGS_PER_TEAM = 3;
const JUST_DELETED_MESSAGE = "Una delle squadre è appena stata eliminata: ripeti l'importazione.";

function tooManyTeams(count, maxTeams) {
  return invalidInput(
    `Con questo foglio le squadre sarebbero ${count}: una competizione ne ha al massimo ${maxTeams}.`,
  );
}

function readKnownClubs(db, names, competition) {
  const listedKeys = entrantsOf(competition).map(({ name }) => nameKey(name));
  const terms = names
    .filter((name) => !listedKeys.includes(nameKey(name)))
    .map((name) => searchTermOf(splitTeamName(name).clubName));
  return readHoldingAny(
    db.collection("clubs").where("archived", "==", false),
    "searchTerms",
    terms,
  );
}

export async function planClubs({ db }, names, { competition, answers }) {
  const maxTeams = maxTeamsOf(competition);
  if (names.length > MAX_SPELLINGS_PER_TEAM * maxTeams) throw tooManyTeams(names.length, maxTeams);

  const { category } = competition;
  const categories = SENIOR_CATEGORIES.includes(category) ? SENIOR_CATEGORIES : [category];
  const teams = db
    .collection("teams")
    .where("category", "in", categories)
    .where("archived", "==", false);
  const knownTeams = await readQuery(teams.select("name", "category", "clubId"));
  const knownClubs = await readKnownClubs(db, names, competition);
  const idFor = (description) => derivedId(competition.id, description);
  const clubs = matchClubs(names, { competition, knownTeams, knownClubs, answers, idFor });

  const teamCount = new Set([...competition.teamIds, ...clubs.teamIdByName.values()]).size;
  const undecidedCount = clubs.questions.filter(({ answer }) => answer === null).length;
  if (teamCount - undecidedCount > maxTeams) throw tooManyTeams(teamCount, maxTeams);
  return clubs;
}

/** The listed teams that a calendar leaves with no match, such as last season's relegated ones. */
export async function readIdleTeamNames(context, { competition, teamIdByName }) {
  const playingIds = await readPlayingTeamIds(context, competition.id);
  const listedTeamIds = new Set(teamIdByName.values());
  return entrantsOf(competition)
    .filter(({ id }) => !playingIds.has(id) && !listedTeamIds.has(id))
    .map(({ name }) => name);
}

/** Stores new teams, and the clubs that they found. Gives the teams. */
async function createTeams(store, newTeams, { ownerId, category }) {
  const references = newTeams.map(({ clubId }) => entityRef(store.db, "club", clubId));
  const stored = (await readAll(store.writer, references)).filter(Boolean);
  const clubs = new Map(stored.map((club) => [club.id, club]));

  return newTeams.map(({ id, name, clubId }) => {
    if (clubId === id && !clubs.has(id)) {
      const club = foundClub({ id, ownerId, name: splitTeamName(name).clubName });
      clubs.set(id, storeEntity(store, "club", null, club));
    }
    if (!clubs.has(clubId)) throw notFound(JUST_DELETED_MESSAGE);
    const team = newTeamOf(clubs.get(clubId), { id, ownerId, name, category });
    return storeEntity(store, "team", null, team);
  });
}

/** Creates the spreadsheet's new teams and lists all of its teams in the competition, which it returns. */
export async function enterClubs(context, { competition, editorId, teamIdByName, newTeams }) {
  const { db } = context;
  const listedTeamIds = [...teamIdByName.values()];
  if (listedTeamIds.every((teamId) => competition.teamIds.includes(teamId))) return competition;

  return changeEntity(context, "competition", competition.id, async (stored, writer) => {
    requireOwner(stored.ownerId, editorId);
    const teamIds = [...new Set([...stored.teamIds, ...listedTeamIds])];
    const found = (
      await readAll(
        writer,
        teamIds.map((id) => db.collection("teams").doc(id)),
      )
    ).filter(Boolean);
    const missing = newTeams.filter(({ id }) => !found.some((team) => team.id === id));
    if (found.length + missing.length < teamIds.length) throw notFound(JUST_DELETED_MESSAGE);
    const created = await createTeams({ db, writer }, missing, stored);

    const fields = { ...stored, teamIds, ...versionAfter(stored) };
    return competitionWith(stored, fields, [...found, ...created]);
  });
}
