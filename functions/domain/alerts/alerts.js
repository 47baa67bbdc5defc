import { isGoal, isPlayerGoal } from "../match/events.js";
import { UNDER_WAY_STATUSES } from "../match/status.js";
import { DAY, HOUR, MINUTE } from "../time.js";
import { fixtureTopicsOf, matchTopicsOf } from "./feed.js";
import { topicOf } from "./follow.js";

// A reporter who gets signal back sends half a match at once, and the desk fills in old matchdays.
// Neither should wake anyone's phone.
const LIVE_NEWS_LASTS = 5 * MINUTE;
const RESULT_NEWS_LASTS = 12 * HOUR;
const REPORT_NEWS_LASTS = 7 * DAY;

function isUnderWay({ match }) {
  return UNDER_WAY_STATUSES.includes(match.status);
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

function goalAlert(type, goal, match) {
  return { type, eventId: goal.id, topics: goalTopicsOf(goal, match) };
}

function startAlerts(before, after, now) {
  const isKickoff = (event) => event.type === "periodStart" && event.period === 1;
  return eventsOnlyIn(after, before, isKickoff)
    .filter((kickoff) => isUnderWay(after) && hasJustHappened(kickoff, now))
    .map((kickoff) => ({ type: "start", eventId: kickoff.id, topics: matchTopicsOf(after) }));
}

function goalAlerts(before, after, now) {
  if (!isLiveCoverage(before, after)) return [];
  const undone = eventsOnlyIn(before, after, isGoal);
  const scored = eventsOnlyIn(after, before, isGoal).filter((goal) => hasJustHappened(goal, now));
  return [
    ...undone.map((goal) => goalAlert("goalUndone", goal, after.match)),
    ...scored.map((goal) => goalAlert("goal", goal, after.match)),
  ];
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

/**
 * What followers should hear of a change in a match's `{ match, record }`, in order. An alert is
 * `{ type, eventId, topics }`, and leaves out whoever hears of it through `exceptTopics`.
 */
export function alertsRaisedBy(before, after, now) {
  const rules = [startAlerts, goalAlerts, scorerAlerts, finalAlerts, reportAlerts];
  return rules.flatMap((rule) => rule(before, after, now));
}
