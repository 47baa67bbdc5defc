import { httpBytes } from "../../dev/httpBytes.js";
import { startUpload, upload } from "../../dev/mediaCalls.js";
import { aLeague, aPlayer, aTeam } from "../support/league.js";
import { aJpeg, pictureAt, statusOf } from "../support/media.js";
import { aServer } from "../support/server.js";

let server, editor;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
});

async function setCrest(teamId, caller = editor) {
  await upload(caller, "crest", teamId, await aJpeg());
  return (await server.read(`teams/${teamId}`)).crestUrl;
}

const removeCrest = (targetId, caller = editor) =>
  caller.call("media.removeEmblem", { kind: "crest", targetId });
const hide = (playerId) => editor.call("newsroom.setPlayerHidden", { playerId, hidden: true });

test("a crest reaches the team's matches", async () => {
  const league = await aLeague(editor);
  const matchId = await league.aMatch();

  await setCrest(league.teams.Aurora);

  const { homeTeam } = await server.read(`matches/${matchId}`);
  expect(await pictureAt(homeTeam.crestUrl)).toMatchObject({ format: "webp", width: 256 });
});

test("a replaced crest is taken down", async () => {
  const teamId = await aTeam(editor);
  const firstUrl = await setCrest(teamId);

  await setCrest(teamId);

  expect(await statusOf(firstUrl)).toBe(404);
});

test("a removed crest is taken down", async () => {
  const teamId = await aTeam(editor);
  const url = await setCrest(teamId);

  await removeCrest(teamId);

  expect((await server.read(`teams/${teamId}`)).crestUrl).toBeNull();
  expect(await statusOf(url)).toBe(404);
});

test("only its owner changes a team's crest", async () => {
  const teamId = await aTeam(editor);
  const colleague = await server.anEditor();

  await expect(setCrest(teamId, colleague)).rejects.toMatchObject({ code: "permission-denied" });
  await expect(removeCrest(teamId, colleague)).rejects.toMatchObject({ code: "permission-denied" });
});

test("hiding a player takes their photo down", async () => {
  const playerId = await aPlayer(editor, await aTeam(editor));
  await upload(editor, "playerPhoto", playerId, await aJpeg());
  const { photoUrl } = await server.read(`players/${playerId}`);

  await hide(playerId);

  expect(await statusOf(photoUrl)).toBe(404);
});

test("a player who is hidden while their photo is on its way does not get it", async () => {
  const playerId = await aPlayer(editor, await aTeam(editor));
  const bytes = await aJpeg();
  const { id, url } = await startUpload(editor, "playerPhoto", playerId, bytes.length);
  await httpBytes(url, { method: "PUT", bytes });

  await hide(playerId);

  await expect(editor.call("media.finishUpload", { id })).rejects.toThrow("giocatore nascosto");
});
