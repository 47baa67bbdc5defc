import { screen } from "@testing-library/react-native";
import { addDays } from "../../functions/domain/time.js";
import { today } from "../../src/utils/dates.js";
import { backend } from "../support/backend.js";
import { aCurrentLeague, aLineup, anEvent, aPlayer, aResult, send } from "../support/league.js";
import { aPhone, tap } from "../support/phone.js";
import { playThrough } from "../support/playedMatches.js";

let subscriber, teamId, season;

beforeAll(async () => {
  const editor = await backend.anEditor();
  subscriber = await backend.aSubscriber();
  const league = await aCurrentLeague(editor);
  teamId = league.teams.Aurora;
  season = league.fields.season;
  const rossi = await aPlayer(editor, teamId);
  const verdi = await aPlayer(editor, teamId, { firstName: "Luca", lastName: "Verdi" });

  await playThrough(
    editor,
    await league.aMatch("Aurora", "Borgo", { matchday: 2, day: addDays(today(), -7) }),
    aLineup("home", [rossi], [verdi]),
    { type: "setReferee", referee: "Neri di Lodi" },
    anEvent("goal", teamId, { playerId: rossi, minute: 45, addedTime: 2 }),
    anEvent("substitution", teamId, { minute: 60, playerOutId: rossi, playerId: verdi }),
  );
  const recovery = [
    { type: "postpone" },
    { type: "reschedule", day: addDays(today(), -4) },
    aResult(2, 2),
  ];
  const postponedId = await league.aMatch("Colle", "Aurora", { day: addDays(today(), -14) });
  await send(editor, postponedId, ...recovery);
  await league.aMatch("Aurora", "Colle", { matchday: 3, day: addDays(today(), 7), time: null });
});

function openTeam(user) {
  return aPhone({ user, link: `tribunetta://squadra/${teamId}` });
}

test("a team's page opens on its points and its position by matchday", async () => {
  await openTeam(subscriber);

  expect(await screen.findByLabelText("Punti: 4")).toBeOnTheScreen();
  expect(
    await screen.findByRole("img", { name: "Posizione in classifica. 2 dati, tutti uguali a 1ª." }),
  ).toBeOnTheScreen();
});

test("the goal bands say how many goals have no minute", async () => {
  await openTeam(subscriber);

  await tap("Statistiche", "tab");

  expect(await screen.findByRole("img", { name: /^Fatti: .* 1 \(31–45\+\)/ })).toBeOnTheScreen();
  expect(
    await screen.findByText(
      "Fuori dal grafico: 2 gol fatti senza minuto, 2 gol subiti senza minuto.",
    ),
  ).toBeOnTheScreen();
});

test("the matches tell a recovery, and a kick-off with no time yet", async () => {
  await openTeam(subscriber);

  await tap("Partite", "tab");

  expect(await screen.findByText(/Recupero 1ª giornata/)).toBeOnTheScreen();
  expect(await screen.findByText("Orario da definire")).toBeOnTheScreen();
});

test("a result leads to its box score, with changes, minutes and referee", async () => {
  await openTeam(subscriber);

  await tap(/^Borgo, vinta 1–0/);
  await tap("Tabellino", "tab");

  expect(
    await screen.findByLabelText("Mario Rossi, numero 1, 45+2' Gol, 60' esce, 60 minuti"),
  ).toBeOnTheScreen();
  expect(
    await screen.findByLabelText("Luca Verdi, numero 2, 60' per Mario Rossi, 30 minuti"),
  ).toBeOnTheScreen();
  expect(await screen.findByText("Neri di Lodi")).toBeOnTheScreen();
});

test("without a subscription the figures are locked", async () => {
  await openTeam();

  expect(await screen.findByText("La scheda è per gli abbonati")).toBeOnTheScreen();
});

test("without a subscription the squad still leads to its players", async () => {
  await openTeam();

  await tap("Rosa", "tab");
  await tap("Luca Verdi");

  expect(await screen.findByRole("heading", { name: "Luca Verdi" })).toBeOnTheScreen();
});

test("without a subscription a team's page leads to its free table", async () => {
  await openTeam();

  await tap(new RegExp(`Classifica e risultati ${season}, gratis`));

  expect(await screen.findByRole("tab", { name: "Marcatori" })).toBeOnTheScreen();
});
