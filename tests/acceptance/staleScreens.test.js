import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { backend } from "../support/backend.js";
import { aLeague, aPlayer, aResult, aTeam, randomId, send } from "../support/league.js";
import { aPhone, tap } from "../support/phone.js";
import { A_REPORT, aForm, aGem } from "../support/press.js";

let editor;

beforeAll(async () => {
  editor = await backend.anEditor();
});

async function aPublishedGem() {
  const form = aForm(randomId(), aGem([await aPlayer(editor, await aTeam(editor))]));
  await editor.call("columns.publish", form);
  return { id: form.id, link: `tribunetta://rubrica/${form.id}`, body: form.fields.body };
}

describe("a subscriber who has a report open", () => {
  let form;

  function publish(body) {
    return editor.call("reports.publishReport", { ...form, fields: { ...A_REPORT, body } });
  }

  beforeEach(async () => {
    const matchId = await (await aLeague(editor, { teamNames: ["Aurora", "Borgo"] })).aMatch();
    await send(editor, matchId, aResult(1, 0));
    form = aForm(matchId);
    await publish("Il primo testo.");
    await aPhone({ user: editor, link: `tribunetta://partita/${matchId}` });
    await tap("Cronaca", "tab");
    await screen.findByText("Il primo testo.");
  });

  test("sees its correction", async () => {
    await publish("Il testo corretto.");

    expect(await screen.findByText("Il testo corretto.")).toBeOnTheScreen();
  });

  test("sees the new text once it is withdrawn and published again", async () => {
    const { version } = await editor.call("reports.withdrawReport", { id: form.id });
    await screen.findByText("Nessuna cronaca");
    form = aForm(form.id, null, version);

    await publish("Il testo nuovo.");

    expect(await screen.findByText("Il testo nuovo.")).toBeOnTheScreen();
  });
});

test("a column that is withdrawn leaves its reader's screen", async () => {
  const { id, link, body } = await aPublishedGem();
  await aPhone({ link });
  await screen.findByText(body);

  await editor.call("columns.withdraw", { id });

  expect(await screen.findByText("Articolo non disponibile")).toBeOnTheScreen();
});

test("a phone that missed the signal's return goes online when it comes to the front", async () => {
  const { link, body } = await aPublishedGem();
  const network = {
    addEventListener(listener) {
      listener({ isConnected: false });
      return () => {};
    },
  };
  AppState.addEventListener.mockClear();
  await aPhone({ link, services: { network } });
  await screen.findByText("Serve la connessione");

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

  expect(await screen.findByText(body)).toBeOnTheScreen();
});
