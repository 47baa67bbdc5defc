import { dayOf } from "../../functions/domain/time.js";
import { aCurrentLeague, aPlayer, aResult, randomId } from "./league.js";

export function anInvitation(desk, clubId) {
  return desk.call("correspondents.invite", { id: randomId(), clubId });
}

/** Makes a reader a correspondent of these clubs, and gives them back. */
export async function asCorrespondent(reader, desk, ...clubIds) {
  for (const clubId of clubIds) {
    await reader.call("correspondents.join", await anInvitation(desk, clubId));
  }
  return reader;
}

/** A result's command. `home` and `away` are the ids of each side's scorers. */
export function aClubResult(homeScore, awayScore, { home = [], away = [] } = {}) {
  const goalsBy = (playerIds) => playerIds.map((playerId) => ({ playerId }));
  const scorers = { home: goalsBy(home), away: goalsBy(away) };
  return { id: randomId(), ...aResult(homeScore, awayScore), scorers };
}

/** Today's Aurora – Borgo, with a correspondent for each club, and what its tests do and read. */
export async function aDerbyWithCorrespondents(server, desk) {
  const league = await aCurrentLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  const matchId = await league.aMatch("Aurora", "Borgo", { day: dayOf(Date.now()) });
  const teamIds = [league.teams.Aurora, league.teams.Borgo];
  const ofAurora = await aCorrespondent(league.teams.Aurora);
  const ofBorgo = await aCorrespondent(league.teams.Borgo);

  async function aCorrespondent(...clubIds) {
    return asCorrespondent(await server.aReader("Franco Neri"), desk, ...clubIds);
  }

  async function proposalOf({ id }) {
    const { docs } = await server.db.collection("proposals").where("senderId", "==", id).get();
    expect(docs).toHaveLength(1);
    return docs[0].data();
  }

  return {
    league,
    matchId,
    teamIds,
    ofAurora,
    ofBorgo,
    aCorrespondent,
    proposalOf,
    aScorer: (lastName, team = "Aurora") =>
      aPlayer(desk, league.teams[team], { firstName: null, lastName }),
    aNewScorer: (lastName) => ({ id: randomId(), fields: { lastName, teamId: teamIds[0] } }),

    sendResult(user, command = aClubResult(2, 1), rest = {}) {
      return user.call("correspondents.sendResult", { matchId, teamIds, command, ...rest });
    },

    async acceptOf(user) {
      const { id } = await proposalOf(user);
      const { outcomes } = await desk.call("proposals.preview", { id });
      await desk.call("proposals.accept", { id, score: outcomes.at(-1).score });
    },

    async storedResult() {
      const { status, homeScore, awayScore } = await server.read(`matches/${matchId}`);
      return status === "finished" ? `${homeScore}-${awayScore}` : status;
    },

    async storedScorers() {
      const { events, people } = await server.read(`matchRecords/${matchId}`);
      return events.map(({ playerId }) => people[playerId]?.name ?? null);
    },
  };
}
