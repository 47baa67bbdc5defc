import { aLeague, anEvent, aPlayer, aResult, randomId, send } from "../support/league.js";
import { openLink } from "../support/links.js";
import { aForm, aGem } from "../support/press.js";
import { aServer } from "../support/server.js";

const ODD_NAME = `<i>Borgo</i> & "figli"`;
const COLUMN_ID = randomId();

let server, editor, league, matchId, playerId;

const open = (path) => openLink(server, path);
const wordsOf = ({ text }) => text.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");

beforeAll(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Colle", ODD_NAME] });
  playerId = await aPlayer(editor, league.teams.Aurora);
  matchId = await league.aMatch();
  const goal = anEvent("goal", league.teams.Aurora, { playerId });
  await send(editor, matchId, { type: "start" }, goal, { type: "finish" });
  await editor.call(
    "columns.publish",
    aForm(COLUMN_ID, aGem([playerId], { title: "Mario Rossi" })),
  );
});

test("a match's page has its score and the way to both stores", async () => {
  const page = await open(`partita/${matchId}`);

  expect(wordsOf(page)).toMatch(/Aurora 1–0 Colle Finale .*App Store .*Google Play/);
});

test("a chat's preview gets the score", async () => {
  expect((await open(`partita/${matchId}`)).text).toContain(
    '<meta property="og:title" content="Aurora 1–0 Colle">',
  );
});

test("a competition's page has its table", async () => {
  expect(wordsOf(await open(`competizione/${league.id}`))).toContain("1 Aurora 3 1 1:0");
});

test("a matchday's page has its results", async () => {
  expect(wordsOf(await open(`competizione/${league.id}/1`))).toContain("Aurora 1–0 Colle");
});

test("an awarded match shows the score that counts", async () => {
  const awardedId = await (await aLeague(editor, { name: "Girone B" })).aMatch();
  await send(editor, awardedId, aResult(2, 1), {
    type: "award",
    awarded: { homeScore: 0, awayScore: 3 },
  });

  expect(wordsOf(await open(`partita/${awardedId}`))).toContain("Aurora 0–3 Borgo A tavolino");
});

test("no page names a player", async () => {
  const paths = [
    `partita/${matchId}`,
    `competizione/${league.id}`,
    `competizione/${league.id}/1`,
    `squadra/${league.teams.Aurora}`,
    `giocatore/${playerId}`,
    `rubrica/${COLUMN_ID}`,
  ];

  for (const path of paths) {
    expect(await open(path)).toMatchObject({
      status: 200,
      text: expect.not.stringContaining("Rossi"),
    });
  }
});

test("a name that looks like markup stays text", async () => {
  const { text } = await open(`squadra/${league.teams[ODD_NAME]}`);

  expect(text).toContain("<h1>&lt;i&gt;Borgo&lt;&#x2F;i&gt; &amp; &quot;figli&quot;</h1>");
  expect(text).not.toContain("<i>");
});

test("a query string changes nothing", async () => {
  expect(await open(`partita/${matchId}?fbclid=abc`)).toEqual(await open(`partita/${matchId}`));
});

test.each([
  "partita/nowhere",
  "partita/a%2Fb",
  "competizione/nowhere/x",
  "agenda/nowhere.ics",
  "agenda",
])("%s is not found, in Italian", async (path) => {
  expect(await open(path)).toMatchObject({
    status: 404,
    text: expect.stringContaining("Pagina non trovata"),
  });
});

test("an iPhone is told to open every link but a calendar's in the app", async () => {
  const { type, text } = await open(".well-known/apple-app-site-association");

  expect(type).toMatch(/^application\/json/);
  expect(JSON.parse(text).applinks.details).toEqual([
    {
      appIDs: ["DEVTEAM.it.tribunetta.app"],
      components: [{ "/": "/agenda/*", exclude: true }, { "/": "/*" }],
    },
  ]);
});

test("an Android phone is told which app opens the links", async () => {
  const { text } = await open(".well-known/assetlinks.json");

  expect(JSON.parse(text)).toMatchObject([
    { target: { package_name: "it.tribunetta.app", sha256_cert_fingerprints: ["DE:AD"] } },
  ]);
});
