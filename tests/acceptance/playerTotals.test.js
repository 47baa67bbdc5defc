import { screen } from "@testing-library/react-native";
import { aUniqueWord, backend } from "../support/backend.js";
import { aLeague, aLineup, anEvent, aPlayer, create, send } from "../support/league.js";
import { aPhone, tap, type } from "../support/phone.js";
import { aHomeWinBy, playThrough } from "../support/playedMatches.js";

const RESERVE_NAME = aUniqueWord();
const RIVAL_NAME = aUniqueWord();
let subscriber, strikerId, lastYear;

beforeAll(async () => {
  const editor = await backend.anEditor();
  subscriber = await backend.aSubscriber();
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const teamId = league.teams.Aurora;
  strikerId = await aPlayer(editor, teamId, {
    birthYear: 2001,
    position: "FW",
    strengths: ["Dribbling"],
  });
  const reserveId = await aPlayer(editor, teamId, {
    firstName: null,
    lastName: RESERVE_NAME,
    birthYear: 2008,
  });
  await aPlayer(editor, league.teams.Borgo, { firstName: null, lastName: RIVAL_NAME });
  const lineup = aLineup("home", [strikerId], [reserveId]);

  await playThrough(
    editor,
    await league.aMatch(),
    lineup,
    anEvent("goal", teamId, { playerId: strikerId }),
    anEvent("substitution", teamId, { minute: 70, playerOutId: strikerId, playerId: reserveId }),
  );
  await playThrough(
    editor,
    await league.aMatch("Aurora", "Borgo", { matchday: 2, day: "2026-10-25" }),
    lineup,
    anEvent("penaltyGoal", teamId, { playerId: strikerId }),
  );

  lastYear = await aLeague(editor, {
    teamNames: ["Colle", "Dora"],
    name: "Girone Z",
    season: "2025/26",
  });
  await send(
    editor,
    await lastYear.aMatch("Colle", "Dora", { day: "2025-10-19" }),
    aHomeWinBy(strikerId, 3),
  );
  const sequelId = await create(editor, "Competition", { ...lastYear.fields, season: "2026/27" });
  await lastYear.aMatch("Colle", "Dora", { competitionId: sequelId, day: "2026-10-18" });
});

function openStriker(user) {
  return aPhone({ user, link: `tribunetta://giocatore/${strikerId}` });
}

test("a goal, a penalty and 70+90 minutes show as 2 goals, 1 penalty and 160 minutes", async () => {
  await openStriker(subscriber);

  expect(await screen.findByLabelText("Gol: 2")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Rigori: 1")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Minuti: 160")).toBeOnTheScreen();
});

test("a reader sees the name and can follow, but gets no figure or strength", async () => {
  await openStriker();

  expect(await screen.findByText("La scheda è per gli abbonati")).toBeOnTheScreen();
  expect(await screen.findByText("Mario Rossi")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^Segui/ })).toBeOnTheScreen();
  expect(screen.queryByText(/160|2001|Dribbling/)).toBeNull();
});

test("a season of results alone shows its goals, and minutes as unknown", async () => {
  await openStriker(subscriber);

  await tap("Stagione: 2026/27");
  await tap("2025/26", "radio");

  expect(await screen.findByLabelText("Gol: 3")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Minuti: —")).toBeOnTheScreen();
  expect(await screen.findByText(/1 partita senza formazione/)).toBeOnTheScreen();
});

test("the career has a row for each season and team, and a total", async () => {
  await openStriker(subscriber);

  await tap("Carriera", "tab");

  expect(await screen.findByLabelText(/^2026\/27, Aurora: Presenze 2, Gol 2,/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^2025\/26, Colle: Presenze —, Gol 3,/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Carriera: Presenze 2, Gol 5,/)).toBeOnTheScreen();
});

test("a past season's table opens the team's page on that season", async () => {
  await openStriker(subscriber);
  await tap("Carriera", "tab");

  await tap("Girone Z");
  await tap(/^1° Colle/, "link");

  expect(
    await screen.findByRole("button", { name: "Competizione e stagione: 2025/26" }),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText("Punti: 3")).toBeOnTheScreen();
});

test("a past season's scorer opens on that season", async () => {
  await aPhone({ user: subscriber, link: `tribunetta://competizione/${lastYear.id}` });

  await tap("Marcatori", "tab");
  await tap(/^1° Mario Rossi/, "link");

  expect(await screen.findByLabelText("Gol: 3")).toBeOnTheScreen();
});

test("the match log tells each match's minutes, and opens it", async () => {
  await openStriker(subscriber);

  await tap("Partite", "tab");
  await tap(/^Borgo, vinta 1–0, .*70 minuti/);

  expect(await screen.findByRole("tab", { name: "Tabellino" })).toBeOnTheScreen();
});

test("a player's mentions go on past the latest ten", async () => {
  for (let number = 1; number <= 11; number += 1) {
    const id = `${strikerId}-${number}`;
    const article = { kind: "gemme", title: `Ritratto ${number}`, excerpt: "Un talento." };
    await backend.db
      .doc(`columns/${id}`)
      .set({ id, ...article, playerIds: [strikerId], publishedAt: number });
  }
  await openStriker();

  await tap("Articoli", "tab");
  await tap("Mostra altre");

  expect(await screen.findByText("Ritratto 1")).toBeOnTheScreen();
});

test("a team-mate is compared side by side and on the radar", async () => {
  await openStriker(subscriber);

  await tap("Confronta");
  await tap(RESERVE_NAME);

  expect(await screen.findByLabelText("Minuti: 160 contro 20")).toBeOnTheScreen();
  expect(
    await screen.findByRole("img", { name: /^Radar\. Mario Rossi: Gol ogni 90' 1,13/ }),
  ).toBeOnTheScreen();
});

test("a player found by search takes a place in the comparison", async () => {
  await openStriker(subscriber);
  await tap("Confronta");
  await tap(RESERVE_NAME);

  await tap(`Cambia ${RESERVE_NAME}`);
  await type("Cerca un giocatore", RIVAL_NAME);
  await tap(RIVAL_NAME);

  expect(await screen.findByText(`${RIVAL_NAME} non ha partite nel 2026/27.`)).toBeOnTheScreen();
});
