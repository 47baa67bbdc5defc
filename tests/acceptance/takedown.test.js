import { screen } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { shopper } from "../support/billing.js";
import { aPhone, openTab, tap, tapEach, untilGone } from "../support/phone.js";
import { somePhoneFiles } from "../support/phoneFiles.js";
import { aShop, canDownload } from "../support/shop.js";

let shop, buyer, payment, mediaId;

beforeEach(async () => {
  [shop, buyer] = await Promise.all([aShop(backend, 2), backend.aReader()]);
  [mediaId] = shop.photos;
  payment = await shop.buy(buyer, [mediaId]);
});

async function openUploadsAsEditor() {
  const link = `tribunetta://partita/${shop.matchId}`;
  await aPhone({ user: shop.editor, link, services: { files: somePhoneFiles() } });
  await tapEach(/^Gestisci/, /^Foto e video/);
}

async function openBoughtPhoto() {
  const files = somePhoneFiles();
  await aPhone({ user: buyer, services: { files } });
  await openTab("Profilo");
  await tapEach(/^I miei acquisti/, /^Foto 1/, "Salva");
  await screen.findByText(/^Foto salvata/);
  return files;
}

test("an editor removes a photo for everyone, and its buyer loses it", async () => {
  await openUploadsAsEditor();

  await tap("Foto 1", "checkbox");
  await tap("Rimuovi per tutti");

  await screen.findByText("Rimozione completata.");
  expect(await canDownload(buyer, mediaId)).toBe(false);
});

test("an editor removes for everyone a photo that was already off sale", async () => {
  await shop.withdraw([mediaId]);
  await openUploadsAsEditor();

  await tap("Rimuovi per tutti");

  await untilGone("Fuori vendita");
  expect(await canDownload(buyer, mediaId)).toBe(false);
});

test("the buyer of a removed photo is told why, and chooses another without paying", async () => {
  await openBoughtPhoto();

  await shop.removeForEveryone([mediaId]);

  await screen.findByText(/ha ritirato il consenso/);
  await tapEach("Scegli un'altra foto", "Acquista 1 foto con il credito");
  await tap("Foto 1", "checkbox");
  await tap("Usa il credito");
  await screen.findByText("Acquisto completato");
  expect(await canDownload(buyer, shop.photos[1])).toBe(true);
});

test("a removed photo is deleted from the app's cache on its buyer's phone", async () => {
  const discard = jest.spyOn(await openBoughtPhoto(), "discardDownload");

  await shop.removeForEveryone([mediaId]);

  await screen.findByText("Hai un credito per 1 foto");
  expect(discard).toHaveBeenCalledWith(expect.stringContaining(mediaId.slice(0, 13)));
});

test("a refund closes the open photo, and the purchase reads Rimborsato", async () => {
  await openBoughtPhoto();

  await shopper.refund(backend.context, payment);

  expect(await screen.findByText("Rimborsato")).toBeOnTheScreen();
  expect(screen.queryAllByText(/^Foto 1/).length).toBe(0);
});
