import { hasOutgrown, nextCategoryOf } from "../competitions/season.js";
import { groupBy } from "../groupBy.js";
import { sortNameOf } from "../players/player.js";
import { CATEGORY_LABELS } from "../teams/categories.js";

const STAYS = { value: "stays", label: "Sì, ma resta dov'è" };
const ANOTHER = { value: "new", label: "No, è un altro giocatore" };

/** A name alone is too common to look for in the rest of the region. */
export function mayHaveMoved(step) {
  return step.outcome === "new" && step.firstName !== null && step.birthYear !== null;
}

function sideOf(player) {
  return `${player.teamName} (${CATEGORY_LABELS[player.category]})`;
}

function isMovingUp(player, step, season) {
  return (
    player.clubId === step.clubId &&
    nextCategoryOf(player.category) !== null &&
    hasOutgrown(player, player.category, season)
  );
}

function transferOf(player, step) {
  const detail = `Squadra: ${sideOf(player)} → ${step.team}`;
  return { ...step, id: player.id, outcome: "changed", detail };
}

function askAbout(step, candidates, given) {
  const options = [
    ...candidates.map((player) => ({ value: player.id, label: `Sì, arriva da ${sideOf(player)}` })),
    STAYS,
    ANOTHER,
  ];
  const { value: answer } = options.find(({ value }) => value === given) ?? ANOTHER;
  const title = `${step.team}: ${step.title} (${step.birthYear}) è un giocatore che hai già?`;
  const asked = { ...step, question: { key: step.id, title, options, answer } };

  if (answer === ANOTHER.value) return asked;
  if (answer === STAYS.value) {
    return { ...asked, outcome: "kept", detail: "È in un'altra squadra: resta dov'è." };
  }
  const chosen = candidates.find(({ id }) => id === answer);
  return transferOf(chosen, asked);
}

/**
 * Keeps a player who has changed team one person. `namesakes` are stored players with the name of a
 * new row. One who has outgrown a younger side of the row's club moves up; any other raises a
 * `question` on the step, and counts as someone else until `answers` says otherwise.
 */
export function planTransfers(steps, namesakes, { season, answers }) {
  const namesakesByName = groupBy(namesakes, sortNameOf);
  const listedIds = new Set(steps.map(({ id }) => id));

  function plan(step) {
    const candidates = (namesakesByName.get(sortNameOf(step)) ?? []).filter(
      (player) => player.birthYear === step.birthYear && !listedIds.has(player.id),
    );
    if (candidates.length === 0) return step;

    const climber = candidates.find((player) => isMovingUp(player, step, season));
    return climber ? transferOf(climber, step) : askAbout(step, candidates, answers[step.id]);
  }

  return steps.map((step) => {
    const planned = mayHaveMoved(step) ? plan(step) : step;
    listedIds.add(planned.id);
    return planned;
  });
}
