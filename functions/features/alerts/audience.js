import { kindOf } from "../../domain/alerts/alertMessages.js";
import { topicOf } from "../../domain/alerts/follow.js";
import { MAX_QUERY_VALUES } from "../../domain/chunks.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { readPhonesOf } from "./phones.js";

export const FOLLOWS_PER_PAGE = 480;

/** The alert, also for followers of those who play the match for a team that is not their own. */
export async function withBorrowedPlayers(db, alert, { match, record }) {
  if (["goal", "change"].includes(kindOf(alert))) return alert;
  const references = record.playerIds.map((playerId) => db.collection("players").doc(playerId));
  const borrowedTopics = (await readAll(db, references))
    .filter((player) => player && !match.teamIds.includes(player.teamId))
    .map((player) => topicOf("player", player.id));
  return { ...alert, topics: [...new Set([...alert.topics, ...borrowedTopics])] };
}

// Single players come last among the topics, so the league, the teams and their squads always fit.
function followsHearing(db, alert) {
  return db
    .collection("follows")
    .where("topics", "array-contains-any", alert.topics.slice(0, MAX_QUERY_VALUES))
    .where(`notify.${kindOf(alert)}`, "==", true);
}

// The id of a team's or a competition's follow is its user's id and its topic.
async function withoutThoseTold(db, alert, userIds) {
  if (!alert.exceptTopics) return userIds;
  const references = userIds.flatMap((userId) =>
    alert.exceptTopics.map((topic) => db.collection("follows").doc(`${userId}:${topic}`)),
  );
  const told = (await readAll(db, references)).filter((follow) => follow?.notify[kindOf(alert)]);
  return userIds.filter((userId) => !told.some((follow) => follow.userId === userId));
}

/**
 * The phones of an alert's next followers, and `lastUserId` to go on from, or null at the end.
 * Pages go by user, so whoever follows both teams and the league is on one page only.
 */
export async function readAudiencePage(db, alert, afterUserId = "") {
  const byUser = followsHearing(db, alert).orderBy("userId").select("userId");
  const follows = await readQuery(byUser.startAfter(afterUserId).limit(FOLLOWS_PER_PAGE));
  const followerIds = [...new Set(follows.map(({ userId }) => userId))];
  const phones = await readPhonesOf(db, await withoutThoseTold(db, alert, followerIds));
  const lastUserId = follows.length < FOLLOWS_PER_PAGE ? null : followerIds.at(-1);
  return { phones, lastUserId };
}
