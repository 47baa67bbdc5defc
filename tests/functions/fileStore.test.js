import { httpBytes } from "../../dev/httpBytes.js";
import { HOUR, MINUTE } from "../../functions/domain/time.js";
import { FILE_STORES, putHalf } from "../support/fileStores.js";
import { randomId } from "../support/league.js";
import { statusOf } from "../support/media.js";

const BYTES = Buffer.from("0123456789");
const PART = { number: 1, start: 0, length: 10 };

const valid = () => ({ issuedAt: Date.now(), lifetime: MINUTE });
const expired = () => ({ issuedAt: Date.now() - HOUR, lifetime: MINUTE });
const put = (url, bytes) => statusOf(url, { method: "PUT", bytes });

describe.each(FILE_STORES)("%s", (name, openStore) => {
  let store;
  let key;

  beforeAll(async () => {
    store = await openStore();
  });
  beforeEach(() => {
    key = `tests/${randomId()}`;
  });

  test("an upload address takes a file of the signed size", async () => {
    await put(await store.signUpload(key, { size: 10, ...valid() }), BYTES);

    expect(await store.sizeOf(key)).toBe(10);
  });

  test("an upload address refuses a file of another size", async () => {
    expect(await put(await store.signUpload(key, { size: 9, ...valid() }), BYTES)).toBe(403);
  });

  test("an upload address expires", async () => {
    expect(await put(await store.signUpload(key, { size: 10, ...expired() }), BYTES)).toBe(403);
  });

  test("an upload address cannot read", async () => {
    await store.write(key, BYTES);

    expect(await statusOf(await store.signUpload(key, { size: 10, ...valid() }))).toBe(403);
  });

  test("a cut-off upload stores nothing", async () => {
    await putHalf(await store.signUpload(key, { size: 10, ...valid() }), BYTES);

    expect(await store.sizeOf(key)).toBeNull();
  });

  test("a download address gives the file as the type that it names", async () => {
    await store.write(key, BYTES);
    const url = await store.signDownload(key, { contentType: "image/jpeg", ...valid() });

    const { body, headers } = await httpBytes(url);

    expect([String(body), headers["content-type"]]).toEqual(["0123456789", "image/jpeg"]);
  });

  test("a download address serves a range, so that a player can seek", async () => {
    await store.write(key, BYTES);
    const url = await store.signDownload(key, valid());

    const { status, body } = await httpBytes(url, { headers: { range: "bytes=7-" } });

    expect([status, String(body)]).toEqual([206, "789"]);
  });

  test("a download address expires", async () => {
    await store.write(key, BYTES);

    expect(await statusOf(await store.signDownload(key, expired()))).toBe(403);
  });

  test("a download address is refused without its signature", async () => {
    await store.write(key, BYTES);
    const [unsigned] = (await store.signDownload(key, valid())).split("?");

    expect(await statusOf(unsigned)).toBe(403);
  });

  test("a download address opens no other file", async () => {
    await store.write(`${key}-other`, BYTES);
    const url = await store.signDownload(key, valid());

    expect(await statusOf(url.replace(key, `${key}-other`))).toBe(403);
  });

  test("the server reads a part of a file", async () => {
    await store.write(key, BYTES);

    expect(String(await store.read(key, { start: 2, length: 3 }))).toBe("234");
  });

  describe("a file in parts", () => {
    let target;

    beforeEach(async () => {
      target = { key, partsId: await store.startParts(key) };
    });

    async function textOfFile() {
      return String((await httpBytes(await store.signDownload(key, valid()))).body);
    }

    test("refuses a part of another size than was signed", async () => {
      expect(await put(await store.signPart(target, PART, valid()), BYTES.subarray(1))).toBe(403);
    });

    test("cannot be changed through a part's address once it is joined", async () => {
      const url = await store.signPart(target, PART, valid());
      await put(url, BYTES);
      await store.joinParts(target);

      await put(url, Buffer.alloc(10));

      expect(await textOfFile()).toBe("0123456789");
    });

    test("keeps a part that was copied from a file which is then removed", async () => {
      await store.write(`${key}-source`, BYTES);
      await store.copyPart(target, { number: 1, start: 2, length: 3 }, `${key}-source`);
      await store.joinParts(target);

      await store.remove(`${key}-source`);

      expect(await textOfFile()).toBe("234");
    });

    test("is not touched when another's parts are abandoned", async () => {
      await store.writePart(target, PART, BYTES);

      await store.abandonParts(key.slice(0, -1));

      expect(await store.listParts(target)).toEqual([1]);
    });
  });

  test("a file can be removed twice", async () => {
    await store.write(key, BYTES);
    await store.remove(key);
    await store.remove(key);

    expect(await store.sizeOf(key)).toBeNull();
  });

  test("anyone can read a published file", async () => {
    const url = await store.publish(`${randomId()}.webp`, BYTES, "image/webp");

    expect(String((await httpBytes(url)).body)).toBe("0123456789");
  });

  test("an unpublished file is gone", async () => {
    const fileName = `${randomId()}.webp`;
    const url = await store.publish(fileName, BYTES, "image/webp");
    await store.unpublish(fileName);

    expect(await statusOf(url)).toBe(404);
  });
});
