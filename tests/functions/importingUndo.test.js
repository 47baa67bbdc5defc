import { edit } from "../support/forms.js";
import { anImporter } from "../support/importing.js";
import { aLeague, aLineup, aPlayer, aResult, aTeam, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const TITLE = "Under 15 girone A";
const CALENDAR = [
  TITLE,
  "Giornata;Data;Casa;Ospite;Campo;Indirizzo;Risultato",
  "1;21/09/2025;Aurora;Borgo;Dei Pini;Via Alta 4;2-1",
  "1;21/09/2025;Colle;Dora;;;",
];
const RESULTS = [TITLE, "Data;Casa;Ospite;Risultato", "21/09/2025;Colle;Dora;0-3"];

let server, editor, inbox;

const undo = () => editor.call("inbox.undo", { id: "accepted" });

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  inbox = anImporter(server, editor, { acceptanceId: "accepted" });
});

test("undoing a calendar removes all that it made", async () => {
  await inbox.save(CALENDAR);

  await undo();

  const collections = ["competitions", "clubs", "teams", "grounds", "matches", "importedRows"];
  expect((await Promise.all(collections.map(inbox.stored))).flat()).toEqual([]);
});

test("undoing a calendar keeps and names a match that has changed since", async () => {
  await inbox.save(CALENDAR);
  await send(editor, (await inbox.findMatch("1 Colle–Dora")).id, aResult(1, 1));

  expect(await undo()).toEqual({ keptTitles: ["Colle – Dora"] });
  expect(await inbox.fixtures()).toEqual(["1 Colle–Dora"]);
});

test.each([
  ["a swap of home and away", "1;21/09/2025;Dora;Colle"],
  ["a new matchday", "2;21/09/2025;Colle;Dora"],
])("undoing a sheet takes back %s", async (_, row) => {
  await anImporter(server, editor).save(CALENDAR);
  const { changed } = await inbox.save([TITLE, "Giornata;Data;Casa;Ospite", row]);

  await undo();

  expect(changed).toBe(1);
  expect(await inbox.fixtures()).toEqual(["1 Aurora–Borgo", "1 Colle–Dora"]);
});

describe("a sheet of results that was undone", () => {
  beforeEach(async () => {
    await anImporter(server, editor).save(CALENDAR);
    await inbox.save(RESULTS);
    await undo();
  });

  test("leaves its matches as they were", async () => {
    expect(await inbox.findMatch("1 Colle–Dora")).toMatchObject({ status: "scheduled" });
  });

  test("can be imported again", async () => {
    expect(await inbox.save(RESULTS)).toMatchObject({ changed: 1 });
  });
});

describe("undoing a roster", () => {
  const ROSTER = ["Squadra;Cognome;Nome;Anno;Ruolo", "Aurora;Rossi;Mario;2010;A"];
  let league, desk;

  const readPlayers = () => desk.stored("playerDetails");
  const hide = (playerId) => editor.call("newsroom.setPlayerHidden", { playerId, hidden: true });

  beforeEach(async () => {
    league = await aLeague(editor, { category: "u19", teamNames: ["Aurora", "Borgo"] });
    desk = anImporter(server, editor, { competitionId: league.id, acceptanceId: "accepted" });
  });

  describe("that made a player", () => {
    let playerId;

    beforeEach(async () => {
      await desk.save(ROSTER);
      [{ id: playerId }] = await readPlayers();
    });

    test("is offered in the inbox", async () => {
      expect(await editor.call("inbox.listAcceptances", {})).toMatchObject([{ playerCount: 1 }]);
    });

    test("removes him, so that the same sheet adds him again", async () => {
      await undo();

      expect(await readPlayers()).toEqual([]);
      expect(await desk.save(ROSTER)).toMatchObject({ added: 1 });
    });

    test("keeps and names him if he has played since", async () => {
      await send(editor, await league.aMatch(), aLineup("home", [playerId]));

      expect(await undo()).toEqual({ keptTitles: ["Mario Rossi"] });
    });

    test("removes his team-mates even if he must stay", async () => {
      await desk.save([...ROSTER, "Aurora;Verdi;Luca;2010;D"]);
      await send(editor, await league.aMatch(), aLineup("home", [playerId]));

      await undo();

      expect(await readPlayers()).toMatchObject([{ id: playerId }]);
    });

    test("keeps him hidden if he was hidden since", async () => {
      await hide(playerId);

      expect(await undo()).toEqual({ keptTitles: ["M. R."] });
    });
  });

  describe("that moved and changed a player", () => {
    const FORMER = { firstName: null, birthYear: 2010, position: null };
    let id, teamId;

    beforeEach(async () => {
      teamId = await aTeam(editor, { category: "u17", clubId: league.teams.Aurora });
      id = await aPlayer(editor, teamId, FORMER);
      await editor.call("newsroom.setArchived", { kind: "player", id, archived: true });
      await desk.save(ROSTER);
    });

    test("puts him back as he was", async () => {
      expect(await undo()).toEqual({ keptTitles: [] });
      expect(await readPlayers()).toMatchObject([
        { ...FORMER, teamId, category: "u17", archived: true, aliases: [] },
      ]);
    });

    test("keeps only what was edited since", async () => {
      await edit(server, editor, "Player", id, { position: "GK" });

      expect(await undo()).toEqual({ keptTitles: ["Rossi"] });
      expect(await readPlayers()).toMatchObject([{ ...FORMER, teamId, position: "GK" }]);
    });

    test("has his name nowhere but in his private record once he is hidden", async () => {
      await hide(id);
      const acceptances = await desk.stored("acceptances");

      await undo();

      expect(JSON.stringify([acceptances, await desk.stored("players")])).not.toMatch(/rossi/i);
      expect(await readPlayers()).toMatchObject([{ teamId, hidden: true }]);
    });
  });
});

describe("undoing a cup's draw", () => {
  const HEADER = "Turno;Data;Casa;Ospite;Risultato";
  const SEMIFINALS = [
    HEADER,
    "Semifinali;10/05/2026;Aurora;Borgo;2-1",
    "Semifinali;11/05/2026;Colle;Dora;0-1",
  ];
  const WHOLE = [...SEMIFINALS, "Finale;24/05/2026;Aurora;Dora;3-0"];
  let competitionId, desk;

  beforeEach(async () => {
    const fields = { name: "Coppa", formula: "cup", season: "2025/26", teamNames: ["Borgo"] };
    ({ id: competitionId } = await aLeague(editor, fields));
    desk = anImporter(server, editor, { competitionId, acceptanceId: "accepted" });
  });

  test("removes its ties, their matches and its new teams", async () => {
    await desk.save(WHOLE);

    expect(await undo()).toEqual({ keptTitles: [] });
    expect(await desk.fixtures()).toEqual([]);
    expect(await desk.stored("brackets")).toMatchObject([{ stages: "[]" }]);
    expect(await desk.stored("teams")).toMatchObject([{ name: "Borgo" }]);
  });

  test("takes a team that it entered out of the cup", async () => {
    await aTeam(editor, { name: "Aurora" });
    const { newTeams } = await desk.save(SEMIFINALS.slice(0, 2));

    await undo();

    expect(newTeams).toBe(0);
    expect((await server.read(`competitions/${competitionId}`)).teamIds).toHaveLength(1);
  });

  test("leaves the earlier rounds, and lets the later one be imported again", async () => {
    await anImporter(server, editor, { competitionId }).save(SEMIFINALS);
    await desk.save(WHOLE);

    await undo();

    expect(await desk.fixtures()).toEqual(["101 Aurora–Borgo", "101 Colle–Dora"]);
    expect(await desk.save(WHOLE)).toMatchObject({ added: 1, changed: 0 });
  });

  test("keeps it, with all its teams, if one of its matches was played since", async () => {
    await desk.save([
      HEADER,
      "1;10/05/2026;Aurora;Borgo;",
      "Finale;24/05/2026;Colle;Vincente Aurora-Borgo;",
    ]);
    await send(editor, (await desk.findMatch("101 Aurora–Borgo")).id, aResult(1, 0));

    expect(await undo()).toEqual({ keptTitles: ["il tabellone di Coppa"] });
    expect(await desk.findMatch("101 Aurora–Borgo")).toMatchObject({ homeScore: 1 });
    expect(await desk.stored("teams")).toHaveLength(3);
  });
});
