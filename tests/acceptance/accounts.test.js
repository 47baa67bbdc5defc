import { screen, waitFor } from "@testing-library/react-native";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { httpBytes } from "../../dev/httpBytes.js";
import { backend } from "../support/backend.js";
import { randomId } from "../support/league.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";
import { signIn } from "../support/signIn.js";

test("registering signs the reader in and stores their profile", async () => {
  const email = `${randomId()}@tribunetta.test`;
  await aPhone();

  await openTab("Profilo");
  await tap("Crea un account");
  await type("Nome", "Anna Verdi");
  await type("Email", ` ${email} `);
  await type("Password", "una password");
  await tap("Registrati");

  expect(await screen.findByText("Anna Verdi")).toBeOnTheScreen();
  const { uid } = await backend.context.auth.getUserByEmail(email);
  expect(await backend.read(`users/${uid}`)).toMatchObject({ email, displayName: "Anna Verdi" });
});

test("a wrong password is refused inline, and the email stays", async () => {
  const { email } = await backend.aReader();
  await aPhone();

  await signIn({ email, password: "sbagliata" });

  expect(await screen.findByText("Email o password non corrette.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
});

test("the email typed to sign in is kept for registering instead", async () => {
  await aPhone();
  await openTab("Profilo");
  await tap("Accedi");
  await type("Email", "anna@tribunetta.test");

  await tap("Non hai un account? Registrati");

  await screen.findByLabelText("Nome");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("anna@tribunetta.test");
});

test("a reader stays signed in after a restart", async () => {
  const reader = await backend.aReader("Anna Verdi");
  const phone = await aPhone();
  await signIn(reader);
  await screen.findByText("Anna Verdi");

  await phone.restartApp();
  await openTab("Profilo");

  await waitFor(() => expect(phone.services.firebase.auth.currentUser?.uid).toBe(reader.id));
  expect(await screen.findByText("Anna Verdi")).toBeOnTheScreen();
});

test("signing out offers to sign in again", async () => {
  await aPhone({ user: await backend.aReader() });

  await openTab("Profilo");
  await tap("Esci");

  expect(await screen.findByRole("button", { name: "Accedi" })).toBeOnTheScreen();
});

test("a forgotten password is reset by email", async () => {
  const { email } = await backend.aReader();
  await aPhone();

  await openTab("Profilo");
  await tap("Accedi");
  await type("Email", email);
  await tap("Password dimenticata?");
  await tap("Invia il link");

  expect(await screen.findByText("Controlla la posta")).toBeOnTheScreen();
});

async function openLinkSentTo(email) {
  const { projectId } = backend.context.auth.app.options;
  const project = `http://${LOOPBACK}:${TEST_SUITE.ports.auth}/emulator/v1/projects/${projectId}`;
  const { body } = await httpBytes(`${project}/oobCodes`);
  await httpBytes(JSON.parse(body).oobCodes.find((sent) => sent.email === email).oobLink);
}

test("a reader verifies their address by the link that the app sends", async () => {
  const reader = await backend.aReader();
  await aPhone({ user: reader });
  await openTab("Profilo");

  await tap("Verifica l'indirizzo");
  await screen.findByText(/Ti abbiamo scritto/);
  await openLinkSentTo(reader.email);
  await tap("Ho aperto il link");

  expect(await screen.findByText("Verificato")).toBeOnTheScreen();
});

test("a reader changes their display name", async () => {
  await aPhone({ user: await backend.aReader("Anna") });

  await openTab("Profilo");
  await tap("Cambia nome");
  await type("Nome", "Anna Maria");
  await tap("Salva");

  expect(await screen.findByText("Anna Maria")).toBeOnTheScreen();
});

test("when Auth cannot be reached, signing in says so and the app stays usable", async () => {
  const reader = await backend.aReader();
  const phone = await aPhone();
  await phone.setSignal("none");

  await signIn(reader);

  expect(await screen.findByText(/Il server non risponde/)).toBeOnTheScreen();
  await tap("Annulla");
  expect(await screen.findByText("Il tuo account")).toBeOnTheScreen();
});

test("deleting the account removes the login and signs the phone out", async () => {
  const reader = await backend.aReader();
  await aPhone({ user: reader });

  await openTab("Profilo");
  await tap("Elimina account");
  await tap("Elimina definitivamente");

  expect(await screen.findByRole("button", { name: "Accedi" })).toBeOnTheScreen();
  await expect(backend.context.auth.getUser(reader.id)).rejects.toMatchObject({
    code: "auth/user-not-found",
  });
});
