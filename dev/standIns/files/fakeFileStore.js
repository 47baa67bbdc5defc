import { MINUTE } from "../../../functions/domain/time.js";
import { LOOPBACK } from "../../emulators/suites.js";
import { httpBytes } from "../../httpBytes.js";
import { signatureOf } from "./signature.js";

/** The file store on the stand-in at `url`, with the methods of functions/services/s3FileStore.js. */
export function createFakeFileStore(url) {
  const urlForApp = url.replace(LOOPBACK, process.env.STAND_INS_PUBLIC_HOST ?? LOOPBACK);

  function signedPath(method, file, { issuedAt = Date.now(), lifetime = MINUTE, size, ...others }) {
    const expiresAt = issuedAt + lifetime;
    const signature = signatureOf({ method, file, expiresAt, size, source: others.source });
    return `/${file}?${new URLSearchParams({ expiresAt, signature, ...others })}`;
  }

  async function send(method, file, { bytes, headers, ...terms } = {}) {
    const address = url + signedPath(method, file, { size: bytes?.length, ...terms });
    const { status, ...reply } = await httpBytes(address, { method, headers, bytes });
    if (status >= 300) throw Object.assign(new Error(`${method} ${file}: ${status}`), { status });
    return reply;
  }

  return {
    signUpload: async (key, terms) => urlForApp + signedPath("PUT", `private/${key}`, terms),
    signDownload: async (key, terms) => urlForApp + signedPath("GET", `private/${key}`, terms),
    write: (key, bytes) => send("PUT", `private/${key}`, { bytes }),
    copy: (source, key) => send("PUT", `private/${key}`, { source, bytes: Buffer.alloc(0) }),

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

    async publish(name, bytes) {
      await send("PUT", `public/${name}`, { bytes });
      return `${urlForApp}/public/${name}`;
    },

    async unpublish(name) {
      await send("DELETE", `public/${name}`);
    },
  };
}
