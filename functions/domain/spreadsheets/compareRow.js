import { isUnplayed } from "../match/resultEntry.js";
import { nameKey } from "../search.js";
import { dayOf } from "../time.js";
import { importedCommandsOf, scoresFor } from "./applyRow.js";
import { pairKeyOf } from "./pairs.js";
import { FACTS, factsOfMatch, factsOfRow, formatFact } from "./rowFacts.js";

const LABELS = { day: "Data", time: "Ora", place: "Campo", result: "Risultato" };

function describeFixture(row, match) {
  if (row.matchday === match.matchday) return "Inversione di campo";
  return `Giornata: ${match.matchday} → ${row.matchday}`;
}

/** A blank cell never erases what is stored. */
function differencesOf(row, match) {
  const written = factsOfRow(row);
  const wanted = factsOfRow({ ...row, ...scoresFor(row, match) });
  const stored = factsOfMatch(match, row);
  const isSame = (fact) =>
    fact === "place"
      ? nameKey(wanted.place) === nameKey(stored.place ?? "")
      : wanted[fact] === stored[fact];

  return FACTS.filter((fact) => wanted[fact] !== null && !isSame(fact)).map((fact) => {
    const [from, to] = [stored, wanted].map((facts) => formatFact(fact, facts[fact]) ?? "—");
    const text =
      fact === "fixture" ? describeFixture(row, match) : `${LABELS[fact]}: ${from} → ${to}`;
    const heldText =
      fact === "fixture"
        ? "Giornata e campo restano i nostri"
        : `${LABELS[fact]}: resta ${from}, il foglio dice ${to}`;
    return { fact, written: written[fact], stored: stored[fact], text, heldText };
  });
}

/** Why no spreadsheet may make these changes, or null. */
function lockOf(row, { match, record }, facts, editorId) {
  const hasDetails = record.events.some(
    (event) => event.minute !== null || event.playerId !== null,
  );
  const isCovered = hasDetails || match.hasLineups || match.reportPublishedAt !== null;
  const hasBegun = !isUnplayed(match) || record.playerIds.length > 0;
  const swapsSides = facts.includes("fixture") && row.homeTeamId !== match.homeTeamId;
  if (match.ownerId !== editorId) return "È affidata a un altro redattore";
  if (isCovered) return "È stata seguita dalla redazione";
  if (match.awarded) return "È stata decisa a tavolino";
  if (row.isPostponed && !isUnplayed(match)) return "Ha già un risultato";
  if (facts.includes("fixture") && match.stage) return "Il suo posto si cambia in «Fasi»";
  if (swapsSides && hasBegun) return "Ha già un risultato o le distinte";
  if (match.status === "postponed" && facts.includes("result") && !facts.includes("day")) {
    return "È stata rinviata, e manca la data del recupero";
  }
  return null;
}

// Release 1.0.0 kept nothing of a spreadsheet, so all that it imported and a person then saved stays.
function mayHaveBeenEdited(fact, { match, record }, wasImported) {
  if (fact === "result") {
    const { hasAny, hasLast } = importedCommandsOf(record);
    return hasAny && !hasLast;
  }
  return (fact === "day" && match.isRecovery) || (wasImported && match.formId !== null);
}

/** Whether the desk has changed a fact since a spreadsheet last said what this one says. */
function wasEditedSince({ fact, written, stored }, state, { said, wasImported }) {
  const { match, record } = state;
  if (fact === "day" && match.isRecovery && record.postponedFrom?.day === written) return true;
  if (!said) return mayHaveBeenEdited(fact, state, wasImported);
  return Boolean(said[fact]?.includes(written)) && said[fact].at(-1) !== stored;
}

/** The facts that stay as they are unless the editor insists, and why. */
function heldOf(row, differences, state, options) {
  const facts = differences.map(({ fact }) => fact);
  const isCorrection = options.correctsResults && importedCommandsOf(state.record).hasLast;
  if (facts.includes("result") && !isUnplayed(state.match) && !isCorrection) {
    return { facts, reason: "Abbiamo un altro risultato" };
  }
  const edited = differences.filter((difference) => wasEditedSince(difference, state, options));
  // A time, a postponement and a result that cannot be yet all belong to the row's day.
  const isOfOtherDay = row.isPostponed || state.match.day > dayOf(options.now);
  const dependents = { day: isOfOtherDay ? ["time", "result"] : ["time"], fixture: ["place"] };
  return {
    facts: edited.flatMap(({ fact }) => [fact, ...(dependents[fact] ?? [])]),
    reason: "È stata modificata a mano",
  };
}

const textOf = (differences) => differences.map(({ text }) => text).join(" · ");
const heldTextOf = (differences) => differences.map(({ heldText }) => heldText).join(" · ");

/**
 * What a row does to a stored match: its `outcome`, the `facts` to store, and whether the editor
 * `mayInsist` on the rest. Besides `editorId` and `now`, `options` has what spreadsheets have `said`
 * of the match, and whether it `wasImported`, the editor `insists` and the import `correctsResults`.
 */
export function compareWithMatch(row, state, options) {
  if (pairKeyOf(row) !== pairKeyOf(state.match)) {
    return { outcome: "kept", detail: "Le sue squadre sono cambiate: resta com'è." };
  }
  const differences = differencesOf(row, state.match);
  if (differences.length === 0) return { outcome: "unchanged", facts: [] };

  const facts = differences.map(({ fact }) => fact);
  const lock = lockOf(row, state, facts, options.editorId);
  if (lock) return { outcome: "kept", detail: `${lock}. ${heldTextOf(differences)}` };

  const held = heldOf(row, differences, state, options);
  const isHeld = ({ fact }) => !options.insists && held.facts.includes(fact);
  const applied = differences.filter((difference) => !isHeld(difference));
  const left = differences.filter(isHeld);
  const details = [textOf(applied), left.length > 0 && `${held.reason}. ${heldTextOf(left)}`];
  return {
    outcome: applied.length > 0 ? "changed" : "kept",
    detail: details.filter(Boolean).join(". "),
    facts: applied.map(({ fact }) => fact),
    mayInsist: held.facts.length > 0,
  };
}
