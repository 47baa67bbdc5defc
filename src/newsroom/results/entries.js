import { scoreSchema } from "../../../functions/domain/match/commandSchema.js";
import { resultLockOf } from "../../../functions/domain/match/resultEntry.js";
import { formatFullScore } from "../../../functions/domain/match/resultLabels.js";
import { SIDES } from "../../../functions/domain/match/sides.js";
import { UNDER_WAY_STATUSES } from "../../../functions/domain/match/status.js";
import { decideTie } from "../../../functions/domain/match/tie.js";
import { z } from "../../../functions/domain/schema.js";
import {
  asksForShootOut,
  matchOfRow,
  resultOfRow,
  SHOOT_OUT_FIELDS,
  shootOutFaultOf,
  tieFieldsOf,
} from "./tieEntries.js";

// An entry is one row of the grid: `{ home, away }` as typed, and `scorers` once they are edited.

const scorersSchema = z.array(z.looseObject({ type: z.string() }));
export const entrySchema = z.looseObject({
  home: z.string(),
  away: z.string(),
  scorers: z.object({ home: scorersSchema, away: scorersSchema }).nullable(),
});

const BLANK_ENTRY = { home: "", away: "", scorers: null };

function storedEntryOf(match) {
  if (match.status !== "finished") return BLANK_ENTRY;
  const { homeScore, awayScore } = match.awarded ?? match;
  return { home: String(homeScore), away: String(awayScore), scorers: null, ...tieFieldsOf(match) };
}

function unsentEntryOf({ command, people }) {
  const { homeScore, awayScore, scorers } = command;
  const named = (side) =>
    scorers[side].map((scorer) => ({
      ...scorer,
      playerName: people[scorer.playerId]?.name ?? null,
      newPlayer: people[scorer.playerId]?.newPlayer,
    }));
  return {
    home: String(homeScore),
    away: String(awayScore),
    scorers: scorers ? { home: named("home"), away: named("away") } : null,
    ...tieFieldsOf(command),
  };
}

/** What a row shows until it is typed in: the result that is still in the outbox, or the stored one. */
export function savedEntryOf({ match, unsent }) {
  return unsent ? unsentEntryOf(unsent) : storedEntryOf(match);
}

export function canEnterResult(editorId, match, today) {
  return match.ownerId === editorId && resultLockOf(match, today) === null;
}

export function isChanged(row) {
  const saved = savedEntryOf(row);
  const commandWith = (entry) => JSON.stringify(commandOf({ ...row, entry }));
  const isRetyped = (field) => textIn(row.entry, field) !== textIn(saved, field);
  return fieldsOf(row).some(isRetyped) || commandWith(row.entry) !== commandWith(saved);
}

/** Why an entry's score cannot be saved, or null. */
export function faultOf(entry) {
  const blankCount = SIDES.filter((side) => entry[side] === "").length;
  if (blankCount === 2) return "Per togliere un risultato apri la partita e azzerala.";
  if (blankCount === 1) return "Mancano i gol di una delle due squadre.";

  const checks = SIDES.map((side) => scoreSchema.safeParse(Number(entry[side])));
  return checks.find((check) => !check.success)?.error.issues[0].message ?? null;
}

/** Why a changed row cannot be saved, or null. */
export function rowFaultOf(row) {
  return faultOf(row.entry) ?? shootOutFaultOf(row);
}

/** An entry with one box retyped. A row whose score is emptied forgets the rest. */
export function withTyped(entry, field, text) {
  const typed = { ...entry, [field]: text.replace(/\D/g, "").replace(/^0(?=\d)/, "") };
  return SIDES.every((side) => typed[side] === "") ? BLANK_ENTRY : typed;
}

export function commandOf(row) {
  return { type: "recordResult", ...resultOfRow(row), scorers: row.entry.scorers };
}

function doubtAbout(row) {
  const scoreline = scorelineOfRow(row);
  if (UNDER_WAY_STATUSES.includes(row.match.status)) {
    return `${scoreline}: la partita non è finita, e viene chiusa.`;
  }
  if (!rowFaultOf(row) && decideTie(matchOfRow(row))?.needs === "shootOut") {
    return `${scoreline}: senza i rigori non passa nessuno.`;
  }
  // A digit meant to replace another makes a two-digit score.
  const hasTwoDigits = SIDES.some((side) => row.entry[side].length > 1);
  return hasTwoDigits ? `${scoreline}: è un risultato a due cifre.` : null;
}

/** The question to ask before saving rows that may be a slip of the thumb, or null. */
export function confirmationOf(rows) {
  const doubts = rows.map(doubtAbout).filter(Boolean);
  if (doubts.length === 0) return null;
  return {
    title: doubts.length === 1 ? "Confermi questo risultato?" : "Confermi questi risultati?",
    message: doubts.join("\n"),
    confirmLabel: "Confermo",
  };
}

export function scorelineOfRow(row) {
  const { match, entry } = row;
  const score = formatFullScore({
    ...resultOfRow(row),
    homeScore: entry.home,
    awayScore: entry.away,
  });
  return `${match.homeTeam.shortName} ${score} ${match.awayTeam.shortName}`;
}

/** The fields of a row's entry that have a box. */
function fieldsOf(row) {
  return asksForShootOut(row) ? [...SIDES, ...Object.values(SHOOT_OUT_FIELDS)] : SIDES;
}

export function textIn(entry, field) {
  return entry[field] ?? "";
}

/** The boxes that can be typed in, in reading order, as `{ key, text }`. */
export function boxesOf(rows) {
  const boxOf = ({ match, entry }, field) => ({
    key: boxKeyOf(match, field),
    text: textIn(entry, field),
  });
  return rows
    .filter((row) => row.isOpen)
    .flatMap((row) => fieldsOf(row).map((field) => boxOf(row, field)));
}

export function boxKeyOf(match, field) {
  return `${match.id} ${field}`;
}

/** Only an empty box is moved to, so that a digit never lands on a result already there. */
export function nextEmptyBox(boxes, key) {
  return boxes.slice(boxes.findIndex((box) => box.key === key) + 1).find((box) => box.text === "");
}

export function previousBox(boxes, key) {
  return boxes[boxes.findIndex((box) => box.key === key) - 1];
}
