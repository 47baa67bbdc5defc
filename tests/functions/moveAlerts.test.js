import { DAY, MINUTE } from "../../functions/domain/time.js";
import { announceLeftMoves } from "../../functions/storage/moveNotes.js";
import { aMatchDay } from "../support/alerts.js";
import { inItalian } from "../support/dates.js";
import { kickoffIn } from "../support/follows.js";
import { edit } from "../support/forms.js";
import { anImporter } from "../support/importing.js";
import { create, randomId, send } from "../support/league.js";

const dayIn = (days) => kickoffIn(days * DAY).day;

/** Aurora hosts Colle in three days at 10:30, and Borgo in ten. */
async function twoFixtures() {
  const day = await aMatchDay();
  const { server, editor, league } = day;
  const nextId = await league.aMatch("Aurora", "Colle", {
    matchday: 2,
    day: dayIn(3),
    time: "10:30",
  });
  const laterId = await league.aMatch("Aurora", "Borgo", { matchday: 3, day: dayIn(10) });

  async function moveNext(fields) {
    await edit(server, editor, "Match", nextId, fields);
    await day.fireAll();
  }

  return { ...day, nextId, laterId, moveNext };
}

test("a new time saved in the form alerts a follower of both teams once", async () => {
  const { aFan, Aurora, Colle, moveNext, nextId } = await twoFixtures();
  const fan = await aFan(["team", Aurora], ["team", Colle]);

  await moveNext({ time: "09:00" });

  expect(fan.alerts()).toMatchObject([
    {
      matchId: nextId,
      title: "Eccellenza · La partita è cambiata",
      body: expect.stringMatching(
        /^Anticipata a \S+ alle 09:00 \(era alle 10:30\) · Aurora – Colle$/,
      ),
    },
  ]);
});

test("a second move replaces the first on the phone", async () => {
  const { aFan, Aurora, moveNext, nextId } = await twoFixtures();
  const fan = await aFan(["team", Aurora]);

  await moveNext({ time: "09:00" });
  await moveNext({ time: "10:30" });

  expect(fan.alerts().map(({ tag }) => tag)).toEqual([`${nextId}:change`, `${nextId}:change`]);
});

test("a postponement reaches the followers of a team's player", async () => {
  const { aFan, rossi, editor, nextId, fireAll } = await twoFixtures();
  const fan = await aFan(["player", rossi]);

  await send(editor, nextId, { type: "postpone" });
  await fireAll();

  expect(fan.alerts()).toMatchObject([{ body: expect.stringMatching(/^Rinviata/) }]);
});

test("whoever switched changes off, or follows only the league, hears nothing", async () => {
  const { aFan, Aurora, league, moveNext } = await twoFixtures();
  const fan = await aFan(["team", Aurora, { change: false }], ["competition", league.id]);

  await moveNext({ time: "09:00" });

  expect(fan.alerts()).toEqual([]);
});

test("many changes in one call make one alert a team", async () => {
  const { aFan, Aurora, Colle, editor, nextId, laterId, fireAll } = await twoFixtures();
  const ofAurora = await aFan(["team", Aurora]);
  const ofColle = await aFan(["team", Colle]);
  const postponing = (matchId) => ({ matchId, commands: [{ id: randomId(), type: "postpone" }] });

  await editor.call("matches.applyToMatches", { matches: [laterId, nextId].map(postponing) });
  await fireAll();

  expect(ofAurora.alerts()).toMatchObject([
    { title: "Eccellenza · 2 partite sono cambiate", matchId: nextId },
  ]);
  expect(ofColle.titles()).toEqual(["La partita è cambiata"]);
});

test("a sheet that moves two of a team's matches alerts it once", async () => {
  const { aFan, Aurora, server, editor, league, fireAll } = await twoFixtures();
  const fan = await aFan(["team", Aurora]);

  await anImporter(server, editor, { competitionId: league.id }).saveInsisting([
    "Giornata;Data;Ora;Casa;Ospite",
    `2;${inItalian(dayIn(2))};18:00;Aurora;Colle`,
    `3;${inItalian(dayIn(9))};18:00;Aurora;Borgo`,
  ]);
  await fireAll();

  expect(fan.titles()).toEqual(["2 partite sono cambiate"]);
});

test("a comunicato's change alerts when the desk accepts it", async () => {
  const { aFan, Aurora, Colle, editor, nextId, fireAll } = await twoFixtures();
  const fan = await aFan(["team", Colle]);
  const text = `VARIAZIONI AL PROGRAMMA GARE\nA 2 A AURORA COLLE ${inItalian(dayIn(2))} 18:00`;
  const [{ options }] = (await editor.call("inbox.read", { source: { text } })).items;

  const decision = {
    matchId: nextId,
    homeTeamId: Aurora,
    awayTeamId: Colle,
    fact: options[0].fact,
  };
  await editor.call("inbox.accept", { id: randomId(), decisions: [decision] });
  await fireAll();

  expect(fan.titles()).toEqual(["La partita è cambiata"]);
});

test("a club's new ground makes one alert, once its matches have stopped changing", async () => {
  const { aFan, Aurora, server, editor, fireAll, enter } = await twoFixtures();
  const fan = await aFan(["team", Aurora, { start: false }]);
  await enter({ type: "start" });
  for (const name of ["Comunale", "Oratorio"]) {
    const groundId = await create(editor, "Ground", { name });
    await edit(server, editor, "Club", Aurora, { groundId });
  }

  server.letTimePass(MINUTE);
  await announceLeftMoves(server.context);
  await fireAll();

  expect(fan.alerts()).toMatchObject([
    {
      title: "Eccellenza · 2 partite sono cambiate",
      body: "Nuovo campo: Oratorio (era Comunale) · Aurora – Colle. Le trovi tutte nel Calendario.",
    },
  ]);
});
