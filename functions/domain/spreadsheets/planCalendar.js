import { applyCommand } from "../match/applyCommand.js";
import { playedDayFaultOf, seasonFaultOf } from "../match/dates.js";
import { matchWith, newMatch } from "../match/fixture.js";
import { EMPTY_RECORD } from "../match/matchRecord.js";
import { spelledOut } from "../time.js";
import { versionAfter } from "../versioning.js";

const FIELD_LABELS = { day: "Data", time: "Ora", venue: "Campo", result: "Risultato" };

function shownFieldsOf({ day, time, venue, homeScore, awayScore }) {
  const result = homeScore === null ? null : `${homeScore}–${awayScore}`;
  return { day: spelledOut(day), time, venue, result };
}

/** A blank cell never erases what is stored. */
function changedFieldsOf(row, match) {
  const [wanted, stored] = [row, { ...match, ...match.awarded }].map(shownFieldsOf);
  return Object.keys(FIELD_LABELS)
    .filter((field) => wanted[field] !== null && wanted[field] !== stored[field])
    .map((field) => ({
      field,
      text: `${FIELD_LABELS[field]}: ${stored[field] ?? "—"} → ${wanted[field]}`,
    }));
}

function reasonToKeep({ match, record }, changes, editorId) {
  const hasDetails = record.events.some(
    (event) => event.minute !== null || event.playerId !== null,
  );
  const isCovered = hasDetails || match.hasLineups || match.reportPublishedAt !== null;
  if (match.ownerId !== editorId) return "È affidata a un altro redattore";
  if (isCovered) return "È stata seguita dalla redazione";
  if (match.awarded) return "È stata decisa a tavolino";
  if (match.status === "postponed") return "È stata rinviata";
  if (match.isRecovery && changes.some(({ field }) => field === "day"))
    return "Ha già una data di recupero";
  return null;
}

/** What a row does to a stored match: it is unchanged, changed, or kept as it is for a reason. */
export function compareWithMatch(row, state, editorId) {
  const changes = changedFieldsOf(row, state.match);
  if (changes.length === 0) return { outcome: "unchanged" };

  const detail = changes.map(({ text }) => text).join(" · ");
  const reason = reasonToKeep(state, changes, editorId);
  return reason
    ? { outcome: "kept", detail: `${reason}: resta com'è. ${detail}` }
    : { outcome: "changed", detail };
}

/**
 * A step for each row, whose clubs are already team ids. A match is known by its matchday and its
 * teams, and `stored` is the competition's `{ match, record }` states.
 */
export function planCalendar(rows, stored, { competition, editorId, now }) {
  const storedIds = new Set(stored.map(({ match }) => match.id));
  const storedByTeam = new Map(
    stored.flatMap((state) =>
      state.match.teamIds.map((id) => [`${state.match.matchday} ${id}`, state]),
    ),
  );
  const plannedTeams = new Set();

  function unlessPlayedAhead(verdict, row, match) {
    const isStored = verdict.outcome === "new" || verdict.outcome === "changed";
    const hasResult = row.homeScore !== null || match?.status === "finished";
    const fault = isStored && hasResult && playedDayFaultOf(row.day, now);
    return fault ? { outcome: "wrong", detail: fault } : verdict;
  }

  function judge(row) {
    const teamKeys = [row.homeTeamId, row.awayTeamId].map((teamId) => `${row.matchday} ${teamId}`);
    const state = teamKeys.map((key) => storedByTeam.get(key)).find(Boolean);
    const isDoubled = teamKeys[0] === teamKeys[1] || teamKeys.some((key) => plannedTeams.has(key));
    for (const key of teamKeys) plannedTeams.add(key);

    if (isDoubled)
      return {
        outcome: "wrong",
        detail: "Con i nomi che hai unito, una squadra gioca due volte in questa giornata.",
      };
    const seasonFault = seasonFaultOf(row.day, competition.season);
    if (seasonFault) return { outcome: "wrong", detail: seasonFault };
    if (state?.match.homeTeamId === row.homeTeamId && state.match.awayTeamId === row.awayTeamId) {
      const verdict = compareWithMatch(row, state, editorId);
      return { id: state.match.id, ...unlessPlayedAhead(verdict, row, state.match) };
    }
    if (storedIds.has(row.id))
      return { outcome: "kept", detail: "È stata importata e poi modificata: resta com'è." };
    if (!state) return unlessPlayedAhead({ outcome: "new" }, row, null);

    const { homeTeam, awayTeam } = state.match;
    return {
      outcome: "wrong",
      detail: `In questa giornata c'è già ${homeTeam.name} – ${awayTeam.name}.`,
    };
  }

  return rows.map((row) => {
    const facts = [`${row.matchday}ª giornata`, ...Object.values(shownFieldsOf(row))];
    return {
      ...row,
      title: `${row.home} – ${row.away}`,
      detail: facts.filter(Boolean).join(" · "),
      ...judge(row),
    };
  });
}

/** The `{ match, record }` that a new or changed step leads to. `before` is null for a new one. */
export function stateAfter(step, before, { competition, editorId, now }) {
  const { matchday, day, homeTeamId, awayTeamId, homeScore, awayScore } = step;
  const base = before
    ? { ...before.match, ...versionAfter(before.match) }
    : newMatch(step.id, competition);
  const time = step.time ?? base.time ?? null;
  const venue = step.venue ?? base.venue ?? null;
  const fixture = {
    competitionId: competition.id,
    matchday,
    day,
    time,
    homeTeamId,
    awayTeamId,
    venue,
    groundId: venue === base.venue ? base.groundId : null,
  };
  const state = {
    match: matchWith(base, fixture, competition),
    record: before?.record ?? EMPTY_RECORD,
  };
  if (homeScore === null || (homeScore === base.homeScore && awayScore === base.awayScore))
    return state;

  const command = {
    type: "recordResult",
    id: `import-${state.record.revision}`,
    homeScore,
    awayScore,
  };
  return applyCommand(state, command, { editorId, now });
}
