import { screen, waitFor } from "@testing-library/react-native";
import sharp from "sharp";
import { httpBytes } from "../../dev/httpBytes.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aLeague } from "../support/league.js";
import { aPhotoOnSale, aVideoOnSale, CLIP } from "../support/media.js";
import { aPhone, openTab, tap } from "../support/phone.js";
import { somePhoneFiles } from "../support/phoneFiles.js";
import { framesOf } from "../support/videos.js";

const PHOTO_WIDTHS = [2001, 2002, 2003, 2004];
let matchId;

beforeAll(async () => {
  const editor = await backend.anEditor();
  const league = await aLeague(editor, { teamNames: [aUniqueWord(), aUniqueWord()] });
  matchId = await league.aMatch();
  for (const width of PHOTO_WIDTHS) await aPhotoOnSale(editor, matchId, { width });
  await aVideoOnSale(editor, matchId);
});

async function aPhoneOnMedia() {
  const services = { files: somePhoneFiles() };
  const phone = await aPhone({ link: `tribunetta://partita/${matchId}`, services });
  await tap("Media, con foto", "tab");
  return phone;
}

async function payForPhotos(...numbers) {
  await tap(new RegExp(`^Acquista ${numbers.length} foto`));
  for (const number of numbers) await tap(`Foto ${number}`, "checkbox");
  await tap(/^Paga /);
}

async function widthOf(bytes) {
  return (await sharp(bytes).metadata()).width;
}

test("a 3-photo pack puts 3 photos in My Media, each shared at full resolution", async () => {
  const { shared } = (await aPhoneOnMedia()).services.files;

  await payForPhotos(1, 2, 4);
  await tap("Vai ai miei acquisti");
  for (const number of [1, 2, 3]) {
    await tap(`Condividi la foto ${number}`);
    await waitFor(() => expect(shared.length).toBe(number));
  }

  expect(screen.getAllByText(/^Foto \d$/)).toHaveLength(3);
  expect(await Promise.all(shared.map(widthOf))).toEqual([2001, 2002, 2004]);
});

test("a pack's choice goes on while a photo is enlarged, and is kept", async () => {
  await aPhoneOnMedia();
  await tap(/^Acquista 3 foto/);
  await tap("Foto 1", "checkbox");

  await tap("Ingrandisci la foto 3");
  await tap("Scegli questa foto");
  await tap("Chiudi");

  expect(screen.getByRole("checkbox", { name: "Foto 1" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Foto 3" })).toBeChecked();
});

test("a photo bought from the viewer can be saved there", async () => {
  const { saved } = (await aPhoneOnMedia()).services.files;
  await tap("Foto 3");
  await tap(/^Acquista questa foto/);
  await tap(/^Paga /);
  await screen.findByText("Acquisto completato");

  await tap("Indietro");
  await tap("Salva");

  await screen.findByText("Foto salvata nella galleria.");
  expect(await widthOf(saved[0])).toBe(2003);
});

test("a photo is called an original only once its download has worked", async () => {
  const { files } = (await aPhoneOnMedia()).services;
  const download = jest.spyOn(files, "download").mockRejectedValue(new Error("Cut off."));
  await payForPhotos(1);
  await tap("Vai ai miei acquisti");
  await tap(/^Foto 1/);
  await screen.findByText(/^Download interrotto/);
  expect(screen.queryByText(/^Originale/)).not.toBeOnTheScreen();

  download.mockRestore();
  await tap("Scarica l'originale");

  expect(await screen.findByText(/^Originale 2001/)).toBeOnTheScreen();
});

test("a guest is offered an account after buying", async () => {
  await aPhoneOnMedia();

  await payForPhotos(1);

  expect(await screen.findByRole("button", { name: "Crea un account" })).toBeOnTheScreen();
});

test("a bought photo is marked and cannot be chosen again", async () => {
  await aPhoneOnMedia();
  await payForPhotos(2);
  await screen.findByText("Acquisto completato");

  await tap("Indietro");
  await tap(/^Acquista 3 foto/);

  expect(await screen.findByRole("checkbox", { name: "Foto 2, acquistata" })).toBeDisabled();
});

test("photos paid for just before the app is killed are there once at the next launch", async () => {
  const phone = await aPhoneOnMedia();
  const { billing } = phone.services;
  billing.setOutcome("interrupt");
  await payForPhotos(1, 2, 3);
  await waitFor(async () => expect(await billing.getTransactions()).toHaveLength(1));

  await phone.restartApp();
  await openTab("Profilo");
  await tap("I miei acquisti");

  expect(await screen.findAllByText(/^Foto \d$/)).toHaveLength(3);
  const { uid } = phone.services.firebase.auth.currentUser;
  expect((await backend.db.collection("purchases").where("userId", "==", uid).get()).size).toBe(1);
});

test("a failed payment keeps the chosen photos", async () => {
  (await aPhoneOnMedia()).services.billing.setOutcome("fail");

  await payForPhotos(1, 2, 3);

  await screen.findByText(/^Il pagamento non è andato a buon fine/);
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(3);
});

test("the bought video streams from the file store", async () => {
  await aPhoneOnMedia();
  await tap(/^Acquista il video/);
  await tap(/^Paga /);
  await tap("Vai ai miei acquisti");

  await tap("Guarda");

  const { player } = (await screen.findByTestId("video")).props;
  await waitFor(() => expect(player.playing).toBe(true));
  expect(framesOf((await httpBytes(player.source.uri)).body)).toBe(framesOf(CLIP));
});
