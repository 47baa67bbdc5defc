import { hasOutgrown, nextCategoryOf } from "../competitions/season.js";
import { groupBy } from "../groupBy.js";
import { hasSameName, likenessKeysOf, looksAlike, mayBeOnePerson } from "../players/namesakes.js";
import { biographyOf, fullNameOf, publicNameOf } from "../players/player.js";
import { CATEGORY_LABELS } from "../teams/categories.js";
import { differencesFrom } from "./planRoster.js";
import { ask } from "./questions.js";

const STAYS = { value: "stays", label: "Sì, ma resta dov'è" };
const ANOTHER = { value: "new", label: "No, è un altro giocatore" };
const MAX_CANDIDATES = 5;

const haveOneYear = (player, row) => row.birthYear !== null && row.birthYear === player.birthYear;

/** In the row's own team a typo or another year is worth a question; elsewhere it takes more. */
function isWorthAsking(player, row) {
  if (player.teamId === row.teamId) {
    const areYearsApart = player.birthYear && row.birthYear && !haveOneYear(player, row);
    return areYearsApart ? hasSameName(player, row) : looksAlike(player, row);
  }
  if (player.clubId !== row.clubId || haveOneYear(player, row)) return mayBeOnePerson(player, row);
  const isYearNear = Math.abs(player.birthYear - row.birthYear) === 1;
  return hasSameName(player, row) && (isYearNear || mayBeOnePerson(player, row));
}

/** Whether club, name and year agree, as far as they are known. */
function agrees(player, row) {
  const isTold = haveOneYear(player, row) || player.teamId === row.teamId || row.firstName !== null;
  return player.clubId === row.clubId && isTold && mayBeOnePerson(player, row);
}

function sideOf(player) {
  return `${player.teamName} (${CATEGORY_LABELS[player.category]})`;
}

/** A youngster who is listed by two sides of his club plays up, and stays with his own. */
function belongsInRow(player, row, season) {
  const isTooOld =
    nextCategoryOf(player.category) !== null && hasOutgrown(player, player.category, season);
  return player.teamId === row.teamId || player.archived || isTooOld;
}

function describe(player, editorId) {
  const isOwn = player.ownerId === editorId;
  const facts = [
    isOwn ? fullNameOf(player) : publicNameOf(player),
    isOwn ? player.birthYear : biographyOf(player).birthYear,
    sideOf(player),
    player.archived && "in archivio",
    !isOwn && "di un collega",
  ];
  return facts.filter(Boolean).join(", ");
}

/** The step that makes a stored player the one of a row. A name is only ever made fuller. */
function joinedWith(player, step) {
  const isFuller =
    fullNameOf(step).length > fullNameOf(player).length && mayBeOnePerson(player, step);
  const differences = [
    player.teamId !== step.teamId && {
      fact: "team",
      text: `Squadra: ${sideOf(player)} → ${step.team}`,
    },
    player.archived && { fact: "archived", text: "Esce dall'archivio" },
    isFuller && { fact: "name", text: `Nome: ${fullNameOf(player)} → ${fullNameOf(step)}` },
    ...differencesFrom(player, step),
  ].filter(Boolean);
  return {
    ...step,
    playerId: player.id,
    outcome: "changed",
    facts: ["alias", ...differences.map(({ fact }) => fact)],
    detail: differences.map(({ text }) => text).join(" · ") || `È ${fullNameOf(player)}`,
  };
}

function askAbout(step, candidates, { editorId, season, answers, isContested }) {
  const own = candidates.filter(({ ownerId }) => ownerId === editorId);
  const mayStay = candidates.some(
    (player) => player.teamId !== step.teamId || !own.includes(player),
  );
  const optionOf = (player) => ({
    value: player.id,
    label:
      player.teamId === step.teamId
        ? `Sì, è ${fullNameOf(player)}`
        : `Sì, arriva da ${sideOf(player)}`,
  });
  const agreeing = candidates.filter((player) => agrees(player, step) && !isContested(player));
  const [likely] = agreeing.length === 1 ? agreeing : [];
  const same = own.includes(likely) && belongsInRow(likely, step, season) ? likely.id : STAYS.value;
  const person = [fullNameOf(step), step.birthYear && `(${step.birthYear})`]
    .filter(Boolean)
    .join(" ");
  const question = ask(
    {
      key: step.id,
      title: `${step.team}: ${person} è un giocatore che c'è già?`,
      detail: candidates.map((player) => describe(player, editorId)).join("\n"),
      options: [...own.map(optionOf), ...(mayStay ? [STAYS] : []), ANOTHER],
      proposal: likely ? same : ANOTHER.value,
    },
    answers,
  );

  const asked = { ...step, question };
  if (question.answer === ANOTHER.value) return asked;
  if (question.answer === STAYS.value)
    return { ...asked, outcome: "kept", detail: "C'è già: resta dov'è." };
  return joinedWith(
    own.find(({ id }) => id === question.answer),
    asked,
  );
}

/**
 * Keeps a player one person. Each new row that may be one of the stored `lookalikes`, whom the
 * spreadsheet does not list elsewhere, gets a `question`. Its proposal is the same person where
 * club, name and year agree, and else another.
 */
export function askAboutSamePeople(steps, lookalikes, setting) {
  const listedIds = new Set(steps.map(({ playerId }) => playerId));
  const keyed = lookalikes.flatMap((player) => player.likenessKeys.map((key) => ({ key, player })));
  const byKey = groupBy(
    keyed.filter(({ player }) => !listedIds.has(player.id)),
    ({ key }) => key,
  );
  if (byKey.size === 0) return steps;

  const candidatesOfSteps = steps.map((step) => {
    const keys = step.outcome === "new" ? likenessKeysOf(step) : [];
    const alike = new Set(keys.flatMap((key) => byKey.get(key) ?? []).map(({ player }) => player));
    return [...alike]
      .filter((player) => isWorthAsking(player, step))
      .sort((first, second) => agrees(second, step) - agrees(first, step));
  });
  // A stored "Rossi" agrees with both of two brothers.
  const claims = steps.flatMap((step, index) =>
    candidatesOfSteps[index].filter((player) => agrees(player, step)),
  );
  const claimsById = groupBy(claims, ({ id }) => id);
  const isContested = ({ id }) => claimsById.get(id).length > 1;

  return steps.map((step, index) => {
    const candidates = candidatesOfSteps[index].filter(({ id }) => !listedIds.has(id));
    if (candidates.length === 0) return step;
    const planned = askAbout(step, candidates.slice(0, MAX_CANDIDATES), {
      ...setting,
      isContested,
    });
    listedIds.add(planned.playerId);
    return planned;
  });
}
