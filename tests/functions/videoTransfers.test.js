import { httpBytes } from "../../dev/httpBytes.js";
import { sendPart, startUpload, upload } from "../../dev/mediaCalls.js";
import { GIGABYTE, PART_SIZE } from "../../functions/domain/shop/media.js";
import { DAY } from "../../functions/domain/time.js";
import { videoKeyOf } from "../../functions/features/media/transfers.js";
import { sweepUploads } from "../../functions/features/media/uploads.js";
import { FILE_STORES, putHalf } from "../support/fileStores.js";
import { aLeague } from "../support/league.js";
import { aServer } from "../support/server.js";
import { aVideo, framesOf, PLACE } from "../support/videos.js";

const FRAMES = "0123456789".repeat(PART_SIZE / 8);
const TWO_PARTS = aVideo({ frames: FRAMES });

describe.each(FILE_STORES)("on %s", (name, openStore) => {
  let fileStore, server, editor, league, matchId;
  let matchday = 0;

  beforeAll(async () => {
    fileStore = await openStore();
    server = aServer({ fileStore });
    editor = await server.anEditor();
    league = await aLeague(editor);
  });
  beforeEach(async () => {
    matchday += 1;
    matchId = await league.aMatch("Aurora", "Borgo", { matchday });
  });
  afterEach(() => jest.restoreAllMocks());

  const resume = (started) => editor.call("media.startUpload", started);
  const finish = ({ id }) => editor.call("media.finishUpload", { id });

  async function download(mediaId) {
    const { url } = await editor.call("media.getOriginal", { mediaId });
    return (await httpBytes(url)).body;
  }

  /** Its first part has arrived, and its second was cut off. */
  async function aCutUpload() {
    const started = await startUpload(editor, "video", matchId, TWO_PARTS.length);
    await sendPart(started.parts[0], TWO_PARTS);
    await putHalf(started.parts[1].url, TWO_PARTS.subarray(PART_SIZE));
    const stored = await server.read(`mediaUploads/${started.id}`);
    const key = videoKeyOf({ ...stored, id: started.id });
    return { ...started, target: { key, partsId: stored.partsId } };
  }

  test("a cut upload is asked only for the part that is missing", async () => {
    expect(await resume(await aCutUpload())).toMatchObject({
      parts: [{ number: 2 }],
      missingBytes: TWO_PARTS.length - PART_SIZE,
    });
  });

  test("a cut upload cannot finish", async () => {
    await expect(finish(await aCutUpload())).rejects.toThrow("si è interrotto prima della fine");
  });

  test("a resumed upload goes on sale with every frame and no location", async () => {
    const cut = await aCutUpload();
    await sendPart((await resume(cut)).parts[0], TWO_PARTS);

    const sold = await download((await finish(cut)).mediaId);

    expect([framesOf(sold) === FRAMES, sold.includes(PLACE)]).toEqual([true, false]);
  });

  test("an upload whose parts the file server has dropped starts again", async () => {
    const cut = await aCutUpload();
    await fileStore.abandonParts(cut.target.key);

    for (const part of (await resume(cut)).parts) await sendPart(part, TWO_PARTS);

    expect((await download((await finish(cut)).mediaId)).length).toBe(TWO_PARTS.length);
  });

  test("the server reads no part but the one that holds the location", async () => {
    const read = jest.spyOn(fileStore, "read");

    await upload(editor, "video", matchId, TWO_PARTS);

    const partsRead = read.mock.calls
      .map(([, range]) => range)
      .filter(({ length }) => length > 1000);
    expect(partsRead).toMatchObject([{ number: 2 }]);
  });

  test("a 20 GB video is given its addresses a few at a time", async () => {
    const { parts, missingBytes } = await startUpload(editor, "video", matchId, 20 * GIGABYTE);

    expect([parts.length, missingBytes]).toEqual([8, 20 * GIGABYTE]);
  });

  test("a cancelled upload leaves no parts", async () => {
    const { id, target } = await aCutUpload();

    await editor.call("media.cancelUpload", { id });

    expect(await fileStore.listParts(target)).toBeNull();
  });

  test.each([
    [1, [1]],
    [3, null],
  ])("after %d days the sweep leaves an abandoned upload with parts %j", async (days, parts) => {
    const { target } = await aCutUpload();

    await sweepUploads({ ...server.context, now: () => Date.now() + days * DAY });

    expect(await fileStore.listParts(target)).toEqual(parts);
  });
});
