import { groupBy } from "../groupBy.js";
import { fullNameOf, POSITION_LABELS } from "../players/player.js";
import { personKeyOf } from "./rosterLayout.js";

function namesakesByKey(people) {
  return groupBy(people, (person) => `${person.teamId} ${personKeyOf(person)}`);
}

function judgeKnown(row, player, editorId) {
  const changes = [];
  if (row.birthYear !== null && row.birthYear !== player.birthYear)
    changes.push(`Anno: — → ${row.birthYear}`);
  if (row.position !== null && row.position !== player.position) {
    changes.push(
      `Ruolo: ${POSITION_LABELS[player.position] ?? "—"} → ${POSITION_LABELS[row.position]}`,
    );
  }
  const detail = changes.join(" · ");
  const { id } = player;
  if (changes.length === 0) return { id, outcome: "unchanged" };
  if (player.ownerId !== editorId)
    return { id, outcome: "kept", detail: `È di un altro redattore: resta com'è. ${detail}` };
  return { id, outcome: "changed", detail };
}

/** A row and a stored namesake are one player if their years agree, or only one of them has one. */
function judge(row, listedNamesakes, storedNamesakes, editorId) {
  const hasSameYear = (first) => (second) => first.birthYear === second.birthYear;
  const exact = storedNamesakes.find(hasSameYear(row));
  if (exact) return judgeKnown(row, exact, editorId);

  const unclaimed = storedNamesakes.filter((player) => !listedNamesakes.some(hasSameYear(player)));
  const candidates = unclaimed.filter(
    (player) => player.birthYear === null || row.birthYear === null,
  );
  if (candidates.length === 0) return { outcome: "new" };

  const rivals = listedNamesakes.filter((other) => !storedNamesakes.some(hasSameYear(other)));
  if (candidates.length === 1 && rivals.length === 1)
    return judgeKnown(row, candidates[0], editorId);
  return {
    outcome: "wrong",
    detail:
      "In questa squadra ci sono omonimi: indica l'anno di nascita, nel foglio e nelle loro schede.",
  };
}

/**
 * A step for each row, whose club is already a `teamId`. A player is known by team, name and birth
 * year. `stored` is the players of those teams, and any others that an earlier import made.
 */
export function planRoster(rows, stored, { editorId }) {
  const storedIds = new Set(stored.flatMap(({ id, aliases = [] }) => [id, ...aliases]));
  const storedByKey = namesakesByKey(stored);

  return [...namesakesByKey(rows)].flatMap(([key, namesakes]) =>
    namesakes.map((row) => {
      const facts = [row.team, row.birthYear, POSITION_LABELS[row.position]];
      const step = { ...row, title: fullNameOf(row), detail: facts.filter(Boolean).join(" · ") };
      const verdict = judge(row, namesakes, storedByKey.get(key) ?? [], editorId);
      if (verdict.outcome === "new" && storedIds.has(row.id)) {
        return {
          ...step,
          outcome: "kept",
          detail: "È stato importato e poi corretto o trasferito: resta com'è.",
        };
      }
      return { ...step, ...verdict };
    }),
  );
}
