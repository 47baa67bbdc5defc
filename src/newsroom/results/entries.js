import { scoreSchema } from "../../../functions/domain/match/commandSchema.js";
import { resultLockOf } from "../../../functions/domain/match/resultEntry.js";
import { SIDES } from "../../../functions/domain/match/sides.js";
import { UNDER_WAY_STATUSES } from "../../../functions/domain/match/status.js";

// An entry is one row of the grid: `{ home, away }` as typed, and `scorers` once they are edited.

function storedEntryOf(match) {
  if (match.status !== "finished") return { home: "", away: "", scorers: null };
  const { homeScore, awayScore } = match.awarded ?? match;
  return { home: String(homeScore), away: String(awayScore), scorers: null };
}

function unsentEntryOf({ command: { homeScore, awayScore, scorers }, people }) {
  const named = (side) =>
    scorers[side].map((scorer) => ({
      ...scorer,
      playerName: people[scorer.playerId]?.name ?? null,
    }));
  return {
    home: String(homeScore),
    away: String(awayScore),
    scorers: scorers ? { home: named("home"), away: named("away") } : null,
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
  const hasOtherScorers = JSON.stringify(row.entry.scorers) !== JSON.stringify(saved.scorers);
  return hasOtherScorers || SIDES.some((side) => row.entry[side] !== saved[side]);
}

/** Why a changed entry cannot be saved, or null. */
export function faultOf(entry) {
  const blankCount = SIDES.filter((side) => entry[side] === "").length;
  if (blankCount === 2) return "Per togliere un risultato apri la partita e azzerala.";
  if (blankCount === 1) return "Mancano i gol di una delle due squadre.";

  const checks = SIDES.map((side) => scoreSchema.safeParse(Number(entry[side])));
  return checks.find((check) => !check.success)?.error.issues[0].message ?? null;
}

/** An entry with one box retyped. A row that is emptied forgets its scorers. */
export function withTyped(entry, side, text) {
  const typed = { ...entry, [side]: text.replace(/\D/g, "").replace(/^0(?=\d)/, "") };
  return SIDES.every((other) => typed[other] === "") ? { ...typed, scorers: null } : typed;
}

export function commandOf({ home, away, scorers }) {
  return { type: "recordResult", homeScore: Number(home), awayScore: Number(away), scorers };
}

function doubtAbout(row) {
  const scoreline = scorelineOfRow(row);
  if (UNDER_WAY_STATUSES.includes(row.match.status)) {
    return `${scoreline}: la partita non è finita, e viene chiusa.`;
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

export function scorelineOfRow({ match, entry }) {
  return `${match.homeTeam.shortName} ${entry.home}–${entry.away} ${match.awayTeam.shortName}`;
}

/** The boxes that can be typed in, in reading order, as `{ key, text }`. */
export function boxesOf(rows) {
  return rows
    .filter((row) => row.isOpen)
    .flatMap(({ match, entry }) =>
      SIDES.map((side) => ({ key: boxKeyOf(match, side), text: entry[side] })),
    );
}

export function boxKeyOf(match, side) {
  return `${match.id} ${side}`;
}

/** Only an empty box is moved to, so that a digit never lands on a result already there. */
export function nextEmptyBox(boxes, key) {
  return boxes.slice(boxes.findIndex((box) => box.key === key) + 1).find((box) => box.text === "");
}

export function previousBox(boxes, key) {
  return boxes[boxes.findIndex((box) => box.key === key) - 1];
}
