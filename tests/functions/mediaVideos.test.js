import { httpBytes } from "../../dev/httpBytes.js";
import { sendUpload, upload } from "../../dev/mediaCalls.js";
import { DAY } from "../../functions/domain/time.js";
import { cleanUncheckedVideos } from "../../functions/features/media/uncheckedVideos.js";
import { sweepUploads } from "../../functions/features/media/uploads.js";
import { migrate } from "../../scripts/migrate/migrate.js";
import { shopper } from "../support/billing.js";
import { aMigratedServer, aServerWithFormat } from "../support/formats.js";
import { aLeague } from "../support/league.js";
import { aServer } from "../support/server.js";
import { aTrack, aVideo, CLIP, framesOf, PLACE } from "../support/videos.js";

const WRONG = aVideo({ frames: "the wrong match" });
const RIGHT = aVideo({ frames: "the right match" });

async function download(user, mediaId) {
  const { url } = await user.call("media.getOriginal", { mediaId });
  return (await httpBytes(url)).body;
}

afterEach(() => jest.restoreAllMocks());

describe("a match's video", () => {
  const server = aServer();
  const { fileStore } = server.context;
  let editor, league, matchId;
  let matchday = 0;

  beforeAll(async () => {
    editor = await server.anEditor();
    league = await aLeague(editor);
  });
  beforeEach(async () => {
    matchday += 1;
    matchId = await league.aMatch("Aurora", "Borgo", { matchday });
  });

  const sell = (bytes) => upload(editor, "video", matchId, bytes);
  const replace = (bytes) => upload(editor, "video", matchId, bytes, { isReplacement: true });
  const finish = ({ id }) => editor.call("media.finishUpload", { id });

  async function aBuyerOf(mediaId) {
    const buyer = await server.aReader();
    const order = { matchId, productId: "match_video", mediaIds: [mediaId] };
    const { orderId } = await buyer.call("media.placeOrder", order);
    await shopper.buy(buyer, "match_video", orderId);
    return buyer;
  }

  test("goes on sale without its location, even if the phone left it in", async () => {
    const sold = await download(editor, await sell(RIGHT));

    expect([framesOf(sold), sold.includes(PLACE)]).toEqual(["the right match", false]);
  });

  test("leaves no file with its location on the file server", async () => {
    const joinParts = jest.spyOn(fileStore, "joinParts");

    await sell(RIGHT);

    const [[asSent]] = joinParts.mock.calls;
    expect(await fileStore.sizeOf(asSent.key)).toBeNull();
  });

  test("is refused if it has only sound", async () => {
    await expect(sell(aVideo({ track: aTrack("soun") }))).rejects.toThrow("contiene solo audio");
  });

  test("is replaced only on purpose", async () => {
    await sell(RIGHT);

    await expect(sell(WRONG)).rejects.toThrow("La partita ha già un video");
  });

  test("is refused if another goes on sale while it is being checked", async () => {
    const slow = await sendUpload(editor, "video", matchId, WRONG);
    const { read } = fileStore;
    jest.spyOn(fileStore, "read").mockImplementationOnce(async (key, range) => {
      await sell(RIGHT);
      return read(key, range);
    });

    await expect(finish(slow)).rejects.toThrow("La partita ha già un video");
  });

  test("does not go on sale once its upload is cancelled", async () => {
    const sent = await sendUpload(editor, "video", matchId, WRONG);

    await editor.call("media.cancelUpload", { id: sent.id });

    await expect(finish(sent)).rejects.toThrow("Il caricamento è scaduto.");
  });

  test("outlives the record of its upload", async () => {
    const mediaId = await sell(RIGHT);

    await sweepUploads({ ...server.context, now: () => Date.now() + 3 * DAY });

    expect((await server.db.collection("mediaUploads").get()).size).toBe(0);
    expect(framesOf(await download(editor, mediaId))).toBe("the right match");
  });

  test("is replaced for its buyers too", async () => {
    const mediaId = await sell(WRONG);
    const buyer = await aBuyerOf(mediaId);

    await replace(RIGHT);

    expect(framesOf(await download(buyer, mediaId))).toBe("the right match");
  });

  test("is replaced for its buyers when it was taken off sale first", async () => {
    const mediaId = await sell(WRONG);
    const buyer = await aBuyerOf(mediaId);
    await editor.call("media.withdrawItems", { matchId, mediaIds: [mediaId] });

    await sell(RIGHT);

    expect(framesOf(await download(buyer, mediaId))).toBe("the right match");
  });

  test("is listed in its purchases with the length of its replacement", async () => {
    const buyer = await aBuyerOf(await sell(WRONG));

    await replace(CLIP);

    const { docs } = await server.db.collection("purchases").where("userId", "==", buyer.id).get();
    expect(docs[0].get("items")).toMatchObject([{ duration: 20_000 }]);
  });

  test("is deleted once it is replaced", async () => {
    const { key } = await server.read(`mediaOriginals/${await sell(WRONG)}`);

    await replace(RIGHT);

    expect(await fileStore.sizeOf(key)).toBeNull();
  });

  test("stays when its replacement is refused", async () => {
    const mediaId = await sell(RIGHT);

    await expect(replace(Buffer.from("la distinta"))).rejects.toThrow("non è un video");

    expect(framesOf(await download(editor, mediaId))).toBe("the right match");
  });
});

describe("a video that format 1 sold", () => {
  const ID = "a12ed050-47e1-4cc7-89d8-dd1c8d62c2c8";
  const KEY = "originals/dfa16b97-94da-427e-9c7c-85fc334cc050.mp4";
  const hasCoordinates = (bytes) => /\+\d\d\.\d{4}\+\d{3}\.\d{4}/.test(bytes.toString("latin1"));

  test("loses its location before a buyer is given it", async () => {
    const { context, users } = await aMigratedServer(1);
    const length = await context.fileStore.sizeOf(KEY);
    const before = await context.fileStore.read(KEY, { start: 0, length });

    const after = await download(users.parent, ID);

    expect([before, after].map(hasCoordinates)).toEqual([true, false]);
    expect(framesOf(after)).toBe(framesOf(before));
  });

  test("is cleaned on the file server even if nobody asks for it", async () => {
    const { context, users } = await aMigratedServer(1);

    await cleanUncheckedVideos(context);

    expect(await context.fileStore.sizeOf(KEY)).toBeNull();
    expect(hasCoordinates(await download(users.parent, ID))).toBe(false);
  });

  test("gives way, for its buyers, to the one that had replaced it", async () => {
    const { context, users, read, uncheckedDb: db } = await aServerWithFormat(1);
    const consent = { confirmedBy: "desk", confirmedAt: context.now() };
    const original = { ...(await read(`mediaOriginals/${ID}`)), key: "originals/2.mp4", consent };
    await context.fileStore.write(original.key, RIGHT);
    await db.doc("mediaOriginals/second").set(original);
    await db.doc("media/second").set({ ...(await read(`media/${ID}`)), id: "second" });
    await db.doc(`media/${ID}`).delete();

    await migrate({ db });

    expect(framesOf(await download(users.parent, "second"))).toBe("the right match");
  });
});
