import { groupBy } from "../groupBy.js";
import { nameKey, searchTermOf } from "../search.js";
import { CATEGORY_LABELS } from "../teams/categories.js";
import { namesOf } from "../teams/club.js";
import { isSameSuffix, splitTeamName } from "../teams/team.js";
import { areNamesNear } from "./nearNames.js";
import { ask } from "./questions.js";

const NEW_CLUB = { value: "new", label: "No, è un'altra squadra" };
const MAX_SUGGESTIONS = 3;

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
 * near to one of `knownTeams`, of `knownClubs` or of the file, raises a question. Two names that
 * `areRivals` are never one team. Gives `teamIdByName`, the `questions`, the `spellings` that the
 * answers teach, and the `newTeams`, whose `clubId` is their own id for a new club.
 */
export function matchClubs(
  names,
  { competition, knownTeams, knownClubs, areRivals, answers, idOf },
) {
  const clubIds = new Map(knownTeams.map(({ id, clubId }) => [id, clubId]));
  const listed = competition.teamIds.map((id) => {
    return { id, name: competition.teams[id].name, clubId: clubIds.get(id) };
  });
  const others = knownTeams.filter(({ id }) => !competition.teamIds.includes(id));
  const clubNames = knownClubs.flatMap((club) => namesOf(club).map((name) => ({ club, name })));
  const clubsByTerm = groupBy(clubNames, ({ name }) => searchTermOf(name));
  // An earlier import gave the team this id, so it is found even if it was renamed since.
  const ownIdOf = (name) => idOf(`team ${nameKey(name)}`);
  const matched = { teamIdByName: new Map(), newTeams: [], questions: [], spellings: [] };

  function listedAs(name) {
    const entered =
      listed.find((team) => nameKey(team.name) === nameKey(name)) ??
      listed.find(({ id }) => id === ownIdOf(name));
    if (entered) return entered.id;

    const clubs = clubsNamedBy(name, clubsByTerm);
    const choices = choicesFor(name, { teams: listed, clubs, competition });
    return choices.find(({ teamId, isLikely }) => teamId && isLikely)?.teamId;
  }

  function choose(name) {
    const rivalIds = [...matched.teamIdByName]
      .filter(([other]) => areRivals(name, other))
      .map(([, id]) => id);
    const teams = [...listed, ...matched.newTeams, ...others].filter(
      ({ id }) => !rivalIds.includes(id),
    );
    const choices = choicesFor(name, {
      teams,
      clubs: clubsNamedBy(name, clubsByTerm),
      competition,
    });
    if (choices.length === 0) return NEW_CLUB;

    const likely = choices.filter(({ isLikely }) => isLikely);
    const proposal = likely.length === 1 ? likely[0].value : null;
    const options = [...choices, NEW_CLUB].map(({ value, label }) => ({ value, label }));
    const title = `«${name}» è una di queste?`;
    const question = ask({ key: ownIdOf(name), name, title, options, proposal }, answers);
    matched.questions.push({ ...question, isRoutine: proposal !== null });
    return choices.find(({ value }) => value === question.answer) ?? NEW_CLUB;
  }

  for (const name of names) {
    const teamId = listedAs(name);
    if (teamId) matched.teamIdByName.set(name, teamId);
  }
  for (const name of names.filter((candidate) => !matched.teamIdByName.has(candidate))) {
    const { teamId, clubId, isLikely } = choose(name);
    const id = teamId ?? ownIdOf(name);
    matched.teamIdByName.set(name, id);
    if (teamId && !isLikely) matched.spellings.push({ teamId, text: splitTeamName(name).clubName });
    if (teamId) continue;

    const founder = matched.newTeams.find((team) => clubKeyOf(team.name) === clubKeyOf(name));
    matched.newTeams.push({ id, name, clubId: clubId ?? founder?.clubId ?? id, isNew: true });
  }
  return matched;
}
