import { edit } from "../support/forms.js";
import { anImporter } from "../support/importing.js";
import { aLeague, aPlayer, aTeam } from "../support/league.js";
import { aServer } from "../support/server.js";

const HEADER = "Squadra;Cognome;Nome;Anno;Ruolo";
const SHEET = [HEADER, "Aurora;Rossi;Mario;2010;A"];

let server, editor, league, desk;

const readPlayers = () => desk.stored("playerDetails");
const anotherSideOf = (owner) => aTeam(owner, { category: "u17", clubId: league.teams.Aurora });

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { category: "u19", teamNames: ["Aurora"] });
  desk = anImporter(server, editor, { competitionId: league.id });
});

test("a roster with no team goes to the one that the editor picks", async () => {
  await desk.saveAnswering(["Nominativo;Nato il", "ROSSI MARIO;05/06/2010"], "Aurora");

  expect(await readPlayers()).toMatchObject([
    { teamName: "Aurora", lastName: "Rossi", birthYear: 2010 },
  ]);
});

describe("a player is asked about, and is by default the same one, when", () => {
  async function expectOnePlayer(fields) {
    expect((await desk.preview(SHEET)).questions).toHaveLength(1);
    await desk.save(SHEET);
    expect(await readPlayers()).toMatchObject([fields]);
  }

  test("the sheet adds his first name", async () => {
    await aPlayer(editor, league.teams.Aurora, { firstName: null, birthYear: 2010 });

    await expectOnePlayer({ firstName: "Mario" });
  });

  test("another side of his club has him with no year", async () => {
    await aPlayer(editor, await anotherSideOf(editor));

    await expectOnePlayer({ category: "u17" });
  });

  test("he is archived in another side of his club", async () => {
    const id = await aPlayer(editor, await anotherSideOf(editor), { birthYear: 2010 });
    await editor.call("newsroom.setArchived", { kind: "player", id, archived: true });

    await expectOnePlayer({ teamId: league.teams.Aurora, archived: false });
  });

  test("he is a colleague's in another side of his club", async () => {
    const teamId = await anotherSideOf(editor);
    const { id: toEditorId } = await server.anEditor();
    await aPlayer(editor, teamId, { birthYear: 2010 });
    await editor.call("newsroom.handOver", { kind: "team", id: teamId, toEditorId });

    await expectOnePlayer({ teamId, ownerId: toEditorId });
  });
});

describe("a teammate with his name and another year", () => {
  beforeEach(() => aPlayer(editor, league.teams.Aurora, { birthYear: 2009 }));

  test("is asked about, and is by default another player", async () => {
    expect((await desk.preview(SHEET)).questions).toMatchObject([{ answer: "new" }]);
  });

  test("has the year corrected if the editor says that it is he", async () => {
    await desk.saveAnswering(SHEET, "Sì, è Mario Rossi");

    expect(await readPlayers()).toMatchObject([{ birthYear: 2010 }]);
  });
});

test("a stored surname is given to neither of two brothers unasked", async () => {
  await aPlayer(editor, league.teams.Aurora, { firstName: null });

  const { questions } = await desk.preview([...SHEET, "Aurora;Rossi;Luca;2010;"]);

  expect(questions.map(({ answer }) => answer)).toEqual(["new", "new"]);
});

describe("an unchanged roster", () => {
  let playerId;

  beforeEach(async () => {
    await desk.save(SHEET);
    [{ id: playerId }] = await readPlayers();
  });

  test.each([{ position: "GK" }, { birthYear: 2009 }, { birthYear: null }])(
    "leaves the correction %j",
    async (fields) => {
      await edit(server, editor, "Player", playerId, fields);

      await desk.save(SHEET);

      expect(await readPlayers()).toMatchObject([fields]);
    },
  );

  test("leaves a deleted player deleted", async () => {
    await editor.call("newsroom.deletePlayer", { id: playerId });

    await desk.save(SHEET);

    expect(await readPlayers()).toEqual([]);
  });
});

test("no question tells where a colleague's hidden player plays", async () => {
  const colleague = await server.anEditor();
  const playerId = await aPlayer(colleague, await anotherSideOf(colleague), { birthYear: 2010 });
  await colleague.call("newsroom.setPlayerHidden", { playerId, hidden: true });

  expect((await desk.preview(SHEET)).questions).toEqual([]);
});
