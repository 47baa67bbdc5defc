import { formatMinute } from "../match/clock.js";
import { goalsOf, isGoal, scoringTeamId } from "../match/events.js";
import { sideOf, teamOn } from "../match/sides.js";
import { isLive } from "../match/status.js";
import { HOUR, MINUTE } from "../time.js";

/** The Android channel that the app makes and the server names. */
export const ALERT_CHANNEL_ID = "matches";

const GOAL_NOTES = { penaltyGoal: "su rigore", ownGoal: "(autogol)" };

function fixtureLine({ homeTeam, awayTeam }) {
  return `${homeTeam.shortName} – ${awayTeam.shortName}`;
}

function scoreLine(match, { homeScore, awayScore } = match) {
  return `${match.homeTeam.shortName} ${homeScore}–${awayScore} ${match.awayTeam.shortName}`;
}

function startText({ match }) {
  if (!isLive(match)) return null;
  return { title: "Si comincia", body: `${fixtureLine(match)} · ${match.competition.name}` };
}

function scoreAfter(goal, { match, record }) {
  const eventsSoFar = record.events.slice(0, record.events.indexOf(goal) + 1);
  return {
    homeScore: goalsOf(match.homeTeamId, eventsSoFar, match).length,
    awayScore: goalsOf(match.awayTeamId, eventsSoFar, match).length,
  };
}

function goalText(state, eventId) {
  const { match, record } = state;
  const goal = record.events.find((event) => event.id === eventId && isGoal(event));
  if (!goal) return null;

  const team = teamOn(match, sideOf(match, scoringTeamId(goal, match)));
  const details = [formatMinute(goal), record.people[goal.playerId]?.name, GOAL_NOTES[goal.type]];
  const parts = [scoreLine(match, scoreAfter(goal, state)), details.filter(Boolean).join(" ")];
  return { title: `Gol ${team.shortName}!`, body: parts.filter(Boolean).join(" · ") };
}

function goalUndoneText({ match }) {
  const body = match.homeScore === null ? fixtureLine(match) : scoreLine(match);
  return { title: "Gol annullato", body };
}

function finalText({ match }) {
  const { status, awarded, competition } = match;
  if (status !== "finished") return null;

  const result = awarded?.bothLose
    ? `${fixtureLine(match)}: persa da entrambe`
    : scoreLine(match, awarded ?? match);
  const title = awarded ? "Risultato a tavolino" : "Risultato finale";
  return { title, body: `${result} · ${competition.name}` };
}

function reportText({ match }) {
  if (!match.reportPublishedAt) return null;
  return { title: "Nuova cronaca", body: `${fixtureLine(match)} · ${match.competition.name}` };
}

// `kind` is the switch of a follow that lets the alert through.
const ALERT_TYPES = {
  start: { kind: "start", textOf: startText, maxWait: 10 * MINUTE },
  goal: { kind: "goal", textOf: goalText, maxWait: 10 * MINUTE },
  scorer: { kind: "goal", textOf: goalText, maxWait: 10 * MINUTE },
  goalUndone: { kind: "goal", textOf: goalUndoneText, maxWait: HOUR },
  final: { kind: "final", textOf: finalText, maxWait: HOUR },
  report: { kind: "report", textOf: reportText, maxWait: HOUR },
};

export function kindOf(alert) {
  return ALERT_TYPES[alert.type].kind;
}

/** It tells an alert from the others of its match. */
export function alertIdOf({ type, eventId, playerId }) {
  return [type, eventId, playerId].filter(Boolean).join(":");
}

/** How long an alert may wait to be sent. The end of an outage must not bring a burst of goals. */
export function maxWaitOf(alert) {
  return ALERT_TYPES[alert.type].maxWait;
}

/** Nothing is announced twice, and a goal that nobody heard of is not taken back. */
export function isWorthStarting(alert, startedIds) {
  if (startedIds.includes(alertIdOf(alert))) return false;
  return alert.type !== "goalUndone" || startedIds.includes(alertIdOf({ ...alert, type: "goal" }));
}

/**
 * What phones are sent for an alert, worded from the match as it is now, or null when the news is
 * no longer true. On a phone, a message replaces the one with the same `tag`.
 */
export function messageOfAlert(alert, state) {
  const { kind, textOf } = ALERT_TYPES[alert.type];
  const text = textOf(state, alert.eventId);
  if (!text) return null;

  const matchId = state.match.id;
  const tag = `${matchId}:${kind === "goal" ? alert.eventId : kind}`;
  return { id: `${matchId}:${alertIdOf(alert)}`, tag, kind, matchId, ...text };
}
