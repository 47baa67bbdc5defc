import { screen } from "@testing-library/react-native";
import { addDays } from "../../functions/domain/time.js";
import { today } from "../../src/utils/dates.js";
import { backend } from "../support/backend.js";
import {
  aCurrentLeague,
  aLineup,
  anEvent,
  aPlayer,
  aResult,
  create,
  send,
} from "../support/league.js";
import { aPhone, tap } from "../support/phone.js";
import { playThrough } from "../support/playedMatches.js";

const SURNAMES = "Riserva Espulso Bomber Alti Bassi Conti Dini Elmi Fabbri Galli Lupi Monti".split(
  " ",
);

let link;

async function aMeetingIn2020(editor, { fields, teams }) {
  const competitionId = await create(editor, "Competition", {
    ...fields,
    name: "Promozione",
    season: "2020/21",
  });
  const sides = { homeTeamId: teams.Borgo, awayTeamId: teams.Aurora };
  const fixture = { competitionId, ...sides, matchday: 1, day: "2020-10-18", time: "15:30" };
  await send(editor, await create(editor, "Match", fixture), aResult(4, 2));
}

beforeAll(async () => {
  const editor = await backend.anEditor();
  const league = await aCurrentLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const teamId = league.teams.Aurora;
  const [reserve, ...starters] = await Promise.all(
    SURNAMES.map((lastName) =>
      aPlayer(editor, teamId, { firstName: null, lastName, position: "MF" }),
    ),
  );
  const [sentOff, scorer] = starters;

  async function aWin(matchday, ...events) {
    const penalty = anEvent("penaltyGoal", teamId, { playerId: scorer, minute: 20 });
    const day = addDays(today(), 3 * matchday - 12);
    const id = await league.aMatch("Aurora", "Borgo", { matchday, day });
    await playThrough(editor, id, aLineup("home", starters, [reserve]), penalty, ...events);
  }

  await aWin(
    1,
    anEvent("substitution", teamId, { minute: 70, playerOutId: scorer, playerId: reserve }),
  );
  await aWin(2);
  await aWin(3, anEvent("red", teamId, { playerId: sentOff, minute: 88 }));
  await aMeetingIn2020(editor, league);
  const matchId = await league.aMatch("Aurora", "Borgo", { matchday: 4, day: addDays(today(), 2) });
  link = `tribunetta://partita/${matchId}`;
});

test("anyone sees position, form and the meetings of every season, but not «L'avversario»", async () => {
  await aPhone({ link });

  expect(await screen.findByText("1ª · 9 punti")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Ultime partite: vinta, vinta, vinta")).toBeOnTheScreen();
  expect(
    await screen.findByLabelText("Borgo – Aurora 4–2, 18 ott 2020 · Promozione"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Espulso")).toBeNull();

  await tap(/L'avversario/);
  expect(await screen.findByText("«L'avversario» è per gli abbonati")).toBeOnTheScreen();
});

test("a subscriber gets the eleven without the banned, and only figures that rest on enough", async () => {
  await aPhone({ user: await backend.aSubscriber(), link });
  await screen.findByLabelText("Espulso, Squalificato: 1 giornata, da confermare");

  await tap(/L'avversario/);

  expect(await screen.findByLabelText("Riserva, Centrocampista")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Espulso, Centrocampista")).toBeNull();
  expect(await screen.findByText("Rigorista: Bomber")).toBeOnTheScreen();
  expect(screen.getAllByText("Su 3 partite con i minuti dei gol.")).toHaveLength(2);
  expect(
    await screen.findByText(
      /non mostriamo: risultati in trasferta, partite in cui va sotto, cambi/,
    ),
  ).toBeOnTheScreen();
});
