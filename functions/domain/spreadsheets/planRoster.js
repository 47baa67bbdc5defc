import { groupBy } from "../groupBy.js";
import { fullNameOf, POSITION_LABELS } from "../players/player.js";
import { insistsOn } from "./questions.js";
import { personKeyOf } from "./rosterLayout.js";

const NAMESAKES =
  "In questa squadra ci sono omonimi: indica l'anno di nascita, nel foglio e nelle loro schede.";

function namesakesByKey(people) {
  return groupBy(people, (person) => `${person.teamId} ${personKeyOf(person)}`);
}

/** The rows, with a `fault` on each that repeats an earlier one. */
export function withRepeatsFound(rows) {
  const firstRows = new Map();
  return rows.map((row) => {
    const key = `${row.teamId} ${personKeyOf(row)} ${row.birthYear}`;
    if (!firstRows.has(key)) firstRows.set(key, row);
    const first = firstRows.get(key);
    const repeat = `${fullNameOf(row)} compare già con la stessa squadra e lo stesso anno`;
    return first === row ? row : { ...row, fault: `${repeat}, alla riga ${first.row}.` };
  });
}

/** What a row would change of a player's birth year and position, each as `{ fact, text }`. */
export function differencesFrom(player, row) {
  const texts = {
    birthYear: `Anno: ${player.birthYear ?? "—"} → ${row.birthYear}`,
    position: `Ruolo: ${POSITION_LABELS[player.position] ?? "—"} → ${POSITION_LABELS[row.position]}`,
  };
  return Object.entries(texts)
    .filter(([fact]) => row[fact] !== null && row[fact] !== player[fact])
    .map(([fact, text]) => ({ fact, text }));
}

/** Whether the desk has changed a fact since a spreadsheet said what this row says. */
function wasEditedSince(fact, player, row) {
  if (fact === "birthYear") return [player.id, ...player.aliases].includes(row.id);
  if (player.importedPosition) return player.importedPosition === row.position;
  return player.position !== null && player.formId !== null;
}

function judgeKnown(row, player, { editorId, answers }) {
  const differences = differencesFrom(player, row);
  const textOf = (some) => some.map(({ text }) => text).join(" · ");
  const known = { playerId: player.id };
  if (differences.length === 0) return { ...known, outcome: "unchanged" };
  if (player.ownerId !== editorId) {
    return { ...known, outcome: "kept", detail: "È di un altro redattore: resta com'è." };
  }

  const edited = differences.filter(({ fact }) => wasEditedSince(fact, player, row));
  const held = insistsOn(row, answers) ? [] : edited;
  const applied = differences.filter((difference) => !held.includes(difference));
  const heldText = held.length > 0 && `È stato corretto a mano e resta com'è (${textOf(held)})`;
  return {
    ...known,
    outcome: applied.length > 0 ? "changed" : "kept",
    detail: [textOf(applied), heldText].filter(Boolean).join(". "),
    facts: applied.map(({ fact }) => fact),
    mayInsist: edited.length > 0,
  };
}

/** A row and a stored namesake are one player if their years agree, or only one of them has one. */
function judge(row, listedNamesakes, storedNamesakes, setting) {
  const hasSameYear = (first) => (second) => first.birthYear === second.birthYear;
  const exact = storedNamesakes.find(hasSameYear(row));
  if (exact) return judgeKnown(row, exact, setting);

  const unclaimed = storedNamesakes.filter((player) => !listedNamesakes.some(hasSameYear(player)));
  const candidates = unclaimed.filter(
    (player) => player.birthYear === null || row.birthYear === null,
  );
  if (candidates.length === 0) return null;

  const rivals = listedNamesakes.filter((other) => !storedNamesakes.some(hasSameYear(other)));
  const isOnlyMatch = candidates.length === 1 && rivals.length === 1;
  return isOnlyMatch
    ? judgeKnown(row, candidates[0], setting)
    : { outcome: "wrong", detail: NAMESAKES };
}

/**
 * A step for each row, whose club is already a `teamId`. A player is known by team, name and birth
 * year. `stored` is the players of those teams, and any others that an earlier import made. The
 * `setting` has the `editorId`, the `answers` and the `deletedRowIds`.
 */
export function planRoster(sheetRows, stored, setting) {
  const rows = withRepeatsFound(sheetRows);
  const listedByKey = namesakesByKey(rows.filter(({ fault }) => !fault));
  const storedByKey = namesakesByKey(stored);
  const deletedIds = new Set(setting.deletedRowIds);
  const playerIdByRow = new Map(
    stored.flatMap(({ id, aliases }) => [id, ...aliases].map((rowId) => [rowId, id])),
  );

  function judgeUnknown(row) {
    if (playerIdByRow.has(row.id)) {
      const detail = "È stato importato e poi corretto o trasferito: resta com'è.";
      return { playerId: playerIdByRow.get(row.id), outcome: "kept", detail };
    }
    if (!deletedIds.has(row.id)) return { outcome: "new" };
    if (insistsOn(row, setting.answers)) return { outcome: "new", mayInsist: true };
    return { outcome: "kept", detail: "È stato eliminato: non viene ricreato.", mayInsist: true };
  }

  return rows.map((row) => {
    const key = `${row.teamId} ${personKeyOf(row)}`;
    const facts = [row.team, row.birthYear, POSITION_LABELS[row.position], row.note];
    const title = [row.lastName, row.firstName].filter(Boolean).join(", ");
    if (row.fault) return { ...row, title, outcome: "wrong", detail: row.fault };

    const verdict = judge(row, listedByKey.get(key), storedByKey.get(key) ?? [], setting);
    return {
      ...row,
      title,
      detail: facts.filter(Boolean).join(" · "),
      ...(verdict ?? judgeUnknown(row)),
    };
  });
}
