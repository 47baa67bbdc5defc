import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { DAY } from "../../functions/domain/time.js";
import { backend } from "../support/backend.js";
import { aClub, aFollowerOf, untilAttachedPhones } from "../support/club.js";
import { kickoffIn } from "../support/follows.js";
import { edit } from "../support/forms.js";
import { aResult, create, send } from "../support/league.js";
import { aPhone, openTab, tap } from "../support/phone.js";

let editor;

beforeAll(async () => {
  editor = await backend.anEditor();
});

const editMatch = (matchId, fields) => edit(backend, editor, "Match", matchId, fields);

test("a parent is alerted to a new time, and the alert opens the match with what changed", async () => {
  const club = await aClub(editor);
  const fixture = { matchday: 2, day: kickoffIn(3 * DAY).day, time: "10:30" };
  const matchId = await club.league.aMatch(club.name, "Borgo", fixture);
  const parent = await aFollowerOf(club);
  const { person } = (await aPhone({ user: parent })).services.push;
  await openTab("Profilo");
  await tap("Attiva le notifiche");
  await untilAttachedPhones(parent.id, 1);

  await editMatch(matchId, { time: "09:00" });
  await waitFor(async () => expect(await person.readTray()).toHaveLength(1));
  const [alert] = await person.readTray();
  await act(() => person.tap(alert));

  expect(
    await screen.findByRole("alert", { name: /^Anticipata a \S+ alle 09:00 \(era alle 10:30\)$/ }),
  ).toBeOnTheScreen();
});

test("an open Home keeps a match that is moved beyond the next one", async () => {
  const club = await aClub(editor);
  const matchId = await club.aMatchIn(DAY);
  await aPhone({ user: await aFollowerOf(club) });
  await screen.findByRole("button", club.nextMatchRow);

  await editMatch(matchId, { day: kickoffIn(20 * DAY).day, time: "18:00" });

  expect(await screen.findByText(/^Posticipata a .* alle 18:00/)).toBeOnTheScreen();
});

test("a postponed match, a suspended one and one awaiting its result all stay on Home", async () => {
  const club = await aClub(editor);
  await send(editor, await club.aMatchIn(DAY), { type: "postpone" });
  await send(editor, await club.aMatchIn(0), { type: "start" }, { type: "suspend" });
  await club.aMatchIn(-3 * DAY);

  await aPhone({ user: await aFollowerOf(club) });

  for (const status of ["Rinviata", "Sospesa", "Risultato in attesa"]) {
    expect(await screen.findByText(status)).toBeOnTheScreen();
  }
});

test("the next match shows its ground, whose address goes to the phone's maps", async () => {
  const club = await aClub(editor);
  const groundId = await create(editor, "Ground", { name: "Oratorio", address: "Via Po 3" });
  await editMatch(await club.aMatchIn(DAY), { groundId });
  await aPhone({ user: await aFollowerOf(club) });

  await tap("Oratorio");
  await tap("Portami al campo");

  const start = Platform.select({ ios: "https://maps.apple.com/?daddr=", android: "geo:0,0?q=" });
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${start}Via%20Po%203`);
});

describe("a followed team's calendar, with no subscription,", () => {
  let club;

  beforeEach(async () => {
    club = await aClub(editor);
    await send(editor, await club.aMatchIn(-3 * DAY), aResult(4, 2));
    await aPhone({ user: await aFollowerOf(club), link: "tribunetta://calendario" });
    await tap(/^Filtra per competizione/);
    await tap("Calendario di una squadra");
    await tap("Eccellenza");
  });

  test("has its results", async () => {
    await tap("Risultati", "tab");

    expect(await screen.findByText("4–2")).toBeOnTheScreen();
  });

  test("subscribes the phone's calendar to its feed", async () => {
    await tap("Aggiungi al calendario");

    const [url] = Linking.openURL.mock.lastCall;
    expect(decodeURIComponent(url)).toContain(
      `webcal://link.tribunetta.test/agenda/${club.id}.ics`,
    );
  });
});
