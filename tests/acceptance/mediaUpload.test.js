import { screen, waitFor } from "@testing-library/react-native";
import { PART_SIZE } from "../../functions/domain/shop/media.js";
import { addDays, dayOf } from "../../functions/domain/time.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aCurrentLeague } from "../support/league.js";
import { aJpeg, aPhotoOnSale, aVideoOnSale } from "../support/media.js";
import { openDesk, openMatchDesk } from "../support/newsroom.js";
import { aPhone, tap, tapEach } from "../support/phone.js";
import { somePhoneFiles } from "../support/phoneFiles.js";
import { aVideo } from "../support/videos.js";

async function anEditorsPhoneWith(library) {
  const editor = await backend.anEditor();
  const [home, away] = [aUniqueWord(), aUniqueWord()];
  const league = await aCurrentLeague(editor, { teamNames: [home, away] });
  const matchId = await league.aMatch(home, away, { day: addDays(dayOf(Date.now()), 2) });
  const files = somePhoneFiles(library);
  const phone = await aPhone({ user: editor, services: { files } });
  return { phone, editor, home, matchId, files };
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
  const library = {
    "gol.jpg": await aJpeg(),
    "distinta.jpg": Buffer.from("testo"),
    "parata.jpg": await aJpeg(),
  };
  await openUploads((await anEditorsPhoneWith(library)).home);

  await confirmConsentAndTap("Carica foto");

  expect(await screen.findByText("Caricati 2 di 3")).toBeOnTheScreen();
  expect(await screen.findByRole("checkbox", { name: "Foto 2" })).toBeOnTheScreen();
  expect(await screen.findByText("distinta.jpg")).toBeOnTheScreen();
  expect(await screen.findByText("Il file non è una foto JPEG, PNG o WebP.")).toBeOnTheScreen();
});

test("a file that fails after its screen was left is shown in Redazione", async () => {
  const { home, files } = await anEditorsPhoneWith({ "distinta.jpg": Buffer.from("testo") });
  let goOn;
  files.convertPhoto = (file) => new Promise((resolve) => (goOn = () => resolve(file)));
  await openUploads(home);
  await confirmConsentAndTap("Carica foto");
  await tapEach("Indietro", "Indietro");

  goOn();

  expect(await screen.findByText("Foto e video · 1 file non caricato")).toBeOnTheScreen();
});

test("a video that was cut off goes on from its second part after a restart", async () => {
  const video = aVideo({ frames: Buffer.alloc(PART_SIZE) });
  const { phone, home, matchId, files } = await anEditorsPhoneWith({ "partita.mp4": video });
  const { uploadBytes } = files;
  files.uploadBytes = jest.fn().mockRejectedValue(new Error("The connection was lost."));
  files.uploadBytes.mockImplementationOnce(uploadBytes);
  await openUploads(home);
  await confirmConsentAndTap("Carica video");
  await screen.findByText(/Interrotto/);
  await phone.killApp();

  files.uploadBytes = jest.fn(uploadBytes);
  await phone.openApp();

  const onSale = backend.db.collection("media").where("matchId", "==", matchId);
  await waitFor(async () => expect((await onSale.get()).size).toBe(1));
  const sentLengths = files.uploadBytes.mock.calls.map(([bytes]) => bytes.length);
  expect(sentLengths).toEqual([video.length - PART_SIZE]);
});

test("an editor plays the video that is on sale without buying it", async () => {
  const { editor, home, matchId } = await anEditorsPhoneWith({});
  await aVideoOnSale(editor, matchId);
  await openUploads(home);

  await tap("Guarda il video");

  const { player } = (await screen.findByTestId("video")).props;
  await waitFor(() => expect(player.playing).toBe(true));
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
