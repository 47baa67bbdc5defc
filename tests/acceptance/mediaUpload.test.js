import { screen } from "@testing-library/react-native";
import { addDays, dayOf } from "../../functions/domain/time.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aCurrentLeague } from "../support/league.js";
import { aJpeg, aPhotoOnSale, CLIP } from "../support/media.js";
import { openDesk, openMatchDesk } from "../support/newsroom.js";
import { aPhone, tap } from "../support/phone.js";
import { somePhoneFiles } from "../support/phoneFiles.js";

async function anEditorsPhoneWith(library) {
  const editor = await backend.anEditor();
  const [home, away] = [aUniqueWord(), aUniqueWord()];
  const league = await aCurrentLeague(editor, { teamNames: [home, away] });
  const matchId = await league.aMatch(home, away, { day: addDays(dayOf(Date.now()), 2) });
  const files = somePhoneFiles(library);
  await aPhone({ user: editor, services: { files } });
  return { editor, home, matchId, files };
}

async function openUploads(home) {
  await openMatchDesk(home);
  await tap(/^Foto e video/);
}

async function confirmConsentAndTap(label) {
  await tap("Ho le liberatorie", "switch");
  await tap(label);
}

test("a file that is not a picture is named, and the others go on sale", async () => {
  const photo = await aJpeg();
  const library = { "gol.jpg": photo, "distinta.jpg": Buffer.from("testo"), "parata.jpg": photo };
  await openUploads((await anEditorsPhoneWith(library)).home);

  await confirmConsentAndTap("Carica foto");

  await screen.findByRole("checkbox", { name: "Foto 2" });
  expect(screen.getByText("Caricati 2 di 3")).toBeOnTheScreen();
  expect(screen.getByText("distinta.jpg")).toBeOnTheScreen();
  expect(screen.getByText("Il file non è una foto JPEG, PNG o WebP.")).toBeOnTheScreen();
});

test("a video whose upload was cut off goes on sale at the retry", async () => {
  const { home, files } = await anEditorsPhoneWith({ "partita.mp4": CLIP });
  jest.spyOn(files, "upload").mockRejectedValueOnce(new Error("The connection was lost."));
  await openUploads(home);
  await confirmConsentAndTap("Carica video");
  await screen.findByText(/^Il caricamento si è interrotto/);

  await tap("Riprova partita.mp4");

  expect(await screen.findByText("Video integrale")).toBeOnTheScreen();
});

test("an editor takes a photo off sale", async () => {
  const { editor, home, matchId } = await anEditorsPhoneWith({});
  await aPhotoOnSale(editor, matchId);
  await openUploads(home);

  await tap("Foto 1", "checkbox");
  await tap("Togli 1 foto dalla vendita");

  expect(await screen.findByText("Nessuna foto in vendita")).toBeOnTheScreen();
});

test("an editor gives a team its crest", async () => {
  const { home } = await anEditorsPhoneWith({ "stemma.jpg": await aJpeg() });
  await openDesk("Squadre", new RegExp(home));

  await tap("Aggiungi lo stemma");

  expect(await screen.findByRole("button", { name: "Cambia lo stemma" })).toBeOnTheScreen();
});
