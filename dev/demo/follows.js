import { storeFollow } from "../follows.js";
import { forwardsOf } from "./findInRegion.js";

/** The reader is a parent, with a son and his club. The subscriber is a scout. */
export async function addDemoFollows({ context, region, users }) {
  const latestSeasonOf = (seriesId) =>
    region.competitions.find((competition) => competition.seriesId === seriesId).id;
  const strikerOf = (teamId) => forwardsOf(region, teamId)[0].id;

  const follows = [
    [users.reader, "player", strikerOf("club-0-u17")],
    [users.reader, "team", "club-0-eccellenza"],
    [users.reader, "team", "club-0-u14"],
    [users.subscriber, "competition", latestSeasonOf("eccellenza")],
    [users.subscriber, "team", "club-13-promozione"],
    [users.subscriber, "player", strikerOf("club-2-u19")],
    [users.subscriber, "player", strikerOf("club-3-u16")],
    [users.subscriber, "competition", latestSeasonOf("u17")],
    [users.subscriber, "team", "club-1-u14"],
  ];
  for (const [user, targetType, targetId] of follows) {
    await storeFollow(context, { userId: user.id, targetType, targetId });
  }
}
