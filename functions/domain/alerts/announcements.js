import { HOUR } from "../time.js";
import { alertIdOf, isCorrection, messageOfAlert, subjectOf } from "./alertMessages.js";
import { claimAbout, isContradicted } from "./claims.js";

// After that long, an alert is no longer on anybody's screen.
const REPLACEABLE_FOR = 12 * HOUR;

function asReplacement(alert, falseClaims, revision) {
  const toldTopics = falseClaims.flatMap(({ topics }) => topics);
  return { ...alert, revision, topics: [...new Set([...toldTopics, ...alert.topics])] };
}

/**
 * Decides whether a job's alert is sent: nothing is announced twice, and only what somebody was told
 * is corrected. `log` is the match's `{ startedIds, claims }`: each alert that was started, and what
 * the standing ones told which topics. Gives the `{ alert, log }` to go on with, or null.
 */
export function announce({ alert, revision, queuedAt }, state, log) {
  if (!messageOfAlert(alert, state)) return null;

  const subject = subjectOf(alert);
  const truth = claimAbout(subject, state);
  const standing = log.claims.filter(({ at }) => queuedAt - at <= REPLACEABLE_FOR);
  const told = standing.filter((claim) => claim.subject === subject);

  function sending(sent, replaced = []) {
    const kept = standing.filter((claim) => !replaced.includes(claim));
    const claims = [...kept, { subject, ...truth, topics: sent.topics, at: queuedAt }];
    return { alert: sent, log: { startedIds: [...log.startedIds, alertIdOf(sent)], claims } };
  }

  // A scorer's alert is for followers who have been told nothing yet, and each move is news.
  if (told.length === 0 || ["scorer", "change"].includes(alert.type)) {
    const isNews = !isCorrection(alert) && !log.startedIds.includes(alertIdOf(alert));
    return isNews ? sending(alert) : null;
  }
  const falseClaims = told.filter((claim) => isContradicted(claim, truth));
  if (falseClaims.length === 0) return null;
  return sending(asReplacement(alert, falseClaims, revision), falseClaims);
}
