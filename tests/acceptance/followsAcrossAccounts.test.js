import { screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aClub, aFollowerOf, followFirst, untilAttachedPhones } from "../support/club.js";
import { randomId } from "../support/league.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";
import { signIn } from "../support/signIn.js";

let club;
let otherClub;

beforeAll(async () => {
  const editor = await backend.anEditor();
  [club, otherClub] = await Promise.all([aClub(editor), aClub(editor)]);
});

async function followAsGuest() {
  await aPhone();
  await followFirst(club);
  await tap("Attiva le notifiche");
  await tap("Indietro");
}

test("signing in brings a guest's follows and phone along, beside the account's own", async () => {
  const reader = await aFollowerOf(otherClub);
  await followAsGuest();

  await signIn(reader);
  await screen.findByText(reader.email);
  await openTab("Home");

  expect(await screen.findByRole("button", club.nextMatchRow)).toBeOnTheScreen();
  expect(await screen.findByRole("button", otherClub.nextMatchRow)).toBeOnTheScreen();
  await untilAttachedPhones(reader.id, 1);
});

test("registering keeps a guest's follows", async () => {
  await followAsGuest();

  await openTab("Profilo");
  await tap("Crea un account");
  await type("Nome", "Ugo Bianchi");
  await type("Email", `${randomId()}@tribunetta.test`);
  await type("Password", "forza aurora");
  await tap("Registrati");
  await screen.findByText("Ugo Bianchi");
  await openTab("Home");

  expect(await screen.findByRole("button", club.nextMatchRow)).toBeOnTheScreen();
});

test("a second account on the same phone sees nothing of the first", async () => {
  const [first, second] = await Promise.all([aFollowerOf(club), aFollowerOf(otherClub)]);
  const phone = await aPhone({ user: first });
  await screen.findByRole("button", club.nextMatchRow);

  await openTab("Profilo");
  await tap("Esci");
  await signIn(second);
  await screen.findByText(second.email);
  await openTab("Home");

  await screen.findByRole("button", otherClub.nextMatchRow);
  expect(screen.queryAllByText(club.name, { includeHiddenElements: true })).toHaveLength(0);
  await waitFor(() => expect([...phone.storage.entries.values()].join()).not.toContain(first.id));
});

test("following with an account deleted on another phone says so and signs out", async () => {
  const reader = await backend.aReader();
  const phone = await aPhone({ user: reader });
  await reader.call("accounts.deleteAccount", { confirmed: true });

  await followFirst(club);

  expect(await screen.findByText(/L'account è stato eliminato/)).toBeOnTheScreen();
  expect(phone.services.firebase.auth.currentUser).toBeNull();
});
