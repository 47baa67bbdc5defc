import { upcomingCoveredMatchesOf } from "./findInRegion.js";

/** The reporter gets the next match to kick off, and the next Under 17 one. */
export async function addDemoCoverage({ region, users: { desk, reporter } }) {
  const upcoming = upcomingCoveredMatchesOf(region);
  const nextUnder17 = upcoming.find((match) => match.competition.category === "u17");

  const assignees = { ownerId: reporter.id, reportOwnerId: reporter.id };
  for (const match of [upcoming[0], nextUnder17]) {
    await desk.call("newsroom.assignMatch", { matchId: match.id, assignees });
  }
}
