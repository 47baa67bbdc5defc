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

function rangeHeaderOf({ start, length }) {
  return `bytes=${start}-${start + length - 1}`;
}

function partInputOf({ key, partsId }, number) {
  return { Key: key, UploadId: partsId, PartNumber: number };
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

  async function openPartsIdsOf(key) {
    const { Uploads = [] } = await send("ListMultipartUploadsCommand", { Prefix: key });
    return Uploads.filter((upload) => upload.Key === key).map((upload) => upload.UploadId);
  }

  async function readParts({ key, partsId }) {
    const { sdk, client } = await connected();
    const input = { Bucket: privateBucket, Key: key, UploadId: partsId };
    const parts = [];
    for await (const page of sdk.paginateListParts({ client }, input)) {
      parts.push(...(page.Parts ?? []));
      if (!page.IsTruncated) break;
    }
    return parts;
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

    async read(key, range) {
      const { Body } = await send("GetObjectCommand", { Key: key, Range: rangeHeaderOf(range) });
      return Buffer.concat(await Body.toArray());
    },

    async write(key, bytes) {
      await send("PutObjectCommand", { Key: key, Body: bytes });
    },

    /** Gives the `partsId` that, with the key, names a file which is being sent in parts. */
    async startParts(key) {
      const { UploadId } = await send("CreateMultipartUploadCommand", { Key: key });
      return UploadId;
    },

    signPart(target, { number, length }, validity) {
      const input = { ...partInputOf(target, number), ContentLength: length };
      return sign("UploadPartCommand", input, validity);
    },

    async writePart(target, { number }, bytes) {
      await send("UploadPartCommand", { ...partInputOf(target, number), Body: bytes });
    },

    async copyPart(target, { number, start, length }, fromKey) {
      await send("UploadPartCopyCommand", {
        ...partInputOf(target, number),
        CopySource: `${privateBucket}/${fromKey}`,
        CopySourceRange: rangeHeaderOf({ start, length }),
      });
    },

    /** The numbers of the parts that have arrived, or null if they were joined or abandoned. */
    async listParts(target) {
      // Asked for the parts of an upload that is gone, SeaweedFS lists none instead of refusing.
      if (!(await openPartsIdsOf(target.key)).includes(target.partsId)) return null;
      return (await readParts(target)).map((part) => part.PartNumber);
    },

    async joinParts(target) {
      const parts = await readParts(target);
      await send("CompleteMultipartUploadCommand", {
        Key: target.key,
        UploadId: target.partsId,
        MultipartUpload: { Parts: parts.map(({ PartNumber, ETag }) => ({ PartNumber, ETag })) },
      });
    },

    /** Deletes every part that was sent for this key and never joined. */
    async abandonParts(key) {
      for (const partsId of await openPartsIdsOf(key)) {
        await send("AbortMultipartUploadCommand", { Key: key, UploadId: partsId });
      }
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
