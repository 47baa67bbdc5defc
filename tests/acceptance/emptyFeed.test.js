import { screen } from "@testing-library/react-native";
import { aUniqueWord, backend } from "../support/backend.js";
import { aClub, search, SEARCH_LABEL } from "../support/club.js";
import { aPlayer, aTeam } from "../support/league.js";
import { aPhone, tap } from "../support/phone.js";

async function openPicker() {
  await aPhone();
  await tap("Scegli chi seguire");
}

test("with no follows Home shows the prompt, which opens the Follow Picker", async () => {
  await aPhone();
  expect(await screen.findByText("Per chi fai il tifo?")).toBeOnTheScreen();

  await tap("Scegli chi seguire");

  expect(await screen.findByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});

test("before anything is typed, the picker suggests the teams of a category", async () => {
  await aTeam(await backend.anEditor(), { category: "u14" });
  await openPicker();

  await tap("Under 14", "radio");

  expect(await screen.findAllByRole("button", { name: /Under 14/ })).not.toHaveLength(0);
});

test("one search finds competitions, teams and players by the start of a word", async () => {
  const editor = await backend.anEditor();
  const club = await aClub(editor);
  await aPlayer(editor, club.id, { lastName: `D'${club.name}` });
  await openPicker();

  await search(club.name.slice(0, 6).toUpperCase());

  expect(await screen.findByText(`Coppa ${club.name}`)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: `Segui ${club.name}` })).toBeOnTheScreen();
  expect(await screen.findByText(`Mario D'${club.name}`)).toBeOnTheScreen();
});

test("a hidden player is not found", async () => {
  const editor = await backend.anEditor();
  const lastName = aUniqueWord();
  const playerId = await aPlayer(editor, await aTeam(editor), { lastName });
  await editor.call("newsroom.setPlayerHidden", { playerId, hidden: true });
  await openPicker();

  await search(lastName);

  expect(await screen.findByText("Nessun risultato")).toBeOnTheScreen();
});
