import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { request } from "node:http";
import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { httpBytes } from "../../dev/httpBytes.js";
import { createFakeFileStore } from "../../dev/standIns/files/fakeFileStore.js";
import { HOUR, MINUTE } from "../../functions/domain/time.js";
import { createS3FileStore } from "../../functions/services/s3FileStore.js";
import { randomId } from "../support/league.js";
import { statusOf } from "../support/media.js";

const BYTES = Buffer.from("0123456789");
const endpoint = process.env.S3_TEST_ENDPOINT;

async function openS3Store() {
  const credentials = {
    accessKeyId: process.env.S3_TEST_ACCESS_KEY,
    secretAccessKey: process.env.S3_TEST_SECRET_KEY,
  };
  const buckets = {
    privateBucket: "tribunetta-test-private",
    publicBucket: "tribunetta-test-public",
  };
  const client = new S3Client({ endpoint, credentials, region: "us-east-1", forcePathStyle: true });
  for (const Bucket of Object.values(buckets)) {
    await client.send(new CreateBucketCommand({ Bucket })).catch((error) => {
      if (!error.name.startsWith("BucketAlready")) throw error;
    });
  }
  const publicUrl = `${endpoint}/${buckets.publicBucket}`;
  return createS3FileStore({ endpoint, ...credentials, ...buckets, publicUrl });
}

const STORES = [["the stand-in", () => createFakeFileStore(`${standInsUrlOf(TEST_SUITE)}/files`)]];
if (endpoint) STORES.push(["the S3 adapter", openS3Store]);

const valid = () => ({ issuedAt: Date.now(), lifetime: MINUTE });
const expired = () => ({ issuedAt: Date.now() - HOUR, lifetime: MINUTE });
const put = (url, bytes) => statusOf(url, { method: "PUT", bytes });

function putHalf(url) {
  return new Promise((resolve) => {
    const outgoing = request(url, { method: "PUT", headers: { "content-length": BYTES.length } });
    outgoing.on("error", resolve).write(BYTES.subarray(0, 5), () => outgoing.destroy());
  });
}

describe.each(STORES)("%s", (name, openStore) => {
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
    await putHalf(await store.signUpload(key, { size: 10, ...valid() }));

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

  test("a copy outlives its source", async () => {
    await store.write(key, BYTES);
    await store.copy(key, `${key}-copy`);
    await store.remove(key);

    const { body } = await httpBytes(await store.signDownload(`${key}-copy`, valid()));

    expect(String(body)).toBe("0123456789");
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
