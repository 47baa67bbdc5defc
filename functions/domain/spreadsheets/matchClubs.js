import { distance } from "fastest-levenshtein";
import { nameKey, wordsOf } from "../search.js";
import { CATEGORY_LABELS } from "../teams/categories.js";

const NEW_CLUB = "new";
const MAX_SUGGESTIONS = 3;
const FILLER_WORDS =
  /^([a-z]|\d{4}|asd|ssd|usd|acd|fcd|gsd|ac|as|fc|gs|ss|us|srl|arl|pol|polisportiva|calcio|di)$/;

/** Whether two names could be one club: a typo apart, or the same but for "A.S.D." or a word. */
export function areNamesNear(first, second) {
  const [fewer, more] = [first, second]
    .map((name) => wordsOf(name).filter((word) => !FILLER_WORDS.test(word)))
    .sort((some, others) => some.length - others.length);
  if (fewer.length === 0) return nameKey(first) === nameKey(second);

  const allowedTypos = Math.min(2, Math.floor(fewer.join("").length / 5));
  const isAbbreviation = fewer.every((word) =>
    more.some((other) => other.startsWith(word) || word.startsWith(other)),
  );
  return isAbbreviation || distance(fewer.join(""), more.join("")) <= allowedTypos;
}

function suggestionsFor(name, teams) {
  const isExact = (team) => nameKey(team.name) === nameKey(name);
  const near = teams.filter((team) => areNamesNear(team.name, name));
  return [...near.filter(isExact), ...near.filter((team) => !isExact(team))].slice(
    0,
    MAX_SUGGESTIONS,
  );
}

function describe(team, competition) {
  if (team.isNew) return `${team.name} (in questo foglio)`;
  if (competition.teamIds.includes(team.id)) return `${team.name} (già iscritta)`;
  return `${team.name} (${CATEGORY_LABELS[team.category]})`;
}

/**
 * Finds the team of each club that the file names. A name that the competition does not list, but
 * that is near to one of `knownTeams` or of the file, raises a question, and counts as a new team
 * until `answers` says otherwise. Gives `teamIdByName`, the `newTeams` and the `questions`.
 */
export function matchClubs(names, { competition, knownTeams, answers, idFor }) {
  const listed = competition.teamIds.map((id) => ({ id, name: competition.teams[id].name }));
  const others = knownTeams.filter(({ id }) => !competition.teamIds.includes(id));
  const teamIdByName = new Map();
  const newTeams = [];
  const questions = [];

  function ask(name, key, suggestions) {
    const options = [
      ...suggestions.map((team) => ({ value: team.id, label: describe(team, competition) })),
      { value: NEW_CLUB, label: "No, è un'altra squadra" },
    ];
    const exact = suggestions.filter((team) => nameKey(team.name) === nameKey(name));
    const given = options.find(({ value }) => value === answers[key])?.value;
    const answer = given ?? (exact.length === 1 ? exact[0].id : null);
    questions.push({ key, name, title: `«${name}» è una di queste?`, options, answer });
    return answer === NEW_CLUB ? null : answer;
  }

  for (const name of names) {
    // An earlier import gave the club this id, so it is found even if it was renamed since.
    const ownId = idFor(`team ${nameKey(name)}`);
    const entered = listed.find(
      (team) => nameKey(team.name) === nameKey(name) || team.id === ownId,
    );
    const suggestions = entered ? [] : suggestionsFor(name, [...listed, ...newTeams, ...others]);
    const teamId = suggestions.length > 0 ? ask(name, ownId, suggestions) : entered?.id;
    if (!teamId) newTeams.push({ id: ownId, name, isNew: true });
    teamIdByName.set(name, teamId ?? ownId);
  }
  return { teamIdByName, newTeams, questions };
}
