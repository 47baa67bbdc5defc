import {
  competitionSchema,
  competitionWith,
  entrantsOf,
  hasLeague,
  newCompetition,
} from "../competitions/competition.js";
import { categoryAndAreaOf, listOrderOf } from "../competitions/directory.js";
import {
  categoryOf,
  fitsScope,
  namesCompetition,
  scopeOfCompetition,
} from "../competitions/scope.js";
import { parseInput } from "../schema.js";
import { searchTermOf } from "../search.js";
import { CATEGORIES, CATEGORY_LABELS } from "../teams/categories.js";
import { shortened } from "./cells.js";
import { ask } from "./questions.js";

const NEW = "new";
const SKIP = { value: "skip", label: "Non importare questa parte" };
const MAX_NAME_LENGTH = 80;

const isCup = (part) => part.isKnockOut || part.scope.marks.includes("cup");

/** What a part says of its competition. With no category it has that of the `given` one. */
function scopeOfPart(part, given) {
  const marks = isCup(part) ? [...new Set([...part.scope.marks, "cup"])] : part.scope.marks;
  const scope = { ...part.scope, marks };
  if (scope.categories.length > 0 || !given) return scope;
  const { categories, level } = scopeOfCompetition(given);
  return { ...scope, categories, level: scope.level ?? level };
}

function isNamedBy(scope, competition) {
  const own = scopeOfCompetition(competition);
  const hasGirone = !scope.girone || scope.girone === own.girone;
  return namesCompetition(scope) && hasGirone && fitsScope(own, scope);
}

/** The share of a part's teams that a competition lists. */
function shareListedIn(competition, { teamNames }) {
  const terms = new Set(entrantsOf(competition).map(({ name }) => searchTermOf(name)));
  return teamNames.filter((name) => terms.has(searchTermOf(name))).length / teamNames.length;
}

/** The id of the one competition that a part's title and teams point to, NEW, or null if unsure. */
function proposalFor(part, scope, free, { given, othersListings }) {
  const fitting = free
    .filter((competition) => fitsScope(scopeOfCompetition(competition), scope))
    .filter((competition) => !isCup(part) || !hasLeague(competition));
  const named = fitting.filter((competition) => isNamedBy(scope, competition));
  const withTeams = fitting.filter((competition) => shareListedIn(competition, part) > 0.5);
  const isOpen = (competition) =>
    competition.teamIds.length === 0 || shareListedIn(competition, part) !== 0;
  const pools = [named.filter((one) => withTeams.includes(one)), withTeams, named.filter(isOpen)];
  const likely = pools.find(({ length }) => length > 0) ?? [];

  if (likely.length === 1) return likely[0].id;
  if (likely.length > 1) return likely.find(({ id }) => id === given?.id)?.id ?? null;
  const exists = named.length > 0 || othersListings.some((listing) => isNamedBy(scope, listing));
  const isTold = namesCompetition(scope) || (scope.girone !== null && fitting.length === 0);
  return part.makesMatches && isTold && !exists ? NEW : null;
}

function newNameOf(part, category) {
  const isCupUnsaid = isCup(part) && !part.scope.marks.includes("cup");
  const isCategoryUnsaid = part.scope.categories.length === 0 && category !== "other";
  const words = [isCupUnsaid && "Coppa", isCategoryUnsaid && CATEGORY_LABELS[category], part.name];
  return shortened(words.filter(Boolean).join(" "), MAX_NAME_LENGTH) || "Campionato";
}

function categoryQuestionOf(part, { categories }, answers) {
  const possible = CATEGORIES.filter((category) => categories.includes(category));
  const values = possible.length > 0 ? possible : CATEGORIES;
  const options = values.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
  const subject = part.family ? `«${part.family}»` : "la nuova competizione";
  return ask(
    { key: `category-${part.familyKey}`, title: `Di quale categoria è ${subject}?`, options },
    answers,
  );
}

function competitionFor(part, scope, category, { given, editorId, season, idOf }) {
  const isSibling = given?.category === category;
  const fields = parseInput(competitionSchema, {
    name: newNameOf(part, category),
    category,
    level: scope.level,
    season,
    formula: isCup(part) ? "cup" : "league",
    liveCovered: false,
    ...(isSibling && { province: given.province, matchLength: given.matchLength }),
  });
  const id = idOf(season, fields.name, category, ...[...part.teamNames].sort());
  return competitionWith(newCompetition(id, editorId), fields, []);
}

// Two gironi are never one league, but they may be groups of one cup.
function isClosedTo(scope, competition, earlier) {
  const isOther = (other) => !fitsScope({ ...other.scope, marks: scope.marks }, scope);
  const inIt = earlier.filter((other) => other.competition?.id === competition.id);
  return hasLeague(competition) && inIt.some(isOther);
}

function competitionQuestionOf(part, scope, earlier, desk) {
  const { owned, given, othersListings, answers } = desk;
  const ofCategory = { categories: scope.categories, level: null, girone: null, marks: [] };
  const offered = owned
    .filter((one) => one.id === given?.id || fitsScope(scopeOfCompetition(one), ofCategory))
    .filter((one) => !isClosedTo(scope, one, earlier))
    .sort((first, second) => (listOrderOf(first) < listOrderOf(second) ? -1 : 1));
  const isTaken = (one) => earlier.some(({ competition }) => competition?.id === one.id);
  const free = offered.filter((one) => !part.makesMatches || !hasLeague(one) || !isTaken(one));
  const namesake = othersListings.find((listing) => isNamedBy(scope, listing));
  const options = [
    ...offered.map((one) => ({ value: one.id, label: one.name, detail: categoryAndAreaOf(one) })),
    ...(part.teamNames.length > 0
      ? [{ value: NEW, label: `Nuova: ${newNameOf(part, categoryOf(scope))}` }]
      : []),
    SKIP,
  ];
  const proposal = proposalFor(part, scope, free, desk);
  const question = {
    key: `competition-${part.key}`,
    title: `In quale competizione va ${part.name ? `«${part.name}»` : "questo foglio"}?`,
    detail: namesake ? `«${namesake.name}» c'è già, ed è di un collega.` : null,
    options,
    proposal,
    isBrief: proposal !== null,
  };
  return ask(question, answers);
}

function choose(part, earlier, desk) {
  const scope = scopeOfPart(part, desk.given);
  const question = competitionQuestionOf(part, scope, earlier, desk);
  const chosen = {
    ...part,
    scope,
    questions: [question],
    isSkipped: question.answer === SKIP.value,
  };
  const ownedWith = (wantedId) => desk.owned.find(({ id }) => id === wantedId);
  if (question.answer !== NEW) return { ...chosen, competition: ownedWith(question.answer) };

  const asked = categoryOf(scope) ? [] : [categoryQuestionOf(part, scope, desk.answers)];
  const category = categoryOf(scope) ?? asked[0].answer;
  const made = category && competitionFor(part, scope, category, desk);
  // An import that was cut off has made it already.
  const stored = ownedWith(made?.id);
  return {
    ...chosen,
    questions: [question, ...asked],
    competition: stored ?? made,
    isNew: !stored,
  };
}

/**
 * Gives each part its `questions` and, once they are answered, its `competition`, which may be one
 * to make: then the part `isNew`. The `desk` has the competition `given` with the import, if any,
 * those `owned` by the editor in the `season`, and the `othersListings` of their colleagues.
 */
export function chooseCompetitions(parts, desk) {
  const chosen = [];
  for (const [index, part] of parts.entries()) {
    // The gironi of one league share the question about its category.
    const family = part.name.replace(/ ?Girone .*/, "");
    const keys = { key: index, family, familyKey: desk.idOf(family) };
    chosen.push(choose({ ...part, ...keys }, chosen, desk));
  }
  return chosen;
}
