import { screen, waitFor } from "@testing-library/react-native";
import { signInAnonymously } from "firebase/auth";
import { backend } from "../support/backend.js";
import { aClub, aFollowerOf } from "../support/club.js";
import { randomId } from "../support/league.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";

async function loseReplyToRegistration(phone) {
  await openTab("Profilo");
  await tap("Crea un account");
  await type("Nome", "Anna Verdi");
  await type("Email", `${randomId()}@tribunetta.test`);
  await type("Password", "la prima password");
  await phone.setSignal("oneWay");
  await tap("Registrati");
  await screen.findByText(/Il server non risponde/);
  await phone.setSignal("good");
}

test("a registration whose reply was lost does not succeed with another password", async () => {
  await loseReplyToRegistration(await aPhone());

  await type("Password", "un'altra password");
  await tap("Registrati");

  expect(await screen.findAllByText(/scrivi la password di allora/)).not.toHaveLength(0);
});

test("a guest whose registration lost its reply finishes it, with the same account", async () => {
  const phone = await aPhone();
  const { auth } = phone.services.firebase;
  const { user: guest } = await signInAnonymously(auth);
  await loseReplyToRegistration(phone);

  await tap("Registrati");

  expect(await screen.findByText("Anna Verdi")).toBeOnTheScreen();
  expect(auth.currentUser.uid).toBe(guest.uid);
});

test("an unfollow on a dead connection is said to be waiting, and then happens", async () => {
  const club = await aClub(await backend.anEditor());
  const reader = await aFollowerOf(club);
  const follows = backend.db.collection("follows").where("userId", "==", reader.id);
  const phone = await aPhone({ user: reader, link: `tribunetta://squadra/${club.id}` });
  await screen.findByRole("button", { name: `Non seguire più ${club.name}` });
  await phone.setSignal("dead");

  await tap(`Non seguire più ${club.name}`);

  expect(await screen.findByText(/La modifica è ancora sul telefono/)).toBeOnTheScreen();
  await phone.setSignal("good");
  await waitFor(async () => expect((await follows.get()).size).toBe(0));
});
