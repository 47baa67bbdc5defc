import { isGoal, isPlayerGoal } from "../match/events.js";
import { UNDER_WAY_STATUSES } from "../match/status.js";
import { DAY, HOUR, MINUTE } from "../time.js";
import { isCorrection, subjectOf } from "./alertMessages.js";
import { claimAbout, isContradicted } from "./claims.js";
import { fixtureTopicsOf, matchTopicsOf } from "./feed.js";
import { topicOf } from "./follow.js";

// A reporter who gets signal back sends half a match at once, and the desk fills in old matchdays.
// Neither should wake anyone's phone.
const LIVE_NEWS_LASTS = 5 * MINUTE;
const RESULT_NEWS_LASTS = 12 * HOUR;
const REPORT_NEWS_LASTS = 7 * DAY;
const PHOTOS_NEWS_LASTS = 30 * DAY;

function isUnderWay({ match }) {
  return UNDER_WAY_STATUSES.includes(match.status);
}

function wasKickedOff({ match }) {
  return match.clock !== null;
}

// With poor signal, the last taps of a match arrive together with its final whistle.
function isLiveCoverage(before, after) {
  const endsWithWhistle = after.record.events.at(-1)?.type === "final";
  return isUnderWay(after) || (isUnderWay(before) && endsWithWhistle && !after.match.reopened);
}

function eventsOnlyIn(state, other, isWanted) {
  const otherIds = other.record.events.filter(isWanted).map(({ id }) => id);
  return state.record.events.filter((event) => isWanted(event) && !otherIds.includes(event.id));
}

function hasJustHappened(event, now) {
  return now - event.happenedAt <= LIVE_NEWS_LASTS;
}

function scorerTopicsOf(goal) {
  return isPlayerGoal(goal) && goal.playerId ? [topicOf("player", goal.playerId)] : [];
}

function goalTopicsOf(goal, match) {
  return [...fixtureTopicsOf(match), ...scorerTopicsOf(goal)];
}

function startAlerts(before, after, now) {
  const isKickoff = (event) => event.type === "periodStart" && event.period === 1;
  return eventsOnlyIn(after, before, isKickoff)
    .filter((kickoff) => isUnderWay(after) && hasJustHappened(kickoff, now))
    .map((kickoff) => ({ type: "start", eventId: kickoff.id, topics: matchTopicsOf(after) }));
}

function goalAlerts(before, after, now) {
  if (!isLiveCoverage(before, after)) return [];
  return eventsOnlyIn(after, before, isGoal)
    .filter((goal) => hasJustHappened(goal, now))
    .map((goal) => ({ type: "goal", eventId: goal.id, topics: goalTopicsOf(goal, after.match) }));
}

// A goal is often sent at the tap, and its scorer named or corrected a moment later. Whoever follows
// only that scorer has heard nothing until then, and everyone else has had their alert.
function scorerAlerts(before, after, now) {
  if (!isLiveCoverage(before, after)) return [];
  return after.record.events.flatMap((goal) => {
    const asEntered = before.record.events.find((event) => event.id === goal.id && isGoal(event));
    if (!asEntered || !hasJustHappened(goal, now)) return [];

    const exceptTopics = goalTopicsOf(asEntered, after.match);
    const topics = scorerTopicsOf(goal).filter((topic) => !exceptTopics.includes(topic));
    if (topics.length === 0) return [];
    return [{ type: "scorer", eventId: goal.id, playerId: goal.playerId, topics, exceptTopics }];
  });
}

function finalAlerts(before, after, now) {
  const { match, record } = after;
  if (before.match.status === "finished" || match.status !== "finished") return [];

  const whistle = record.events.find(({ type }) => type === "final");
  if (now - (whistle?.happenedAt ?? match.kickoff) > RESULT_NEWS_LASTS) return [];
  const eventId = whistle?.id ?? `result-${record.revision}`;
  return [{ type: "final", eventId, topics: matchTopicsOf(after) }];
}

function reportAlerts(before, after, now) {
  const isPublished = !before.match.reportPublishedAt && after.match.reportPublishedAt;
  if (!isPublished || now - after.match.kickoff > REPORT_NEWS_LASTS) return [];
  return [{ type: "report", eventId: "report", topics: matchTopicsOf(after) }];
}

function photosAlerts(before, after, now) {
  const arePublished = !before.match.photosPublishedAt && after.match.photosPublishedAt;
  if (!arePublished || now - after.match.kickoff > PHOTOS_NEWS_LASTS) return [];
  return [{ type: "photos", eventId: "photos", topics: matchTopicsOf(after) }];
}

// A correction has no topics of its own: it goes to whoever was told otherwise, if anybody was.
function corrections(type, subjects, before, after) {
  const wasUntouched = before.record.handledIds.length === 0;
  if (wasUntouched) return [];
  return subjects
    .filter((subject) => isContradicted(claimAbout(subject, before), claimAbout(subject, after)))
    .map((subject) => ({ type, eventId: subject, topics: [] }));
}

function startCorrections(before, after) {
  if (![before, after].some(wasKickedOff)) return [];
  return corrections("startCorrection", ["start"], before, after);
}

// Of a match that was finished and still is, only the result is corrected.
function goalCorrections(before, after) {
  if ([before, after].every(({ match }) => match.status === "finished")) return [];
  // The goals that a typed result adds have no minute, and were never announced.
  const timedEvents = after.record.events.filter(({ minute }) => minute !== null);
  const goalIds = [...before.record.events, ...timedEvents].filter(isGoal).map(({ id }) => id);
  return corrections("goalCorrection", [...new Set(goalIds)], before, after);
}

function finalCorrections(before, after) {
  return corrections("finalCorrection", ["final"], before, after);
}

const RULES = [
  startCorrections,
  startAlerts,
  goalCorrections,
  goalAlerts,
  scorerAlerts,
  finalCorrections,
  finalAlerts,
  reportAlerts,
  photosAlerts,
];

// Clearing or restoring a match replaces each of its alerts, and only the last is worth a ring.
function ringingOnce(alerts) {
  if (!alerts.some(({ type }) => type === "startCorrection")) return alerts;
  const staysQuiet = (alert) => isCorrection(alert) && alert !== alerts.at(-1);
  return alerts.map((alert) => (staysQuiet(alert) ? { ...alert, isQuiet: true } : alert));
}

/**
 * What followers should hear of a change in a match's `{ match, record }`, in order. An alert is
 * `{ type, eventId, topics }`, and leaves out whoever hears of it through `exceptTopics`.
 */
export function alertsRaisedBy(before, after, now) {
  const alerts = RULES.flatMap((rule) => rule(before, after, now));
  // News that goes to every follower already replaces whatever they were told of its subject.
  const newsSubjects = alerts
    .filter((alert) => !isCorrection(alert) && !alert.exceptTopics)
    .map(subjectOf);
  const isNeeded = (alert) => !isCorrection(alert) || !newsSubjects.includes(subjectOf(alert));
  return ringingOnce(alerts.filter(isNeeded));
}
