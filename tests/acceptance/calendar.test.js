import { screen } from "@testing-library/react-native";
import { addDays, firstYearOf, kickoffOf } from "../../functions/domain/time.js";
import { Button } from "../../src/components/Button.js";
import { today } from "../../src/utils/dates.js";
import { backend } from "../support/backend.js";
import { aFindableLeague, openCalendarOf } from "../support/calendar.js";
import { publishReport } from "../support/follows.js";
import { aResult, send } from "../support/league.js";
import { aPhone, openTab, tap } from "../support/phone.js";

let editor;

beforeAll(async () => {
  editor = await backend.anEditor();
});

const findRow = (name) => screen.findByRole("button", { name });

describe("one competition's calendar", () => {
  let league;

  beforeAll(async () => {
    league = await aFindableLeague(editor, {
      teamNames: ["Aurora", "Borgo", "Colle", "Duomo", "Erta"],
    });
    const day = addDays(today(), 20);
    await league.aMatch("Aurora", "Borgo", { matchday: 18, day, time: null });
    const playedId = await league.aMatch("Colle", "Duomo", { matchday: 18, day });
    await send(editor, playedId, { type: "start" }, aResult(2, 1));
    await publishReport(editor, playedId);
    const postponedId = await league.aMatch("Erta", "Aurora", { matchday: 13 });
    await send(
      editor,
      postponedId,
      { type: "postpone" },
      { type: "reschedule", day, time: "11:00" },
    );
  });

  async function openCalendar() {
    await aPhone({ link: `tribunetta://competizione/${league.id}` });
    await tap("Apri nel calendario");
  }

  test("lists a kick-off with no time as one to be set", async () => {
    await openCalendar();

    expect(await findRow(/^Aurora – Borgo/)).toHaveTextContent(/BorgoOrario da definire$/);
  });

  test("labels a recovered match, and keeps it under its own matchday", async () => {
    await openCalendar();

    expect(await findRow(/^Erta – Aurora/)).toHaveTextContent(/^Recupero.*11:00$/);
    expect(await screen.findByRole("heading", { name: "13ª giornata" })).toBeOnTheScreen();
  });

  test("marks a match whose report is published", async () => {
    await openCalendar();

    expect(await findRow(/^Colle 2–1 Duomo/)).toHaveTextContent(/Cronaca/);
  });

  test("says who rests", async () => {
    await openCalendar();

    expect(await screen.findByText("Riposa: Erta")).toBeOnTheScreen();
  });

  test("is still the chosen one after a restart", async () => {
    const phone = await aPhone();
    await openCalendarOf(league.name);

    await phone.restartApp();
    await openTab("Calendario");

    expect(await findRow(`Filtra per competizione: ${league.name}`)).toBeOnTheScreen();
    expect(await findRow(/^Colle 2–1 Duomo/)).toBeOnTheScreen();
  });

  test("gives way to every match on request", async () => {
    await openCalendar();

    await tap(/^Filtra per competizione/);
    await tap("Mostra tutte le partite");

    expect(await findRow("Filtra per competizione: Tutte le partite")).toBeOnTheScreen();
  });
});

test("the calendar of a competition with no matches leads back to all of them", async () => {
  const league = await aFindableLeague(editor);
  await aPhone({ link: `tribunetta://competizione/${league.id}` });
  await tap("Apri nel calendario");

  await tap("Mostra tutte le partite");

  expect(await findRow("Filtra per competizione: Tutte le partite")).toBeOnTheScreen();
});

test.each([
  ["today", 0],
  ["yesterday", -1],
])("a result of %s reaches an open calendar by itself", async (_, days) => {
  const league = await aFindableLeague(editor);
  // A season's first day has no yesterday.
  const [, day] = [addDays(today(), days), `${firstYearOf(league.fields.season)}-07-01`].sort();
  const matchId = await league.aMatch("Aurora", "Borgo", { day });
  await aPhone();
  await openCalendarOf(league.name);
  await findRow(/^Aurora – Borgo/);

  await send(editor, matchId, aResult(3, 0));

  expect(await findRow("Aurora 3–0 Borgo, Finale")).toBeOnTheScreen();
});

// No other test has matches in 1971.
describe("the whole calendar, on a Wednesday between two Sundays of matches", () => {
  function WednesdayPicker({ onPick }) {
    return <Button label="Conferma" onPress={() => onPick(kickoffOf("1971-03-17", "12:00"))} />;
  }

  beforeAll(async () => {
    const league = await aFindableLeague(editor, { season: "1970/71" });
    await league.aMatch("Aurora", "Borgo", { day: "1971-02-28" });
    await league.aMatch("Borgo", "Colle", { day: "1971-03-21", matchday: 2 });
  });

  beforeEach(async () => {
    await aPhone({
      link: "tribunetta://calendario",
      services: { DateTimePicker: WednesdayPicker },
    });
    await tap("Vai a una data");
    await tap("Conferma");
  });

  test("dots only the Sunday", async () => {
    const dotted = await screen.findByRole("radio", { name: /1971, con partite$/ });

    expect(dotted).toHaveAccessibleName("domenica 21 marzo 1971, con partite");
  });

  test("offers the next day with matches", async () => {
    expect(await findRow("Partite successive: domenica 21 marzo 1971")).toBeOnTheScreen();
  });

  test("leads back to the last matches, however many weeks ago", async () => {
    await tap("Partite precedenti: domenica 28 febbraio 1971");

    const [row] = await screen.findAllByRole("button", { name: /^Aurora – Borgo/ });
    expect(row).toHaveTextContent(/15:30Risultato in attesa$/);
  });
});
