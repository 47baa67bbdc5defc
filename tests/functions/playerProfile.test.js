import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { aLeague, aLineup, anEvent, aPlayer, send } from "../support/league.js";
import { aHomeWinBy, playThrough } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor, subscriber, league, playerId;

beforeAll(async () => {
  editor = await server.anEditor();
  subscriber = await server.aSubscriber();
});

setUpOnce(server, async () => {
  league = await aLeague(editor);
  const biography = { birthYear: 2008, position: "FW", strengths: ["Dribbling"] };
  playerId = await aPlayer(editor, league.teams.Aurora, biography);
});

const readProfile = (season) => subscriber.call("stats.getPlayerProfile", { playerId, season });
const readTeam = (name) => subscriber.call("stats.getTeamProfile", { teamId: league.teams[name] });

async function readLeaderboard() {
  await refreshLeaderboards(server.context);
  const input = { season: league.fields.season, competitionId: league.id, minimumMinutes: 0 };
  return subscriber.call("stats.getLeaderboard", input);
}

async function playAndScore({ competition = league, team = "Aurora", ...fixture } = {}) {
  const matchId = await competition.aMatch(team, "Colle", fixture);
  const goal = { ...anEvent("goal", competition.teams[team], { playerId }), id: "goal" };
  return playThrough(editor, matchId, aLineup("home", [playerId]), goal);
}

test("a player who has not played has a biography and no season", async () => {
  expect(await readProfile()).toMatchObject({
    player: { name: "Mario Rossi", birthYear: 2008, position: "FW", strengths: ["Dribbling"] },
    season: null,
    seasons: [],
    matches: [],
  });
});

test("a correction replaces what the match had counted", async () => {
  const matchId = await playAndScore();

  await send(editor, matchId, { type: "reopen" }, { type: "removeEvent", eventId: "goal" });

  expect((await readProfile()).career).toMatchObject({ appearances: 1, goals: 0, minutes: 90 });
});

test("a result taken back leaves the profile and the leaderboard", async () => {
  await send(editor, await playAndScore(), { type: "takeBack" });

  expect((await readProfile()).seasons).toEqual([]);
  expect((await readLeaderboard()).rows).toEqual([]);
});

test("ratings given after the final whistle reach the average", async () => {
  for (const [index, rating] of [6, 6.5, 7].entries()) {
    const matchId = await playAndScore({ matchday: index + 1 });
    await editor.call("reports.saveRatings", { matchId, ratings: { [playerId]: rating } });
  }

  expect((await readProfile()).career.averageRating).toBe(6.5);
});

test("after a transfer, 5 goals stay with A, 3 are with B, and the player has 8", async () => {
  await send(editor, await league.aMatch("Aurora", "Colle"), aHomeWinBy(playerId, 5));
  await editor.call("newsroom.transferPlayer", { playerId, teamId: league.teams.Borgo });
  const inJanuary = await league.aMatch("Borgo", "Colle", { matchday: 2, day: "2027-01-03" });
  await send(editor, inJanuary, aHomeWinBy(playerId, 3));

  expect((await readTeam("Aurora")).season.scorers).toMatchObject([{ playerId, goals: 5 }]);
  expect((await readTeam("Borgo")).season.scorers).toMatchObject([{ playerId, goals: 3 }]);
  expect((await readProfile()).seasons[0]).toMatchObject({
    figures: { goals: 8 },
    spells: [
      { team: { name: "Aurora" }, figures: { goals: 5 } },
      { team: { name: "Borgo" }, figures: { goals: 3 } },
    ],
  });
});

test("a leaderboard lists a player who changed club once, under the latest team", async () => {
  await playAndScore({ team: "Borgo", matchday: 2, day: "2027-01-03" });
  await playAndScore({ team: "Aurora" });

  expect((await readLeaderboard()).rows).toMatchObject([
    { playerId, team: { name: "Borgo" }, figures: { goals: 2, minutes: 180 } },
  ]);
});

test("matches finished side by side all reach the leaderboard", async () => {
  const matchIds = [];
  for (const matchday of [1, 2, 3, 4])
    matchIds.push(await league.aMatch("Aurora", "Colle", { matchday }));

  await Promise.all(
    matchIds.map((matchId) => {
      const goal = anEvent("goal", league.teams.Aurora, { playerId });
      return playThrough(editor, matchId, aLineup("home", [playerId]), goal);
    }),
  );

  expect((await readLeaderboard()).rows[0].figures).toMatchObject({ goals: 4, minutes: 360 });
});

test("a youngster who plays up is ranked in the competition where they played most", async () => {
  const juniors = await aLeague(editor, { name: "Juniores", category: "u19" });
  await playAndScore();
  await playAndScore({ competition: juniors, matchday: 1, day: "2026-10-24" });
  await playAndScore({ competition: juniors, matchday: 2, day: "2026-10-31" });

  expect((await readProfile()).peerRanking.competition.name).toBe("Juniores");
});

test("the matches are those of the latest season unless another is asked for", async () => {
  const lastYear = await aLeague(editor, { season: "2025/26" });
  const newId = await playAndScore();
  const oldId = await playAndScore({ competition: lastYear, day: "2025-10-19" });

  expect((await readProfile()).matches).toMatchObject([{ matchId: newId }]);
  expect((await readProfile("2025/26")).matches).toMatchObject([{ matchId: oldId }]);
});

test("every statistic gives a hidden player by initials, with no photo", async () => {
  const matchId = await playAndScore();
  await server.db.doc(`playerDetails/${playerId}`).update({ photoUrl: "portrait.jpg" });

  await editor.call("newsroom.setPlayerHidden", { playerId, hidden: true });

  const boxScore = await subscriber.call("stats.getBoxScore", { matchId });
  for (const reply of [await readProfile(), await readTeam("Aurora"), boxScore]) {
    expect(JSON.stringify(reply)).toContain("M. R.");
    expect(JSON.stringify(reply)).not.toMatch(/mario|rossi|portrait/i);
  }
});

test.each([
  ["stats.getPlayerProfile", { playerId: "nobody" }],
  ["stats.getTeamProfile", { teamId: "nobody" }],
  ["stats.getBoxScore", { matchId: "nothing" }],
])("%s says so when its subject does not exist", async (action, input) => {
  await expect(subscriber.call(action, input)).rejects.toMatchObject({ code: "not-found" });
});
