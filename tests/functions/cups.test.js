import { readStandings } from "../../dev/readStandings.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { edit } from "../support/forms.js";
import { aPlayer, aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";
import { aGroupStage, aStagedCompetition, team } from "../support/stages.js";

const server = aServer();
let desk;
let cup;

setUpOnce(server, async () => {
  desk = await server.anEditor();
  cup = await aStagedCompetition(server, desk, { formula: "cup" });
  await cup.savePlan({ stages: [aGroupStage("groups", { A: cup.fields.teamIds.map(team) })] });
});

test("a cup takes no match that its draw does not have", async () => {
  await expect(cup.aMatch()).rejects.toThrow("nascono dal sorteggio");
});

test("a cup that has been drawn cannot become a league", async () => {
  await expect(edit(server, desk, "Competition", cup.id, { formula: "league" })).rejects.toThrow(
    "non puoi cambiarne la formula",
  );
});

test("a group's match can move to another matchday and swap its sides", async () => {
  const { id, homeTeamId, awayTeamId } = await cup.findMatch("Borgo–Colle");
  const changes = { matchday: 103, homeTeamId: awayTeamId, awayTeamId: homeTeamId };

  await edit(server, desk, "Match", id, changes);

  expect((await cup.findMatch("Colle–Borgo")).stage.round).toBe("Gironi · 3ª giornata");
  expect(await findDifferences(server.db)).toEqual([]);
});

test("a cup's scorers are those of its stages", async () => {
  const playerId = await aPlayer(desk, cup.teams.Aurora);
  const oneNil = { ...aResult(1, 0), scorers: { home: [{ playerId }], away: [] } };

  await send(desk, (await cup.findMatch("Aurora–Borgo")).id, oneNil);

  expect((await readStandings(server.db, cup.id)).scorers).toMatchObject([{ playerId, goals: 1 }]);
});

test("a team has figures in a cup, and no position or points", async () => {
  await send(desk, (await cup.findMatch("Aurora–Borgo")).id, aResult(2, 0));

  const { season } = await desk.call("stats.getTeamProfile", { teamId: cup.teams.Aurora });

  expect(season.records.overall).toMatchObject({ won: 1, gf: 2, position: null, points: null });
});
