import { addDays, dayOf } from "../../functions/domain/time.js";
import { aClubResult, aDerbyWithCorrespondents } from "../support/correspondents.js";
import { aCurrentLeague, anEvent, aResult, randomId, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const TODAY = dayOf(Date.now());
const DENIED = { code: "permission-denied" };

const server = aServer();
let desk;
let derby;

beforeAll(async () => {
  desk = await server.anEditor();
});

beforeEach(async () => {
  derby = await aDerbyWithCorrespondents(server, desk);
});

function editMatch(fields) {
  const form = { id: derby.matchId, version: 1, formId: randomId() };
  return desk.call("newsroom.saveMatch", { ...form, fields });
}

const swapSides = () => editMatch({ homeTeamId: derby.teamIds[1], awayTeamId: derby.teamIds[0] });

describe("a correspondent's result", () => {
  test("changes nothing until the desk accepts it, even if both clubs agree", async () => {
    await derby.sendResult(derby.ofAurora);
    await derby.sendResult(derby.ofBorgo);

    expect(await derby.storedResult()).toBe("scheduled");
  });

  test("keeps the scorers that the other club named", async () => {
    await derby.sendResult(
      derby.ofAurora,
      aClubResult(2, 1, { home: [await derby.aScorer("Riva")] }),
    );
    await derby.sendResult(
      derby.ofBorgo,
      aClubResult(2, 1, { away: [await derby.aScorer("Zola", "Borgo")] }),
    );

    await derby.acceptOf(derby.ofAurora);
    await derby.acceptOf(derby.ofBorgo);

    expect(await derby.storedScorers()).toEqual(["Riva", null, "Zola"]);
  });

  test("replaces their earlier one, which a late resend does not bring back", async () => {
    const mistaken = aClubResult(1, 2);
    await derby.sendResult(derby.ofAurora, mistaken);
    await derby.sendResult(derby.ofAurora, aClubResult(2, 1));

    await derby.sendResult(derby.ofAurora, mistaken);

    expect((await derby.proposalOf(derby.ofAurora)).commands).toMatchObject([
      { homeScore: 2, awayScore: 1 },
    ]);
  });

  test("leaves the desk nothing to decide if the match has it already", async () => {
    await send(desk, derby.matchId, aResult(2, 1));

    await derby.sendResult(derby.ofAurora);

    expect(await derby.proposalOf(derby.ofAurora)).toMatchObject({ status: "accepted" });
  });

  test("can replace a stored result, if the desk chooses it", async () => {
    await send(
      desk,
      derby.matchId,
      aClubResult(0, 1, { away: [await derby.aScorer("Zola", "Borgo")] }),
    );
    await derby.sendResult(derby.ofAurora, aClubResult(1, 0));

    await derby.acceptOf(derby.ofAurora);

    expect(await derby.storedResult()).toBe("1-0");
  });

  test("is refused before the match's day", async () => {
    await editMatch({ day: addDays(TODAY, 2) });

    await expect(derby.sendResult(derby.ofAurora)).rejects.toThrow(
      "Non è ancora il giorno della partita.",
    );
  });

  test("is refused if home and away were swapped while it waited on the phone", async () => {
    await swapSides();

    await expect(derby.sendResult(derby.ofAurora)).rejects.toThrow(
      "ha cambiato o invertito le squadre",
    );
  });

  test("is not turned round by a swap that follows it", async () => {
    await derby.sendResult(derby.ofAurora);
    await swapSides();

    await derby.acceptOf(derby.ofAurora);

    expect(await derby.storedResult()).toBe("scheduled");
  });

  test("does not tell them whom an alias stands for", async () => {
    const playerId = await derby.aScorer("Segreti");
    await server.db.doc("playerAliases/guessed").set({ playerId });
    const newPlayers = [{ ...derby.aNewScorer("Prova"), id: "guessed" }];
    await derby.sendResult(derby.ofAurora, aClubResult(2, 1, { home: ["guessed"] }), {
      newPlayers,
    });
    await derby.sendResult(derby.ofBorgo, aClubResult(2, 1, { home: ["guessed"] }));

    await derby.acceptOf(derby.ofAurora);
    await derby.acceptOf(derby.ofBorgo);

    expect(await derby.storedScorers()).toEqual(["Prova", null, null]);
    expect(JSON.stringify(await derby.proposalOf(derby.ofBorgo))).not.toContain(playerId);
  });

  test("does not publish a hidden player's name that they typed anew", async () => {
    const playerId = await derby.aScorer("Nascosti");
    await desk.call("newsroom.setPlayerHidden", { playerId, hidden: true });
    const typed = derby.aNewScorer("Nascosti");
    await derby.sendResult(derby.ofAurora, aClubResult(2, 0, { home: [playerId, typed.id] }), {
      newPlayers: [typed],
    });

    await derby.acceptOf(derby.ofAurora);

    expect(await derby.storedScorers()).toEqual(["N.", "N."]);
    expect(JSON.stringify(await derby.proposalOf(derby.ofAurora))).not.toContain("Nascosti");
  });
});

describe("a scorer whose name a correspondent typed", () => {
  let typed;

  async function acceptAs(homeScore, awayScore) {
    const { id } = await derby.proposalOf(derby.ofAurora);
    await desk.call("proposals.accept", { id, score: { homeScore, awayScore } });
  }

  beforeEach(async () => {
    const newPlayers = [derby.aNewScorer("Zanutto")];
    const result = aClubResult(1, 0, { home: [newPlayers[0].id] });
    await derby.sendResult(derby.ofAurora, result, { newPlayers });
    [typed] = (await derby.proposalOf(derby.ofAurora)).newPlayers;
  });

  test("is not published if the desk keeps another result", async () => {
    await send(desk, derby.matchId, aResult(0, 1));

    await acceptAs(0, 1);

    expect((await server.db.doc(`players/${typed.id}`).get()).exists).toBe(false);
  });

  test("is not published by an acceptance that is refused", async () => {
    await expect(acceptAs(2, 0)).rejects.toThrow("ricontrolla la proposta");

    expect((await server.db.doc(`players/${typed.id}`).get()).exists).toBe(false);
  });
});

describe("a correspondent", () => {
  test("sends nothing for other clubs' matches", async () => {
    const other = await aCurrentLeague(desk, { teamNames: ["Colle", "Duomo"] });
    const elsewhere = { matchId: await other.aMatch(), teamIds: Object.values(other.teams) };

    await expect(
      derby.sendResult(derby.ofAurora, aClubResult(2, 1), elsewhere),
    ).rejects.toMatchObject(DENIED);
  });

  test("sends nothing once removed", async () => {
    await desk.call("correspondents.remove", {
      clubId: derby.teamIds[0],
      userId: derby.ofAurora.id,
    });

    await expect(derby.sendResult(derby.ofAurora)).rejects.toMatchObject(DENIED);
  });

  test("proposes nothing but a result", async () => {
    await expect(
      derby.sendResult(derby.ofAurora, anEvent("red", derby.teamIds[1])),
    ).rejects.toThrow("solo un risultato");
  });

  test("is refused the newsroom's actions, and locked content", async () => {
    const actions = [
      "matches.applyCommands",
      "matches.getRecord",
      "matches.getWeekend",
      "proposals.send",
      "proposals.preview",
      "proposals.accept",
      "correspondents.acceptUndisputed",
      "correspondents.setPublishing",
      "correspondents.listOfTeams",
      "newsroom.addPlayerAtPitch",
      "newsroom.getPlayer",
      "stats.getBoxScore",
      "reports.getRatings",
      "reports.getReport",
    ];

    for (const action of actions) {
      await expect(derby.ofAurora.call(action, { matchId: derby.matchId })).rejects.toMatchObject(
        DENIED,
      );
    }
  });

  test("who deletes their account is named nowhere, and their accepted result stays", async () => {
    await derby.sendResult(derby.ofAurora);
    await derby.acceptOf(derby.ofAurora);

    await derby.ofAurora.call("accounts.deleteAccount", { confirmed: true });

    expect(JSON.stringify(await server.dump())).not.toContain(derby.ofAurora.id);
    expect(await derby.storedResult()).toBe("2-1");
  });
});
