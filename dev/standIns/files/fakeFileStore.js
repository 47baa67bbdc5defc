import { MINUTE } from "../../../functions/domain/time.js";
import { LOOPBACK } from "../../emulators/suites.js";
import { httpBytes } from "../../httpBytes.js";
import { signatureOf } from "./signature.js";

/** The file store on the stand-in at `url`, with the methods of functions/services/s3FileStore.js. */
export function createFakeFileStore(url) {
  const urlForApp = url.replace(LOOPBACK, process.env.STAND_INS_PUBLIC_HOST ?? LOOPBACK);

  function signedPath(method, file, { issuedAt = Date.now(), lifetime = MINUTE, size, source }) {
    const expiresAt = issuedAt + lifetime;
    const signature = signatureOf({ method, file, expiresAt, size, source });
    return `/${file}?${new URLSearchParams({ expiresAt, signature, ...(source && { source }) })}`;
  }

  async function send(method, file, { bytes, source, headers } = {}) {
    const address = url + signedPath(method, file, { size: bytes?.length, source });
    const { status, ...reply } = await httpBytes(address, { method, headers, bytes });
    if (status >= 300) throw Object.assign(new Error(`${method} ${file}: ${status}`), { status });
    return reply;
  }

  async function put(file, contentType, { bytes = Buffer.alloc(0), source }) {
    const headers = { "content-type": contentType, "content-length": bytes.length };
    await send("PUT", file, { bytes, source, headers });
  }

  return {
    signUpload: async (key, terms) => urlForApp + signedPath("PUT", `private/${key}`, terms),
    signDownload: async (key, terms) => urlForApp + signedPath("GET", `private/${key}`, terms),
    write: (key, bytes, contentType) => put(`private/${key}`, contentType, { bytes }),
    copy: (source, key, contentType) => put(`private/${key}`, contentType, { source }),

    async sizeOf(key) {
      try {
        const { headers } = await send("HEAD", `private/${key}`);
        return Number(headers["content-length"]);
      } catch (error) {
        if (error.status === 404) return null;
        throw error;
      }
    },

    async read(key, { start, length }) {
      const headers = { range: `bytes=${start}-${start + length - 1}` };
      const { body } = await send("GET", `private/${key}`, { headers });
      return body;
    },

    async remove(key) {
      await send("DELETE", `private/${key}`);
    },

    async publish(name, bytes, contentType) {
      await put(`public/${name}`, contentType, { bytes });
      return `${urlForApp}/public/${name}`;
    },

    async unpublish(name) {
      await send("DELETE", `public/${name}`);
    },
  };
}
