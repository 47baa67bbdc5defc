import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "../../functions/domain/time.js";
import { setRole } from "../../functions/features/accounts/roles.js";
import { today } from "../../src/utils/dates.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aCurrentLeague, aPlayer, aTeam } from "../support/league.js";
import { openDesk } from "../support/newsroom.js";
import { aPhone, openTab, tap, type, untilGone } from "../support/phone.js";
import { savedCacheOf } from "../support/storage.js";

async function aReporterWithAMatchToday() {
  const [desk, reporter] = await Promise.all([backend.anEditor(), backend.anEditor()]);
  const league = await aCurrentLeague(desk, { teamNames: ["Aurora", "Borgo"] });
  const matchId = await league.aMatch("Aurora", "Borgo", { day: today() });
  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: reporter.id } });
  return reporter;
}

test("the Editor tab comes with the role, without a restart", async () => {
  const reader = await backend.aReader();
  await backend.context.auth.updateUser(reader.id, { emailVerified: true });
  await aPhone({ user: reader });
  expect(screen.queryByTestId("tab-Redazione")).toBeNull();

  await setRole(backend.context, reader.id, "editor");

  await openTab("Redazione");
  expect(await screen.findByText("Nessuna partita in agenda")).toBeOnTheScreen();
});

test("the Editor tab goes with the role, without a restart", async () => {
  const editor = await backend.anEditor();
  await aPhone({ user: editor });
  await openTab("Redazione");

  await setRole(backend.context, editor.id, "reader");

  await untilGone("Redazione");
});

test("the agenda puts today's matches and missing results first", async () => {
  const desk = await backend.anEditor();
  const league = await aCurrentLeague(desk);
  await league.aMatch("Aurora", "Borgo", { day: addDays(today(), 7) });
  await league.aMatch("Borgo", "Colle", { day: addDays(today(), -7) });
  await league.aMatch("Colle", "Aurora", { day: today() });
  await aPhone({ user: desk });

  await openTab("Redazione");

  const cards = await screen.findAllByLabelText(/ – /);
  expect(cards.map((card) => card.props.accessibilityLabel.split(",")[0])).toEqual([
    "Colle – Aurora",
    "Borgo – Colle",
    "Aurora – Borgo",
  ]);
});

test("a reporter reaches the Console in one tap, also after a restart with no signal", async () => {
  const phone = await aPhone({ user: await aReporterWithAMatchToday() });
  await openTab("Redazione");
  await waitFor(() => expect(savedCacheOf(phone.storage)).toContain('"roster"'));
  await phone.setSignal("none");
  await phone.restartApp();

  await openTab("Redazione");
  await tap("Apri la console");

  expect(await screen.findByRole("button", { name: "Calcio d'inizio" })).toBeOnTheScreen();
});

test("an editor searches their own players, whatever the accents", async () => {
  const [desk, colleague] = await Promise.all([backend.anEditor(), backend.anEditor()]);
  const teamId = await aTeam(desk);
  await aPlayer(desk, teamId, { firstName: "Luca", lastName: "D'Angiò" });
  await aPlayer(desk, teamId, { firstName: "Mario", lastName: "Rossi" });
  await aPlayer(colleague, await aTeam(colleague), { firstName: "Piero", lastName: "D'Angiò" });
  await aPhone({ user: desk });
  await openTab("Redazione");
  await tap("Giocatori", "tab");
  await screen.findByText("Mario Rossi");

  await type("Cerca tra i tuoi giocatori", "d’angio");

  await untilGone("Mario Rossi");
  expect(await screen.findByText(/D'Angiò/)).toHaveTextContent("Luca D'Angiò");
});

describe("an editor's competitions", () => {
  beforeEach(async () => {
    const [desk, colleague] = await Promise.all([backend.anEditor(), backend.anEditor()]);
    const teamNames = ["Aurora", "Borgo"];
    await aCurrentLeague(desk, { name: "Girone Mio", teamNames });
    await aCurrentLeague(colleague, { name: "Girone Altrui", teamNames });
    const { id } = await aCurrentLeague(desk, { name: "Girone Chiuso", teamNames });
    await desk.call("newsroom.setArchived", { kind: "competition", id, archived: true });
    await aPhone({ user: desk });
    await openTab("Redazione");
    await tap("Competizioni", "tab");
  });

  test("are listed without a colleague's and the archived ones", async () => {
    expect(await screen.findByText(/^Girone /)).toHaveTextContent("Girone Mio");
  });

  test("are found in the archive once archived", async () => {
    await tap("In archivio", "radio");

    expect(await screen.findByText(/^Girone /)).toHaveTextContent("Girone Chiuso");
  });
});

test("an archived team leaves the list", async () => {
  const desk = await backend.anEditor();
  await aTeam(desk);
  await aPhone({ user: desk });
  await openDesk("Squadre", "Aurora");

  await tap("Archivia");
  await screen.findByText("Scheda archiviata.");
  await tap("Indietro");

  expect(await screen.findByText("Nessuna squadra")).toBeOnTheScreen();
});

test("a team is restored from the archive", async () => {
  const desk = await backend.anEditor();
  const teamId = await aTeam(desk);
  await desk.call("newsroom.setArchived", { kind: "team", id: teamId, archived: true });
  await aPhone({ user: desk });
  await openTab("Redazione");
  await tap("Squadre", "tab");
  await tap("In archivio", "radio");
  await tap("Aurora");

  await tap("Ripristina");

  await screen.findByText("Scheda ripristinata.");
  expect((await backend.read(`teams/${teamId}`)).archived).toBe(false);
});

test("a deleted team leaves the list", async () => {
  const desk = await backend.anEditor();
  await aTeam(desk);
  await aPhone({ user: desk });
  await openDesk("Squadre", "Aurora");

  await tap("Elimina");

  expect(await screen.findByText("Nessuna squadra")).toBeOnTheScreen();
});

test("a team handed to a colleague leaves its first owner's list", async () => {
  const name = aUniqueWord();
  const [desk, colleague] = await Promise.all([backend.anEditor(), backend.anEditor(name)]);
  const teamId = await aTeam(desk);
  await aPhone({ user: desk });
  await openDesk("Squadre", "Aurora");

  await tap("Passa a un collega");
  await type("Cerca un collega", name);
  await tap(name);

  expect(await screen.findByText("Nessuna squadra")).toBeOnTheScreen();
  expect((await backend.read(`teams/${teamId}`)).ownerId).toBe(colleague.id);
});

test("giving a matchday to a photographer keeps each match's reporter", async () => {
  const name = aUniqueWord();
  const [desk, colleague] = await Promise.all([backend.anEditor(), backend.anEditor(name)]);
  const league = await aCurrentLeague(desk);
  const matchId = await league.aMatch("Aurora", "Borgo");
  const otherMatchId = await league.aMatch("Borgo", "Colle");
  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: colleague.id } });
  await aPhone({ user: desk });
  await openDesk("Competizioni", league.fields.name);

  await tap("Affida");
  await tap("Foto e video");
  await type("Cerca un collega", name);
  await tap(name);
  await tap("Salva");

  await untilGone("Affida la 1ª giornata");
  expect(await backend.read(`matches/${matchId}`)).toMatchObject({
    ownerId: colleague.id,
    mediaOwnerId: colleague.id,
  });
  expect(await backend.read(`matches/${otherMatchId}`)).toMatchObject({
    ownerId: desk.id,
    mediaOwnerId: colleague.id,
  });
});
