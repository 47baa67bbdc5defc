import { applyCommand } from "../match/applyCommand.js";
import { matchWith, newMatch } from "../match/fixture.js";
import { EMPTY_RECORD } from "../match/matchRecord.js";
import { versionAfter } from "../versioning.js";

const IMPORT_PREFIX = "import-";

const turned = (score) => score && { homeScore: score.awayScore, awayScore: score.homeScore };

/** A row's result, with the goals of the match's home team first. */
export function scoresFor(row, match) {
  const { homeScore, awayScore, shootOut } = row;
  if (row.homeTeamId === match.homeTeamId) return { homeScore, awayScore, shootOut };
  return { ...turned(row), shootOut: turned(shootOut) };
}

/** Whether an import gave a match any of its commands, and whether it gave the last. */
export function importedCommandsOf({ handledIds }) {
  const isImported = (id = "") => id.startsWith(IMPORT_PREFIX);
  return { hasAny: handledIds.some(isImported), hasLast: isImported(handledIds.at(-1)) };
}

function run(state, command, circumstances) {
  const id = `${IMPORT_PREFIX}${state.record.revision}-${command.type}`;
  return applyCommand(state, { ...command, id }, circumstances);
}

/** A match at its home team's usual ground has none of its own, and so follows that team's. */
function placeFieldsOf({ venue, ground }, homeTeamId, competition) {
  if (!ground) return { venue, groundId: null };
  if (ground.id === competition.grounds[homeTeamId]?.id)
    return { venue: ground.name, groundId: null };
  return { venue: null, groundId: ground.id, ground };
}

function withFixture(state, row, facts, { competition }) {
  const sourceOf = (fact) => (facts.includes(fact) ? row : state.match);
  const { matchday, homeTeamId, awayTeamId } = sourceOf("fixture");
  const changesPlace = facts.includes("place") || homeTeamId !== state.match.homeTeamId;
  const fixture = {
    competitionId: competition.id,
    matchday,
    homeTeamId,
    awayTeamId,
    day: sourceOf("day").day,
    time: sourceOf("time").time,
    ...(changesPlace && placeFieldsOf(row, homeTeamId, competition)),
  };
  return { ...state, match: matchWith(state.match, fixture, competition) };
}

function withResult(state, row, circumstances) {
  if (row.isPostponed) return run(state, { type: "postpone" }, circumstances);
  if (row.homeScore === null) return state;
  const result = { ...scoresFor(row, state.match), extraTime: row.extraTime };
  return run(state, { type: "recordResult", ...result }, circumstances);
}

/** The `{ match, record }` that a new row makes. `circumstances` are `{ competition, editorId, now }`. */
export function stateOfRow(row, circumstances) {
  const blank = { match: newMatch(row.id, circumstances.competition), record: EMPTY_RECORD };
  const scheduled = withFixture(blank, row, ["fixture", "day", "time"], circumstances);
  return withResult(scheduled, row, circumstances);
}

/** A stored `{ match, record }` with some `facts` of a row. A postponed match's new day is its recovery. */
export function stateWithFacts(before, row, facts, circumstances) {
  let state = before;
  if (before.match.status === "postponed" && facts.includes("day") && !row.isPostponed) {
    state = run(state, { type: "reschedule", day: row.day, time: row.time }, circumstances);
  }
  if (facts.some((fact) => fact !== "result")) {
    const edited = { ...state, match: { ...state.match, ...versionAfter(before.match) } };
    state = withFixture(edited, row, facts, circumstances);
  }
  return facts.includes("result") ? withResult(state, row, circumstances) : state;
}
