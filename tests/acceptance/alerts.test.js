import { act, screen, waitFor } from "@testing-library/react-native";
import { createPush } from "../../src/services/push.js";
import { backend } from "../support/backend.js";
import { aClub, aFollowerOf, followFirst, untilAttachedPhones } from "../support/club.js";
import { aNewSystem } from "../support/expoNotificationsMock.js";
import { aResult, send } from "../support/league.js";
import { aPhone, openTab, tap } from "../support/phone.js";

jest.mock("expo-notifications", () => require("../support/expoNotificationsMock.js"));

let editor;
let club;

beforeAll(async () => {
  editor = await backend.anEditor();
  club = await aClub(editor);
});

async function turnOnAlerts(reader) {
  await openTab("Profilo");
  await tap("Attiva le notifiche");
  await untilAttachedPhones(reader.id, 1);
}

async function aPhoneWithAlerts() {
  const reader = await aFollowerOf(club);
  const phone = await aPhone({ user: reader });
  await turnOnAlerts(reader);
  return { reader, phone };
}

test("the first follow explains alerts before the phone asks", async () => {
  const reader = await backend.aReader();
  const phone = await aPhone({ user: reader });

  await followFirst(club);

  await screen.findByText("Non perderti un gol");
  expect(await phone.services.push.getPermission()).toBe("undetermined");
  await tap("Attiva le notifiche");
  await untilAttachedPhones(reader.id, 1);
});

describe("with the permission denied", () => {
  beforeEach(async () => {
    const phone = await aPhone();
    await phone.services.push.person.willAnswer("denied");
    await followFirst(club);
    await tap("Attiva le notifiche");
    await tap("Indietro");
  });

  test("the follow still reaches Home", async () => {
    expect(await screen.findByRole("button", club.nextMatchRow)).toBeOnTheScreen();
  });

  test("Profile says how to turn alerts on", async () => {
    await openTab("Profilo");

    expect(await screen.findByText(/apri le impostazioni del telefono/)).toBeOnTheScreen();
  });
});

test("an alert tapped while the app is closed opens its match", async () => {
  const { phone } = await aPhoneWithAlerts();
  const { person } = phone.services.push;
  await phone.killApp();
  await send(editor, await club.aMatchIn(0), aResult(4, 2));
  await waitFor(async () => expect(await person.readTray()).toHaveLength(1));

  const [alert] = await person.readTray();
  await person.tap(alert);
  await phone.openApp();

  expect(await screen.findByRole("tab", { name: "Tabellino" })).toBeOnTheScreen();
  expect(await screen.findByText("4–2")).toBeOnTheScreen();
});

test("with the real Push, a report's alert starts the app on that report", async () => {
  const matchId = await club.aMatchIn(0);
  await send(editor, matchId, aResult(1, 1));
  aNewSystem().tap({ id: "report", kind: "report", matchId });

  await aPhone({ services: { push: createPush() } });

  expect(await screen.findByRole("tab", { name: "Cronaca", selected: true })).toBeOnTheScreen();
});

test("a second alert of the match on screen does not open it twice", async () => {
  const matchId = await club.aMatchIn(0);
  await send(editor, matchId, aResult(1, 1));
  const phone = await aPhone({ link: `tribunetta://partita/${matchId}` });
  await act(() => phone.services.push.person.tap({ id: "report", kind: "report", matchId }));
  await screen.findByRole("tab", { name: "Cronaca", selected: true });

  await tap("Indietro");

  expect(await screen.findByText("Per chi fai il tifo?")).toBeOnTheScreen();
});

test("Profile says so when the phone cannot get a token", async () => {
  const phone = await aPhone({ user: await backend.aReader() });
  phone.services.logger.error = () => {};
  jest.spyOn(phone.services.push, "getToken").mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));

  await openTab("Profilo");
  await tap("Attiva le notifiche");

  expect(await screen.findByText(/per ora potrebbero non arrivare/)).toBeOnTheScreen();
});

test("the switch in Profile stops this phone's alerts", async () => {
  const { reader } = await aPhoneWithAlerts();

  await tap("Notifiche su questo telefono", "switch");

  await untilAttachedPhones(reader.id, 0);
});

test("a sign-out with no signal detaches the phone once it has signal, after a restart too", async () => {
  const { reader, phone } = await aPhoneWithAlerts();
  await phone.setSignal("none");
  await tap("Esci");
  await screen.findByRole("button", { name: "Accedi" });

  await phone.restartApp();
  await phone.setSignal("good");

  await untilAttachedPhones(reader.id, 0);
});

test("a sign-out with no signal first warns that alerts may go on", async () => {
  const phone = await aPhone({ user: await backend.aReader() });
  await phone.setSignal("none");

  await openTab("Profilo");
  await tap("Esci");

  expect(phone.services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Uscire senza connessione?" }),
  );
});

test("a token left by an earlier install passes to whoever uses the phone", async () => {
  const reader = await backend.aReader();
  const phone = await aPhone({ user: reader });
  const path = `pushTokens/${await phone.services.push.getToken()}`;
  await backend.db.doc(path).set({ userId: "earlier-owner", platform: "android" });

  await turnOnAlerts(reader);

  expect(await backend.read(path)).toEqual({ userId: reader.id, platform: "android" });
});
