import { SECOND } from "../domain/time.js";

// Short, so that a picture which is taken down soon leaves caches too.
const PUBLIC_CACHING = "public, max-age=3600";

// The SDK is loaded on first use, so that functions which touch no file start quickly.
async function connect({ endpoint, region, accessKeyId, secretAccessKey }) {
  const sdk = await import("@aws-sdk/client-s3");
  const { getSignedUrl } = await import("@aws-sdk/s3-request-presigner");
  const client = new sdk.S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // By default a signed upload address carries the checksum of an empty body.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });
  return { sdk, client, getSignedUrl };
}

function requireSettings(settings) {
  const missing = Object.keys(settings).filter((name) => !settings[name]);
  if (missing.length > 0) throw new Error(`The file store lacks settings: ${missing.join(", ")}.`);
}

/**
 * The file store, on any server that speaks S3. Files are private and live in `privateBucket`;
 * only `publish` writes to `publicBucket`, which anyone can read at `publicUrl`.
 */
export function createS3FileStore({
  endpoint,
  region = "us-east-1",
  accessKeyId,
  secretAccessKey,
  privateBucket,
  publicBucket,
  publicUrl,
}) {
  let connection;

  function connected() {
    const server = { endpoint, region, accessKeyId, secretAccessKey };
    requireSettings({ ...server, privateBucket, publicBucket, publicUrl });
    connection ??= connect(server);
    return connection;
  }

  async function send(command, input) {
    const { sdk, client } = await connected();
    return client.send(new sdk[command]({ Bucket: privateBucket, ...input }));
  }

  async function sign(command, input, { issuedAt, lifetime }) {
    const { sdk, client, getSignedUrl } = await connected();
    const validity = { signingDate: new Date(issuedAt), expiresIn: lifetime / SECOND };
    return getSignedUrl(client, new sdk[command]({ Bucket: privateBucket, ...input }), validity);
  }

  return {
    signUpload(key, { size, ...validity }) {
      return sign("PutObjectCommand", { Key: key, ContentLength: size }, validity);
    },

    // The address names the type, since some servers keep the uploader's on a copy.
    signDownload(key, { contentType, ...validity }) {
      return sign("GetObjectCommand", { Key: key, ResponseContentType: contentType }, validity);
    },

    async sizeOf(key) {
      try {
        const { ContentLength } = await send("HeadObjectCommand", { Key: key });
        return ContentLength;
      } catch (error) {
        if (error.name === "NotFound") return null;
        throw error;
      }
    },

    async read(key, { start, length }) {
      const range = `bytes=${start}-${start + length - 1}`;
      const { Body } = await send("GetObjectCommand", { Key: key, Range: range });
      return Buffer.concat(await Body.toArray());
    },

    async write(key, bytes) {
      await send("PutObjectCommand", { Key: key, Body: bytes });
    },

    async copy(fromKey, toKey) {
      await send("CopyObjectCommand", { CopySource: `${privateBucket}/${fromKey}`, Key: toKey });
    },

    async remove(key) {
      await send("DeleteObjectCommand", { Key: key });
    },

    async publish(name, bytes, contentType) {
      await send("PutObjectCommand", {
        Bucket: publicBucket,
        Key: name,
        Body: bytes,
        ContentType: contentType,
        CacheControl: PUBLIC_CACHING,
      });
      return `${publicUrl.replace(/\/$/, "")}/${name}`;
    },

    async unpublish(name) {
      await send("DeleteObjectCommand", { Bucket: publicBucket, Key: name });
    },
  };
}
