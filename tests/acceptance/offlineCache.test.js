import { screen, waitFor } from "@testing-library/react-native";
import { MINUTE, addDays } from "../../functions/domain/time.js";
import { competitionDaySource } from "../../src/features/calendar/queries.js";
import { today } from "../../src/utils/dates.js";
import { backend } from "../support/backend.js";
import { aFindableLeague, openCalendarOf } from "../support/calendar.js";
import { aResult, send } from "../support/league.js";
import { aPhotoOnSale } from "../support/media.js";
import { aPhone, openTab, tap, untilGone } from "../support/phone.js";
import { savedCacheOf } from "../support/storage.js";

const ROW = /^Aurora 2–1 Borgo, Finale(, con foto)?$/;
const DAY = addDays(today(), 20);
let editor;
let league;

// Its match is played early, since in July the season has no past weeks.
async function aLeagueWithAResult() {
  const created = await aFindableLeague(editor);
  const matchId = await created.aMatch("Aurora", "Borgo", { day: DAY });
  await send(editor, matchId, { type: "start" }, aResult(2, 1), { type: "reopen" });
  return { ...created, matchId };
}

async function aPhoneThatSaved({ id, name }) {
  const { key } = competitionDaySource(DAY, id);
  const phone = await aPhone();
  await openCalendarOf(name);
  await screen.findByLabelText(ROW);
  await waitFor(() => expect(savedCacheOf(phone.storage)).toContain(JSON.stringify(key)));
  return phone;
}

/** Opens the Calendar in a new run of the app. `alter` gives what became of each saved text. */
async function reopenCalendar(phone, { signal = "good", alter = (saved) => saved }) {
  await phone.killApp();
  await phone.setSignal(signal);
  // Altered as it is read: under Jest, the killed app's last delayed save still lands.
  const { multiGet } = phone.storage;
  phone.storage.multiGet = async (keys) =>
    (await multiGet(keys)).map(([key, saved]) => [key, alter(saved)]);
  await phone.openApp();
  await openTab("Calendario");
}

function withEvery(field, replacement) {
  return (saved) =>
    JSON.stringify(JSON.parse(saved), (key, value) => (key === field ? replacement : value));
}

const savedTenMinutesAgo = (saved) => withEvery("dataUpdatedAt", Date.now() - 10 * MINUTE)(saved);

beforeAll(async () => {
  editor = await backend.anEditor();
  league = await aLeagueWithAResult();
  await league.aMatch("Borgo", "Colle", { matchday: 2, day: addDays(today(), 27) });
  await aPhotoOnSale(editor, league.matchId);
});

describe("in airplane mode", () => {
  test("the Calendar reopens with its matches under the offline banner", async () => {
    const phone = await aPhoneThatSaved(league);
    await openTab("Profilo");

    await phone.setSignal("none");
    await openTab("Calendario");

    expect(await screen.findByLabelText(ROW)).toBeOnTheScreen();
    expect(await screen.findByText(/^Sei offline/)).toBeOnTheScreen();
  });

  test("purchase buttons are disabled", async () => {
    const phone = await aPhone({ link: `tribunetta://partita/${league.matchId}` });
    await tap("Media", "tab");
    await screen.findByRole("button", { name: /^Acquista/, disabled: false });

    await phone.setSignal("none");

    expect(screen.getByRole("button", { name: /^Acquista/ })).toBeDisabled();
  });

  test("after a restart, the Calendar shows its matches and their age", async () => {
    const phone = await aPhoneThatSaved(league);

    await reopenCalendar(phone, { signal: "none", alter: savedTenMinutesAgo });

    expect(await screen.findByLabelText(ROW)).toBeOnTheScreen();
    expect(await screen.findByText("Sei offline · dati aggiornati 10 minuti fa")).toBeOnTheScreen();
  });

  test("after a restart, a match that was only listed opens with its score", async () => {
    await reopenCalendar(await aPhoneThatSaved(league), { signal: "none" });

    await tap(ROW);

    expect(await screen.findByRole("tab", { name: "Eventi" })).toBeOnTheScreen();
    expect(await screen.findByText("2–1")).toBeOnTheScreen();
  });

  test("a match opened earlier is never behind the list that leads to it", async () => {
    const ownLeague = await aLeagueWithAResult();
    const phone = await aPhone({ link: `tribunetta://partita/${ownLeague.matchId}` });
    await screen.findByText("2–1");
    await tap("Indietro");
    await send(editor, ownLeague.matchId, aResult(2, 2));
    await openCalendarOf(ownLeague.name);
    await screen.findByText("2–2");
    await phone.setSignal("none");

    await tap("Aurora 2–2 Borgo, Finale");

    await screen.findByRole("tab", { name: "Eventi" });
    expect(await screen.findByText("2–2")).toBeOnTheScreen();
  });

  test("a day never read says that it needs the connection, and loads when that returns", async () => {
    const phone = await aPhoneThatSaved(league);
    await phone.setSignal("none");
    await tap("Settimana successiva");
    await screen.findByText("Serve la connessione");

    await phone.setSignal("good");

    expect(await screen.findByLabelText(/^Borgo – Colle/)).toBeOnTheScreen();
  });
});

describe("on a connection that is up but dead", () => {
  test("saved matches stay under the banner until it comes back to life and renews them", async () => {
    const ownLeague = await aLeagueWithAResult();
    const phone = await aPhoneThatSaved(ownLeague);
    await reopenCalendar(phone, { signal: "dead", alter: savedTenMinutesAgo });
    await send(editor, ownLeague.matchId, aResult(2, 2));

    await screen.findByText(/^Sei offline/);
    expect(await screen.findByLabelText(ROW)).toBeOnTheScreen();

    await phone.setSignal("good");
    expect(await screen.findByLabelText("Aurora 2–2 Borgo, Finale")).toBeOnTheScreen();
    await untilGone(/^Sei offline/);
  });
});

describe("a damaged cache", () => {
  // React and React Query log the very failures that these tests cause.
  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest.spyOn(console, "warn").mockImplementation(() => {});
  });

  afterEach(() => {
    console.error.mockRestore();
    console.warn.mockRestore();
  });

  test("that was cut short is dropped, and the app starts", async () => {
    await reopenCalendar(await aPhoneThatSaved(league), { alter: (saved) => saved.slice(0, 500) });

    expect(await screen.findByLabelText(ROW)).toBeOnTheScreen();
  });

  test("that holds matches of the wrong shape is read again on Riprova", async () => {
    await reopenCalendar(await aPhoneThatSaved(league), { alter: withEvery("homeTeam", null) });

    await tap("Riprova");

    expect(await screen.findByLabelText(ROW)).toBeOnTheScreen();
  });
});
