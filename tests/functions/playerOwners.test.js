import { edit } from "../support/forms.js";
import { aLeague, aPlayer, randomId } from "../support/league.js";
import { aServer } from "../support/server.js";

const server = aServer();
let desk;
let reporter;
let league;

beforeAll(async () => {
  desk = await server.anEditor();
  reporter = await server.anEditor();
});

describe("a player who joins a team that was handed over", () => {
  const ownerOf = async (playerId) => (await server.read(`players/${playerId}`)).ownerId;

  beforeEach(async () => {
    league = await aLeague(desk, { teamNames: ["Aurora", "Borgo"] });
    await desk.call("newsroom.handOver", {
      kind: "team",
      id: league.teams.Aurora,
      toEditorId: reporter.id,
    });
  });

  test("can be hidden by its new owner, though the old one added him", async () => {
    const playerId = await aPlayer(desk, league.teams.Aurora, { lastName: "Zanetti" });

    await reporter.call("newsroom.setPlayerHidden", { playerId, hidden: true });

    const squad = server.db.collection("players").where("teamId", "==", league.teams.Aurora);
    expect((await squad.get()).docs.map((player) => player.get("name"))).toEqual(["M. Z."]);
  });

  test("passes to its owner when his form moves him there", async () => {
    const playerId = await aPlayer(desk, league.teams.Borgo);

    await edit(server, desk, "Player", playerId, { teamId: league.teams.Aurora });

    expect(await ownerOf(playerId)).toBe(reporter.id);
  });

  test("passes to its owner by a transfer, which can be sent twice", async () => {
    const playerId = await aPlayer(desk, league.teams.Borgo);
    const input = { playerId, teamId: league.teams.Aurora };

    await desk.call("newsroom.transferPlayer", input);
    await desk.call("newsroom.transferPlayer", input);

    expect(await ownerOf(playerId)).toBe(reporter.id);
  });

  test("passes to its owner by an import", async () => {
    const source = { text: "Squadra;Cognome\nAurora;Neri" };

    await desk.call("imports.importSpreadsheet", {
      competitionId: league.id,
      kind: "roster",
      source,
    });

    const squad = server.db.collection("players").where("teamId", "==", league.teams.Aurora);
    expect((await squad.get()).docs.map((player) => player.get("ownerId"))).toEqual([reporter.id]);
  });

  test("is reported as saved when the form is sent again", async () => {
    const fields = { lastName: "Neri", teamId: league.teams.Aurora };
    const form = { id: randomId(), version: 0, formId: randomId(), fields };
    await desk.call("newsroom.savePlayer", form);

    await expect(desk.call("newsroom.savePlayer", form)).resolves.toEqual({
      id: form.id,
      hidden: false,
    });
  });
});
