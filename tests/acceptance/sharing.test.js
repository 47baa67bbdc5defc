import { screen, waitFor, within } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { functionUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { httpBytes } from "../../dev/httpBytes.js";
import { upload } from "../../dev/mediaCalls.js";
import { Picture } from "../../src/components/Picture.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aLeague, anEvent, randomId, send } from "../support/league.js";
import { aJpeg } from "../support/media.js";
import { aPhone, LINK_URL, tap } from "../support/phone.js";
import { aForm, aTop, somePlayers } from "../support/press.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "file:///picture.png" }));

let editor, league, six, matchId, link;

const findPicture = async () => within(await screen.findByRole("img", { name: /^Immagine/ }));

beforeAll(async () => {
  editor = await backend.anEditor();
  league = await aLeague(editor);
  const { Aurora } = league.teams;
  // Hiding a player also hides the namesakes that other tests make.
  const toHide = `V${aUniqueWord().toLowerCase()}`;
  six = await somePlayers(editor, Aurora, ["Rossi", "Bianchi", "Verdi", "Neri", "Gialli", toHide]);
  matchId = await league.aMatch();
  await league.aMatch("Colle", "Aurora", { matchday: 2 });
  const goal = anEvent("goal", Aurora, { minute: 23, playerId: six[0] });
  await send(editor, matchId, { type: "start" }, goal, { type: "finish" });
  link = `${LINK_URL}/partita/${matchId}`;
});

test("a result is shared as a story, with its scorer and the wordmark", async () => {
  await aPhone({ link });
  await tap("Condividi");
  await tap("Storia", "tab");
  const picture = await findPicture();
  for (const text of ["1–0", "Mario Rossi 23'", "Tribunetta"]) await picture.findByText(text);

  await tap("Condividi l'immagine");

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith("file:///picture.png", expect.anything()),
  );
});

test("a shared link gives the score to whoever has no app", async () => {
  const { shareText } = (await aPhone({ link })).services.dialogs;
  await tap("Condividi");

  await tap("Invia il link");

  expect(shareText).toHaveBeenCalledWith(
    `Aurora 1–0 Borgo (Finale)\nEccellenza Girone A, 1ª giornata\n${link}`,
  );
  const page = await httpBytes(link.replace(LINK_URL, functionUrlOf(TEST_SUITE, "links")));
  expect(page.body.toString()).toContain("Aurora 1–0 Borgo");
});

test("a link opens its own match whatever its query string says", async () => {
  await aPhone({ link: `${link}?fbclid=abc&matchId=other#top` });

  expect(await screen.findByText("1–0")).toBeOnTheScreen();
});

test("a table's picture lists its teams in order", async () => {
  await aPhone({ link: `${LINK_URL}/competizione/${league.id}` });

  await tap("Condividi la classifica");

  const names = (await findPicture()).getAllByText(/^(Aurora|Borgo|Colle)$/);
  expect(names.map(({ props }) => props.children)).toEqual(["Aurora", "Colle", "Borgo"]);
});

test("a table too long for its picture says how many teams it shows", async () => {
  const teamNames = Array.from({ length: 23 }, (_, index) => `Aurora ${1900 + index}`);
  const { id } = await aLeague(editor, { teamNames });
  await aPhone({ link: `${LINK_URL}/competizione/${id}` });

  await tap("Condividi la classifica");

  expect((await findPicture()).getByText(/^22 squadre su 23/)).toBeOnTheScreen();
});

test.each([
  [1, "Borgo"],
  [2, "Colle"],
])("the link of matchday %d leads to its own picture", async (matchday, opponent) => {
  await aPhone({ link: `${LINK_URL}/competizione/${league.id}/${matchday}` });

  await tap("Condividi la giornata");

  expect((await findPicture()).getByText(opponent)).toBeOnTheScreen();
});

test("a Top 5+1's picture has no photo, and only initials for a hidden player", async () => {
  const id = randomId();
  await upload(editor, "playerPhoto", six[1], await aJpeg());
  await editor.call("newsroom.setPlayerHidden", { playerId: six[5], hidden: true });
  await editor.call("columns.publish", aForm(id, aTop(six)));
  await aPhone({ user: editor, link: `${LINK_URL}/rubrica/${id}` });

  await tap("Condividi");

  const picture = await findPicture();
  expect(await picture.findByText("M. V.")).toBeOnTheScreen();
  expect(picture.UNSAFE_queryAllByType(Picture)).toHaveLength(0);
});
