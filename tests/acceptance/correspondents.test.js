import { screen, waitFor } from "@testing-library/react-native";
import { readStandings } from "../../dev/readStandings.js";
import { dayOf } from "../../functions/domain/time.js";
import { backend } from "../support/backend.js";
import { aClubResult, anInvitation, asCorrespondent } from "../support/correspondents.js";
import { aCurrentLeague, aPlayer } from "../support/league.js";
import { openDesk, typeResult } from "../support/newsroom.js";
import { aPhone, openTab, tap, tapEach, type } from "../support/phone.js";

const today = () => ({ day: dayOf(Date.now()) });

async function aDerbyToday() {
  const desk = await backend.anEditor();
  const league = await aCurrentLeague(desk, { teamNames: ["Aurora", "Borgo", "Colle", "Duomo"] });
  const matchId = await league.aMatch("Aurora", "Borgo", today());
  await league.aMatch("Colle", "Duomo", today());
  const playerId = await aPlayer(desk, league.teams.Aurora);
  const official = await backend.aReader("Franco Neri");
  return { desk, league, matchId, playerId, official, clubId: league.teams.Aurora };
}

async function savedOn({ storage }) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

test("a code opens the matches of its club alone, until the desk removes the correspondent", async () => {
  const { desk, official, clubId } = await aDerbyToday();
  const { code } = await anInvitation(desk, clubId);
  await aPhone({ user: official });

  await openTab("Profilo");
  await tap(/^Ho un codice d'invito/);
  await type("Codice", code);
  await tap("Usa il codice");
  await openTab("Società");

  expect(await screen.findByText("Borgo")).toBeOnTheScreen();
  expect(screen.queryByText("Colle")).toBeNull();

  await desk.call("correspondents.remove", { clubId, userId: official.id });
  await waitFor(() => expect(screen.queryAllByTestId("tab-Società").length).toBe(0));
});

test("a result sent with no signal outlasts a restart, and its sender sees it published", async () => {
  const { desk, league, official, clubId } = await aDerbyToday();
  const phone = await aPhone({ user: await asCorrespondent(official, desk, clubId) });
  await openTab("Società");
  await waitFor(async () => expect(await savedOn(phone)).toContain("Mario Rossi"));

  await phone.restartApp({ signal: "none" });
  await openTab("Società");
  await tap("Invia il risultato");
  await typeResult("Aurora", 1, "Borgo", 0);
  await tapEach("Marcatori Aurora", "Mario Rossi", "Fatto", "Invia alla redazione");
  await screen.findByText("Ancora sul telefono");
  await phone.restartApp({ signal: "good" });
  await openTab("Società");
  await screen.findByText("Il tuo 1–0 è arrivato in redazione.");

  const { docs } = await backend.db
    .collection("proposals")
    .where("senderId", "==", official.id)
    .get();
  await desk.call("proposals.accept", { id: docs[0].id, score: { homeScore: 1, awayScore: 0 } });

  expect(await screen.findByText("Pubblicato")).toBeOnTheScreen();
  const { scorers } = await readStandings(backend.db, league.id);
  expect(scorers).toMatchObject([{ name: "Mario Rossi", goals: 1 }]);
});

test("the desk finds a club's result in the inbox, with its sender and scorers", async () => {
  const { desk, league, matchId, playerId, official, clubId } = await aDerbyToday();
  await asCorrespondent(official, desk, clubId);
  const teamIds = [league.teams.Aurora, league.teams.Borgo];
  const command = aClubResult(1, 0, { home: [playerId] });
  await official.call("correspondents.sendResult", { matchId, teamIds, command });
  await aPhone({ user: desk });

  await openTab("Redazione");
  await tap(/1 proposta in attesa/);
  await tap(/1 in attesa/);
  await screen.findByText(/^Proposta di Franco Neri \(Aurora\)/);
  await screen.findByText("Aurora: Mario Rossi");
  await tap("Accetta");

  await screen.findByText("Proposta accettata.");
  expect(await backend.read(`matches/${matchId}`)).toMatchObject({ homeScore: 1, awayScore: 0 });
});

test("the desk shares a code that works", async () => {
  const { desk, official } = await aDerbyToday();
  const phone = await aPhone({ user: desk });
  await openDesk("Squadre", /^Aurora/);

  await tapEach("Società", "Corrispondenti", "Crea un codice d'invito", "Condividi");

  const [code] = phone.services.dialogs.shareText.mock.lastCall[0].match(/\w{4}-\w{4}-\w{4}/);
  expect(await official.call("correspondents.join", { code })).toEqual({ clubName: "Aurora" });
});

test("the weekend says whom to ask, and a saved grid leads to the next girone", async () => {
  const { desk, official, clubId } = await aDerbyToday();
  await asCorrespondent(official, desk, clubId);
  const youth = { name: "Under 17 Girone A", category: "u17", teamNames: ["Elce", "Fonte"] };
  await (await aCurrentLeague(desk, youth)).aMatch("Elce", "Fonte", today());
  await aPhone({ user: desk });

  await openTab("Redazione");
  await tapEach("Il weekend", "Che cosa manca in Eccellenza Girone A");
  await screen.findByText(/Chiedi a Franco Neri \(Aurora\)/);
  await tap(/^0 di 2/);
  await typeResult("Aurora", 2, "Borgo", 1);
  await tapEach("Salva", "Prossimo girone");
  await typeResult("Elce", 0, "Fonte", 0);
  await tapEach("Salva", "Chiudi");

  expect(await screen.findByText("2 di 3")).toBeOnTheScreen();
  expect(screen.queryByText("Under 17 Girone A")).toBeNull();
});
