import { createHash } from "node:crypto";
import { sendUpload, startUpload, upload } from "../../dev/mediaCalls.js";
import { DAY } from "../../functions/domain/time.js";
import { sweepUploads } from "../../functions/features/media/uploads.js";
import { aLeague, randomId } from "../support/league.js";
import { aJpeg, aPhotoOnSale, aVideoOnSale, CLIP, pictureAt, statusOf } from "../support/media.js";
import { aServer } from "../support/server.js";

const server = aServer();
const { fileStore } = server.context;
let editor;
let league;
let matchId;
let matchday = 0;

beforeAll(async () => {
  editor = await server.anEditor();
  league = await aLeague(editor);
});
beforeEach(async () => {
  matchday += 1;
  matchId = await league.aMatch("Aurora", "Borgo", { matchday });
});
afterEach(() => jest.restoreAllMocks());

async function itemsOnSale() {
  const { docs } = await server.db.collection("media").where("matchId", "==", matchId).get();
  return docs.map((item) => item.data());
}

const aSentFile = (kind, bytes, options) => sendUpload(editor, kind, matchId, bytes, options);
const finish = ({ id }, caller = editor) => caller.call("media.finishUpload", { id });

test("a photo goes on sale with a small preview", async () => {
  await aPhotoOnSale(editor, matchId, { width: 1800, height: 1200 });

  const [item] = await itemsOnSale();

  expect(item).toMatchObject({ kind: "photo", productId: "photos_1", width: 1800, height: 1200 });
  expect(await pictureAt(item.previewUrl)).toMatchObject({ width: 900, height: 600 });
});

test("a video goes on sale with its length", async () => {
  await aVideoOnSale(editor, matchId);

  expect(await itemsOnSale()).toMatchObject([{ productId: "match_video", duration: 20_000 }]);
});

test("photos take the order in which they were picked, whichever arrives first", async () => {
  const second = await upload(editor, "photo", matchId, await aJpeg(), { pickedAt: 2 });
  const first = await upload(editor, "photo", matchId, await aJpeg(), { pickedAt: 1 });

  const gallery = (await itemsOnSale()).sort((one, other) => one.createdAt - other.createdAt);

  expect(gallery.map(({ id }) => id)).toEqual([first, second]);
});

test("the same photo sent from two phones is on sale once", async () => {
  const photo = await aJpeg();
  const [first, second] = [await aSentFile("photo", photo), await aSentFile("photo", photo)];
  await finish(first);

  expect(await finish(second)).toMatchObject({ isRepeat: true });
  expect(await itemsOnSale()).toHaveLength(1);
});

test("a photo that is on sale need not be sent again", async () => {
  const photo = await aJpeg();
  await upload(editor, "photo", matchId, photo);
  const md5 = createHash("md5").update(photo).digest("hex");

  const again = await startUpload(editor, "photo", matchId, photo.length, { md5 });

  expect(again).toMatchObject({ url: null, isRepeat: true });
});

test("a photo that was taken off sale can be uploaded again", async () => {
  const photo = await aJpeg();
  const mediaId = await upload(editor, "photo", matchId, photo);
  await editor.call("media.withdrawItems", { matchId, mediaIds: [mediaId] });

  await upload(editor, "photo", matchId, photo);

  expect(await itemsOnSale()).toMatchObject([{ id: mediaId }]);
});

test("a photo that was removed for everyone does not come back when picked again", async () => {
  const photo = await aJpeg();
  const mediaId = await upload(editor, "photo", matchId, photo);

  await editor.call("media.removeForEveryone", { matchId, mediaIds: [mediaId] });

  await expect(upload(editor, "photo", matchId, photo)).rejects.toThrow("rimossa per tutti");
});

test.each([
  ["a stranger", () => server.stranger, "unauthenticated"],
  ["a reader", () => server.aReader(), "permission-denied"],
  ["another editor", () => server.anEditor(), "permission-denied"],
])("%s can neither add nor withdraw a match's media", async (who, makeCaller, code) => {
  const caller = await makeCaller();
  const sent = await aSentFile("photo", await aJpeg());
  const choice = { matchId, mediaIds: ["any"] };

  await expect(startUpload(caller, "photo", matchId, 10)).rejects.toMatchObject({ code });
  await expect(finish(sent, caller)).rejects.toMatchObject({ code });
  await expect(caller.call("media.cancelUpload", sent)).rejects.toMatchObject({ code });
  await expect(caller.call("media.withdrawItems", choice)).rejects.toMatchObject({ code });
});

test("an upload cannot finish once the match's media has passed to another editor", async () => {
  const sent = await aSentFile("photo", await aJpeg());
  await server.db.doc(`matches/${matchId}`).update({ mediaOwnerId: "photographer" });

  await expect(finish(sent)).rejects.toMatchObject({ code: "permission-denied" });
});

test("nothing is uploaded until consent is confirmed", async () => {
  const input = { id: randomId(), kind: "photo", targetId: matchId, size: 10, hasConsent: false };

  await expect(editor.call("media.startUpload", input)).rejects.toThrow("liberatorie");
});

test("the server records who confirmed consent", async () => {
  const mediaId = await aPhotoOnSale(editor, matchId);

  expect((await server.read(`mediaOriginals/${mediaId}`)).consent.confirmedBy).toBe(editor.id);
});

test.each([
  ["photo", 50_000_001, "La foto supera il limite di 50 MB."],
  ["video", 20_000_000_001, "Il video supera il limite di 20 GB."],
  ["photo", 0, "Il file è vuoto."],
])("a %s of %d bytes gets no upload address", async (kind, size, message) => {
  await expect(startUpload(editor, kind, matchId, size)).rejects.toThrow(message);
});

test.each([
  ["photo", "Il file non è una foto JPEG, PNG o WebP."],
  ["video", "Il file non è un video MP4 o MOV."],
])("a text file sent as a %s is never on sale", async (kind, message) => {
  await expect(upload(editor, kind, matchId, Buffer.from("la distinta"))).rejects.toThrow(message);

  expect(await itemsOnSale()).toEqual([]);
});

test("an upload whose file never arrived cannot finish", async () => {
  const started = await startUpload(editor, "photo", matchId, 1000);

  await expect(finish(started)).rejects.toThrow("Il caricamento si è interrotto prima della fine.");
});

test("finishing twice puts one photo on sale", async () => {
  const sent = await aSentFile("photo", await aJpeg());
  await finish(sent);
  await finish(sent);

  expect(await itemsOnSale()).toHaveLength(1);
});

test("a video that has arrived is not sent again at a retry", async () => {
  const sent = await aSentFile("video", CLIP);

  expect(await editor.call("media.startUpload", sent)).toMatchObject({ parts: [] });
});

test("a finished upload that is tried again has nothing to send", async () => {
  const sent = await aSentFile("video", CLIP);
  await finish(sent);

  expect(await editor.call("media.startUpload", sent)).toMatchObject({ parts: [] });
});

test("a withdrawn photo that nobody ordered leaves no file behind", async () => {
  const mediaId = await aPhotoOnSale(editor, matchId);
  const { previewUrl, thumbnailUrl } = await server.read(`media/${mediaId}`);
  const { key } = await server.read(`mediaOriginals/${mediaId}`);

  await editor.call("media.withdrawItems", { matchId, mediaIds: [mediaId] });

  expect(await itemsOnSale()).toEqual([]);
  expect([await statusOf(previewUrl), await statusOf(thumbnailUrl)]).toEqual([404, 404]);
  expect(await fileStore.sizeOf(key)).toBeNull();
});

test("owning one match gives no way to withdraw another's photos", async () => {
  const mediaId = await aPhotoOnSale(editor, matchId);
  const colleague = await server.anEditor();
  const ownMatchId = await (await aLeague(colleague)).aMatch();

  await colleague.call("media.withdrawItems", { matchId: ownMatchId, mediaIds: [mediaId] });

  expect(await itemsOnSale()).toHaveLength(1);
});

test.each([
  [1, 11],
  [3, null],
])("after %d days the sweep leaves an abandoned upload with size %s", async (days, size) => {
  const { id } = await aSentFile("photo", Buffer.from("la distinta"));

  await sweepUploads({ ...server.context, now: () => Date.now() + days * DAY });

  expect(await fileStore.sizeOf(`incoming/${id}`)).toBe(size);
});
