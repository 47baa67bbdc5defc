import { formatFullScore, formatScore } from "../match/resultLabels.js";
import { haveSameScore, scoreOf } from "../match/statedResult.js";
import { wordsOf } from "../search.js";

// A fact is compared with its match's `fixtureEntryOf`: when it is read, and again when accepted.

const STATUS_LABELS = {
  scheduled: "da giocare",
  postponed: "rinviata",
  live: "in diretta",
  suspended: "sospesa",
};

/** What is stored of a match, in a few words. */
export function standingOf({ status, score, awarded, isRecovery, wasMoved }) {
  if (awarded) return `${formatScore(awarded)} a tavolino`;
  if (score) return formatFullScore(score);
  if (status === "scheduled" && isRecovery) return "recupero già fissato";
  return status === "scheduled" && wasMoved ? "già spostata" : STATUS_LABELS[status];
}

function isSamePlace(venue, place) {
  const known = wordsOf(place ?? "");
  return wordsOf(venue).every((word) => known.includes(word));
}

function hasScoreOf(fact, { score, awarded }) {
  return [score, awarded].some((stored) => stored && haveSameScore(stored, fact));
}

function resultCommands(fact, entry) {
  const commands = [];
  if (fact.day && fact.day !== entry.day) {
    commands.push({ type: "move", day: fact.day, time: entry.time });
  } else if (entry.status === "postponed") {
    commands.push({ type: "undoPostponement" });
  }
  const { scorers } = fact;
  if (!hasScoreOf(fact, entry)) {
    const extraTime = (entry.takesExtraTime && fact.extraTime) || null;
    commands.push({ type: "recordResult", ...scoreOf(fact), extraTime, scorers: scorers ?? null });
  } else if (scorers && !entry.hasScorers && entry.takesResult) {
    commands.push({ type: "recordResult", ...entry.score, scorers });
  }
  return commands;
}

function postponementCommands(fact, { status }) {
  return status === "postponed" ? [] : [{ type: "postpone" }];
}

function changeCommands(fact, entry) {
  const time = fact.time ?? entry.time;
  const venue = fact.venue && !isSamePlace(fact.venue, entry.place) ? fact.venue : null;
  if (fact.day === entry.day && time === entry.time && !venue) return [];

  const move = { type: "move", day: fact.day, time, venue };
  const isRecovery = fact.wasPostponed && entry.status === "scheduled" && fact.day > entry.day;
  return isRecovery ? [{ type: "postpone" }, move] : [move];
}

const KINDS = {
  result: {
    commandsFor: resultCommands,
    isPossible: (fact, entry) => entry.takesResult || hasScoreOf(fact, entry),
    contradicts: (fact, entry) =>
      !hasScoreOf(fact, entry) &&
      entry.status !== "scheduled" &&
      !(entry.status === "postponed" && fact.day > entry.day),
  },
  postponed: {
    commandsFor: postponementCommands,
    isPossible: (fact, { status }) => status === "scheduled",
    contradicts: (fact, { isRecovery }) => isRecovery,
  },
  change: {
    commandsFor: changeCommands,
    isPossible: (fact, { status }) => ["scheduled", "postponed"].includes(status),
    // Nothing tells whether a text is older or newer than the move that is stored.
    contradicts: (fact, entry) =>
      entry.status === "postponed" ? fact.day <= entry.day : entry.wasMoved || entry.isRecovery,
  },
};

/** The match's commands that store a fact, without their ids. None if it is stored already. */
export function commandsFor(fact, entry) {
  return KINDS[fact.kind].commandsFor(fact, entry);
}

/**
 * A fact is "known", "new", "different" from what is stored, or "byHand" when only the match's own
 * screens can store it, as for one that was covered live.
 */
export function verdictOf(fact, entry) {
  const { isPossible, contradicts } = KINDS[fact.kind];
  if (commandsFor(fact, entry).length === 0) return "known";
  if (!isPossible(fact, entry)) return "byHand";
  return contradicts(fact, entry) ? "different" : "new";
}
