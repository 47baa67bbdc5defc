import { chunksOf, MAX_QUERY_VALUES } from "../../domain/chunks.js";
import { entrantsOf, maxTeamsOf } from "../../domain/competitions/competition.js";
import { groupBy } from "../../domain/groupBy.js";
import { invalidInput } from "../../domain/refusal.js";
import { nameKey, searchTermOf, searchWordsFor } from "../../domain/search.js";
import { matchClubs } from "../../domain/spreadsheets/matchClubs.js";
import { rareWordsOf } from "../../domain/spreadsheets/nearNames.js";
import { SENIOR_CATEGORIES } from "../../domain/teams/categories.js";
import { splitTeamName } from "../../domain/teams/team.js";
import { readHoldingAny, readQuery } from "../../lib/documents.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";

const MAX_SPELLINGS_PER_TEAM = 3;
const MAX_TEAMS_PER_WORD = 10;

function tooManyTeams(count, maxTeams) {
  return invalidInput(
    `Con questo foglio le squadre sarebbero ${count}: una competizione ne ha al massimo ${maxTeams}.`,
  );
}

/** The clubs with one of these names, and the category's teams that are theirs or share a word. */
async function readLookalikes(db, names, categories) {
  const clubNames = names.map((name) => splitTeamName(name).clubName);
  const inUse = (collection) => db.collection(collection).where("archived", "==", false);
  const clubs = await readHoldingAny(inUse("clubs"), "searchTerms", clubNames.map(searchTermOf));

  const teams = inUse("teams")
    .where("category", "in", categories)
    .select("name", "category", "clubId");
  const idsPerQuery = Math.floor(MAX_QUERY_VALUES / categories.length);
  // A name usually ends with its town.
  const words = new Set(
    clubNames.flatMap((name) => searchWordsFor(rareWordsOf(name).at(-1) ?? "")),
  );
  const queries = [
    ...chunksOf(
      clubs.map(({ id }) => id),
      idsPerQuery,
    ).map((ids) => teams.where("clubId", "in", ids)),
    ...[...words].map((word) =>
      teams.where(`searchWords.${word}`, "==", true).limit(MAX_TEAMS_PER_WORD),
    ),
  ];
  const found = (await mapConcurrently(queries, readQuery)).flat();
  return { clubs, teams: [...new Map(found.map((team) => [team.id, team])).values()] };
}

/** The same, of the teams that the spreadsheet's earlier parts will make. */
function plannedLookalikes(plannedTeams, names, categories) {
  const keys = names.map(nameKey);
  const clubOf = ({ id, name }) => {
    return { id, name: splitTeamName(name).clubName, formerNames: [], spellings: [] };
  };
  return {
    clubs: plannedTeams.filter(({ id, clubId }) => id === clubId).map(clubOf),
    teams: plannedTeams.filter(
      ({ name, category }) => categories.includes(category) && keys.includes(nameKey(name)),
    ),
  };
}

/** Gives `areRivals(first, second)`: whether two names play on one day of a calendar. */
function rivalryIn(rows) {
  const dated = rows.filter(({ day }) => day);
  const outings = dated.flatMap(({ day, home, away }) =>
    [home, away].map((name) => ({ name, day })),
  );
  const outingsByName = groupBy(outings, ({ name }) => name);
  const daysOf = (name) => (outingsByName.get(name) ?? []).map(({ day }) => day);
  return (first, second) => {
    const days = new Set(daysOf(first));
    return daysOf(second).some((day) => days.has(day));
  };
}

/** As `matchClubs`, for the `teamNames` of a competition's `rows`. */
export async function planClubs(db, { competition, teamNames, rows, answers, idOf, plannedTeams }) {
  const maxTeams = maxTeamsOf(competition);
  if (teamNames.length > MAX_SPELLINGS_PER_TEAM * maxTeams)
    throw tooManyTeams(teamNames.length, maxTeams);

  const { category } = competition;
  const categories = SENIOR_CATEGORIES.includes(category) ? SENIOR_CATEGORIES : [category];
  const listedKeys = entrantsOf(competition).map(({ name }) => nameKey(name));
  const unlisted = teamNames.filter((name) => !listedKeys.includes(nameKey(name)));
  const stored = await readLookalikes(db, unlisted, categories);
  const planned = plannedLookalikes(plannedTeams, unlisted, categories);
  const clubs = matchClubs(teamNames, {
    competition,
    knownTeams: [...stored.teams, ...planned.teams],
    knownClubs: [...stored.clubs, ...planned.clubs],
    areRivals: rivalryIn(rows),
    answers,
    idOf,
  });

  const teamCount = new Set([...competition.teamIds, ...clubs.teamIdByName.values()]).size;
  const undecidedCount = clubs.questions.filter(({ answer }) => answer === null).length;
  if (teamCount - undecidedCount > maxTeams) throw tooManyTeams(teamCount, maxTeams);
  return { ...clubs, newTeams: clubs.newTeams.map((team) => ({ ...team, category })) };
}
