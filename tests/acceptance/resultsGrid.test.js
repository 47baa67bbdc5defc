import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { readStandings } from "../../dev/readStandings.js";
import { backend } from "../support/backend.js";
import { aLeague, anEvent, aPlayer, aResult, send } from "../support/league.js";
import { openMatchDesk, openResultsGrid, typeResult } from "../support/newsroom.js";
import { aPhone, tap, tapEach, type, untilGone } from "../support/phone.js";

/** A new desk's first matchday, in which the first team hosts the second, and so on. */
async function aMatchday(teamNames = ["Aurora", "Borgo", "Colle", "Duomo"]) {
  const desk = await backend.anEditor();
  const league = await aLeague(desk, { teamNames });
  const matchIds = [];
  for (let index = 0; index < teamNames.length; index += 2) {
    matchIds.push(await league.aMatch(teamNames[index], teamNames[index + 1]));
  }
  return { desk, league, matchIds };
}

async function openGrid({ desk, league }) {
  const phone = await aPhone({ user: desk });
  await openResultsGrid(league.fields.name);
  return phone;
}

async function storedScoresOf({ matchIds }) {
  const matches = await Promise.all(matchIds.map((id) => backend.read(`matches/${id}`)));
  return matches.map(({ status, homeScore, awayScore }) =>
    status === "finished" ? `${homeScore}-${awayScore}` : status,
  );
}

test("nine results take 18 digits and one save", async () => {
  const matchday = await aMatchday([..."ABCDEFGHIJKLMNOPQR"].map((letter) => `Club ${letter}`));
  await openGrid(matchday);
  const boxes = await screen.findAllByLabelText(/^Gol /);
  let focused = boxes.find((box) => box.props.autoFocus);

  for (const digit of "210033104211502234") {
    fireEvent.changeText(screen.getByLabelText(focused.props["aria-label"]), digit);
    // Under Jest, every TextInput shares one mock of `focus`, which notes on whom it was called.
    focused = TextInput.prototype.focus.mock.contexts.at(-1);
  }
  await tap("Salva");

  expect(await screen.findByText("9 risultati salvati.")).toBeOnTheScreen();
  expect((await storedScoresOf(matchday)).join(" ")).toBe("2-1 0-0 3-3 1-0 4-2 1-1 5-0 2-2 3-4");
});

test("a row left blank is no result", async () => {
  const matchday = await aMatchday();
  await openGrid(matchday);

  await typeResult("Colle", 0, "Duomo", 0);
  await tap("Salva");

  await screen.findByText("1 risultato salvato.");
  expect(await storedScoresOf(matchday)).toEqual(["scheduled", "0-0"]);
});

test("a two-digit score is saved after a question", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  const phone = await openGrid(matchday);

  await typeResult("Aurora", 0, "Borgo", 2);
  await type("Gol Borgo", "25");
  await tap("Salva");

  await screen.findByText("1 risultato salvato.");
  expect(phone.services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: "Aurora 0–25 Borgo: è un risultato a due cifre." }),
  );
  expect(await storedScoresOf(matchday)).toEqual(["0-25"]);
});

test("scorers named in the grid reach the scorers' list", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  await aPlayer(matchday.desk, matchday.league.teams.Aurora);
  await openGrid(matchday);

  await typeResult("Aurora", 3, "Borgo", 0);
  await tap("Marcatori di Aurora – Borgo");
  await tap("Rigore", "radio");
  await tap("Mario Rossi");
  await tap("Mario Rossi");
  await tap("Fatto");
  await tap("Salva");

  await screen.findByText("1 risultato salvato.");
  const { scorers } = await readStandings(backend.db, matchday.league.id);
  expect(scorers).toMatchObject([{ name: "Mario Rossi", goals: 2, penalties: 1 }]);
});

test("a refused row says why and keeps its digits, while the others are saved", async () => {
  const matchday = await aMatchday();
  const { desk, league, matchIds } = matchday;
  await send(
    desk,
    matchIds[0],
    aResult(1, 0),
    { type: "reopen" },
    anEvent("goal", league.teams.Aurora),
  );
  await openGrid(matchday);

  await typeResult("Aurora", 0, "Borgo", 4);
  await typeResult("Colle", 2, "Duomo", 2);
  await tap("Salva");

  expect(await screen.findByText(/Aurora ha 1 gol con minuto/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Gol Borgo")).toHaveDisplayValue("4");
  expect(await storedScoresOf(matchday)).toEqual(["1-0", "2-2"]);
});

test("a result saved with no signal and refused later is found in its row, with the reason", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  const phone = await openGrid(matchday);
  await typeResult("Aurora", 2, "Borgo", 1);
  await phone.setSignal("none");
  await tap("Salva");
  await screen.findByText(/^1 risultato è ancora sul telefono/);
  await send(matchday.desk, matchday.matchIds[0], { type: "postpone" });

  await phone.setSignal("good");
  await tap("Risultati");

  expect(await screen.findByText(/^La partita è stata rinviata/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Gol Aurora")).toHaveDisplayValue("2");
});

test("a result that waited while its match got another becomes a proposal", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  const phone = await openGrid(matchday);
  await typeResult("Aurora", 2, "Borgo", 1);
  await phone.setSignal("none");
  await tap("Salva");
  await screen.findByText(/^1 risultato è ancora sul telefono/);
  await send(matchday.desk, matchday.matchIds[0], aResult(3, 1));

  await phone.setSignal("good");

  expect(await screen.findByText(/proposta/)).toBeOnTheScreen();
  expect(await storedScoresOf(matchday)).toEqual(["3-1"]);
});

test("the desk takes a reporter's match back from the grid and enters its result", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  const reporter = await backend.anEditor("Dario Cronista");
  await matchday.desk.call("newsroom.assignMatch", {
    matchId: matchday.matchIds[0],
    assignees: { ownerId: reporter.id },
  });
  await openGrid(matchday);
  await screen.findByText("Affidata a Dario Cronista");

  await tap("Riprendi");
  await untilGone(/^Affidata a/);
  await typeResult("Aurora", 1, "Borgo", 2);
  await tap("Salva");

  await screen.findByText("1 risultato salvato.");
  expect(await storedScoresOf(matchday)).toEqual(["1-2"]);
});

test("one result is entered from its match's desk", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  await aPhone({ user: matchday.desk });
  await openMatchDesk("Aurora");
  await tap("Inserisci il risultato");

  await typeResult("Aurora", 2, "Borgo", 1);
  await tap("Salva");

  await screen.findByRole("button", { name: "Azzera la partita" });
  expect(await storedScoresOf(matchday)).toEqual(["2-1"]);
});

test("a result entered on the wrong match is taken back after a question", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  await send(matchday.desk, matchday.matchIds[0], aResult(2, 1));
  const phone = await aPhone({ user: matchday.desk });
  await openMatchDesk("Aurora", "Giocate");

  await tap("Azzera la partita");

  await screen.findByText("La partita è di nuovo da giocare.");
  expect(phone.services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(await storedScoresOf(matchday)).toEqual(["scheduled"]);
});

test("a scorer whom the roster lacks is added from the grid, with no signal too", async () => {
  const matchday = await aMatchday(["Aurora", "Borgo"]);
  const phone = await openGrid(matchday);
  await typeResult("Aurora", 1, "Borgo", 0);
  await phone.setSignal("none");

  await tapEach("Marcatori di Aurora – Borgo", "Altro giocatore", "Nuovo giocatore");
  await type("Cognome", "Deiana");
  await tapEach(/aggiungi alla rosa/i, "Fatto");
  await phone.setSignal("good");
  await tap("Salva");

  await screen.findByText("1 risultato salvato.");
  const { scorers } = await readStandings(backend.db, matchday.league.id);
  expect(scorers).toMatchObject([{ name: "Deiana", goals: 1 }]);
});

test("digits outlast a restart, and overwrite no result that was saved meanwhile", async () => {
  const matchday = await aMatchday();
  const phone = await openGrid(matchday);
  await typeResult("Aurora", 2, "Borgo", 1);
  await typeResult("Colle", 3, "Duomo", 3);
  await phone.killApp();
  await send(matchday.desk, matchday.matchIds[0], aResult(0, 1));
  await phone.openApp();
  await openResultsGrid(matchday.league.fields.name);
  await screen.findByText(/ora è 0–1/);

  await tap("Salva");
  await screen.findByText("Controlla le partite segnate in rosso.");
  await tapEach("Scarta il mio", "Salva");

  await screen.findByText("1 risultato salvato.");
  expect(await storedScoresOf(matchday)).toEqual(["0-1", "3-3"]);
});
