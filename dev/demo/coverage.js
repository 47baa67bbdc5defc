import { dayOf } from "../../functions/domain/time.js";

/** The reporter gets the last of today's matches, and the next Under 17 one. */
export async function addDemoCoverage({ context, region, users: { desk, reporter } }) {
  const day = dayOf(context.now());
  const matches = region.matches
    .map(({ match }) => match)
    .filter((match) => match.competition.liveCovered)
    .sort((first, second) => first.kickoff - second.kickoff);
  const latest = matches.findLast((match) => match.day <= day);
  const next = matches.find((match) => match.day > day && match.competition.category === "u17");

  const assignees = { ownerId: reporter.id, reportOwnerId: reporter.id };
  for (const match of [latest, next]) {
    await desk.call("newsroom.assignMatch", { matchId: match.id, assignees });
  }
}
