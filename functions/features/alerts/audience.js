import { kindOf } from "../../domain/alertMessages.js";
import { chunksOf, MOST_QUERY_VALUES } from "../../domain/chunks.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { phoneRef } from "./phones.js";

export const FOLLOWS_PER_PAGE = 480;

// Named players come last among the topics, and nearly all of them are in the two squads anyway.
function followsHearing(db, alert, topics) {
  return db
    .collection("follows")
    .where("topics", "array-contains-any", topics.slice(0, MOST_QUERY_VALUES))
    .where(`notify.${kindOf(alert)}`, "==", true);
}

async function readOfUsers(query, userIds, usersPerQuery) {
  const reads = chunksOf(userIds, usersPerQuery).map((ids) =>
    readQuery(query.where("userId", "in", ids)),
  );
  return (await Promise.all(reads)).flat();
}

async function withoutThoseTold(db, alert, userIds) {
  if (!alert.exceptTopics) return userIds;
  const usersPerQuery = Math.floor(MOST_QUERY_VALUES / alert.exceptTopics.length);
  const otherFollows = followsHearing(db, alert, alert.exceptTopics);
  const told = await readOfUsers(otherFollows, userIds, usersPerQuery);
  return userIds.filter((userId) => !told.some((follow) => follow.userId === userId));
}

function asPhone({ id, platform }) {
  return { token: id, platform };
}

/**
 * The phones of an alert's next followers, and `lastUserId` to go on from, or null at the end.
 * Pages go by user, so whoever follows both teams and the league is on one page only.
 */
export async function readAudiencePage(db, alert, afterUserId = "") {
  const byUser = followsHearing(db, alert, alert.topics).orderBy("userId").select("userId");
  const follows = await readQuery(byUser.startAfter(afterUserId).limit(FOLLOWS_PER_PAGE));
  const followerIds = [...new Set(follows.map(({ userId }) => userId))];
  const userIds = await withoutThoseTold(db, alert, followerIds);
  const phones = await readOfUsers(db.collection("pushTokens"), userIds, MOST_QUERY_VALUES);
  const lastUserId = follows.length < FOLLOWS_PER_PAGE ? null : followerIds.at(-1);
  return { phones: phones.map(asPhone), lastUserId };
}

/** Those of the phones that are still attached to an account. */
export async function readPhones(db, tokens) {
  const references = tokens.map((token) => phoneRef(db, token));
  return (await readAll(db, references)).filter(Boolean).map(asPhone);
}
