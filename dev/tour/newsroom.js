import { seasonAfter } from "../../functions/domain/competitions/season.js";
import { addStages, create, randomId, send } from "../newsroomCalls.js";

const SPARE_MATCHDAY = 80;

async function tourPlayers({ desk, competition, match, record }) {
  const fields = { firstName: "Ugo", lastName: "Nuovi", birthYear: 2004, teamId: match.homeTeamId };
  const playerId = await create(desk, "Player", fields);
  await desk.call("newsroom.getPlayer", { playerId });
  await desk.call("newsroom.transferPlayer", { playerId, teamId: match.awayTeamId });
  await desk.call("newsroom.setArchived", { kind: "player", id: playerId, archived: true });
  await desk.call("newsroom.deletePlayer", { id: playerId });
  await desk.call("newsroom.addPlayerAtPitch", { id: randomId(), matchId: match.id, fields });

  const regular = { playerId: record.lineups.away.players[0].playerId };
  await desk.call("newsroom.setPlayerHidden", { ...regular, hidden: true });
  await desk.call("newsroom.listLookalikes", regular);
  await desk.call("newsroom.listArticlesToReview", regular);

  const text = `Squadra;Cognome\n${match.homeTeam.name};Importato`;
  const roster = { competitionId: competition.id, kind: "roster", source: { text } };
  await desk.call("imports.previewSpreadsheet", roster);
  await desk.call("imports.importSpreadsheet", roster);
}

async function tourFixtures({ desk, colleague, competition, match }) {
  const { day, time, homeTeamId, awayTeamId } = match;
  const matchday = { competitionId: competition.id, matchday: SPARE_MATCHDAY };
  const matchId = await create(desk, "Match", { ...matchday, day, time, homeTeamId, awayTeamId });
  await desk.call("newsroom.assignMatchday", { ...matchday, assignees: { ownerId: colleague.id } });
  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: desk.id } });

  await send(desk, matchId, { type: "recordResult", homeScore: 2, awayScore: 1 });
  await send(desk, matchId, { type: "takeBack" });
  await desk.call("newsroom.deleteMatch", { id: matchId });
}

async function tourStages({ desk, competition, match }) {
  const { category, season } = competition;
  const { teamIds, day, time } = match;
  const fields = { name: "Supercoppa", formula: "cup", category, season, liveCovered: false };
  const competitionId = await create(desk, "Competition", { ...fields, teamIds });

  const dates = [{ day, time }];
  const sides = teamIds.map((teamId) => ({ type: "team", teamId }));
  const places = [1, 2].map((place) => ({ type: "place", place, groupId: "group" }));
  const groups = [{ id: "group", name: "Girone A", sides }];
  const rules = { legs: 1, extraPeriodLength: 15, ifLevel: "shootOut" };
  const rounds = [
    { id: "last", name: "Finale", rules, dates, ties: [{ id: "final", sides: places }] },
  ];
  await addStages(desk, competitionId, {
    stages: [
      { id: "first", name: "Gironi", kind: "groups", dates, groups },
      { id: "second", name: "Fase finale", kind: "knockOut", rounds },
    ],
  });
  await desk.call("newsroom.clearDisputedMatches", { competitionId, id: "final" });
}

async function tourClubs({ desk, reader, competition }) {
  const ground = { name: "Comunale", address: "Via Alta 1", surface: "grass", note: "Alba" };
  const groundId = await create(desk, "Ground", ground);
  const id = await create(desk, "Team", { name: "Alba", category: competition.category });
  const form = { id, version: 1, formId: randomId() };
  const formerNames = [{ name: "Sera", shortName: null, lastSeason: "2020/21" }];
  const fields = { town: "Portalba", spellings: ["Alba 1921"], formerNames };
  await desk.call("newsroom.saveClub", { ...form, fields });
  await reader.call("alerts.followClub", { clubId: id });

  const clubId = await create(desk, "Team", { name: "Aurora", category: competition.category });
  await desk.call("newsroom.saveTeam", { ...form, fields: { clubId, suffix: "sq.B" } });
  await desk.call("newsroom.deleteClub", { id });
  await desk.call("newsroom.deleteGround", { id: groundId });
}

async function tourCompetitions({ desk, colleague, competition }) {
  const { category, season } = competition;
  const teamId = await create(desk, "Team", { name: "Nuova Società", category });
  const id = await create(desk, "Competition", {
    name: "Coppa",
    category,
    season,
    liveCovered: false,
    teamIds: [teamId],
  });
  await desk.call("newsroom.assignSeason", {
    competitionId: id,
    assignees: { ownerId: colleague.id },
  });
  await desk.call("newsroom.deleteFixtures", { competitionId: id });
  await desk.call("newsroom.deleteCompetition", { id });
  await desk.call("newsroom.listStaff", {});
  await desk.call("newsroom.handOver", { kind: "team", id: teamId, toEditorId: colleague.id });
  await colleague.call("newsroom.deleteTeam", { id: teamId });
}

async function tourSeasonEnd({ desk, competition: { id, season, teamIds } }) {
  await desk.call("newsroom.getSeasonEnd", { season });
  await desk.call("newsroom.startSeason", { season, competitions: [{ id, teamIds }] });
  await desk.call("newsroom.moveSquadsUp", { season: seasonAfter(season) });
}

export async function tourNewsroom(scene) {
  for (const tour of [
    tourPlayers,
    tourFixtures,
    tourStages,
    tourClubs,
    tourCompetitions,
    tourSeasonEnd,
  ])
    await tour(scene);
}
