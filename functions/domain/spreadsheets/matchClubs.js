import { distance } from "fastest-levenshtein";
import { groupBy } from "../groupBy.js";
import { nameKey, searchTermOf } from "../search.js";
import { CATEGORY_LABELS } from "../teams/categories.js";
import { namesOf } from "../teams/club.js";
import { tellingWordsOf } from "../teams/likeness.js";
import { isSameSuffix, splitTeamName } from "../teams/team.js";

const NEW_CLUB = { value: "new", label: "No, è un'altra squadra" };
const MAX_SUGGESTIONS = 3;

/** Whether two names could be one club: a typo apart, or the same but for "A.S.D." or a word. */
export function areNamesNear(first, second) {
  const [fewer, more] = [first, second]
    .map(tellingWordsOf)
    .sort((some, others) => some.length - others.length);
  if (fewer.length === 0) return nameKey(first) === nameKey(second);

  const allowedTypos = Math.min(2, Math.floor(fewer.join("").length / 5));
  const isAbbreviation = fewer.every((word) =>
    more.some((other) => other.startsWith(word) || word.startsWith(other)),
  );
  return isAbbreviation || distance(fewer.join(""), more.join("")) <= allowedTypos;
}

/** The clubs that are or were written like the club in a team's name, "A.S.D." aside. */
function clubsNamedBy(name, clubsByTerm) {
  const entries = clubsByTerm.get(searchTermOf(splitTeamName(name).clubName)) ?? [];
  return [...new Set(entries.map(({ club }) => club))];
}

// A club's second team is never a spelling of its first.
function suggestionsFor(name, teams, isExact) {
  const { suffix } = splitTeamName(name);
  const rivals = teams.filter((team) => isSameSuffix(splitTeamName(team.name).suffix, suffix));
  const near = rivals.filter((team) => !isExact(team) && areNamesNear(team.name, name));
  return [...rivals.filter(isExact), ...near].slice(0, MAX_SUGGESTIONS);
}

function describe(team, competition) {
  if (team.isNew) return `${team.name} (in questo foglio)`;
  if (competition.teamIds.includes(team.id)) return `${team.name} (già iscritta)`;
  return `${team.name} (${CATEGORY_LABELS[team.category]})`;
}

/** What a name may be: one of `teams`, or a new team of one of `clubs`, which bear that name. */
function choicesFor(name, { teams, clubs, competition }) {
  const isExact = (team) =>
    nameKey(team.name) === nameKey(name) ||
    clubs.some((club) => club.id === team.clubId && isWrittenAs(club, name));
  const suggestions = suggestionsFor(name, teams, isExact);
  const otherClubs = clubs.filter(({ id }) => !suggestions.some(({ clubId }) => clubId === id));
  return [
    ...suggestions.map((team) => ({
      value: team.id,
      label: describe(team, competition),
      teamId: team.id,
      isLikely: isExact(team),
    })),
    ...otherClubs.slice(0, MAX_SUGGESTIONS).map((club) => ({
      value: `club-${club.id}`,
      label: `Nuova squadra di ${[club.name, club.town].filter(Boolean).join(", ")}`,
      clubId: club.id,
      isLikely: isWrittenAs(club, name) && !suggestions.some(isExact),
    })),
  ];
}

function isWrittenAs(club, teamName) {
  return namesOf(club).some((name) => nameKey(name) === clubKeyOf(teamName));
}

function clubKeyOf(teamName) {
  return nameKey(splitTeamName(teamName).clubName);
}

/**
 * Finds the team of each name in the file. A name that the competition does not list, but that is
 * near to one of `knownTeams`, of `knownClubs` or of the file, raises a question. Gives
 * `teamIdByName`, the `questions` and the `newTeams`, whose `clubId` is their own id for a new club.
 */
export function matchClubs(names, { competition, knownTeams, knownClubs, answers, idFor }) {
  const clubIds = new Map(knownTeams.map(({ id, clubId }) => [id, clubId]));
  const listed = competition.teamIds.map((id) => {
    return { id, name: competition.teams[id].name, clubId: clubIds.get(id) };
  });
  const others = knownTeams.filter(({ id }) => !competition.teamIds.includes(id));
  const spellings = knownClubs.flatMap((club) => namesOf(club).map((name) => ({ club, name })));
  const clubsByTerm = groupBy(spellings, ({ name }) => searchTermOf(name));
  const teamIdByName = new Map();
  const newTeams = [];
  const questions = [];

  function ask(name, key) {
    const teams = [...listed, ...newTeams, ...others];
    const clubs = clubsNamedBy(name, clubsByTerm);
    const choices = choicesFor(name, { teams, clubs, competition });
    if (choices.length === 0) return NEW_CLUB;

    const offered = [...choices, NEW_CLUB];
    const likely = choices.filter(({ isLikely }) => isLikely);
    const given = offered.find(({ value }) => value === answers[key]);
    const chosen = given ?? (likely.length === 1 ? likely[0] : null);
    const options = offered.map(({ value, label }) => ({ value, label }));
    const answer = chosen?.value ?? null;
    questions.push({ key, name, title: `«${name}» è una di queste?`, options, answer });
    return chosen ?? NEW_CLUB;
  }

  for (const name of names) {
    // An earlier import gave the team this id, so it is found even if it was renamed since.
    const ownId = idFor(`team ${nameKey(name)}`);
    const entered = listed.find(
      (team) => nameKey(team.name) === nameKey(name) || team.id === ownId,
    );
    const { teamId, clubId } = entered ? { teamId: entered.id } : ask(name, ownId);
    teamIdByName.set(name, teamId ?? ownId);
    if (teamId) continue;

    const founder = newTeams.find(
      (team) => team.clubId === team.id && clubKeyOf(team.name) === clubKeyOf(name),
    );
    newTeams.push({ id: ownId, name, clubId: clubId ?? founder?.id ?? ownId, isNew: true });
  }
  return { teamIdByName, newTeams, questions };
}
