import { screen } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aLeague, anEvent, aPlayer, send } from "../support/league.js";
import { aPhone, tap } from "../support/phone.js";

let editor;
let link;

beforeAll(async () => {
  editor = await backend.anEditor();
  const { teams, aMatch } = await aLeague(editor);
  const playerId = await aPlayer(editor, teams.Aurora);
  const matchId = await aMatch("Aurora", "Borgo", { venue: "Oratorio" });
  const goal = anEvent("goal", teams.Aurora, { minute: 45, addedTime: 2, playerId });
  await send(editor, matchId, { type: "start" }, goal, { type: "finish" });
  link = `tribunetta://partita/${matchId}`;
});

test("a link opens a match with its score and its timeline", async () => {
  await aPhone({ link });

  expect(await screen.findByText("1–0")).toBeOnTheScreen();
  expect(await screen.findByLabelText("45+2', Gol · 1–0, Mario Rossi, Aurora")).toBeOnTheScreen();
});

test("a match that has begun still leads to its ground", async () => {
  await aPhone({ link });

  expect(await screen.findByLabelText("Cerca sulla mappa, Oratorio")).toBeOnTheScreen();
});

test.each([
  ["partita", "Partita non trovata"],
  ["competizione", "Competizione non trovata"],
])("a link to a %s that does not exist says so", async (path, title) => {
  await aPhone({ link: `tribunetta://${path}/nowhere` });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("a link with a malformed id only opens the app", async () => {
  await aPhone({ link: "tribunetta://partita/a%2Fb" });

  expect(await screen.findByTestId("tab-Home")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Indietro")).not.toBeOnTheScreen();
});

test.each(["Mario Rossi", "Borgo", "Eccellenza Girone A"])(
  "the name %s opens its page",
  async (name) => {
    await aPhone({ link });

    await tap(name, "link");

    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  },
);

test("the match's editor has a shortcut to its desk", async () => {
  await aPhone({ link, user: editor });

  await tap("Gestisci la partita");

  expect(await screen.findByText("Eventi e correzioni")).toBeOnTheScreen();
});

test("another editor has no shortcut to its desk", async () => {
  await aPhone({ link, user: await backend.anEditor() });

  await screen.findByTestId("tab-Redazione", { includeHiddenElements: true });
  await screen.findByLabelText("Condividi");

  expect(screen.queryByLabelText("Gestisci la partita")).not.toBeOnTheScreen();
});
