import { localCaller } from "../../dev/localCaller.js";
import { upload } from "../../dev/mediaCalls.js";
import { deleteDiscardedFiles } from "../../functions/features/media/discardedFiles.js";
import { processPhoto } from "../../functions/features/media/images.js";
import { migrate } from "../../scripts/migrate/migrate.js";
import { hasAccess } from "../support/billing.js";
import { aServerWithFormat } from "../support/formats.js";
import { aJpeg, statusOf } from "../support/media.js";
import { canDownload } from "../support/shop.js";

const UNPAID_ORDER = "mediaOrders/6328cf52-bb56-4d4d-ba5b-ceac0058c4a0";
const PARENTS_PHOTO = "media/1e44af6d-186a-4514-85f8-adc79ed18154";
const ORDERED_AND_ON_SALE = "media/06893cb1-ced4-47f7-a202-76382ad43e8d";
const PICKED_AGAIN = "db55a054-3507-4790-8fae-6c02be0ba3b9";

let server, unpaid, unpaidOriginal, bought, pickedFile;

/** Gives a file, and makes a stored photo the one that came of it. */
async function aFileOf(mediaId) {
  const file = await aJpeg({ width: 120, height: 80 });
  const { original } = await processPhoto(file);
  const { key } = await server.read(`mediaOriginals/${mediaId}`);
  await server.context.fileStore.write(key, original);
  await server.uncheckedDb.doc(`media/${mediaId}`).update({ size: original.length });
  return file;
}

beforeAll(async () => {
  server = await aServerWithFormat(1);
  [unpaid] = (await server.read(UNPAID_ORDER)).items;
  unpaidOriginal = await server.read(`mediaOriginals/${unpaid.id}`);
  bought = await server.read(PARENTS_PHOTO);
  pickedFile = await aFileOf(PICKED_AGAIN);
  // This is all that the first release stored when a bought photo went off sale.
  await server.uncheckedDb.doc(PARENTS_PHOTO).delete();

  await migrate({ db: server.uncheckedDb });
  await deleteDiscardedFiles(server.context);
});

test("photos that were off sale lose their public thumbnails", async () => {
  const statuses = [await statusOf(unpaid.thumbnailUrl), await statusOf(bought.thumbnailUrl)];

  expect(statuses).toEqual([404, 404]);
});

test("a photo that is still on sale keeps its thumbnail", async () => {
  expect(await statusOf((await server.read(ORDERED_AND_ON_SALE)).thumbnailUrl)).toBe(200);
});

test("a match with photos on sale says so", async () => {
  expect(await server.read(`matches/${bought.matchId}`)).toHaveProperty("photosPublishedAt");
});

test("an original that only an unpaid order kept is deleted", async () => {
  expect(await server.context.fileStore.sizeOf(unpaidOriginal.key)).toBeNull();
});

test.each(["media.getOriginal", "media.getThumbnail"])(
  "the buyer of a photo that was off sale is served by %s",
  async (action) => {
    const { url } = await server.users.parent.call(action, { mediaId: bought.id });

    expect(await statusOf(url)).toBe(200);
  },
);

describe("a stored photo's file", () => {
  const matchId = "aurora-borgo";
  const pickAgain = () => upload(server.users.desk, "photo", matchId, pickedFile);

  test("does not go on sale a second time", async () => {
    expect(await pickAgain()).toBe(PICKED_AGAIN);
  });

  test("is refused once the photo was removed for everyone", async () => {
    await server.users.desk.call("media.removeForEveryone", { matchId, mediaIds: [PICKED_AGAIN] });

    await expect(pickAgain()).rejects.toThrow("rimossa per tutti");
  });
});

describe("with no date for sandbox purchases", () => {
  const closed = () => ({ ...server.context, sandboxUntil: 0 });

  test("a stored sandbox subscription unlocks nothing", async () => {
    expect(await hasAccess(closed(), server.users.subscriber)).toBe(false);
  });

  test("a stored sandbox photo does not download", async () => {
    const parent = { call: localCaller(closed(), { uid: "parent" }) };

    expect(await canDownload(parent, bought.id)).toBe(false);
  });
});
