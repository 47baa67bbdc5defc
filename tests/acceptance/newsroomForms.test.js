import { screen } from "@testing-library/react-native";
import { readQuery } from "../../functions/lib/documents.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aGemAbout, edit } from "../support/forms.js";
import { aLeague, aPlayer, aTeam } from "../support/league.js";
import { openDesk, openMatchDesk, pickInstant, typeResult } from "../support/newsroom.js";
import { aPhone, openTab, tap, tapEach, type, untilGone } from "../support/phone.js";

// The phone's date picker is native code.
jest.mock("@react-native-community/datetimepicker", () => require("react-native").View);

let desk;

beforeEach(async () => {
  desk = await backend.anEditor();
});

const storedIn = (collection) =>
  readQuery(backend.db.collection(collection).where("ownerId", "==", desk.id));

async function save() {
  await tap("Salva");
  await untilGone("Salva");
}

test("a new editor makes a competition and its teams in one form", async () => {
  const names = [aUniqueWord(), aUniqueWord()];
  await aPhone({ user: desk });
  await openTab("Redazione");

  await tap("Crea una competizione");
  await type("Nome", "Girone C");
  await tap("Under 15", "radio");
  await tap("Aggiungi squadre");
  for (const name of names) {
    await type("Cerca o crea squadre", name);
    await tap(`Crea «${name} · Under 15»`);
    await screen.findByText("Fatto");
  }
  await tap("Fatto");
  await save();

  await screen.findByRole("button", { name: "Nuova partita" });
  const [{ teamIds, teams }] = await storedIn("competitions");
  expect(teamIds.map((id) => teams[id].name)).toEqual(names);
});

test("a match made in its form joins the competition's matchday", async () => {
  const league = await aLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  await aPhone({ user: desk });
  await openDesk("Competizioni", league.fields.name);

  await tap("Nuova partita");
  await tap("Squadra di casa");
  await tap("Aurora");
  await tap("Squadra ospite");
  await tap("Borgo");
  await pickInstant("Giorno", "2026-10-25T12:00Z");
  await pickInstant("Orario", "2026-10-25T10:00Z");
  await save();

  expect(await screen.findByLabelText(/^Aurora – Borgo/)).toBeOnTheScreen();
  expect(await storedIn("matches")).toMatchObject([
    { day: "2026-10-25", time: "11:00", matchday: 1 },
  ]);
});

test("a match moved to another competition keeps only the teams that play there", async () => {
  const league = await aLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  const teamIds = [league.teams.Aurora, await aTeam(desk, { name: "Colle" })];
  await aLeague(desk, { name: "Trofeo di Natale", teamNames: [], teamIds });
  await aPhone({ user: desk });
  await openDesk("Competizioni", league.fields.name);
  await tapEach("Nuova partita", "Squadra di casa", "Aurora", "Squadra ospite", "Borgo");

  await tapEach("Competizione", "Trofeo di Natale");

  await screen.findByText("Trofeo di Natale · 2026/27");
  expect(await screen.findByText("Scegli la squadra")).toBeOnTheScreen();
  expect(await screen.findByText("Aurora")).toBeOnTheScreen();
});

test("a save whose reply is lost keeps what was typed, and saving again makes one player", async () => {
  await aTeam(desk);
  const phone = await aPhone({ user: desk });
  await openDesk("Squadre", "Aurora");
  await tap("Nuovo giocatore");
  await type("Cognome", "Neri");
  await type("Punti di forza", "Dribbling, colpo di testa,");

  await phone.setSignal("oneWay");
  await tap("Salva");
  await screen.findByText(/Il server non risponde/);
  await phone.setSignal("good");
  await save();

  expect(await storedIn("playerDetails")).toMatchObject([
    { lastName: "Neri", strengths: ["Dribbling", "colpo di testa"] },
  ]);
});

test("a new team with a known club's name joins it with no further tap", async () => {
  const name = aUniqueWord();
  const clubId = await aTeam(desk, { name });
  await aPhone({ user: desk });
  await openTab("Redazione");
  await tap("Squadre", "tab");
  await tap("Nuova squadra");

  await type("Nome", `${name} sq.B`);
  await tap("Under 18", "radio");
  await save();

  expect(await storedIn("teams")).toMatchObject([{ clubId }, { clubId }]);
});

test("a form saved over a newer version says so", async () => {
  const teamId = await aTeam(desk);
  await aPhone({ user: desk });
  await openDesk("Squadre", "Aurora");
  await tap("Modifica");
  await type("Sigla", "sq.B");
  await edit(backend, desk, "Team", teamId, { category: "u15" });

  await tap("Salva");

  expect(await screen.findByText(/versione più recente/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Sigla")).toHaveDisplayValue("sq.B");
});

test("a match is postponed and given a new day, with its time still to be set", async () => {
  await (await aLeague(desk)).aMatch();
  await aPhone({ user: desk });
  await openMatchDesk("Aurora");

  await tap("Rinvia");
  await tap("Fissa il recupero");
  await pickInstant("Giorno", "2026-11-04T12:00Z");
  await save();

  expect(await storedIn("matches")).toMatchObject([
    { status: "scheduled", day: "2026-11-04", time: null, isRecovery: true },
  ]);
});

test("a result is awarded against both sides", async () => {
  await (await aLeague(desk)).aMatch();
  await aPhone({ user: desk });
  await openMatchDesk("Aurora");

  await tap("Risultato a tavolino");
  await typeResult("Aurora", 0, "Borgo", 3);
  await tap("Perdono entrambe", "switch");
  await save();

  expect(await storedIn("matches")).toMatchObject([
    { awarded: { homeScore: 0, awayScore: 3, bothLose: true } },
  ]);
});

test("the table's exceptions are set in one form", async () => {
  const league = await aLeague(desk);
  await aPhone({ user: desk });
  await openDesk("Competizioni", league.fields.name);
  await tap("Gestione", "tab");
  await tap("Regole della classifica");

  await tap("Classifica avulsa", "radio");
  await type("Durata in minuti", "70");
  await tap("Aggiungi penalizzazione");
  await tap("Squadra penalizzata");
  await tap("Borgo");
  await type("Punti tolti", "2");
  await type("Motivo", "Rinuncia");
  await tap("Aggiungi esclusione");
  await tap("Squadra esclusa");
  await tap("Colle");
  await tap("Aggiungi zona");
  await tap("Play-off", "radio");
  await type("Dal posto", "1");
  await type("Al posto", "2");
  await save();

  expect(await backend.read(`competitions/${league.id}`)).toMatchObject({
    tieBreak: "headToHead",
    matchLength: 70,
    penalties: [{ teamId: league.teams.Borgo, points: 2, reason: "Rinuncia" }],
    exclusions: [{ teamId: league.teams.Colle, reason: "withdrawn" }],
    zones: [{ kind: "playoff", from: 1, to: 2 }],
  });
});

test("a player is transferred to a team found by search", async () => {
  const name = aUniqueWord();
  await aPlayer(desk, await aTeam(desk));
  await aTeam(desk, { name, category: "u19" });
  await aPhone({ user: desk });
  await openDesk("Giocatori", "Mario Rossi");

  await tap("Trasferisci");
  await type("Cerca una squadra", name);
  await tap(name);

  await screen.findByText("Trasferimento registrato.");
  expect(await screen.findByText(`${name} · Under 19`)).toBeOnTheScreen();
});

describe("hiding a player", () => {
  let lastName, teamId, playerId;

  async function hide() {
    await aPhone({ user: desk });
    await openDesk("Giocatori", `Mario ${lastName}`);
    await tap("Nascondi il giocatore");
  }

  beforeEach(async () => {
    // A hidden Mario Rossi would hide those of the other tests too.
    lastName = `R${aUniqueWord()}`;
    teamId = await aTeam(desk, { name: aUniqueWord() });
    playerId = await aPlayer(desk, teamId, { lastName });
  });

  test("shows the articles and the look-alikes to review", async () => {
    await aGemAbout(desk, playerId, { title: "Che talento" });
    await aPlayer(desk, teamId, { firstName: null, lastName });

    await hide();

    expect(await screen.findByText("Che talento")).toBeOnTheScreen();
    expect(await screen.findByText(/Visibile: se è lui, nascondilo/)).toBeOnTheScreen();
  });

  test("keeps his page open when it changes his id", async () => {
    await backend.db.doc(`playerDetails/${playerId}`).update({ hasGuessableId: true });

    await hide();
    await screen.findByText("Nessun articolo da rivedere");
    await tap("Indietro");

    expect(await screen.findByText(/leggono solo «M\. R\.»/)).toBeOnTheScreen();
  });
});
