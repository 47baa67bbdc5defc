import { screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { anEvent, aResult, send } from "../support/league.js";
import { openDesk, pickInstant, typeResult } from "../support/newsroom.js";
import { aPhone, openTab, tap, tapEach, type, untilGone } from "../support/phone.js";
import {
  aFinishedLeague,
  aGroupStage,
  aKnockOut,
  aPlayOff,
  aRound,
  aStagedCompetition,
  team,
  winnerOf,
} from "../support/stages.js";

test("the usual play-off is added in one form, and fills itself up to its final", async () => {
  const editor = await backend.anEditor();
  const teamNames = ["Aurora", "Borgo", "Colle", "Dora", "Erta"];
  const league = await aFinishedLeague(backend, editor, { teamNames });
  await league.savePlan({ league: { meetings: 1 } });
  await aPhone({ user: editor });

  await openDesk("Competizioni", league.fields.name);
  await tap("Gestione", "tab");
  await tap("Aggiungi play-off");
  await type("Forbice", "9");
  await pickInstant("Giorno semifinali", "2026-05-10T12:00Z");
  await tap("Salva");
  await untilGone("Salva");

  await tap("Partite", "tab");
  await screen.findByText("Play-off · Semifinali");
  await tap("Risultati");
  await typeResult("Colle", 0, "Dora", 1);
  await tap("Salva");
  await untilGone("Salva");

  await tap("Gestione", "tab");
  await tap("Vedi come i lettori");
  expect(await screen.findByLabelText(/^4° Dora, 3 punti/)).toBeOnTheScreen();
  await tap("Play-off", "tab");
  expect(
    await screen.findByLabelText("Finale: Borgo contro Dora, Data da definire"),
  ).toBeOnTheScreen();
  await tap("Semifinali", "radio");
  expect(
    await screen.findByText("Passa Borgo senza giocare: 9 punti di distacco"),
  ).toBeOnTheScreen();
});

describe("a play-off is added only once", () => {
  let league, phone;

  beforeEach(async () => {
    const editor = await backend.anEditor();
    const teamNames = ["Aurora", "Borgo", "Colle", "Dora", "Erta"];
    league = await aStagedCompetition(backend, editor, { teamNames });
    phone = await aPhone({ user: editor });
    await openDesk("Competizioni", league.fields.name);
    await tap("Gestione", "tab");
    await tap("Aggiungi play-off");
    await screen.findByLabelText("Forbice");
  });

  test("if another phone has added it meanwhile", async () => {
    await league.savePlan({ stages: [aPlayOff()] });

    await tap("Salva");

    expect(await screen.findByText(/versione più recente/)).toBeOnTheScreen();
  });

  test("if it is saved again after a lost reply", async () => {
    await phone.setSignal("oneWay");
    await tap("Salva");
    await screen.findByText(/Il server non risponde/);
    await phone.setSignal("good");

    await tap("Salva");
    await untilGone("Salva");

    expect((await backend.read(`competitions/${league.id}`)).stageNames).toEqual(["Play-off"]);
  });
});

test("a cup is drawn with one tap a team: a group of three, whose winner meets a late entrant", async () => {
  const editor = await backend.anEditor();
  const teamNames = ["Aurora", "Borgo", "Colle", "Dora"];
  const cup = await aStagedCompetition(backend, editor, {
    name: "Coppa",
    formula: "cup",
    teamNames,
  });
  await aPhone({ user: editor });

  await openDesk("Competizioni", cup.fields.name);
  await tapEach("Aggiungi gironi", "Inserisci il sorteggio", "Colle", "Aurora", "Borgo", "Fatto");
  await pickInstant("1ª giornata", "2025-09-07T12:00Z");
  await tap("Salva");
  await untilGone("Salva");
  await tapEach("Aggiungi un tabellone", "Inserisci il sorteggio", "Dora", "1ª Girone A", "Fatto");
  await tap("Salva");
  await untilGone("Salva");

  await tap("Gestione", "tab");
  await tap("Vedi come i lettori");
  await tap("Finale", "radio");
  expect(await screen.findByLabelText(/^Finale: Dora contro 1ª Girone A/)).toBeOnTheScreen();
  expect(await cup.readFixtures()).toEqual(["Colle–Aurora", "Aurora–Borgo", "Borgo–Colle"]);
});

test("a bracket is saved beside groups that arrived while it was being drawn", async () => {
  const editor = await backend.anEditor();
  const teamNames = ["Aurora", "Borgo", "Colle", "Dora"];
  const cup = await aStagedCompetition(backend, editor, { formula: "cup", teamNames });
  const group = ["Aurora", "Borgo", "Colle"].map((name) => team(cup.teams[name]));
  await aPhone({ user: editor });
  await openDesk("Competizioni", cup.fields.name);
  await tapEach("Aggiungi un tabellone", "Inserisci il sorteggio", "Dora");

  await cup.savePlan({ stages: [aGroupStage("groups", { A: group })] });
  await tapEach("1ª Girone A", "Fatto", "Salva");
  await untilGone("Salva");

  const { stages } = await backend.read(`stagePlans/${cup.id}`);
  expect(stages.map(({ kind }) => kind)).toEqual(["groups", "knockOut"]);
});

test("a goal in a live tie reaches the open bracket", async () => {
  const editor = await backend.anEditor();
  const fields = { formula: "cup", teamNames: ["Aurora", "Borgo"] };
  const cup = await aStagedCompetition(backend, editor, fields);
  const final = [team(cup.teams.Aurora), team(cup.teams.Borgo)];
  await cup.savePlan({ stages: [aKnockOut(aRound("Finale", { final }))] });
  const { id } = await cup.findMatch("Aurora–Borgo");
  await send(editor, id, { type: "start" });
  await aPhone({ link: `tribunetta://competizione/${cup.id}` });
  await screen.findByLabelText("Finale: Aurora contro Borgo, In corso, 0 a 0");

  await send(editor, id, anEvent("goal", cup.teams.Borgo));

  expect(await screen.findByLabelText(/In corso, 0 a 1$/)).toBeOnTheScreen();
});

describe("when a result ends the round that a bracket opened on,", () => {
  let endSemiFinal;

  beforeEach(async () => {
    const editor = await backend.anEditor();
    const fields = { formula: "cup", teamNames: ["Aurora", "Borgo", "Colle"] };
    const cup = await aStagedCompetition(backend, editor, fields);
    const semi = [team(cup.teams.Aurora), team(cup.teams.Borgo)];
    const final = [winnerOf("semi"), team(cup.teams.Colle)];
    const rounds = [aRound("Semifinale", { semi }), aRound("Finale", { final })];
    await cup.savePlan({ stages: [aKnockOut(...rounds)] });
    const { id } = await cup.findMatch("Aurora–Borgo");
    endSemiFinal = () => send(editor, id, aResult(2, 0));
    await aPhone({ link: `tribunetta://competizione/${cup.id}` });
    await screen.findByRole("radio", { name: "Semifinale", checked: true });
  });

  test("it stays on that round, with the result", async () => {
    await endSemiFinal();

    expect(await screen.findByLabelText(/Aurora contro Borgo, 2 a 0/)).toBeOnTheScreen();
  });

  test("it opens on the next round the next time, though the phone's copy is behind", async () => {
    await tap("Marcatori", "tab");
    await endSemiFinal();

    await tap("Tabellone", "tab");

    expect(await screen.findByLabelText(/^Finale: Aurora contro Colle/)).toBeOnTheScreen();
  });
});

test("a correction that reaches a match already played is put to the owner in Redazione", async () => {
  const editor = await backend.anEditor();
  const league = await aFinishedLeague(backend, editor);
  await league.savePlan({ league: { meetings: 1 }, stages: [aPlayOff()] });
  await send(editor, (await league.findMatch("Aurora–Dora")).id, aResult(1, 0));
  await send(editor, league.matchIds["Colle–Dora"], aResult(0, 1));
  await aPhone({ user: editor });

  await openTab("Redazione");
  await tap("Un tabellone ti aspetta");
  expect(await screen.findByText(/toccherebbe a Aurora e Colle/)).toBeOnTheScreen();
  await tap("Segui la correzione");

  await waitFor(async () => {
    expect(await league.readFixtures()).toEqual(["Aurora–Colle", "Borgo–Dora"]);
  });
});
