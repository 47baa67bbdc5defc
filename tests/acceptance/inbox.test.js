import { screen } from "@testing-library/react-native";
import { dayOf } from "../../functions/domain/time.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aCurrentLeague, aResult, send } from "../support/league.js";
import { aPhone, openTab, tap, type } from "../support/phone.js";

async function aWeekend() {
  const editor = await backend.anEditor();
  const clubs = Array.from({ length: 6 }, aUniqueWord);
  const league = await aCurrentLeague(editor, { teamNames: clubs });
  const day = dayOf(Date.now());
  const matchIds = [];
  for (const home of [0, 2, 4])
    matchIds.push(await league.aMatch(clubs[home], clubs[home + 1], { day }));
  await send(editor, matchIds[2], aResult(0, 0));

  await aPhone({ user: editor });
  await openTab("Redazione");
  await tap(/In arrivo/);

  async function readScores() {
    const matches = await Promise.all(matchIds.map((id) => backend.read(`matches/${id}`)));
    return matches.map(({ homeScore, awayScore }) => `${homeScore}-${awayScore}`);
  }

  const nickname = aUniqueWord();
  const messages = [
    `${clubs[0]} - ${clubs[1]} 2-1`,
    `${clubs[2]} - ${nickname} 1 a 1`,
    `${clubs[4]} - ${clubs[5]} 3-0`,
    "vi richiamo dopo",
  ];
  return { clubs, text: messages.join("\n"), readScores };
}

test("one tap saves only what is sure, the rest is answered one by one, and all is undone", async () => {
  const { clubs, text, readScores } = await aWeekend();
  await type("Testo da leggere", text);
  await tap("Leggi il testo");
  await screen.findByText("1 risultato nuovo, 1 diverso dal nostro, 1 dubbio");

  await tap("Accetta 1 novità sicura");
  await tap("Controlla 1 dubbio");
  expect(await readScores()).toEqual(["2-1", "null-null", "0-0"]);

  await tap(new RegExp(`${clubs[3]}.*1–1`));
  await tap("Controlla 1 diverso dal nostro");
  await tap("Salva 3–0");
  await tap("Fatto");
  expect(await readScores()).toEqual(["2-1", "1-1", "3-0"]);

  await screen.findByText("3 partite");
  await tap("Annulla tutto");
  await screen.findByText("È tornato tutto com'era.");
  expect(await readScores()).toEqual(["null-null", "null-null", "0-0"]);
});

test("an answered doubt is not asked again when the chat is pasted again", async () => {
  const { clubs } = await aWeekend();
  async function read() {
    await type("Testo da leggere", `${clubs[0]} - ${clubs[1]} vinto 2-1`);
    await tap("Leggi il testo");
  }
  await read();
  await tap(/2–1/);
  await tap("Fatto");

  await read();

  expect(await screen.findByText("Niente di nuovo")).toBeOnTheScreen();
});

test("a picked file's lines that were passed over can be seen", async () => {
  const file = { name: "chat.txt", size: 20, readBase64: async () => btoa("vi richiamo dopo") };
  const services = { spreadsheetPicker: { pick: async () => file } };
  await aPhone({ user: await backend.anEditor(), services });
  await openTab("Redazione");
  await tap(/In arrivo/);

  await tap("Scegli un file");

  expect(await screen.findByText("vi richiamo dopo")).toBeOnTheScreen();
});
