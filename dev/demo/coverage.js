import { dayOf } from "../../functions/domain/time.js";

/** The reporter gets one of today's matches that is still to start, and a later one. */
export async function addDemoCoverage({ context, region, users: { desk, reporter } }) {
  const day = dayOf(context.now());
  const toCome = region.matches
    .map(({ match }) => match)
    .filter((match) => match.status === "scheduled" && match.competition.liveCovered)
    .sort((first, second) => first.kickoff - second.kickoff);
  const later = toCome.find((match) => match.day > day && match.competition.category === "u17");

  const assignees = { ownerId: reporter.id, reportOwnerId: reporter.id };
  for (const match of [toCome[0], later]) {
    await desk.call("newsroom.assignMatch", { matchId: match.id, assignees });
  }
}
