import { screen } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aPhone, openTab, tap, tapEach, untilGone } from "../support/phone.js";
import { somePhoneFiles } from "../support/phoneFiles.js";
import { aShop } from "../support/shop.js";

const SUBSCRIBE = "Attiva l'abbonamento";

async function approveAtStore(phone) {
  const { billing } = phone.services;
  const [transaction] = await billing.getTransactions();
  await billing.simulate(transaction, "approve");
}

async function aPhoneWithAPendingPlan() {
  const phone = await aPhone({ user: await backend.aReader() });
  phone.services.billing.setOutcome("pending");
  await openTab("Profilo");
  await tapEach("Scopri i piani", SUBSCRIBE);
  await screen.findByText(/^Pagamento in attesa/);
  return phone;
}

async function aPhoneWithAPendingPhoto() {
  const shop = await aShop(backend, 4);
  const link = `tribunetta://partita/${shop.matchId}`;
  const phone = await aPhone({ link, services: { files: somePhoneFiles() } });
  phone.services.billing.setOutcome("pending");
  await tap("Media", "tab");
  await tap(/^Acquista 1 foto/);
  await tap("Foto 1", "checkbox");
  await tapEach(/^Paga /, "Ho capito");
  return { shop, phone };
}

test("a pending subscription unlocks once the store approves it", async () => {
  await approveAtStore(await aPhoneWithAPendingPlan());

  expect(await screen.findByText("Attivo")).toBeOnTheScreen();
});

test("a pending subscription is still shown after a restart, and no second one is sold", async () => {
  const phone = await aPhoneWithAPendingPlan();

  await phone.restartApp();
  await openTab("Profilo");

  await screen.findByText(/^Pagamento in attesa/);
  await tap("Scopri i piani");
  await screen.findAllByRole("radio");
  expect(screen.getByRole("button", { name: SUBSCRIBE })).toBeDisabled();
});

test("a pending photo holds up only itself and its own pack", async () => {
  const { phone } = await aPhoneWithAPendingPhoto();
  phone.services.billing.setOutcome("succeed");

  await tap(/^Acquista 1 foto/);

  await screen.findByText(/in attesa per un pacchetto uguale/);
  expect(screen.getByRole("checkbox", { name: "Foto 1, in attesa di pagamento" })).toBeDisabled();
  await tap(/^3 foto/, "tab");
  for (const number of [2, 3, 4]) await tap(`Foto ${number}`, "checkbox");
  await tap(/^Paga /);
  expect(await screen.findByText("Acquisto completato")).toBeOnTheScreen();
});

test("a pending photo that goes off sale turns into a credit in My Media, and is finished", async () => {
  const { shop, phone } = await aPhoneWithAPendingPhoto();
  await phone.restartApp();
  await openTab("Profilo");
  await tap(/^I miei acquisti/);
  await screen.findByText(/^1 foto · /);
  await shop.withdraw([shop.photos[0]]);

  await approveAtStore(phone);

  expect(await screen.findByText("Hai un credito per 1 foto")).toBeOnTheScreen();
  await untilGone("Pagamento in attesa");
  expect(await phone.services.billing.getTransactions()).toEqual([]);
});
