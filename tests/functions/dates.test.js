import { kickoffOf } from "../../functions/domain/time.js";
import { edit } from "../support/forms.js";
import { aLeague, aPlayer, aResult, create, randomId, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { aKnockOut, aRound, aStagedCompetition, place } from "../support/stages.js";

const TODAY = "2026-10-18";
const TOMORROW = "2026-10-19";
const OUT_OF_SEASON = "La data (dom 15 mar 2026) è fuori dalla stagione 2026/27.";
const STILL_TO_COME = "La data (lun 19 ott 2026) deve ancora arrivare";

let server;
let editor;
let league;

beforeEach(async () => {
  server = aServer();
  server.letTimePass(kickoffOf(TODAY, "00:30") - Date.now());
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
});

const aMatchOn = (day) => league.aMatch("Aurora", "Borgo", { day });
const change = (kind, id, fields) => edit(server, editor, kind, id, fields);
const importing = (kind, text) =>
  editor.call("imports.importSpreadsheet", { competitionId: league.id, kind, source: { text } });
const importingMatch = (day, result = "") =>
  importing("calendar", `Giornata;Data;Casa;Ospite;Risultato\n1;${day};Aurora;Borgo;${result}`);

describe("a day outside the season is refused", () => {
  test("in the match form, under its field", async () => {
    await expect(aMatchOn("2026-03-15")).rejects.toMatchObject({ fields: { day: OUT_OF_SEASON } });
  });

  test("for a recovery", async () => {
    const recovery = [{ type: "postpone" }, { type: "reschedule", day: "2026-03-15" }];

    await expect(send(editor, await aMatchOn(TODAY), ...recovery)).rejects.toThrow(OUT_OF_SEASON);
  });

  test("when a match moves to another season's competition", async () => {
    const fields = { ...league.fields, season: "2025/26" };
    const competitionId = await create(editor, "Competition", fields);

    const moving = change("Match", await aMatchOn(TODAY), { competitionId });

    await expect(moving).rejects.toThrow("fuori dalla stagione 2025/26");
  });

  test("for a play-off that has no match yet, when its league changes season", async () => {
    const staged = await aStagedCompetition(server, editor);
    await staged.savePlan({
      stages: [aKnockOut(aRound("Finale", { final: [place(1), place(2)] }))],
    });

    const changing = change("Competition", staged.id, { season: "2026/27" });

    await expect(changing).rejects.toThrow("resterebbe fuori dalla stagione 2026/27");
  });

  test("when the competition changes its season", async () => {
    await aMatchOn(TODAY);

    await expect(change("Competition", league.id, { season: "2019/20" })).rejects.toMatchObject({
      fields: { season: "La partita di dom 18 ott 2026 resterebbe fuori dalla stagione 2019/20." },
    });
  });
});

describe("a result on a future day is refused", () => {
  test("when it is typed in", async () => {
    const matchId = await aMatchOn(TOMORROW);

    await expect(send(editor, matchId, aResult(2, 1))).rejects.toThrow(STILL_TO_COME);
  });

  test("when it is typed in for a suspended match that has a new date", async () => {
    const matchId = await aMatchOn(TODAY);
    await send(editor, matchId, { type: "start" }, { type: "suspend" });
    await send(editor, matchId, { type: "reschedule", day: TOMORROW });

    await expect(send(editor, matchId, aResult(2, 1))).rejects.toThrow(STILL_TO_COME);
  });

  test("when it is imported, by its row", async () => {
    await expect(importingMatch(TOMORROW, "2-1")).rejects.toThrow(`Riga 2: ${STILL_TO_COME}`);
  });

  test.each([
    ["the form", (matchId) => change("Match", matchId, { day: TOMORROW })],
    ["an import", () => importingMatch(TOMORROW)],
  ])("when %s moves a played match there", async (_, move) => {
    const matchId = await aMatchOn(TODAY);
    await send(editor, matchId, aResult(2, 1));

    await expect(move(matchId)).rejects.toThrow(STILL_TO_COME);
  });
});

test.each([
  ["be played live", [{ type: "start" }, { type: "finish" }]],
  ["be awarded", [{ type: "award", awarded: { homeScore: 3, awayScore: 0 } }]],
])("a match can %s six weeks before its day", async (_, commands) => {
  const { match } = await send(editor, await aMatchOn("2026-11-29"), ...commands);

  expect(match.status).toBe("finished");
});

describe("the birth year 2031 is refused", () => {
  const IMPOSSIBLE = "chi gioca è nato al più tardi nel 2022, non nel 2031";

  test("in the player form", async () => {
    const saving = aPlayer(editor, league.teams.Aurora, { birthYear: 2031 });

    await expect(saving).rejects.toThrow(IMPOSSIBLE);
  });

  test("at the pitch", async () => {
    const fields = { lastName: "Neri", teamId: league.teams.Aurora, birthYear: 2031 };
    const input = { id: randomId(), matchId: await aMatchOn(TODAY), fields };

    await expect(editor.call("newsroom.addPlayerAtPitch", input)).rejects.toThrow(IMPOSSIBLE);
  });

  test("in a roster", async () => {
    const roster = "Squadra;Cognome;Anno\nAurora;Neri;2031";

    await expect(importing("roster", roster)).rejects.toThrow(IMPOSSIBLE);
  });
});

describe("what is already stored with an impossible date", () => {
  const store = (path, fields) => server.uncheckedDb.doc(path).update(fields);

  async function aResultIn2031() {
    const matchId = await aMatchOn(TODAY);
    await send(editor, matchId, aResult(1, 3));
    await store(`matches/${matchId}`, { day: "2031-10-19" });
    return matchId;
  }

  test("can have its score corrected", async () => {
    const { match } = await send(editor, await aResultIn2031(), aResult(3, 1));

    expect(match.homeScore).toBe(3);
  });

  test("can have its day corrected", async () => {
    const matchId = await aResultIn2031();

    await change("Match", matchId, { day: TODAY });

    expect((await server.read(`matches/${matchId}`)).day).toBe(TODAY);
  });

  test("can get the season that most of its matches are in", async () => {
    await aMatchOn(TODAY);
    const strayId = await league.aMatch("Borgo", "Aurora");
    await store(`schedules/${league.id}`, { [`matches.${strayId}.day`]: "2031-10-19" });
    await store(`competitions/${league.id}`, { season: "2019/20" });

    await change("Competition", league.id, { season: "2026/27" });

    expect((await server.read(`competitions/${league.id}`)).season).toBe("2026/27");
  });

  test("can have a player's name corrected", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    await store(`playerDetails/${playerId}`, { birthYear: 2031 });

    await change("Player", playerId, { lastName: "Rosi" });

    expect((await server.read(`players/${playerId}`)).name).toBe("Mario Rosi");
  });
});
