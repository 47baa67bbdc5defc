export const MAX_FOLLOWS = 200;

export const ALERT_KINDS = ["change", "start", "goal", "final", "report", "photos"];

function switchesWith(kindsOn) {
  return Object.fromEntries(ALERT_KINDS.map((kind) => [kind, kindsOn.includes(kind)]));
}

const EVERY_ALERT = switchesWith(ALERT_KINDS);

// A league has dozens of kick-offs and goals in one afternoon.
const RESULTS_ONLY = switchesWith(["final"]);

/**
 * Follows, feed items and alerts meet by topic. Its subject is a "competition", a "team", a
 * "player", or a "squad": the team of a followed player.
 */
export function topicOf(subject, id) {
  return `${subject}:${id}`;
}

/** The ids that the topics hold for any of these subjects, each once. */
function idsIn(topics, subjects) {
  const pairs = topics.map((topic) => topic.split(":"));
  return [...new Set(pairs.filter(([subject]) => subjects.includes(subject)).map(([, id]) => id))];
}

/** The followed teams, and those of followed players. */
export function teamIdsIn(topics) {
  return idsIn(topics, ["team", "squad"]);
}

export function seriesIdsIn(topics) {
  return idsIn(topics, ["competition"]);
}

export function playerTopicsOf(player) {
  return [topicOf("player", player.id), topicOf("squad", player.teamId)];
}

/** A competition is followed by its series, so the follow carries over into each new season. */
export function targetIdOf(targetType, target) {
  return targetType === "competition" ? target.seriesId : target.id;
}

export function followIdOf({ userId, targetType, targetId }) {
  return `${userId}:${targetType}:${targetId}`;
}

/** `target` is the public document. No name is copied, since a player may be hidden later. */
export function newFollow({ userId, targetType, target, now }) {
  const targetId = targetIdOf(targetType, target);
  return {
    userId,
    targetType,
    targetId,
    topics: targetType === "player" ? playerTopicsOf(target) : [topicOf(targetType, targetId)],
    notify: targetType === "competition" ? RESULTS_ONLY : EVERY_ALERT,
    createdAt: now,
  };
}

export function topicsOfFollows(follows) {
  return [...new Set(follows.flatMap(({ topics }) => topics))].sort();
}
