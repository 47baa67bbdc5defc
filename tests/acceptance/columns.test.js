import { screen, within } from "@testing-library/react-native";
import { aUniqueWord, backend } from "../support/backend.js";
import { aTeam, randomId } from "../support/league.js";
import { aPhone, LINK_URL, openTab, tap } from "../support/phone.js";
import { aForm, aGem, aTop, somePlayers } from "../support/press.js";

const TOP = { id: randomId(), title: aUniqueWord() };
const EARLIER_TOP_TITLE = aUniqueWord();
const SENIOR_TOP_TITLE = aUniqueWord();

let editor, six;

const publish = (id, fields) => editor.call("columns.publish", aForm(id, fields));
const openTop = () => aPhone({ link: `tribunetta://rubrica/${TOP.id}` });

beforeAll(async () => {
  editor = await backend.anEditor();
  const teamId = await aTeam(editor, { category: "u14" });
  six = await somePlayers(editor, teamId, ["Rossi", "Bianchi", "Verdi", "Neri", "Gialli", "Viola"]);
  await publish(
    TOP.id,
    aTop(six, { category: "u14", matchday: 8, title: TOP.title, body: "Brilla Mario Verdi." }),
  );
  await publish(randomId(), aTop(six, { category: "u14", matchday: 7, title: EARLIER_TOP_TITLE }));
  await publish(randomId(), aTop(six, { title: SENIOR_TOP_TITLE }));
});

// A category's list is in order of matchday, so entries left here could push a later run's off it.
afterAll(async () => {
  const { columns } = await editor.call("columns.listMine", {});
  for (const { id } of columns) await editor.call("columns.remove", { id });
});

test("a category lists only its own Top 5+1, from the latest matchday back", async () => {
  await aPhone();
  await openTab("Rubriche");

  await tap("Under 14", "radio");

  const titles = await screen.findAllByText(
    new RegExp(`${TOP.title}|${EARLIER_TOP_TITLE}|${SENIOR_TOP_TITLE}`),
  );
  expect(titles.map(({ props }) => props.children)).toEqual([TOP.title, EARLIER_TOP_TITLE]);
});

test("a signed-out reader opens a Gemme entry, and its player from there", async () => {
  const title = aUniqueWord();
  await aPhone();
  await openTab("Rubriche");
  await publish(randomId(), aGem([six[1]], { title }));

  await tap("Gemme", "tab");
  await tap(title);
  await tap("Mario Bianchi");

  expect(await screen.findByText("La scheda è per gli abbonati")).toBeOnTheScreen();
  expect(await screen.findByText("Mario Bianchi")).toBeOnTheScreen();
});

test("the sixth player is shown as the +1", async () => {
  await openTop();

  const sixth = await screen.findByRole("button", { name: "Mario Viola" });

  expect(within(sixth).getByText("+1")).toBeOnTheScreen();
});

test("a player's name in the text opens their profile", async () => {
  await openTop();

  await tap("Mario Verdi", "link");

  expect(await screen.findByText("La scheda è per gli abbonati")).toBeOnTheScreen();
  expect(await screen.findByText("Mario Verdi")).toBeOnTheScreen();
});

test("sharing gives the title, where it is filed, and its link", async () => {
  const phone = await openTop();

  await tap("Condividi");
  await tap("Invia il link");

  expect(phone.services.dialogs.shareText).toHaveBeenCalledWith(
    `${TOP.title}\nTop 5+1 · Under 14 · 8ª giornata\n${LINK_URL}/rubrica/${TOP.id}`,
  );
});

test("an entry that was listed can be read with no signal", async () => {
  const phone = await aPhone();
  await openTab("Rubriche");
  await tap("Under 14", "radio");
  await screen.findByText(TOP.title);
  await phone.setSignal("none");

  await tap(TOP.title);

  expect(await screen.findByRole("heading", { name: TOP.title })).toBeOnTheScreen();
  expect(await screen.findByText("Brilla Mario Verdi.")).toBeOnTheScreen();
});

test("an editor deletes an entry", async () => {
  const id = randomId();
  await publish(id, aGem([six[0]], { title: "Da eliminare" }));
  await aPhone({ user: editor });
  await openTab("Rubriche");
  await tap("Le mie rubriche");
  await tap("Da eliminare");

  await tap("Elimina l'articolo");

  await screen.findByText("Articolo eliminato.");
  expect(await backend.read(`columns/${id}`)).toBeUndefined();
});

test("the link of an entry that is gone says so", async () => {
  await aPhone({ link: `tribunetta://rubrica/${randomId()}` });

  expect(await screen.findByText("Articolo non disponibile")).toBeOnTheScreen();
});
