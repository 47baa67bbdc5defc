import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { request } from "node:http";
import { standInsUrlOf, TEST_SUITE } from "../../dev/emulators/suites.js";
import { createFakeFileStore } from "../../dev/standIns/files/fakeFileStore.js";
import { createS3FileStore } from "../../functions/services/s3FileStore.js";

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

/** Rows for `describe.each`. CI names a real S3 server. */
export const FILE_STORES = [
  ["the stand-in", () => createFakeFileStore(`${standInsUrlOf(TEST_SUITE)}/files`)],
];
if (endpoint) FILE_STORES.push(["the S3 adapter", openS3Store]);

/** Sends half of the bytes and drops the connection. */
export function putHalf(url, bytes) {
  return new Promise((resolve) => {
    const outgoing = request(url, { method: "PUT", headers: { "content-length": bytes.length } });
    outgoing.on("error", resolve);
    outgoing.write(bytes.subarray(0, bytes.length / 2), () => outgoing.destroy());
  });
}
