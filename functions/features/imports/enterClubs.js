import { competitionWith, entrantsOf, maxTeamsOf } from "../../domain/competitions/competition.js";
import { invalidInput, notFound } from "../../domain/refusal.js";
import { matchClubs } from "../../domain/spreadsheets/matchClubs.js";
import { newTeam, teamWith } from "../../domain/teams/team.js";
import { versionAfter } from "../../domain/versioning.js";
import { derivedId } from "../../lib/derivedId.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { requireOwner } from "../../lib/guards.js";
import { changeEntity, storeEntity } from "../../storage/changeEntities.js";
import { readPlayingTeamIds } from "../../storage/readMatches.js";

// A first team goes up and down between these, and stays the same team.
const SENIOR_CATEGORIES = ["eccellenza", "promozione"];
const MAX_SPELLINGS_PER_TEAM = 3;

function tooManyTeams(count, maxTeams) {
  return invalidInput(
    `Con questo foglio le squadre sarebbero ${count}: una competizione ne ha al massimo ${maxTeams}.`,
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
  const knownTeams = await readQuery(teams.select("name", "category"));
  const idFor = (description) => derivedId(competition.id, description);
  const clubs = matchClubs(names, { competition, knownTeams, answers, idFor });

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
    const created = newTeams
      .filter(({ id }) => !found.some((team) => team.id === id))
      .map(({ id, name }) =>
        teamWith(newTeam(id, editorId), { name, shortName: null, category: stored.category }),
      );
    if (found.length + created.length < teamIds.length) {
      throw notFound("Una delle squadre è appena stata eliminata: ripeti l'importazione.");
    }
    for (const team of created) storeEntity({ db, writer }, "team", null, team);

    const fields = { ...stored, teamIds, ...versionAfter(stored) };
    return competitionWith(stored, fields, [...found, ...created]);
  });
}
