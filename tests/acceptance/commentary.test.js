import { screen } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aPhone, tap, type, untilGone } from "../support/phone.js";
import { aGameToday, openFromEditorTab, untilAllIsSent, untilStored } from "../support/pitch.js";
import { anUpdate } from "../support/press.js";

let game;

beforeEach(async () => {
  game = await aGameToday();
  await game.send({ type: "start" });
});

const write = (text) => game.editor.call("matches.saveUpdate", anUpdate(game.matchId, text));
const linkToMatch = () => `tribunetta://partita/${game.matchId}`;

async function openConsole() {
  const phone = await aPhone({ user: game.editor });
  await openFromEditorTab(game, "Console diretta");
  await untilAllIsSent();
  return phone;
}

test("an update written with no signal outlasts the app and reaches the timeline", async () => {
  const phone = await openConsole();
  await phone.setSignal("none");
  await tap("Scrivi un aggiornamento");
  await type("Testo", "Palo su punizione.");
  await tap("Pubblica");
  await screen.findByLabelText(/Palo su punizione\., da inviare/);
  await untilStored(phone, `outbox:${game.editor.id}`, "Palo");

  await phone.restartApp({ signal: "good", link: linkToMatch() });

  expect(await screen.findByText("Palo su punizione.")).toBeOnTheScreen();
});

test("another phone's update appears in the Console, which can remove it", async () => {
  await openConsole();

  await write("Traversa.");
  await tap("Aggiornamento 12', Traversa.");
  await tap("Togli l'aggiornamento");

  await untilGone("Traversa.");
  await untilAllIsSent();
  expect((await game.readMatch()).commentary.count).toBe(0);
});

test("a subscriber's open match shows a corrected update", async () => {
  await write("Palo.");
  await aPhone({ user: await backend.aSubscriber(), link: linkToMatch() });
  await screen.findByText("Palo.");

  await write("Traversa.");

  expect(await screen.findByText("Traversa.")).toBeOnTheScreen();
});

test("anyone else sees how many updates there are, and the way to the Paywall", async () => {
  await write("Palo.");
  await aPhone({ link: linkToMatch() });

  await tap(/1 aggiornamento dal campo/);

  expect(await screen.findByText("Aggiornamenti in diretta dal campo")).toBeOnTheScreen();
});
