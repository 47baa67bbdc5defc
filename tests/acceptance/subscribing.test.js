import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aRatedMatch, hasAccess } from "../support/billing.js";
import { aPhone, openTab, tap } from "../support/phone.js";

const SUBSCRIBE = "Attiva l'abbonamento";

const findActiveStatus = () => screen.findByText("Attivo");

async function untilUnfinished(phone, count) {
  const { billing } = phone.services;
  await waitFor(async () => expect(await billing.getTransactions()).toHaveLength(count));
}

async function aPhoneAtThePaywall({ outcome = "succeed", isSignedOut } = {}) {
  const phone = await aPhone({ user: isSignedOut ? undefined : await backend.aReader() });
  phone.services.billing.setOutcome(outcome);
  await openTab("Profilo");
  await tap("Scopri i piani");
  return phone;
}

test("after subscribing, the ratings and a player's profile load without a restart", async () => {
  const { link } = await aRatedMatch(await backend.anEditor());
  await aPhone({ user: await backend.aReader(), link });
  await tap("Pagelle", "tab");
  await tap("Abbonati");

  await tap(SUBSCRIBE);

  expect((await screen.findAllByText("8,5"))[0]).toBeOnTheScreen();
  fireEvent.press(screen.getAllByText("Mario Rossi")[0]);
  expect(await screen.findByLabelText("Minuti: 90")).toBeOnTheScreen();
});

test("the Profile shows the plan that was chosen, and where to manage it", async () => {
  await aPhoneAtThePaywall();

  await tap("Annuale, 39,99 € all'anno, Risparmio: 33%", "radio");
  await tap(SUBSCRIBE);

  expect(await screen.findByText("Abbonamento annuale")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Gestisci nello store" })).toBeOnTheScreen();
});

test("a failed payment says so, and can be tried again", async () => {
  const phone = await aPhoneAtThePaywall({ outcome: "fail" });
  await tap(SUBSCRIBE);
  await screen.findByText(/Il pagamento non è andato a buon fine/);

  phone.services.billing.setOutcome("succeed");
  await tap(SUBSCRIBE);

  expect(await findActiveStatus()).toBeOnTheScreen();
});

test("a payment unlocks the app though its listeners have gone silent", async () => {
  const phone = await aPhoneAtThePaywall();
  phone.silenceListeners();

  await tap(SUBSCRIBE);

  expect(await findActiveStatus()).toBeOnTheScreen();
});

test("a cancelled payment leaves the Paywall as it was", async () => {
  const phone = await aPhoneAtThePaywall({ outcome: "cancel" });
  const purchase = jest.spyOn(phone.services.billing, "purchase");

  await tap(SUBSCRIBE);
  await waitFor(() => expect(purchase).toHaveBeenCalled());

  expect(await screen.findByRole("button", { name: SUBSCRIBE, disabled: false })).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("an unreachable store offers a retry", async () => {
  const phone = await aPhoneAtThePaywall({ outcome: "unreachable" });
  await screen.findByText(/Lo store non risponde/);

  phone.services.billing.setOutcome("succeed");
  await tap("Riprova");

  expect(await screen.findAllByRole("radio")).toHaveLength(3);
});

test("offline, buying and restoring are disabled", async () => {
  const phone = await aPhoneAtThePaywall();
  await screen.findAllByRole("radio");

  await phone.setSignal("none");

  expect(screen.getByRole("button", { name: SUBSCRIBE })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Ripristina acquisti" })).toBeDisabled();
});

test("a purchase cut off before its confirmation is granted at the next launch, once", async () => {
  const phone = await aPhoneAtThePaywall({ outcome: "interrupt" });
  const { uid } = phone.services.firebase.auth.currentUser;
  await tap(SUBSCRIBE);
  await untilUnfinished(phone, 1);
  expect(await backend.read(`entitlements/${uid}`)).toBeUndefined();

  await phone.restartApp();

  await untilUnfinished(phone, 0);
  const { grants } = await backend.read(`entitlements/${uid}`);
  expect(Object.values(grants)).toMatchObject([{ planId: "monthly", state: "active" }]);
});

test("a payment made as the signal drops is confirmed when it returns", async () => {
  const phone = await aPhoneAtThePaywall();
  const { billing } = phone.services;
  const pay = billing.purchase;
  let closeStoreSheet;
  billing.purchase = (...choice) =>
    new Promise((resolve) => {
      closeStoreSheet = () => resolve(pay(...choice));
    });
  await tap(SUBSCRIBE);
  await waitFor(() => expect(closeStoreSheet).toBeDefined());
  await phone.setSignal("none");
  closeStoreSheet();
  await screen.findByText(/non pagare di nuovo/);

  await phone.setSignal("good");

  expect(await findActiveStatus()).toBeOnTheScreen();
});

test("a signed-out reader can buy, and is offered an account afterwards", async () => {
  await aPhoneAtThePaywall({ isSignedOut: true });

  await tap(SUBSCRIBE);

  expect(await screen.findByRole("button", { name: "Registrati" })).toBeOnTheScreen();
});

test("a guest who restores on a new phone is subscribed there, and only there", async () => {
  const oldPhone = await aPhoneAtThePaywall({ isSignedOut: true });
  const { billing, dialogs, firebase } = oldPhone.services;
  dialogs.confirm.mockResolvedValue(false);
  await tap(SUBSCRIBE);
  await findActiveStatus();
  const oldGuest = { id: firebase.auth.currentUser.uid };
  await oldPhone.killApp();

  await aPhone({ services: { billing } });
  await openTab("Profilo");
  await tap("Ripristina acquisti");

  expect(await findActiveStatus()).toBeOnTheScreen();
  expect(await hasAccess(backend.context, oldGuest)).toBe(false);
});

test("a restore that finds nothing says so until the reader moves on", async () => {
  await aPhone();
  await openTab("Profilo");
  await tap("Ripristina acquisti");
  await screen.findByText(/Nessun abbonamento attivo/);

  await tap("Scopri i piani");
  await tap("Chiudi");

  expect(screen.queryByText(/Nessun abbonamento attivo/)).toBeNull();
});

test("restoring a registered account's subscription asks to sign in to it", async () => {
  const oldPhone = await aPhoneAtThePaywall();
  await tap(SUBSCRIBE);
  await findActiveStatus();
  await oldPhone.killApp();

  await aPhone({ services: { billing: oldPhone.services.billing } });
  await openTab("Profilo");
  await tap("Ripristina acquisti");

  expect(await screen.findByText(/Accedi con quell'account/)).toBeOnTheScreen();
});
