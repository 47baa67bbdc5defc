import { screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aLineup, send } from "../support/league.js";
import { openMatchDesk } from "../support/newsroom.js";
import { aPhone, tap, type, untilGone } from "../support/phone.js";
import { aGameToday, openFromEditorTab, untilAllIsSent } from "../support/pitch.js";
import { aMatchToWriteAbout } from "../support/press.js";
import { savedCacheOf } from "../support/storage.js";

let editor, matchId, rossi, bianchi, neri;

beforeEach(async () => {
  editor = await backend.anEditor();
  ({ matchId, rossi, bianchi, neri } = await aMatchToWriteAbout(editor));
});

async function openRatingsForm() {
  await openMatchDesk("Aurora", "Giocate");
  await tap("Pagelle");
}

async function saveAndReadRatings() {
  await tap("Salva");
  await screen.findByText("Pagelle salvate.");
  return (await backend.read(`matchRecords/${matchId}`)).ratings;
}

test("one tap a player rates both teams in order", async () => {
  await aPhone({ user: editor });
  await openRatingsForm();

  await tap("Voto 7,5", "radio");
  await tap("Senza voto", "radio");
  await tap("Voto 5", "radio");

  expect(await saveAndReadRatings()).toEqual({ [rossi]: 7.5, [neri]: 5 });
});

test("a rating given in two taps outlasts a killed app, which reopens it with no signal", async () => {
  const phone = await aPhone({ user: editor });
  await openRatingsForm();
  await tap("Mario Neri, senza voto");
  await tap("Voto 6,5", "radio");
  await waitFor(() => expect(savedCacheOf(phone.storage)).toContain('"editorMatches","played"'));

  await phone.setSignal("none");
  await phone.restartApp();
  await openRatingsForm();

  expect(await screen.findByLabelText("Mario Neri, voto 6,5")).toBeOnTheScreen();
  await phone.setSignal("good");
  expect(await saveAndReadRatings()).toEqual({ [neri]: 6.5 });
});

test("the Console leads on to the ratings, which wait for its final whistle to be sent", async () => {
  const game = await aGameToday({ lastNames: ["Rossi"] });
  await game.send(aLineup("home", [game.players.Rossi]), { type: "start" });
  await game.send({ type: "endFirstHalf" }, { type: "startSecondHalf" });
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await untilAllIsSent();
  await phone.setSignal("none");
  await tap("Fischio finale");
  await tap("Pagelle");
  await tap("Voto 7", "radio");

  await tap("Salva");

  expect(await screen.findByText(/«Fischio finale» è ancora da inviare/)).toBeOnTheScreen();
  await phone.setSignal("good");
  await tap("Salva");
  await screen.findByText("Pagelle salvate.");
  expect((await game.readRecord()).ratings).toEqual({ [game.players.Rossi]: 7 });
});

test("a rating for a player who turns out unused is refused, and the others are kept", async () => {
  await aPhone({ user: editor });
  await openRatingsForm();
  await tap("Voto 7", "radio");
  await tap("Voto 6", "radio");
  await send(editor, matchId, aLineup("home", [rossi], [bianchi]));

  await tap("Salva");

  expect(
    await screen.findByText("Mario Bianchi non è sceso in campo: non può avere un voto."),
  ).toBeOnTheScreen();
  await untilGone("Mario Bianchi");
  expect(await saveAndReadRatings()).toEqual({ [rossi]: 7 });
});

test("a subscriber reads the ratings with commas, s.v. and the best player", async () => {
  await editor.call("reports.saveRatings", { matchId, ratings: { [rossi]: 6.5, [neri]: 8 } });
  await aPhone({ user: await backend.aSubscriber(), link: `tribunetta://partita/${matchId}` });

  await tap("Pagelle", "tab");

  await screen.findByText("Migliore in campo");
  const chips = screen.getAllByText(/^(6,5|8|s\.v\.)$/).map(({ props }) => props.children);
  expect(chips).toEqual(["8", "6,5", "s.v.", "8"]);
});

test("a comment written with a rating is read under it", async () => {
  const phone = await aPhone({ user: editor });
  await openRatingsForm();
  await tap("Giudizio");
  await type("Giudizio su Mario Rossi", "Decide lui.");
  await tap("Fatto");
  await tap("Voto 8", "radio");
  await saveAndReadRatings();

  await phone.restartApp({ link: `tribunetta://partita/${matchId}` });
  await tap("Pagelle", "tab");

  expect(await screen.findByText("Decide lui.")).toBeOnTheScreen();
});
