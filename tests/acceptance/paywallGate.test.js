import { screen, waitFor } from "@testing-library/react-native";
import { QueryClientProvider } from "@tanstack/react-query";
import { remoteCaller } from "../../dev/emulators/remoteUsers.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { MINUTE, SECOND } from "../../functions/domain/time.js";
import { backend } from "../support/backend.js";
import { aRatedMatch, shopper } from "../support/billing.js";
import { aPhone, movePhoneClock, tap } from "../support/phone.js";
import { savedCacheOf } from "../support/storage.js";

const THE_RATING = '"rating":8.5';

let match;

beforeAll(async () => {
  match = await aRatedMatch(await backend.anEditor());
});

const findTeaser = () => screen.findByRole("button", { name: "Abbonati" });

function appMemory() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  return JSON.stringify(client.getQueriesData({}));
}

async function aPhoneShowingRatings(user) {
  const phone = await aPhone({ user, link: match.link });
  await tap("Pagelle", "tab");
  await screen.findAllByText("8,5");
  expect(appMemory()).toContain(THE_RATING);
  return phone;
}

test("a non-subscriber who opens the ratings meets the Paywall", async () => {
  await aPhone({ user: await backend.aReader(), link: match.link });

  await tap("Pagelle", "tab");
  await tap("Abbonati");

  expect(await screen.findByRole("radio", { name: "Mensile, 4,99 € al mese" })).toBeChecked();
  expect(screen.queryByText("8,5", { includeHiddenElements: true })).toBeNull();
});

test("the ratings endpoint gives an access error without an Entitlement", async () => {
  const reader = await backend.aReader();
  const stranger = remoteCaller(TEST_SUITE);
  const input = { matchId: match.matchId };

  await expect(reader.call("reports.getRatings", input)).rejects.toMatchObject({
    code: "permission-denied",
  });
  await expect(stranger("reports.getRatings", input)).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("when its date passes, an open screen locks and the ratings leave memory", async () => {
  const user = await backend.aSubscriber();
  await aPhoneShowingRatings(user);

  await backend.db.doc(`entitlements/${user.id}`).update({ expiresAt: Date.now() + SECOND });

  expect(await findTeaser()).toBeOnTheScreen();
  await waitFor(() => expect(appMemory()).not.toContain(THE_RATING));
});

test("a phone whose clock runs behind locks when the server refuses", async () => {
  const user = await backend.aSubscriber();
  await backend.db.doc(`entitlements/${user.id}`).update({ expiresAt: Date.now() });
  movePhoneClock(-10 * MINUTE);
  await aPhone({ user, link: match.link });

  await tap("Pagelle", "tab");

  expect(await findTeaser()).toBeOnTheScreen();
});

test("a refund locks an open screen", async () => {
  const user = await backend.aReader();
  const transaction = await shopper.buy(user, "monthly");
  await aPhoneShowingRatings(user);

  await shopper.refund(backend.context, transaction);

  expect(await findTeaser()).toBeOnTheScreen();
});

test("the ratings leave memory at sign-out", async () => {
  const phone = await aPhoneShowingRatings(await backend.aSubscriber());

  await phone.services.firebase.auth.signOut();

  await waitFor(() => expect(appMemory()).not.toContain(THE_RATING));
});

test("the phone saves the match, and never its ratings", async () => {
  const phone = await aPhoneShowingRatings(await backend.aSubscriber());
  const saved = () => savedCacheOf(phone.storage);

  await tap("Media", "tab");

  await waitFor(() => expect(saved()).toContain('["media"'));
  expect(saved()).toContain("Aurora");
  expect(saved()).not.toContain(THE_RATING);
});
