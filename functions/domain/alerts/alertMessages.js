import { formatMinute } from "../match/clock.js";
import { fullScoreOf } from "../match/deciders.js";
import { goalsOf, isGoal, scoringTeamId } from "../match/events.js";
import { describeMove } from "../match/moveLabels.js";
import { aggregateNoteOf, formatFullScore, verdictNoteOf } from "../match/resultLabels.js";
import { sideOf, teamOn } from "../match/sides.js";
import { isLive, UNDER_WAY_STATUSES } from "../match/status.js";
import { CATEGORY_LABELS } from "../teams/categories.js";
import { HOUR, MINUTE } from "../time.js";

/** The Android channels that the app makes and the server names. */
export const ALERT_CHANNEL_ID = "matches";
export const QUIET_CHANNEL_ID = "corrections";

export function channelIdOf({ isQuiet }) {
  return isQuiet ? QUIET_CHANNEL_ID : ALERT_CHANNEL_ID;
}

const GOAL_NOTES = { penaltyGoal: "su rigore", ownGoal: "(autogol)" };

function joined(parts) {
  return parts.filter(Boolean).join(" · ");
}

function fixtureLine({ homeTeam, awayTeam }) {
  return `${homeTeam.shortName} – ${awayTeam.shortName}`;
}

function scoreLine(match, score = fullScoreOf(match)) {
  return `${match.homeTeam.shortName} ${formatFullScore(score)} ${match.awayTeam.shortName}`;
}

function occasionOf({ competition, stage }) {
  return joined([competition.name, stage?.round]);
}

function startText({ match }) {
  if (!isLive(match)) return null;
  const parts = [fixtureLine(match), aggregateNoteOf(match), occasionOf(match)];
  return { title: "Si comincia", body: joined(parts) };
}

function startCorrectionText({ match }) {
  if (match.homeScore === null) return { title: "Partita non iniziata", body: fixtureLine(match) };
  return { title: "Partita ripristinata", body: scoreLine(match) };
}

function scoreAfter(goal, { match, record }) {
  const eventsSoFar = record.events.slice(0, record.events.indexOf(goal) + 1);
  return {
    homeScore: goalsOf(match.homeTeamId, eventsSoFar, match).length,
    awayScore: goalsOf(match.awayTeamId, eventsSoFar, match).length,
  };
}

/** The `{ goal, teamName, details }` of a goal, or null if the match has no such goal. */
function describeGoal({ match, record }, eventId) {
  const goal = record.events.find((event) => event.id === eventId && isGoal(event));
  if (!goal) return null;

  const team = teamOn(match, sideOf(match, scoringTeamId(goal, match)));
  const details = [formatMinute(goal), record.people[goal.playerId]?.name, GOAL_NOTES[goal.type]];
  return { goal, teamName: team.shortName, details: details.filter(Boolean).join(" ") };
}

function goalText(state, { eventId }) {
  const scored = describeGoal(state, eventId);
  if (!scored) return null;

  const score = scoreAfter(scored.goal, state);
  const aggregate = aggregateNoteOf({ ...state.match, ...score });
  const body = joined([scoreLine(state.match, score), scored.details, aggregate]);
  return { title: `Gol ${scored.teamName}!`, body };
}

// It gives the present score, since the alerts of later goals counted the wrong one in theirs.
function goalCorrectionText(state, { eventId }) {
  const { match } = state;
  const score = match.homeScore === null ? fixtureLine(match) : scoreLine(match);
  const scored = describeGoal(state, eventId);
  if (!scored) return { title: "Gol annullato", body: score };
  return {
    title: `Rettifica: gol ${scored.teamName}`,
    body: joined([scored.details, `Ora ${score}`]),
  };
}

function finalText({ match }) {
  const { status, awarded } = match;
  if (status !== "finished") return null;

  const result = awarded?.bothLose
    ? `${fixtureLine(match)}: persa da entrambe`
    : scoreLine(match, awarded ?? fullScoreOf(match));
  const title = awarded ? "Risultato a tavolino" : "Risultato finale";
  const parts = [
    result,
    verdictNoteOf(match),
    aggregateNoteOf(match),
    match.voidReason && "Non vale per la classifica",
    occasionOf(match),
  ];
  return { title, body: joined(parts) };
}

function finalCorrectionText(state) {
  const { match } = state;
  if (match.awarded) return finalText(state);
  if (match.status === "finished") return { ...finalText(state), title: "Risultato corretto" };
  if (UNDER_WAY_STATUSES.includes(match.status)) {
    return { title: "Non è ancora finita", body: scoreLine(match) };
  }
  return { title: "Risultato annullato", body: fixtureLine(match) };
}

function reportText({ match }) {
  if (!match.reportPublishedAt) return null;
  return { title: "Nuova cronaca", body: `${fixtureLine(match)} · ${match.competition.name}` };
}

function photosText({ match }) {
  if (!match.photosPublishedAt) return null;
  return { title: "Ci sono le foto", body: joined([fixtureLine(match), occasionOf(match)]) };
}

// Of several matches, it tells of the soonest.
function changeText({ match }, { change: { move, matchCount, today } }) {
  const isPlayed = isLive(match) || match.status === "finished";
  const sentence = isPlayed ? "" : describeMove(move, match, today);
  const news = sentence && joined([sentence, fixtureLine(match)]);
  if (matchCount === 1) return news ? { title: "La partita è cambiata", body: news } : null;

  const body = [news, "Le trovi tutte nel Calendario."].filter(Boolean).join(". ");
  return { title: `${matchCount} partite sono cambiate`, body };
}

function correctionOf(kind, textOf) {
  return { kind, textOf, maxWait: 12 * HOUR, isCorrection: true };
}

// `kind` is the switch of a follow that lets the alert through.
const ALERT_TYPES = {
  start: { kind: "start", textOf: startText, maxWait: 10 * MINUTE },
  goal: { kind: "goal", textOf: goalText, maxWait: 10 * MINUTE },
  scorer: { kind: "goal", textOf: goalText, maxWait: 10 * MINUTE },
  final: { kind: "final", textOf: finalText, maxWait: HOUR },
  report: { kind: "report", textOf: reportText, maxWait: HOUR },
  photos: { kind: "photos", textOf: photosText, maxWait: HOUR },
  change: { kind: "change", textOf: changeText, maxWait: 12 * HOUR },
  startCorrection: correctionOf("start", startCorrectionText),
  goalCorrection: correctionOf("goal", goalCorrectionText),
  finalCorrection: correctionOf("final", finalCorrectionText),
  // A job that was queued in format 1 may still have this type.
  goalUndone: correctionOf("goal", goalCorrectionText),
};

export function kindOf(alert) {
  return ALERT_TYPES[alert.type].kind;
}

/** A correction only ever replaces an earlier alert. */
export function isCorrection(alert) {
  return ALERT_TYPES[alert.type].isCorrection === true;
}

/** On a phone, an alert replaces the match's earlier one on the same subject. */
export function subjectOf(alert) {
  return kindOf(alert) === "goal" ? alert.eventId : kindOf(alert);
}

/** It tells an alert from the others of its match. Only a replacement has a `revision`. */
export function alertIdOf({ type, eventId, playerId, revision }) {
  return [type, eventId, playerId, revision].filter(Boolean).join(":");
}

/** How long an alert may wait to be sent. The end of an outage must not bring a burst of goals. */
export function maxWaitOf(alert) {
  return ALERT_TYPES[alert.type].maxWait;
}

// A club's sides share its name. The category comes first, since phones cut a long title short.
function categoryOf({ competition: { category, name } }) {
  return category === "other" ? name : CATEGORY_LABELS[category];
}

/**
 * What phones are sent for an alert, worded from the match as it is now, or null when the news is
 * no longer true. On a phone, a message replaces the one with the same `tag`.
 */
export function messageOfAlert(alert, state) {
  const { kind, textOf } = ALERT_TYPES[alert.type];
  const text = textOf(state, alert);
  if (!text) return null;

  const matchId = state.match.id;
  const id = `${matchId}:${alertIdOf(alert)}`;
  const title = joined([categoryOf(state.match), text.title]);
  const tag = `${matchId}:${subjectOf(alert)}`;
  const message = { id, tag, kind, matchId, title, body: text.body };
  return alert.isQuiet ? { ...message, isQuiet: true } : message;
}
